import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Chip, ChipGroup, type ChipState } from '@/components/ui/chip';
import { FieldError, HelpText } from '@/components/ui/field-message';
import { SectionHeader } from '@/components/ui/section-header';
import { MAX_REMINDER_COUNT } from '@/domain/limits';
import { excludeRepeatedOffsets, findPresetByOffset } from '@/domain/reminders/presets';
import {
  formatOffset,
  getFireAtMs,
  validateReminderCapacity,
} from '@/domain/reminders/reminder-offset';
import { sortReminders } from '@/domain/tasks/task-normalization';
import type { ReminderFields, ReminderPreset } from '@/domain/types';
import { openRoute } from '@/hooks/navigation';
import { useCurrentMinute } from '@/hooks/use-current-time';
import { useAppState } from '@/hooks/use-runtime';
import { selectPresets } from '@/store/selectors';
import { SPACING } from '@/theme/metrics';

import { getEntryDeadline } from './deadline-entry';
import { useEditorState, useEditorStore } from './editor-store';

const CHIP_ICONS = { unselected: undefined, selected: 'check', inactive: 'reminderOff' } as const;

interface ReminderOption {
  readonly label: string;
  readonly reminder: ReminderFields;
}

/** Returns every preset, then each distinct offset of `reminders` that matches none. */
function listOptions(
  presets: readonly ReminderPreset[],
  reminders: readonly ReminderFields[],
): ReminderOption[] {
  return [
    ...excludeRepeatedOffsets(presets).map(({ id, label, offsetMinutes }) => ({
      label,
      reminder: { offsetMinutes, presetId: id },
    })),
    ...sortReminders(reminders)
      .filter(
        (reminder, index, sorted) => reminder.offsetMinutes !== sorted[index - 1]?.offsetMinutes,
      )
      .filter((reminder) => !findPresetByOffset(presets, reminder.offsetMinutes))
      .map((reminder) => ({ label: formatOffset(reminder.offsetMinutes), reminder })),
  ];
}

export function RemindersField(): ReactElement {
  const editorStore = useEditorStore();
  const presets = useAppState(selectPresets);
  const reminders = useEditorState((state) => state.reminders);
  const deadlineUtc = useEditorState((state) => getEntryDeadline(state.deadlineEntry)?.deadlineUtc);
  const nowMs = useCurrentMinute();
  const [isCapacityErrorShown, setIsCapacityErrorShown] = useState(false);
  // An unticked reminder keeps its chip, so that no other chip moves under the finger.
  const [untickedReminders, setUntickedReminders] = useState<readonly ReminderFields[]>([]);

  const capacityError = validateReminderCapacity(reminders);
  const hasPassed = ({ offsetMinutes }: ReminderFields): boolean =>
    deadlineUtc !== undefined && getFireAtMs(deadlineUtc, offsetMinutes) <= nowMs;
  const passedCount = reminders.filter(hasPassed).length;

  function getChipState(reminder: ReminderFields): ChipState {
    if (!reminders.some(({ offsetMinutes }) => offsetMinutes === reminder.offsetMinutes))
      return 'unselected';
    return hasPassed(reminder) ? 'inactive' : 'selected';
  }

  function toggleReminder(reminder: ReminderFields): void {
    const otherReminders = reminders.filter(
      ({ offsetMinutes }) => offsetMinutes !== reminder.offsetMinutes,
    );
    const isAdding = otherReminders.length === reminders.length;
    const exceedsCapacity = isAdding && capacityError !== null;
    setIsCapacityErrorShown(exceedsCapacity);
    if (!isAdding) setUntickedReminders([...untickedReminders, reminder]);
    if (!exceedsCapacity)
      editorStore.setState({ reminders: isAdding ? [...reminders, reminder] : otherReminders });
  }

  function openCustomReminder(): void {
    if (capacityError === null) openRoute('customReminder');
    else setIsCapacityErrorShown(true);
  }

  return (
    <>
      <SectionHeader
        title="Reminders"
        detail={`${reminders.length} of ${MAX_REMINDER_COUNT}`}
        style={styles.header}
      />
      <ChipGroup>
        {listOptions(presets, [...reminders, ...untickedReminders]).map(({ label, reminder }) => {
          const state = getChipState(reminder);
          return (
            <Chip
              key={reminder.offsetMinutes}
              label={label}
              accessibilityLabel={state === 'inactive' ? `${label}, already passed` : label}
              role="checkbox"
              state={state}
              icon={CHIP_ICONS[state]}
              onPress={() => toggleReminder(reminder)}
            />
          );
        })}
        <Chip
          label="Custom"
          accessibilityLabel="Custom reminder"
          icon="add"
          onPress={openCustomReminder}
        />
      </ChipGroup>
      {isCapacityErrorShown && capacityError !== null && <FieldError message={capacityError} />}
      {passedCount > 0 && (
        <HelpText>
          {passedCount === 1
            ? '1 reminder has already passed.'
            : `${passedCount} reminders have already passed.`}
        </HelpText>
      )}
    </>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACING.xs } });
