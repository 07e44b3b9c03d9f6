import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { type SheetOptions, useOverlays } from '@/components/overlay/overlay-context';
import { SheetHeader, SheetScrollView } from '@/components/overlay/sheet-content';
import { Button } from '@/components/ui/button';
import { CardSegment } from '@/components/ui/card';
import { ChoiceRow } from '@/components/ui/list-row';
import { getOffsetCaption, validateDefaultCapacity } from '@/domain/reminders/presets';
import type { ReminderPreset } from '@/domain/types';
import { openRoute } from '@/hooks/navigation';
import { useActions, useAppState } from '@/hooks/use-runtime';
import { selectPresets } from '@/store/selectors';
import { SPACING } from '@/theme/metrics';

const TITLE = 'Default reminders';

export function createDefaultRemindersSheet(): SheetOptions {
  return { label: TITLE, content: <DefaultRemindersSheet /> };
}

function DefaultRemindersSheet(): ReactElement {
  const actions = useActions();
  const { closeSheet } = useOverlays();
  const presets = useAppState(selectPresets);
  const [refusedPresetId, setRefusedPresetId] = useState<string | null>(null);
  const capacityError = validateDefaultCapacity(presets);

  function toggleDefault(preset: ReminderPreset): void {
    const isRefused = !preset.isDefault && capacityError !== null;
    setRefusedPresetId(isRefused ? preset.id : null);
    if (!isRefused) actions.updatePreset(preset.id, { isDefault: !preset.isDefault });
  }

  return (
    <SheetScrollView>
      <SheetHeader
        title={TITLE}
        message="Every new task starts with the presets you choose here."
      />
      {presets.map((preset, index) => {
        const hasError = capacityError !== null && preset.id === refusedPresetId;
        return (
          <CardSegment key={preset.id} items={presets} index={index}>
            <ChoiceRow
              role="checkbox"
              title={preset.label}
              subtitle={hasError ? capacityError : getOffsetCaption(preset)}
              subtitleColor={hasError ? 'overdue' : undefined}
              isSelected={preset.isDefault}
              onPress={() => toggleDefault(preset)}
            />
          </CardSegment>
        );
      })}
      {presets.length > 0 ? (
        <Button label="Done" onPress={closeSheet} style={styles.doneButton} />
      ) : (
        <Button
          label="Add a preset first"
          icon="add"
          variant="secondary"
          onPress={() => closeSheet(() => openRoute('presets'))}
        />
      )}
    </SheetScrollView>
  );
}

const styles = StyleSheet.create({ doneButton: { marginTop: SPACING.lg } });
