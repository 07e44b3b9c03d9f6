import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Divider } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ActionRow, NavigationRow } from '@/components/ui/list-row';
import { formatCount, formatInteger } from '@/domain/text/number-format';
import { openRoute } from '@/hooks/navigation';
import { useAppState } from '@/hooks/use-runtime';
import { selectDeletedTasks } from '@/store/selectors';
import { SCREEN_GUTTER, SPACING } from '@/theme/metrics';

interface DoneFooterProps {
  readonly archivePeriodDays: number | null;
  readonly archivedCount: number;
  readonly isArchiveShown: boolean;
  readonly onArchiveShownChange: (isArchiveShown: boolean) => void;
}

export function DoneFooter({
  archivePeriodDays,
  archivedCount,
  isArchiveShown,
  onArchiveShownChange,
}: DoneFooterProps): ReactElement {
  const deletedCount = useAppState((state) => selectDeletedTasks(state).length);
  return (
    <Card style={styles.card}>
      {archivePeriodDays !== null && archivedCount > 0 && (
        <>
          <ActionRow
            icon="archive"
            title={
              isArchiveShown ? 'Hide archived' : `Show ${formatInteger(archivedCount)} archived`
            }
            subtitle={`Done over ${formatCount(archivePeriodDays, 'day')} ago`}
            onPress={() => onArchiveShownChange(!isArchiveShown)}
          >
            <Icon name={isArchiveShown ? 'collapse' : 'expand'} color="decorativeIcon" />
          </ActionRow>
          <Divider />
        </>
      )}
      <NavigationRow
        icon="delete"
        title="Recently deleted"
        value={deletedCount > 0 ? formatInteger(deletedCount) : undefined}
        onPress={() => openRoute('deleted')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: SCREEN_GUTTER, marginTop: SPACING.xxl },
});
