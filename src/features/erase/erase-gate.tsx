import { useNavigationContainerRef } from 'expo-router';
import { type PropsWithChildren, type ReactElement, type ReactNode, useEffect } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useApplication } from '../../application/application';
import { eraseAllData } from '../../application/erase/erase-all-data';
import { useLaunchStatus } from '../../application/launch';
import { Button } from '../../shared/components/button';
import { Text } from '../../shared/components/text';
import { MessageScreen } from '../../shared/layout/message-screen';
import { PAGE_GUTTER, spacing } from '../../shared/theme/metrics';
import { createStyleHook, useTheme } from '../../shared/theme/theme';

/** Unmounts `children` from the start of an erase until it is complete, which discards every screen's state. */
export function EraseGate({ children }: PropsWithChildren): ReactNode {
  const application = useApplication();
  const status = useLaunchStatus();
  if (status === 'erasing') return <EraseProgress />;
  if (status === 'erase-failed') {
    return (
      <MessageScreen
        icon="error"
        title="Couldn’t delete everything"
        message="Your journal stays closed until the rest is gone. Try again, or restart your phone and open Daymark."
      >
        <Button label="Try again" onPress={() => eraseAllData(application)} />
      </MessageScreen>
    );
  }
  return children;
}

function EraseProgress(): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const navigation = useNavigationContainerRef();

  // The root route keeps the history and link parameters of the unmounted stack, and would restore them.
  useEffect(() => {
    const routes = navigation.getRootState().routes.map(({ key, name }) => ({ key, name }));
    navigation.resetRoot({ ...navigation.getRootState(), routes });
  }, [navigation]);

  return (
    <View aria-busy style={styles.screen}>
      <ActivityIndicator aria-hidden size="large" color={colors.primary} />
      <Text role="heading" variant="section" align="center">
        Deleting your data…
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: {
    flex: 1,
    padding: PAGE_GUTTER,
    justifyContent: 'center',
    gap: spacing.lg,
    backgroundColor: colors.background,
  },
}));
