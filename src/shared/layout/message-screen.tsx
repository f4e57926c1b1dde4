import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '../components/empty-state';
import { IconCircle } from '../components/icon';
import type { IconName } from '../components/icon-symbols';
import { PAGE_GUTTER } from '../theme/metrics';
import { createStyleHook } from '../theme/theme';

interface MessageScreenProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
}

/** A full screen that explains why the app cannot continue. `children` are the buttons for what to do next. */
export function MessageScreen({ icon, title, message, children }: MessageScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      style={styles.screen}
      contentContainerStyle={[
        styles.content,
        { paddingTop: insets.top + PAGE_GUTTER, paddingBottom: insets.bottom + PAGE_GUTTER },
      ]}
    >
      <EmptyState illustration={<IconCircle name={icon} tone="warning" size={64} />} title={title} message={message}>
        {children}
      </EmptyState>
    </ScrollView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, paddingHorizontal: PAGE_GUTTER, justifyContent: 'center' },
}));
