import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useApplication } from '../../application/application';
import { dismissBackupPrompt, useIsBackupDue } from '../../application/backup/backup-status';
import { Notice } from '../../shared/components/notice';
import { useAsyncAction } from '../../shared/hooks/use-async-action';

export function BackupPrompt(): ReactElement | null {
  const application = useApplication();
  const isBackupDue = useIsBackupDue();
  const dismissPrompt = useAsyncAction(() => dismissBackupPrompt(application));
  if (!isBackupDue) return null;
  return (
    <Notice
      icon="shield"
      title="Back up your journal"
      message="Your latest changes are only on this phone."
      actions={[
        { label: 'Export backup', onPress: () => router.navigate('/backup/export') },
        { label: 'Not now', onPress: () => void dismissPrompt.run() },
      ]}
    />
  );
}
