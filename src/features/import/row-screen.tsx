import { Redirect } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { DiscardGuard } from '@/components/overlay/discard-guard';
import { FieldMessage, HelpText } from '@/components/ui/field-message';
import { FormScrollView } from '@/components/ui/form-scroll-view';
import { BackButton, ModalHeader, SubmitButton } from '@/components/ui/modal-header';
import { Screen } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { UserText } from '@/components/ui/text';
import { CardTextInput } from '@/components/ui/text-input';
import { findTaskToUpdate } from '@/domain/import/review-status';
import { MAX_TITLE_LENGTH } from '@/domain/limits';
import { formatRoutePath } from '@/domain/links';
import { validateTitle } from '@/domain/tasks/task-validation';
import { normalizeLine } from '@/domain/text/strings';
import { SPACING } from '@/theme/metrics';

import {
  commitRowDraft,
  type RowDraft,
  updateRowDraft,
  useReviewState,
  useReviewStore,
} from './review-store';
import { RowDeadlineFields } from './row-deadline-fields';
import { RowNotes } from './row-notes';
import { useStatusContext } from './use-status-context';

export function RowScreen(): ReactElement {
  const draft = useReviewState((state) => state.rowDraft);
  // Only a link can open this screen without a draft.
  return draft ? <RowForm draft={draft} /> : <Redirect href={formatRoutePath('import')} />;
}

function RowForm({ draft }: { draft: RowDraft }): ReactElement {
  const reviewStore = useReviewStore();
  const [isFinished, setIsFinished] = useState(false);
  const { row, title, reading } = draft;
  const existingTask = findTaskToUpdate(row, useStatusContext().taskIndex);
  const titleError = validateTitle(title);
  const hasChanges = title !== row.title || reading !== row.reading;

  function submitDraft(): void {
    if (titleError !== null) return;
    if (hasChanges || row.uncertaintyReason !== null)
      commitRowDraft(reviewStore, { ...draft, title: normalizeLine(title) });
    setIsFinished(true);
  }

  return (
    <Screen>
      <DiscardGuard hasChanges={hasChanges} isFinished={isFinished} />
      <ModalHeader
        title="Edit deadline"
        leading={<BackButton />}
        trailing={<SubmitButton label="Done" onPress={submitDraft} />}
      />
      <FormScrollView>
        {existingTask ? (
          <>
            <UserText variant="taskHeading" style={styles.heading}>
              {existingTask.title}
            </UserText>
            <HelpText>Only the deadline changes. Your notes and status stay.</HelpText>
          </>
        ) : (
          <>
            <SectionHeader title="Title" style={styles.firstHeader} />
            <CardTextInput
              label="Title"
              placeholder="What’s due?"
              value={title}
              onChangeText={(text) => updateRowDraft(reviewStore, { title: text })}
              hasError={titleError !== null}
              multiline
              submitBehavior="blurAndSubmit"
              returnKeyType="done"
            />
            <FieldMessage error={titleError} text={title} maxLength={MAX_TITLE_LENGTH} />
          </>
        )}
        <RowDeadlineFields draft={draft} />
        {!existingTask && <RowNotes row={row} />}
      </FormScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.sm },
  firstHeader: { paddingTop: SPACING.sm },
});
