/** What the review screen shows while it has no rows. */
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { usePickCalendar } from '@/components/import/use-pick-calendar';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Text } from '@/components/ui/text';
import type { ImportError } from '@/domain/import/import-result';
import { useCloseScreen } from '@/hooks/use-close-screen';
import { useTheme } from '@/hooks/use-theme';
import { SPACING } from '@/theme/metrics';

import { ERROR_MESSAGES } from './review-messages';
import { setSource, useReviewState, useReviewStore } from './review-store';

const NOTHING_FOUND_TEXTS = {
  calendar: {
    title: 'No deadlines found',
    message: 'This calendar has nothing still open. Cancelled and completed items are left out.',
  },
  list: {
    title: 'No deadlines found',
    message: 'Put each deadline on a line of its own, such as “Essay 1, Feb 10”.',
  },
  none: {
    title: 'Add a whole term at once',
    message: 'Choose a calendar file, or paste a list into a new deadline’s title.',
  },
} as const;

export function LoadingState(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.loading}>
      <ActivityIndicator aria-hidden size="large" color={colors.accent.solid} />
      <Text color="mutedText" isCentered>
        Looking for deadlines…
      </Text>
    </View>
  );
}

export function ErrorState({ error }: { error: ImportError }): ReactElement {
  return (
    <EmptyState icon="invalidFile" tone="near" {...ERROR_MESSAGES[error]}>
      <RetryButton />
    </EmptyState>
  );
}

export function NothingFoundState(): ReactElement {
  const sourceKind = useReviewState((state) => state.source?.kind ?? 'none');
  const icon = sourceKind === 'none' ? 'calendarImport' : 'searchEmpty';
  return (
    <EmptyState icon={icon} {...NOTHING_FOUND_TEXTS[sourceKind]}>
      <RetryButton />
    </EmptyState>
  );
}

function RetryButton(): ReactElement {
  const reviewStore = useReviewStore();
  const sourceKind = useReviewState((state) => state.source?.kind);
  const closeScreen = useCloseScreen();
  const pickCalendar = usePickCalendar((source) => setSource(reviewStore, source));

  if (sourceKind === 'list') return <Button label="Go back" onPress={closeScreen} />;
  return (
    <Button label={sourceKind ? 'Choose another file' : 'Choose a file'} onPress={pickCalendar} />
  );
}

const styles = StyleSheet.create({
  loading: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.lg },
});
