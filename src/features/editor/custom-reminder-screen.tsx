import { type ReactElement, useState } from 'react';

import { OffsetField } from '@/components/reminder/offset-field';
import { useAreRemindersBlocked } from '@/components/reminder/use-reminder-status';
import { HelpText } from '@/components/ui/field-message';
import { FormScrollView } from '@/components/ui/form-scroll-view';
import { BackButton, ModalHeader, SubmitButton } from '@/components/ui/modal-header';
import { Screen } from '@/components/ui/screen';
import {
  getFireAtMs,
  type OffsetInput,
  parseOffset,
  validateNewReminder,
} from '@/domain/reminders/reminder-offset';
import { isPastDeadline } from '@/domain/time/countdown';
import { type FormatContext, formatInDeviceZone } from '@/domain/time/date-format';
import { formatInstant } from '@/domain/time/instant';
import type { ReminderFields } from '@/domain/types';
import { useCloseScreen } from '@/hooks/use-close-screen';
import { useDisplayContext } from '@/hooks/use-display-context';

import { getEntryDeadline } from './deadline-entry';
import { useEditorState, useEditorStore } from './editor-store';

function describeFireTime(
  deadlineUtc: string | undefined,
  offsetMinutes: number,
  displayContext: FormatContext,
): string {
  if (deadlineUtc === undefined) return 'The reminder is set once the task has a date.';
  const fireUtc = formatInstant(getFireAtMs(deadlineUtc, offsetMinutes));
  const fireTime = formatInDeviceZone(fireUtc, displayContext);
  return isPastDeadline(fireUtc, displayContext.nowMs)
    ? `That is ${fireTime}, which has already passed.`
    : `You’ll be reminded ${fireTime}.`;
}

export function CustomReminderScreen(): ReactElement {
  const editorStore = useEditorStore();
  const closeScreen = useCloseScreen();
  const displayContext = useDisplayContext();
  const deadlineUtc = useEditorState((state) => getEntryDeadline(state.deadlineEntry)?.deadlineUtc);
  const areRemindersBlocked = useAreRemindersBlocked();
  const reminders = useEditorState((state) => state.reminders);
  const [input, setInput] = useState<OffsetInput>({ amountText: '30', unit: 'minutes' });
  const [hasAttemptedAdd, setHasAttemptedAdd] = useState(false);
  const [addedReminder, setAddedReminder] = useState<ReminderFields | null>(null);

  // While the screen slides away, the added reminder must not be reported as its own duplicate.
  const otherReminders = reminders.filter((reminder) => reminder !== addedReminder);
  const { offsetMinutes, error: parseError } = parseOffset(input);
  const error =
    offsetMinutes === null ? parseError : validateNewReminder(otherReminders, offsetMinutes);

  function addReminder(): void {
    setHasAttemptedAdd(true);
    if (offsetMinutes === null || error !== null) return;
    const reminder = { offsetMinutes, presetId: null };
    setAddedReminder(reminder);
    editorStore.setState({ reminders: [...otherReminders, reminder] });
    closeScreen();
  }

  return (
    <Screen>
      <ModalHeader
        title="Custom reminder"
        leading={<BackButton />}
        trailing={<SubmitButton label="Add" onPress={addReminder} />}
      />
      <FormScrollView>
        <OffsetField
          value={input}
          onChange={setInput}
          error={hasAttemptedAdd ? error : null}
          autoFocus
        />
        {offsetMinutes !== null && error === null && (
          <HelpText>
            {areRemindersBlocked
              ? 'Reminders can’t reach you right now. Settings shows how to fix that.'
              : describeFireTime(deadlineUtc, offsetMinutes, displayContext)}
          </HelpText>
        )}
      </FormScrollView>
    </Screen>
  );
}
