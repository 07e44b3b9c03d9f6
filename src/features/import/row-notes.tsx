import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { HelpText } from '@/components/ui/field-message';
import { SectionHeader } from '@/components/ui/section-header';
import { UserText } from '@/components/ui/text';
import type { ReviewRow } from '@/domain/import/review-rows';
import { CARD_PADDING } from '@/theme/metrics';

/** Shows the notes that the task will get, which often settle a doubt about its date. */
export function RowNotes({ row }: { row: ReviewRow }): ReactElement | null {
  if (row.notes === '') return null;
  return (
    <>
      <SectionHeader title="Notes" />
      <Card style={styles.card}>
        <UserText>{row.notes}</UserText>
      </Card>
      <HelpText>You can edit the notes once the deadline is added.</HelpText>
    </>
  );
}

const styles = StyleSheet.create({ card: { padding: CARD_PADDING } });
