import { memo, type ReactElement, useRef } from 'react';
import { type TextInput as NativeTextInput, StyleSheet, View } from 'react-native';

import { Card, Divider } from '@/components/ui/card';
import { FieldError, HelpText, LengthCounter } from '@/components/ui/field-message';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { TextInput } from '@/components/ui/text-input';
import { Touchable } from '@/components/ui/touchable';
import {
  MAX_DETAIL_COUNT,
  MAX_DETAIL_LABEL_LENGTH,
  MAX_DETAIL_VALUE_LENGTH,
} from '@/domain/limits';
import { validateDetail } from '@/domain/tasks/task-validation';
import type { Detail } from '@/domain/types';
import { useTheme } from '@/hooks/use-theme';
import { CARD_PADDING, SPACING } from '@/theme/metrics';

import { useEditorState, useEditorStore } from './editor-store';
import type { DraftDetail } from './task-draft';
import type { RecordLayout } from './use-field-scroll';

/** The number of details from which the header counts them. */
const COUNTER_THRESHOLD = 15;
/** A longer label or value puts the value under the label. */
const MAX_INLINE_LABEL_LENGTH = 22;
const MAX_INLINE_VALUE_LENGTH = 44;

export function DetailsField({ onRowLayout }: { onRowLayout: RecordLayout }): ReactElement {
  const editorStore = useEditorStore();
  const details = useEditorState((state) => state.details);
  const isFull = details.length >= MAX_DETAIL_COUNT;

  function addDetail(): void {
    const key = (details.at(-1)?.key ?? -1) + 1;
    editorStore.setState({ details: [...details, { key, label: '', value: '' }] });
  }

  return (
    <>
      <SectionHeader
        title="Details"
        detail={
          details.length >= COUNTER_THRESHOLD
            ? `${details.length} of ${MAX_DETAIL_COUNT}`
            : undefined
        }
      />
      <Card>
        {details.map((detail, index) => (
          <View key={detail.key} onLayout={(event) => onRowLayout(detail.key, event)}>
            <DetailRow detail={detail} rowNumber={index + 1} />
            {(!isFull || index < details.length - 1) && <Divider />}
          </View>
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
      {isFull && (
        <HelpText>{`A task can have ${MAX_DETAIL_COUNT} details. Use Notes for more.`}</HelpText>
      )}
    </>
  );
}

const DetailRow = memo(function DetailRow({
  detail,
  rowNumber,
}: {
  detail: DraftDetail;
  rowNumber: number;
}): ReactElement {
  const { colors, isLargeText } = useTheme();
  const editorStore = useEditorStore();
  const valueInputRef = useRef<NativeTextInput>(null);
  const error = validateDetail(detail);
  const isInline =
    !isLargeText &&
    detail.label.length <= MAX_INLINE_LABEL_LENGTH &&
    detail.value.length <= MAX_INLINE_VALUE_LENGTH;

  function updateDetail(changes: Partial<Detail>): void {
    editorStore.setState(({ details }) => ({
      details: details.map((other) =>
        other.key === detail.key ? { ...other, ...changes } : other,
      ),
    }));
  }

  function removeDetail(): void {
    editorStore.setState(({ details }) => ({
      details: details.filter(({ key }) => key !== detail.key),
    }));
  }

  return (
    <>
      <View style={styles.row}>
        <View style={[styles.inputs, isInline && styles.inputsInline]}>
          <TextInput
            label={`Detail ${rowNumber} label`}
            placeholder="Label"
            value={detail.label}
            onChangeText={(label) => updateDetail({ label })}
            // Only a row that was just added is empty when it mounts.
            autoFocus={detail.label === '' && detail.value === ''}
            multiline
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => valueInputRef.current?.focus()}
            style={[styles.input, isInline && styles.labelInline, { color: colors.mutedText }]}
          />
          <TextInput
            ref={valueInputRef}
            label={`Detail ${rowNumber} value`}
            placeholder="Value"
            value={detail.value}
            onChangeText={(value) => updateDetail({ value })}
            autoCapitalize="none"
            multiline
            style={[styles.input, isInline && styles.valueInline]}
          />
        </View>
        <IconButton
          label={`Remove detail ${rowNumber}`}
          icon="remove"
          color="mutedText"
          onPress={removeDetail}
        />
      </View>
      <View style={styles.messages}>
        {error === null ? (
          <>
            <LengthCounter text={detail.label} maxLength={MAX_DETAIL_LABEL_LENGTH} />
            <LengthCounter text={detail.value} maxLength={MAX_DETAIL_VALUE_LENGTH} />
          </>
        ) : (
          <FieldError message={error} />
        )}
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingLeft: CARD_PADDING,
    paddingRight: 2,
  },
  inputs: { flex: 1 },
  inputsInline: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  input: { paddingTop: SPACING.md, paddingBottom: SPACING.md },
  labelInline: { width: '32%' },
  valueInline: { flex: 1 },
  // Moves a message's top padding below it, since the inputs above have their own.
  messages: { top: -SPACING.sm, paddingHorizontal: CARD_PADDING - SPACING.xs },
  addButton: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: CARD_PADDING,
  },
});
