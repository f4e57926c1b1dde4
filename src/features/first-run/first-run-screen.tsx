import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useApplication } from '../../application/application';
import { updateSettings } from '../../application/update-settings';
import { Button } from '../../shared/components/button';
import { Stamp } from '../../shared/components/stamp';
import { Text } from '../../shared/components/text';
import { useAsyncAction } from '../../shared/hooks/use-async-action';
import { spacing } from '../../shared/theme/metrics';
import { createStyleHook } from '../../shared/theme/theme';
import { PrivacySummary } from './privacy-summary';

export function FirstRunScreen(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const application = useApplication();
  const acceptDisclaimer = useAsyncAction(() => updateSettings(application, { disclaimerAccepted: true }));
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {/* The button scrolls with the text, so that it is never reachable before the disclaimer. */}
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
        <View style={styles.stamp}>
          <Stamp topText="DAY" centerText="D" bottomText="MARK" />
        </View>
        <View style={styles.titles}>
          <Text variant="label" color="primary">
            Daymark
          </Text>
          <Text role="heading" variant="title">
            {'Your travel record,\non your phone only.'}
          </Text>
        </View>
        <PrivacySummary />
        <Button
          label="I understand"
          isBusy={acceptDisclaimer.isRunning}
          onPress={acceptDisclaimer.run}
          style={styles.button}
        />
      </ScrollView>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, paddingHorizontal: 24, paddingTop: spacing.xxl, gap: spacing.lg },
  stamp: { alignItems: 'flex-start' },
  titles: { gap: spacing.xs },
  button: { marginTop: 'auto', minHeight: 52 },
}));
