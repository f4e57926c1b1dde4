import type { ReactElement } from 'react';

import { useApplication } from '../../application/application';
import { copyReport, saveReport, shareReport } from '../../application/report/export-report';
import { canSaveToDevice } from '../../application/share-file';
import type { Stay } from '../../domain/stays/stay';
import { formatCount } from '../../domain/text/format-quantity';
import { Button } from '../../shared/components/button';
import { useAsyncAction } from '../../shared/hooks/use-async-action';
import { useFeedback } from '../../shared/overlays/feedback';
import { usePinConfirmation } from '../lock/use-pin-confirmation';
import { ButtonPair } from './button-pair';

const COPY_ERROR = { title: 'Couldn’t copy', message: 'Choose fewer stays, or share the CSV file instead.' };
const FILE_ERROR = {
  title: 'Couldn’t export the report',
  message: 'Check that your phone has free storage, then try again.',
};

/** Each action asks for the PIN when the lock is on. */
export function ReportActions({ stays }: { stays: readonly Stay[] }): ReactElement {
  const application = useApplication();
  const confirmPin = usePinConfirmation();
  const { showToast } = useFeedback();

  const copyAction = useAsyncAction(async () => {
    if (!(await confirmPin())) return;
    await copyReport(application, stays);
    showToast(`Copied ${formatCount(stays.length, 'stay')}`);
  }, COPY_ERROR);

  const shareAction = useAsyncAction(async () => {
    if (await confirmPin()) await shareReport(application, stays);
  }, FILE_ERROR);

  const saveAction = useAsyncAction(async () => {
    if (!(await confirmPin())) return;
    if (await saveReport(application, stays)) showToast('Report saved');
  }, FILE_ERROR);

  return (
    <>
      <ButtonPair>
        <Button label="Copy text" variant="secondary" isBusy={copyAction.isRunning} onPress={copyAction.run} />
        <Button label="Share CSV" isBusy={shareAction.isRunning} onPress={shareAction.run} />
      </ButtonPair>
      {canSaveToDevice(application) && (
        <Button label="Save CSV to this phone" variant="link" isBusy={saveAction.isRunning} onPress={saveAction.run} />
      )}
    </>
  );
}
