import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Divider } from '@/components/ui/card';
import { FieldError, HelpText } from '@/components/ui/field-message';
import { Icon } from '@/components/ui/icon';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { MAX_DETAIL_COUNT } from '@/domain/limits';
import { validateDetailCount } from '@/domain/tasks/task-validation';
import { CARD_PADDING, SPACING } from '@/theme/metrics';

import { DetailsConflicts } from './conflict-cards';
import { DetailRow } from './detail-row';
import { useEditorState, useEditorStore } from './editor-store';
import { ErrorAnchor } from './error-scroll';
import { appendDetails } from './task-draft';

export function DetailsField(): ReactElement {
  const editorStore = useEditorStore();
  const details = useEditorState((state) => state.details);
  const isFull = details.length >= MAX_DETAIL_COUNT;
  const error = validateDetailCount(details);

  function addDetail(): void {
    editorStore.setState({ details: appendDetails(details, [{ label: '', value: '' }]) });
  }

  return (
    <>
      <SectionHeader
        title="Details"
        detail={details.length > 0 ? `${details.length} of ${MAX_DETAIL_COUNT}` : undefined}
      />
      <Card>
        {details.map((detail, index) => (
          <Fragment key={detail.key}>
            <DetailRow detail={detail} rowNumber={index + 1} />
            {(!isFull || index < details.length - 1) && <Divider />}
          </Fragment>
        ))}
        {!isFull && (
          <Touchable label="Add detail" onPress={addDetail} style={styles.addButton}>
            <Icon name="add" color="accent" />
            <Text weight="semibold" color="accent">
              Add detail
            </Text>
          </Touchable>
        )}
      </Card>
      <ErrorAnchor fieldKey="details">
        {error !== null && <FieldError message={error} />}
      </ErrorAnchor>
      {isFull && error === null && (
        <HelpText>{`A task can have ${MAX_DETAIL_COUNT} details. Use Notes for more.`}</HelpText>
      )}
      <DetailsConflicts />
    </>
  );
}

const styles = StyleSheet.create({
  addButton: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: CARD_PADDING,
  },
});
