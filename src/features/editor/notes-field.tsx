import { type ReactElement, useRef, useState } from 'react';
import {
  type TextInput as NativeTextInput,
  StyleSheet,
  type TextInputSelectionChangeEvent,
  View,
} from 'react-native';

import { FieldMessage } from '@/components/ui/field-message';
import { Icon } from '@/components/ui/icon';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { CardTextInput } from '@/components/ui/text-input';
import { Touchable } from '@/components/ui/touchable';
import { MAX_NOTES_LENGTH } from '@/domain/limits';
import { validateNotes } from '@/domain/tasks/task-validation';
import { RADIUS, SPACING } from '@/theme/metrics';

import { NotesConflicts } from './conflict-cards';
import { useEditorState, useEditorStore } from './editor-store';
import { ErrorAnchor } from './error-scroll';
import { addStep, continueSteps, type NotesEdit } from './step-editing';
import { findInsertion } from './text-insertion';

export function NotesField(): ReactElement {
  const editorStore = useEditorStore();
  const notes = useEditorState((state) => state.notes);
  const error = validateNotes(notes);
  const inputRef = useRef<NativeTextInput>(null);
  const reportedCaretIndexRef = useRef<number | undefined>(undefined);
  // The selection is controlled only from an edit of ours until the input next reports one.
  const [selection, setSelection] = useState<{ start: number; end: number }>();

  function applyEdit({ notes: editedNotes, caretIndex }: NotesEdit): void {
    editorStore.setState({ notes: editedNotes });
    setSelection({ start: caretIndex, end: caretIndex });
  }

  function handleChange(text: string): void {
    const previousNotes = editorStore.getState().notes;
    // iOS does not report a selection that was set by `applyEdit`.
    const caretIndex = selection?.start ?? reportedCaretIndexRef.current;
    const insertion = findInsertion(previousNotes, text, caretIndex);
    const edit = insertion?.text === '\n' ? continueSteps(previousNotes, insertion.index) : null;
    if (edit) {
      applyEdit(edit);
    } else {
      editorStore.setState({ notes: text });
      setSelection(undefined);
    }
  }

  function handleSelectionChange({ nativeEvent }: TextInputSelectionChangeEvent): void {
    reportedCaretIndexRef.current = nativeEvent.selection.start;
    // The event of the Return key itself can be batched with its edit, and must not cancel it.
    setSelection((latestSelection) =>
      latestSelection === selection ? undefined : latestSelection,
    );
  }

  function startStep(): void {
    inputRef.current?.focus();
    applyEdit(addStep(notes));
  }

  return (
    <>
      <View style={styles.header}>
        <SectionHeader title="Notes" />
        <Touchable
          label="Add step"
          onPress={startStep}
          targetStyle={styles.addStepTarget}
          style={styles.addStep}
        >
          <Icon name="steps" size={16} color="accent" />
          <Text variant="caption" weight="semibold" color="accent">
            Add step
          </Text>
        </Touchable>
      </View>
      <CardTextInput
        ref={inputRef}
        label="Notes"
        placeholder="Anything you’ll need when you start"
        value={notes}
        onChangeText={handleChange}
        selection={selection}
        onSelectionChange={handleSelectionChange}
        multiline
        hasError={error !== null}
        style={styles.input}
      />
      <ErrorAnchor fieldKey="notes">
        <FieldMessage error={error} text={notes} maxLength={MAX_NOTES_LENGTH} />
      </ErrorAnchor>
      <NotesConflicts />
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between' },
  addStepTarget: { justifyContent: 'flex-end', paddingBottom: 3 },
  addStep: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  input: { minHeight: 74, textAlignVertical: 'top' },
});
