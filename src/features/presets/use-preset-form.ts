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
import { useRuntime } from '@/hooks/use-runtime';
import { selectPresets } from '@/store/selectors';

const NEW_PRESET_OFFSET_MINUTES = 360;

interface PresetInput extends OffsetInput {
  /** Empty names the preset after its offset. */
  readonly name: string;
  readonly isDefault: boolean;
}

interface PresetForm {
  /** The preset as it was when the form opened. Undefined for a new one. */
  readonly preset: ReminderPreset | undefined;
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
  const { store } = useRuntime();
  // Read once, so that a saved preset is not reported as its own duplicate.
  const [presets] = useState(() => selectPresets(store.getState()));
  const preset = presets.find(({ id }) => id === presetId);
  const [input, setInput] = useState(() => createInput(preset));
  const [hasAttemptedSave, setHasAttemptedSave] = useState(false);
  const [isFinished, setIsFinished] = useState(false);

  const { offsetMinutes, error: parseError } = parseOffset(input);
  const defaultName = offsetMinutes === null ? null : formatOffset(offsetMinutes);
  const label = normalizeLine(input.name) || defaultName;

  // Only changed values are checked, because a merge can leave duplicates or exceed a limit.
  function validateOffset(): string | null {
    if (offsetMinutes === null) return parseError;
    if (offsetMinutes === preset?.offsetMinutes) return null;
    return (
      validatePresetOffset(offsetMinutes, presets) ??
      (preset ? null : validatePresetCapacity(presets))
    );
  }
  function validateLabel(): string | null {
    if (label === null || label === preset?.label) return null;
    const otherPresets = presets.filter(({ id }) => id !== presetId);
    return validateUniqueLabel(label, otherPresets);
  }
  const offsetError = validateOffset();
  const lengthError = validatePresetLabel(input.name);
  const errors = {
    offset: offsetError,
    // A repeated offset also repeats the default name, and one message is enough for both.
    name: lengthError ?? (offsetError === null ? validateLabel() : null),
    isDefault: input.isDefault && !preset?.isDefault ? validateDefaultCapacity(presets) : null,
  };

  function savePreset(): void {
    setHasAttemptedSave(true);
    if (isFinished || offsetMinutes === null || label === null) return;
    if (Object.values(errors).some(Boolean)) return;
    const fields = { label, offsetMinutes, isDefault: input.isDefault };
    // A preset that was deleted on another device meanwhile is saved as a new one.
    const isPresetActive = selectPresets(store.getState()).some(({ id }) => id === presetId);
    if (preset && isPresetActive)
      store.actions.updatePreset(preset.id, getChangedValues(fields, preset));
    else store.actions.createPreset(fields);
    setIsFinished(true);
  }

  return {
    preset,
    input,
    status: { hasChanges: !shallow(input, createInput(preset)), isFinished },
    defaultName,
    errors: hasAttemptedSave ? errors : { ...errors, offset: null, name: lengthError },
    updateInput: (changes) => setInput((currentInput) => ({ ...currentInput, ...changes })),
    savePreset,
    deletePreset() {
      if (preset) store.actions.deletePreset(preset.id);
      setIsFinished(true);
    },
  };
}
