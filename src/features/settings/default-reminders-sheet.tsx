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
  const [capacityError, setCapacityError] = useState<{ presetId: string; message: string } | null>(
    null,
  );

  function toggleDefault(preset: ReminderPreset): void {
    const message = preset.isDefault ? null : validateDefaultCapacity(presets);
    setCapacityError(message === null ? null : { presetId: preset.id, message });
    if (message === null) actions.updatePreset(preset.id, { isDefault: !preset.isDefault });
  }

  return (
    <SheetScrollView>
      <SheetHeader
        title={TITLE}
        message="Every new task starts with the presets you choose here."
      />
      {presets.map((preset, index) => {
        const hasError = capacityError?.presetId === preset.id;
        return (
          <CardSegment key={preset.id} items={presets} index={index}>
            <ChoiceRow
              role="checkbox"
              title={preset.label}
              subtitle={hasError ? capacityError.message : getOffsetCaption(preset)}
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
