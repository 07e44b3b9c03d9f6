import { useState } from 'react';
import { shallow } from 'zustand/shallow';

import type { FormStatus } from '@/components/overlay/discard-guard';
import { getChangedValues } from '@/domain/changed-values';
import {
  getOffsetCaption,
  validateDefaultCapacity,
  validatePresetCapacity,
  validatePresetLabel,
  validatePresetOffset,
  validateUniqueLabel,
} from '@/domain/reminders/presets';
import {
  formatOffset,
  getOffsetInput,
  type OffsetInput,
  parseOffset,
} from '@/domain/reminders/reminder-offset';
import { normalizeLine } from '@/domain/text/strings';
import type { ReminderPreset } from '@/domain/types';
import { useActions, useAppState } from '@/hooks/use-runtime';
import { selectPresets } from '@/store/selectors';

const NEW_PRESET_OFFSET_MINUTES = 360;
const NO_ERRORS = { offset: null, name: null, isDefault: null };

interface PresetInput extends OffsetInput {
  /** Empty names the preset after its offset. */
  readonly name: string;
  readonly isDefault: boolean;
}

interface PresetForm {
  /** The preset as it was when the form opened. Undefined for a new one. */
  readonly preset: ReminderPreset | undefined;
  readonly isDeletedElsewhere: boolean;
  readonly input: PresetInput;
  readonly status: FormStatus;
  readonly defaultName: string | null;
  readonly errors: Readonly<Record<'offset' | 'name' | 'isDefault', string | null>>;
  readonly updateInput: (changes: Partial<PresetInput>) => void;
  readonly savePreset: () => void;
  readonly deletePreset: () => void;
}

function createInput(preset: ReminderPreset | undefined): PresetInput {
  return {
    ...getOffsetInput(preset?.offsetMinutes ?? NEW_PRESET_OFFSET_MINUTES),
    name: preset && getOffsetCaption(preset) !== undefined ? preset.label : '',
    isDefault: preset?.isDefault ?? false,
  };
}

export function usePresetForm(presetId: string | undefined): PresetForm {
  const actions = useActions();
  const presets = useAppState(selectPresets);
  const [preset] = useState(() => presets.find(({ id }) => id === presetId));
  const [input, setInput] = useState(() => createInput(preset));
  const [hasAttemptedSave, setHasAttemptedSave] = useState(false);
  const [isFinished, setIsFinished] = useState(false);

  const otherPresets = presets.filter(({ id }) => id !== presetId);
  // A preset that was deleted on another device meanwhile is checked and saved as a new one.
  const activePreset = presets.some(({ id }) => id === presetId) ? preset : undefined;
  const { offsetMinutes, error: parseError } = parseOffset(input);
  const defaultName = offsetMinutes === null ? null : formatOffset(offsetMinutes);
  const label = normalizeLine(input.name) || defaultName;

  // Only changed values are checked, because a merge can leave duplicates or exceed a limit.
  function validateOffset(): string | null {
    if (offsetMinutes === null) return parseError;
    if (offsetMinutes === activePreset?.offsetMinutes) return null;
    return (
      validatePresetOffset(offsetMinutes, otherPresets) ??
      (activePreset ? null : validatePresetCapacity(presets))
    );
  }
  function validateLabel(): string | null {
    if (label === null || label === activePreset?.label) return null;
    return validateUniqueLabel(label, otherPresets);
  }
  const offsetError = validateOffset();
  const lengthError = validatePresetLabel(input.name);
  const errors = {
    offset: offsetError,
    // A repeated offset also repeats the default name, and one message is enough for both.
    name: lengthError ?? (offsetError === null ? validateLabel() : null),
    isDefault:
      input.isDefault && !activePreset?.isDefault ? validateDefaultCapacity(otherPresets) : null,
  };

  function getVisibleErrors(): PresetForm['errors'] {
    // While the form slides away, a new preset would be reported as its own duplicate.
    if (isFinished) return NO_ERRORS;
    return hasAttemptedSave ? errors : { ...errors, offset: null, name: lengthError };
  }

  function savePreset(): void {
    setHasAttemptedSave(true);
    if (isFinished || offsetMinutes === null || label === null) return;
    if (Object.values(errors).some(Boolean)) return;
    const fields = { label, offsetMinutes, isDefault: input.isDefault };
    if (activePreset) actions.updatePreset(activePreset.id, getChangedValues(fields, activePreset));
    else actions.createPreset(fields);
    setIsFinished(true);
  }

  return {
    preset,
    isDeletedElsewhere: preset !== undefined && !activePreset && !isFinished,
    input,
    status: { hasChanges: !shallow(input, createInput(preset)), isFinished },
    defaultName,
    errors: getVisibleErrors(),
    updateInput: (changes) => setInput((currentInput) => ({ ...currentInput, ...changes })),
    savePreset,
    deletePreset() {
      if (preset) actions.deletePreset(preset.id);
      setIsFinished(true);
    },
  };
}
