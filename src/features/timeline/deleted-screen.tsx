import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import { KeyboardSpacer } from '@/components/ui/keyboard-spacer';
import { DoneButton, ModalHeader } from '@/components/ui/modal-header';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { DELETED_CONTENT_RETENTION_DAYS } from '@/domain/records/deletion';
import { useDisplayContext } from '@/hooks/use-display-context';
import { useAppState } from '@/hooks/use-runtime';
import { useBottomInset } from '@/hooks/use-screen-metrics';
import { selectDeletedTasks } from '@/store/selectors';
import { SCREEN_GUTTER, SPACING } from '@/theme/metrics';

import { DeletedTaskRow } from './deleted-task-row';

const RETENTION_MESSAGE = `A deleted task can be restored for ${DELETED_CONTENT_RETENTION_DAYS} days. After that it is gone for good.`;

export function DeletedScreen(): ReactElement {
  const displayContext = useDisplayContext();
  const bottomInset = useBottomInset();
  const tasks = useAppState(selectDeletedTasks);

  return (
    <Screen>
      <ModalHeader title="Recently deleted" trailing={<DoneButton />} />
      {tasks.length === 0 ? (
        <EmptyState icon="delete" title="Nothing deleted" message={RETENTION_MESSAGE} />
      ) : (
        <FlashList
          data={tasks}
          keyExtractor={({ id }) => id}
          renderItem={({ item, index }) => (
            <DeletedTaskRow
              task={item}
              displayContext={displayContext}
              isFirst={index === 0}
              isLast={index === tasks.length - 1}
            />
          )}
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={
            <Text variant="caption" color="mutedText" style={styles.message}>
              {RETENTION_MESSAGE}
            </Text>
          }
          ListFooterComponent={<KeyboardSpacer minHeight={bottomInset + SPACING.md} />}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  message: {
    paddingHorizontal: SCREEN_GUTTER + SPACING.xs,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
});
