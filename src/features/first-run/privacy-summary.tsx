import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '../../shared/components/card';
import { FULL_DISCLAIMER } from '../../shared/components/disclaimer';
import { ListRow } from '../../shared/components/list-row';
import { Text } from '../../shared/components/text';

/** The privacy summary followed by the full disclaimer. */
export function PrivacySummary(): ReactElement {
  return (
    <>
      <View>
        <ListRow icon="lock" title="No account, no server" subtitle="Stays and documents stay on this phone." />
        <ListRow icon="eyeOff" title="No analytics, no ads" subtitle="The app works without a connection." />
        <ListRow icon="shield" title="You hold the only backup" subtitle="Export it as an encrypted file." />
      </View>
      <Card>
        <Text variant="caption" color="textSecondary">
          {FULL_DISCLAIMER}
        </Text>
      </Card>
    </>
  );
}
