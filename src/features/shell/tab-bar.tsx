import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PinnedFooter } from '@/components/overlay/pinned-footer';
import { ContentFade } from '@/components/ui/content-fade';
import { Icon } from '@/components/ui/icon';
import { TabList } from '@/components/ui/tab-list';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { openEditor } from '@/hooks/navigation';
import { useBottomInset } from '@/hooks/use-screen-metrics';
import { createStylesHook } from '@/hooks/use-theme';
import {
  ADD_BUTTON_SIZE,
  MAX_CONTENT_WIDTH,
  RADIUS,
  SCREEN_GUTTER,
  SPACING,
} from '@/theme/metrics';

const TABS = [
  { routeName: 'index', label: 'Timeline', icon: 'timeline' },
  { routeName: 'focus', label: 'Focus', icon: 'focus' },
  { routeName: 'settings', label: 'Settings', icon: 'settings' },
] as const;

const FADE_HEIGHT = SPACING.lg;
/** The capsule's border and padding, on each side of a tab. */
const CAPSULE_INSET = 4;

/** The capsule of tabs and the add button. They take their own space, so they cover no content. */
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
    <PinnedFooter style={[styles.bar, { paddingBottom: bottomInset }]}>
      <ContentFade edge="bottom" style={styles.fade} />
      <View style={styles.controls}>
        <TabList style={styles.capsule}>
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
                style={[styles.tab, isSelected && styles.selectedTab]}
              >
                <Icon name={icon} size={22} color={color} />
                <Text variant="footnote" color={color} isCompact numberOfLines={1}>
                  {label}
                </Text>
              </Touchable>
            );
          })}
        </TabList>
        <Touchable label="Add deadline" onPress={openEditor} style={styles.addButton}>
          <Icon name="add" size={26} color="onAccent" />
        </Touchable>
      </View>
    </PinnedFooter>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { alignItems: 'center', paddingTop: SPACING.xs, backgroundColor: colors.background },
  fade: { top: -FADE_HEIGHT, height: FADE_HEIGHT },
  controls: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SCREEN_GUTTER,
  },
  capsule: {
    flex: 1,
    flexDirection: 'row',
    padding: CAPSULE_INSET - 1,
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 6px 20px -6px ${colors.shadow}`,
  },
  tabTarget: { flex: 1 },
  tab: {
    minHeight: ADD_BUTTON_SIZE - 2 * CAPSULE_INSET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 2,
    borderRadius: RADIUS.round,
  },
  selectedTab: { backgroundColor: colors.accent.tint },
  addButton: {
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.accent.solid,
    boxShadow: `0 6px 16px -4px ${colors.shadow}`,
  },
}));
