import { type ReactElement, use, useEffect, useEffectEvent, useRef, useState } from 'react';

import { useApplication } from '../../application/application';
import type { ExportedBackup } from '../../application/backup/export-backup';
import { saveBackupToDevice, shareBackup } from '../../application/backup/share-backup';
import { canSaveToDevice } from '../../application/share-file';
import { useIsAppActive } from '../../application/use-is-app-active';
import { Button } from '../../shared/components/button';
import { EmptyState } from '../../shared/components/empty-state';
import { Notice } from '../../shared/components/notice';
import { Stamp } from '../../shared/components/stamp';
import { useAsyncAction } from '../../shared/hooks/use-async-action';
import { navigateBack } from '../../shared/layout/navigate-back';
import { ContentCoveredContext } from '../../shared/overlays/content-covered-context';
import { BackupFileRow } from './backup-file-row';

const SHARE_ERROR = { title: 'Couldn’t share the backup', message: 'The file is ready. Tap Share to try again.' };
const SAVE_ERROR = {
  title: 'Couldn’t save the backup',
  message: 'The copy there may be incomplete. Check the free storage or choose another folder, then try again.',
};

/** Opens the share sheet once, as soon as it is visible. */
export function ExportResult({ backup }: { backup: ExportedBackup }): ReactElement {
  const application = useApplication();
  const [isSaved, setIsSaved] = useState(false);
  const share = useAsyncAction(() => shareBackup(application, backup), SHARE_ERROR);
  const save = useAsyncAction(async () => {
    if (await saveBackupToDevice(application, backup)) setIsSaved(true);
  }, SAVE_ERROR);

  // An export can finish in the background or under the lock, where the share sheet must not open.
  const isCovered = use(ContentCoveredContext);
  const isContentVisible = useIsAppActive() && !isCovered;
  const hasOpenedRef = useRef(false);
  const openShareSheet = useEffectEvent(share.run);
  useEffect(() => {
    if (!isContentVisible || hasOpenedRef.current) return;
    hasOpenedRef.current = true;
    void openShareSheet();
  }, [isContentVisible]);

  return (
    <>
      <EmptyState
        illustration={<Stamp topText="BACKUP" centerText="OK" bottomText="SEALED" />}
        title="Backup ready"
        message="Encrypted and checked. Keep a copy away from this phone, such as in your cloud storage or on a computer."
      >
        <Button label="Share" icon="share" isBusy={share.isRunning} onPress={share.run} />
        {canSaveToDevice(application) && (
          <Button label="Save to device" icon="folder" variant="secondary" isBusy={save.isRunning} onPress={save.run} />
        )}
      </EmptyState>
      {isSaved && <Notice tone="primary" message="Saved to the folder you chose." />}
      <BackupFileRow name={backup.file.name} sizeBytes={backup.sizeBytes} />
      <Button label="Done" variant="neutral" onPress={navigateBack} />
    </>
  );
}
