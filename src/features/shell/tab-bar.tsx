import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { TabList } from '@/components/ui/tab-list';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useBottomInset } from '@/hooks/use-screen-metrics';
import { createStylesHook } from '@/hooks/use-theme';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING, TAB_BAR_HEIGHT } from '@/theme/metrics';

const TABS = [
  { routeName: 'index', label: 'Timeline', icon: 'timeline' },
  { routeName: 'focus', label: 'Focus', icon: 'focus' },
  { routeName: 'settings', label: 'Settings', icon: 'settings' },
] as const;

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const bottomInset = useBottomInset();

  function selectTab(routeName: string): void {
    // A list scrolls to its top on this event when its tab is already selected.
    const target = state.routes.find((route) => route.name === routeName)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(routeName);
  }

  return (
    <View style={[styles.bar, { paddingBottom: bottomInset }]}>
      <TabList style={styles.tabs}>
        {TABS.map(({ routeName, label, icon }) => {
          const isSelected = state.routes[state.index]?.name === routeName;
          const color = isSelected ? 'accent' : 'mutedText';
          return (
            <Touchable
              key={routeName}
              label={label}
              role="tab"
              aria-selected={isSelected}
              onPress={() => selectTab(routeName)}
              targetStyle={styles.tabTarget}
              style={styles.tab}
            >
              <Icon name={icon} size={24} color={color} />
              <Text variant="footnote" color={color} isCompact>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </TabList>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tabs: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    minHeight: TAB_BAR_HEIGHT - 1,
    flexDirection: 'row',
  },
  tabTarget: { flex: 1, alignItems: 'center', paddingTop: SPACING.xs },
  tab: {
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    borderRadius: RADIUS.control,
  },
}));
