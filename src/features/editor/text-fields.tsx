import type { ReactElement } from 'react';

import { FieldMessage } from '@/components/ui/field-message';
import { SectionHeader } from '@/components/ui/section-header';
import { CardTextInput, TextInput } from '@/components/ui/text-input';
import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from '@/domain/limits';
import { validateNotes, validateTitle } from '@/domain/tasks/task-validation';
import { createStylesHook } from '@/hooks/use-theme';
import { SPACING } from '@/theme/metrics';

import { useEditorState, useEditorStore } from './editor-store';

export function TitleField(): ReactElement {
  const styles = useStyles();
  const editorStore = useEditorStore();
  const title = useEditorState((state) => state.title);
  const isNewTask = useEditorState((state) => state.taskId === null);
  const hasAttemptedSave = useEditorState((state) => state.hasAttemptedSave);
  const error = hasAttemptedSave || title.trim() !== '' ? validateTitle(title) : null;

  return (
    <>
      <TextInput
        label="Title"
        placeholder="What’s due?"
        value={title}
        onChangeText={(text) => editorStore.setState({ title: text, isDateSetAfterTitle: false })}
        variant="taskHeading"
        autoFocus={isNewTask}
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        style={[styles.title, error !== null && styles.invalidTitle]}
      />
      <FieldMessage error={error} text={title} maxLength={MAX_TITLE_LENGTH} />
    </>
  );
}

export function NotesField(): ReactElement {
  const styles = useStyles();
  const editorStore = useEditorStore();
  const notes = useEditorState((state) => state.notes);
  const error = validateNotes(notes);

  return (
    <>
      <SectionHeader title="Notes" />
      <CardTextInput
        label="Notes"
        placeholder="Anything you’ll need when you start"
        value={notes}
        onChangeText={(text) => editorStore.setState({ notes: text })}
        multiline
        scrollEnabled
        hasError={error !== null}
        style={styles.notes}
      />
      <FieldMessage error={error} text={notes} maxLength={MAX_NOTES_LENGTH} />
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  title: {
    marginHorizontal: SPACING.xs,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  invalidTitle: { borderBottomColor: colors.overdue.solid },
  // Long notes scroll inside the field, which keeps their counter or error in view.
  notes: { minHeight: 70, maxHeight: 268, textAlignVertical: 'top' },
}));
