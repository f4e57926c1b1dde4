import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow } from '../../shared/components/list-row';
import { useLastExportText } from './use-last-export-text';

export function ExportBackupRow(): ReactElement {
  const lastExportText = useLastExportText();
  return (
    <ListRow
      icon="share"
      title="Export backup"
      subtitle={lastExportText}
      onPress={() => router.navigate('/backup/export')}
    />
  );
}

export function ImportBackupRow(): ReactElement {
  return <ListRow icon="download" title="Import backup" onPress={() => router.navigate('/backup/import')} />;
}
