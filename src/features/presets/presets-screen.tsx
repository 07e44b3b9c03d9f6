import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridRenderItemInfo } from 'react-native-sortables';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { HelpText } from '@/components/ui/field-message';
import { playLongPressHaptic, playSelectionHaptic } from '@/components/ui/haptics';
import { DoneButton, ModalHeader } from '@/components/ui/modal-header';
import { Screen } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { MAX_PRESET_COUNT } from '@/domain/limits';
import { validatePresetCapacity } from '@/domain/reminders/presets';
import type { ReminderPreset } from '@/domain/types';
import { openRoute } from '@/hooks/navigation';
import { useActions, useAppState } from '@/hooks/use-runtime';
import { useBottomInset } from '@/hooks/use-screen-metrics';
import { selectPresets } from '@/store/selectors';
import { SCREEN_GUTTER, SPACING } from '@/theme/metrics';

import { PresetRow } from './preset-row';

/** A drag starts a frame after the touch, and by default fails if the finger has moved 5 pt by then. */
const DRAG_FAIL_OFFSET = Infinity;

function openNewPresetForm(): void {
  openRoute('presetForm');
}

function renderPreset({ item }: SortableGridRenderItemInfo<ReminderPreset>): ReactElement {
  return <PresetRow preset={item} />;
}

export function PresetsScreen(): ReactElement {
  const presets = useAppState(selectPresets);
  return (
    <Screen>
      <ModalHeader title="Reminder presets" trailing={<DoneButton />} />
      {presets.length > 0 ? (
        <PresetList presets={presets} />
      ) : (
        <EmptyState
          icon="reminderAdd"
          title="No presets yet"
          message="Save the reminders you use most, then add them to any task with one tap."
        >
          <Button label="Add preset" icon="add" onPress={openNewPresetForm} />
        </EmptyState>
      )}
    </Screen>
  );
}

function PresetList({ presets }: { presets: readonly ReminderPreset[] }): ReactElement {
  const actions = useActions();
  const bottomInset = useBottomInset();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const capacityError = validatePresetCapacity(presets);

  return (
    <Animated.ScrollView
      ref={scrollViewRef}
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset + SPACING.md }]}
    >
      <SectionHeader title="Presets" detail={`${presets.length} of ${MAX_PRESET_COUNT}`} />
      <Card>
        <View style={styles.rows}>
          <Sortable.Grid
            data={[...presets]}
            renderItem={renderPreset}
            scrollableRef={scrollViewRef}
            customHandle
            dragActivationDelay={0}
            dragActivationFailOffset={DRAG_FAIL_OFFSET}
            overDrag="none"
            enableActiveItemSnap={false}
            activeItemScale={1}
            inactiveItemOpacity={0.55}
            itemEntering={null}
            itemExiting={null}
            onDragStart={playLongPressHaptic}
            onOrderChange={playSelectionHaptic}
            onDragEnd={({ data }) => actions.reorderPresets(data.map(({ id }) => id))}
          />
        </View>
      </Card>
      {capacityError !== null && <HelpText>{capacityError}</HelpText>}
      <Button
        label="Add preset"
        icon="add"
        variant="secondary"
        isDisabled={capacityError !== null}
        onPress={openNewPresetForm}
        style={styles.addButton}
      />
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_GUTTER },
  // Every row starts with a divider, since rows change order. The card clips the first one.
  rows: { marginTop: -1 },
  addButton: { marginTop: SPACING.md },
});
