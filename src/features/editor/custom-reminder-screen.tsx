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
  // The list is read once, so that the added reminder is not reported as its own duplicate.
  const [reminders] = useState(editorStore.getState().reminders);
  const [input, setInput] = useState<OffsetInput>({ amountText: '30', unit: 'minutes' });
  const [hasAttemptedAdd, setHasAttemptedAdd] = useState(false);

  const { offsetMinutes, error: parseError } = parseOffset(input);
  const error = offsetMinutes === null ? parseError : validateNewReminder(reminders, offsetMinutes);

  function addReminder(): void {
    setHasAttemptedAdd(true);
    if (offsetMinutes === null || error !== null) return;
    editorStore.setState({ reminders: [...reminders, { offsetMinutes, presetId: null }] });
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
