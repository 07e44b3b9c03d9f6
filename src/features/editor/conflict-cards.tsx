/** The text that lost a merge. Adding or discarding it changes only the draft, until Save. */
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text, UserText } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import {
  type Conflict,
  listDetailsConflicts,
  listNotesConflicts,
} from '@/domain/records/conflicts';
import { addMissingNotes, findMissingDetails } from '@/domain/records/missing-text';
import type { Task } from '@/domain/types';
import { useDisplayContext } from '@/hooks/use-display-context';
import { useAppState } from '@/hooks/use-runtime';
import { createStylesHook } from '@/hooks/use-theme';
import { selectTask } from '@/store/selectors';
import { CARD_PADDING, RADIUS, SPACING } from '@/theme/metrics';

import { formatPastInstant } from './deadline-text';
import { DetailText } from './detail-row';
import { useEditorState, useEditorStore } from './editor-store';
import { appendDetails, type TaskDraft } from './task-draft';

function useOpenConflicts<Value>(
  listConflicts: (task: Task) => Conflict<Value>[],
): Conflict<Value>[] {
  const taskId = useEditorState((state) => state.taskId);
  const resolvedIds = useEditorState((state) => state.resolvedConflictIds);
  const task = useAppState((state) => selectTask(state, taskId));
  return task ? listConflicts(task).filter(({ id }) => !resolvedIds.includes(id)) : [];
}

export function NotesConflicts(): ReactNode {
  return useOpenConflicts(listNotesConflicts).map((conflict) => (
    <ConflictCard
      key={conflict.id}
      conflict={conflict}
      addLabel="Add to notes"
      addText={({ notes }) => ({ notes: addMissingNotes(notes, conflict.missingValue) })}
    >
      <UserText selectable>{conflict.missingValue}</UserText>
    </ConflictCard>
  ));
}

export function DetailsConflicts(): ReactNode {
  return useOpenConflicts(listDetailsConflicts).map((conflict) => (
    <ConflictCard
      key={conflict.id}
      conflict={conflict}
      addLabel="Add to details"
      addText={({ details }) => ({
        details: appendDetails(details, findMissingDetails(details, conflict.missingValue)),
      })}
    >
      {conflict.missingValue.map((detail, index) => (
        <DetailText key={index} detail={detail} />
      ))}
    </ConflictCard>
  ));
}

interface ConflictCardProps extends PropsWithChildren {
  readonly conflict: Conflict<unknown>;
  readonly addLabel: string;
  /** This returns the field of `draft` with the conflict's text added. */
  readonly addText: (draft: TaskDraft) => Partial<TaskDraft>;
}

function ConflictCard({ conflict, addLabel, addText, children }: ConflictCardProps): ReactElement {
  const styles = useStyles();
  const editorStore = useEditorStore();
  const displayContext = useDisplayContext();
  const writtenTime = formatPastInstant(conflict.writtenAt, displayContext);

  function discardConflict(): void {
    editorStore.setState(({ resolvedConflictIds }) => ({
      resolvedConflictIds: [...resolvedConflictIds, conflict.id],
    }));
  }

  function addConflict(): void {
    editorStore.setState(addText);
    discardConflict();
  }

  return (
    <View style={styles.card}>
      <Icon name="conflict" color="near" />
      <View style={styles.content}>
        <Text variant="caption" weight="semibold" color="near">
          {conflict.isFromBackup
            ? `From a backup, written ${writtenTime}`
            : `Also written on another device, ${writtenTime}`}
        </Text>
        <View style={styles.text}>{children}</View>
        <View style={styles.buttons}>
          <TextButton label={addLabel} variant="chip" color="near" onPress={addConflict} />
          <TextButton label="Discard" variant="chip" color="near" onPress={discardConflict} />
        </View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    flexDirection: 'row',
    gap: SPACING.sm,
    marginTop: SPACING.sm,
    paddingHorizontal: CARD_PADDING,
    paddingTop: SPACING.md,
    paddingBottom: 2,
    borderRadius: RADIUS.control,
    backgroundColor: colors.near.tint,
  },
  content: { flex: 1 },
  text: { gap: SPACING.sm, marginTop: 6 },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.md,
    marginLeft: -SPACING.xs,
  },
}));
