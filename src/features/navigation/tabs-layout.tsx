import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../../shared/components/icon';
import type { IconName } from '../../shared/components/icon-symbols';
import { Text } from '../../shared/components/text';
import { Touchable } from '../../shared/components/touchable';
import { spacing } from '../../shared/theme/metrics';
import { createStyleHook } from '../../shared/theme/theme';

const TABS: readonly { routeName: string; label: string; icon: IconName }[] = [
  { routeName: 'index', label: 'Home', icon: 'home' },
  { routeName: 'timeline', label: 'Timeline', icon: 'timeline' },
  { routeName: 'journey', label: 'Journey', icon: 'globe' },
  { routeName: 'documents', label: 'Documents', icon: 'wallet' },
  { routeName: 'rules', label: 'Rules', icon: 'hourglass' },
];

export function TabsLayout(): ReactElement {
  return (
    // A frozen tab does not recompute on each save; it catches up when it is shown.
    <Tabs screenOptions={{ headerShown: false, freezeOnBlur: true }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const activeRouteName = state.routes[state.index]?.name;
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ routeName, label, icon }) => {
        const isActive = routeName === activeRouteName;
        const color = isActive ? 'primary' : 'textTertiary';
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-label={label}
            aria-selected={isActive}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={() => navigation.navigate(routeName)}
            style={styles.tab}
          >
            <Icon name={icon} size={24} color={color} />
            <Text variant={isActive ? 'smallStrong' : 'small'} color={color} maxFontScale={1.1} numberOfLines={1}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  bar: {
    paddingHorizontal: spacing.xs,
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flexGrow: 1, minWidth: '17%', height: 56, alignItems: 'center', justifyContent: 'center', gap: 2 },
}));
