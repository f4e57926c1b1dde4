import type { ReactElement } from 'react';

import { ListCard } from '../../shared/components/card';
import { ListRow } from '../../shared/components/list-row';
import { Section } from '../../shared/components/section';
import { Text } from '../../shared/components/text';
import { StackScreen } from '../../shared/layout/stack-screen';
import { PrivacySummary } from '../first-run/privacy-summary';

export function PrivacyScreen(): ReactElement {
  return (
    <StackScreen title="Privacy">
      <PrivacySummary />
      <Section title="What leaves this phone">
        <Text color="textSecondary">
          Only what you export, share or copy. Backups are encrypted with your passphrase; travel reports are not.
          Official sources open in your browser after you confirm.
        </Text>
        <Text color="textSecondary">
          Your journal is left out of iCloud and Android backups, so a new phone starts empty until you import a backup.
        </Text>
      </Section>
      <Section title="What Daymark asks for">
        <ListCard>
          <ListRow icon="location" title="Location" subtitle="When you tap to fill in a country. It isn’t saved." />
          <ListRow icon="camera" title="Camera and photos" subtitle="When you attach a picture to a document." />
          <ListRow icon="bell" title="Notifications" subtitle="For the reminders you set, made on this phone." />
          <ListRow icon="fingerprint" title="Biometrics" subtitle="To unlock. Daymark only learns if it’s a match." />
        </ListCard>
      </Section>
      <Section title="What the app lock does">
        <Text color="textSecondary">
          It keeps out someone holding your phone, hides Daymark in the app switcher and takes names out of reminders.
          It doesn’t encrypt your journal: your phone’s own passcode does that, so keep one set.
        </Text>
      </Section>
    </StackScreen>
  );
}
