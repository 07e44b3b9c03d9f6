import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useOpenLink } from '@/components/task/open-link';
import { Card } from '@/components/ui/card';
import { playSuccessHaptic } from '@/components/ui/haptics';
import { getDirectionStyle, Text } from '@/components/ui/text';
import { setStepDone, splitNoteBlocks } from '@/domain/tasks/note-steps';
import { splitLinks } from '@/domain/text/text-links';
import { useActions } from '@/hooks/use-runtime';
import { CARD_PADDING, SPACING } from '@/theme/metrics';

import { StepRow } from './step-row';

export function NotesCard({ taskId, notes }: { taskId: string; notes: string }): ReactElement {
  const actions = useActions();

  function toggleStep(lineIndex: number, isDone: boolean): void {
    if (isDone) playSuccessHaptic();
    actions.updateTask(taskId, { notes: setStepDone(notes, lineIndex, isDone) }, { notes });
  }

  return (
    <Card style={styles.card}>
      {splitNoteBlocks(notes).map(({ lineIndex, text, isDone }) =>
        isDone === null ? (
          <Paragraph key={lineIndex} text={text} />
        ) : (
          <StepRow
            key={lineIndex}
            text={text}
            isDone={isDone}
            onPress={() => toggleStep(lineIndex, !isDone)}
          />
        ),
      )}
    </Card>
  );
}

function Paragraph({ text }: { text: string }): ReactElement {
  const openLink = useOpenLink();
  return (
    <Text selectable style={[getDirectionStyle(text), styles.paragraph]}>
      {splitLinks(text).map(({ text: segmentText, url }, index) =>
        url === null ? (
          segmentText
        ) : (
          <Text
            key={index}
            role="link"
            color="accent"
            onPress={() => openLink(url)}
            style={styles.link}
          >
            {segmentText}
          </Text>
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xs },
  paragraph: { paddingHorizontal: CARD_PADDING, paddingVertical: SPACING.sm },
  link: { textDecorationLine: 'underline' },
});
