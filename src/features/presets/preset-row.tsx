import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { createAccessibilityActions } from '@/components/ui/accessibility-actions';
import { Divider } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { NavigationRow } from '@/components/ui/list-row';
import { getOffsetCaption } from '@/domain/reminders/presets';
import type { ReminderPreset } from '@/domain/types';
import { useRuntime } from '@/hooks/use-runtime';
import { createStylesHook } from '@/hooks/use-theme';
import { selectPresets } from '@/store/selectors';
import { CARD_PADDING, MIN_TOUCH_TARGET } from '@/theme/metrics';

export const PresetRow = memo(function PresetRow({
  preset,
}: {
  preset: ReminderPreset;
}): ReactElement {
  const styles = useStyles();
  const { store } = useRuntime();
  const captions = [getOffsetCaption(preset), preset.isDefault && 'Default for new tasks'].filter(
    Boolean,
  );

  function movePreset(indexOffset: number): void {
    const presetIds = selectPresets(store.getState()).map(({ id }) => id);
    const newIndex = presetIds.indexOf(preset.id) + indexOffset;
    if (newIndex < 0 || newIndex >= presetIds.length) return;
    const orderedIds = presetIds.filter((id) => id !== preset.id);
    orderedIds.splice(newIndex, 0, preset.id);
    store.actions.reorderPresets(orderedIds);
    AccessibilityInfo.announceForAccessibility(`Position ${newIndex + 1} of ${presetIds.length}`);
  }

  return (
    <View style={styles.row}>
      <Divider />
      <View style={styles.content}>
        <NavigationRow
          title={preset.label}
          subtitle={captions.length > 0 ? captions.join(' · ') : undefined}
          onPress={() =>
            router.navigate({ pathname: '/presets/form', params: { presetId: preset.id } })
          }
          {...createAccessibilityActions({
            'Move up': () => movePreset(-1),
            'Move down': () => movePreset(1),
          })}
        />
      </View>
      <View aria-hidden style={styles.handleSlot}>
        <Sortable.Handle>
          <View testID={`drag-handle-${preset.id}`} style={styles.handle}>
            <Icon name="dragHandle" color="decorativeIcon" />
          </View>
        </Sortable.Handle>
      </View>
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  row: { backgroundColor: colors.surface },
  content: { paddingLeft: MIN_TOUCH_TARGET - CARD_PADDING, paddingVertical: 2 },
  handleSlot: { position: 'absolute', top: 0, bottom: 0, left: 0, justifyContent: 'center' },
  handle: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
