import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import appConfig from '../../../app.json';
import { ListCard } from '../../shared/components/card';
import { ListRow } from '../../shared/components/list-row';
import { Section } from '../../shared/components/section';
import { Text } from '../../shared/components/text';
import { StackScreen } from '../../shared/layout/stack-screen';
import { ExportBackupRow, ImportBackupRow } from '../backup/backup-rows';
import { EraseDialog } from '../erase/erase-dialog';
import { NotificationSettingsCard } from '../reminders/notification-settings-card';
import { LockSettingsCard } from './lock-settings-card';

export function SettingsScreen(): ReactElement {
  const [isEraseDialogOpen, setIsEraseDialogOpen] = useState(false);
  return (
    <StackScreen title="Settings">
      <Section title="App lock" variant="label">
        <LockSettingsCard />
      </Section>
      <Section title="Reminders" variant="label">
        <NotificationSettingsCard />
      </Section>
      <Section title="Your data" variant="label">
        <ListCard>
          <ExportBackupRow />
          <ImportBackupRow />
          <ListRow
            icon="table"
            title="Import stays"
            subtitle="From a spreadsheet or pasted text"
            onPress={() => router.navigate('/import-stays')}
          />
          <ListRow icon="trash" title="Delete all data" isDestructive onPress={() => setIsEraseDialogOpen(true)} />
        </ListCard>
      </Section>
      <Section title="About" variant="label">
        <ListCard>
          <ListRow icon="info" title="Privacy and disclaimer" onPress={() => router.navigate('/settings/privacy')} />
          <ListRow icon="file" title="Open-source licences" onPress={() => router.navigate('/settings/licenses')} />
        </ListCard>
      </Section>
      <Text variant="numeric" color="textTertiary" align="center">
        Daymark {appConfig.expo.version}
      </Text>
      {isEraseDialogOpen && (
        <EraseDialog
          title="Delete all data?"
          confirmLabel="Delete everything"
          onClose={() => setIsEraseDialogOpen(false)}
        />
      )}
    </StackScreen>
  );
}
