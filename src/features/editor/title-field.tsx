import type { ReactElement } from 'react';

import { FieldMessage } from '@/components/ui/field-message';
import { Text } from '@/components/ui/text';
import { TextInput } from '@/components/ui/text-input';
import type { ParseContext } from '@/domain/deadline-parser/parse-deadline';
import { hasSeveralDeadlines } from '@/domain/import/parse-deadline-list';
import { MAX_TITLE_LENGTH } from '@/domain/limits';
import { validateTitle } from '@/domain/tasks/task-validation';
import { openReview } from '@/hooks/import-request';
import { useRuntime } from '@/hooks/use-runtime';
import { createStylesHook } from '@/hooks/use-theme';
import { SPACING } from '@/theme/metrics';

import { type EditorState, useEditorState, useEditorStore } from './editor-store';
import { ErrorAnchor } from './error-scroll';
import { getSavedTitle } from './task-draft';
import { getPastedText } from './text-insertion';
import { changeTitle, commitPhrase, createParseContext, divertLongPaste } from './typed-deadline';

/** The tip stays while the user types, so that the form does not move under the first letter. */
function selectHint({ taskId, typedDeadline, baseDraft }: EditorState): string | null {
  if (typedDeadline?.source === 'notes') return 'The pasted text was long, so it’s in Notes.';
  const isDuplicate = baseDraft.title !== '';
  if (taskId !== null || typedDeadline !== null || isDuplicate) return null;
  return 'Try “Essay fri 5pm”, or paste a list.';
}

export function TitleField(): ReactElement {
  const styles = useStyles();
  const { store, device } = useRuntime();
  const editorStore = useEditorStore();
  const title = useEditorState((state) => state.title);
  const savedTitle = useEditorState(getSavedTitle);
  const hint = useEditorState(selectHint);
  const isNewTask = useEditorState((state) => state.taskId === null);
  const hasAttemptedSave = useEditorState((state) => state.refusedSave !== null);
  const error = hasAttemptedSave || title.trim() !== '' ? validateTitle(savedTitle) : null;

  function getParseContext(): ParseContext {
    return createParseContext(editorStore.getState(), store.getState().region, device.getNowMs());
  }

  function handleChange(text: string): void {
    const draft = editorStore.getState();
    const parseContext = getParseContext();
    const pastedText = getPastedText(draft.title, text);

    if (isNewTask && hasSeveralDeadlines(pastedText, parseContext)) {
      openReview({ kind: 'list', text: pastedText });
      return;
    }
    const divertedPaste = isNewTask ? divertLongPaste(draft, pastedText, parseContext) : null;
    editorStore.setState(divertedPaste ?? changeTitle(draft, text, isNewTask, parseContext));
  }

  return (
    <>
      <TextInput
        label="Title"
        placeholder="What’s due?"
        value={title}
        onChangeText={handleChange}
        onSubmitEditing={() =>
          editorStore.setState(commitPhrase(editorStore.getState(), getParseContext()))
        }
        variant="taskHeading"
        autoFocus={isNewTask}
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        style={[styles.title, error !== null && styles.invalidTitle]}
      />
      <ErrorAnchor fieldKey="title">
        <FieldMessage error={error} text={savedTitle} maxLength={MAX_TITLE_LENGTH} />
      </ErrorAnchor>
      {hint !== null && error === null && (
        <Text variant="caption" color="mutedText" style={styles.hint}>
          {hint}
        </Text>
      )}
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
  hint: { marginHorizontal: SPACING.xs },
}));
