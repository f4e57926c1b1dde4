import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '../components/text';
import { PAGE_GUTTER, spacing } from '../theme/metrics';
import { createStyleHook } from '../theme/theme';

interface TabScreenProps extends PropsWithChildren {
  /** A short line of data above the title. */
  label: string;
  title: string;
  action?: ReactNode;
  /** False when `children` scroll by themselves, as a virtualised list does. They then apply the page gutter. */
  isScrollable?: boolean;
}

export function TabScreen({ label, title, action, isScrollable = true, children }: TabScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text variant="label" color="primary" maxFontScale={1.3}>
            {label}
          </Text>
          <Text role="heading" variant="title">
            {title}
          </Text>
        </View>
        {action}
      </View>
      {isScrollable ? <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView> : children}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    paddingHorizontal: PAGE_GUTTER,
    paddingVertical: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  titles: { flex: 1 },
  content: { paddingHorizontal: PAGE_GUTTER, paddingTop: spacing.xs, paddingBottom: spacing.xxl, gap: spacing.md },
}));
