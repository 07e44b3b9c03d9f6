import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { createAccessibilityActions } from '@/components/ui/accessibility-actions';
import { Divider } from '@/components/ui/card';
import { NavigationRow } from '@/components/ui/list-row';
import { getOffsetCaption } from '@/domain/reminders/presets';
import type { ReminderPreset } from '@/domain/types';
import { openRoute } from '@/hooks/navigation';
import { useRuntime } from '@/hooks/use-runtime';
import { createStylesHook } from '@/hooks/use-theme';
import { selectPresets } from '@/store/selectors';
import { CARD_PADDING, MIN_TOUCH_TARGET } from '@/theme/metrics';

import { DragHandle } from './drag-handle';

export function PresetRow({ preset }: { preset: ReminderPreset }): ReactElement {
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
          onPress={() => openRoute('presetForm', { presetId: preset.id })}
          {...createAccessibilityActions({
            'Move up': () => movePreset(-1),
            'Move down': () => movePreset(1),
          })}
        />
      </View>
      <DragHandle />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { backgroundColor: colors.surface },
  content: { paddingLeft: MIN_TOUCH_TARGET - CARD_PADDING, paddingVertical: 2 },
}));
