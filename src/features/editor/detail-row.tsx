import { type ReactElement, useRef, useState } from 'react';
import { type TextInput as NativeTextInput, View } from 'react-native';

import { useOpenLink } from '@/components/task/open-link';
import { FieldError, LengthCounter } from '@/components/ui/field-message';
import { IconButton } from '@/components/ui/icon-button';
import { UserText } from '@/components/ui/text';
import { TextInput } from '@/components/ui/text-input';
import { Touchable } from '@/components/ui/touchable';
import { MAX_DETAIL_LABEL_LENGTH, MAX_DETAIL_VALUE_LENGTH } from '@/domain/limits';
import { validateDetail } from '@/domain/tasks/task-validation';
import { getDetailUrl } from '@/domain/text/text-links';
import type { Detail } from '@/domain/types';
import { createStylesHook } from '@/hooks/use-theme';
import { CARD_PADDING, RADIUS, SPACING } from '@/theme/metrics';

import { useEditorStore } from './editor-store';
import { ErrorAnchor } from './error-scroll';
import type { DraftDetail } from './task-draft';

interface DetailRowProps {
  readonly detail: DraftDetail;
  readonly rowNumber: number;
}

export function DetailText({ detail: { label, value } }: { detail: Detail }): ReactElement {
  return (
    <View>
      {label !== '' && (
        <UserText variant="caption" color="mutedText">
          {label}
        </UserText>
      )}
      {value !== '' && <UserText>{value}</UserText>}
    </View>
  );
}

/** A detail is compact until it is tapped, because each of its two inputs is a 44 pt target. */
export function DetailRow({ detail, rowNumber }: DetailRowProps): ReactElement {
  const styles = useStyles();
  const editorStore = useEditorStore();
  const openLink = useOpenLink();
  const [isEditing, setIsEditing] = useState(detail.label === '' && detail.value === '');
  const error = validateDetail(detail);
  const url = getDetailUrl(detail.value, detail.label);

  function removeDetail(): void {
    editorStore.setState(({ details }) => ({
      details: details.filter(({ key }) => key !== detail.key),
    }));
  }

  return (
    <>
      <View style={styles.row}>
        {isEditing ? (
          <DetailInputs detail={detail} rowNumber={rowNumber} />
        ) : (
          <Touchable
            label={[detail.label, detail.value].filter(Boolean).join(', ')}
            accessibilityHint="Edits this detail"
            isInRow
            onPress={() => setIsEditing(true)}
            targetStyle={styles.textTarget}
            style={styles.text}
          >
            <DetailText detail={detail} />
          </Touchable>
        )}
        {url !== null && (
          <IconButton
            label={`Open ${detail.label.trim() || detail.value}`}
            icon="openLink"
            iconSize={18}
            color="accent"
            onPress={() => openLink(url)}
          />
        )}
        <IconButton
          label={`Remove detail ${rowNumber}`}
          icon="remove"
          iconSize={18}
          color="mutedText"
          onPress={removeDetail}
        />
      </View>
      <View style={styles.messages}>
        <ErrorAnchor fieldKey={detail.key}>
          {error !== null && <FieldError message={error} />}
        </ErrorAnchor>
        {isEditing && error === null && (
          <>
            <LengthCounter text={detail.label} maxLength={MAX_DETAIL_LABEL_LENGTH} />
            <LengthCounter text={detail.value} maxLength={MAX_DETAIL_VALUE_LENGTH} />
          </>
        )}
      </View>
    </>
  );
}

function DetailInputs({ detail, rowNumber }: DetailRowProps): ReactElement {
  const styles = useStyles();
  const editorStore = useEditorStore();
  const valueInputRef = useRef<NativeTextInput>(null);
  const isEmpty = detail.label === '' && detail.value === '';

  function updateDetail(changes: Partial<Detail>): void {
    editorStore.setState(({ details }) => ({
      details: details.map((other) =>
        other.key === detail.key ? { ...other, ...changes } : other,
      ),
    }));
  }

  return (
    <View style={styles.inputs}>
      <TextInput
        label={`Detail ${rowNumber} label`}
        placeholder="Label"
        value={detail.label}
        onChangeText={(label) => updateDetail({ label })}
        variant="caption"
        autoFocus={isEmpty}
        multiline
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => valueInputRef.current?.focus()}
        style={styles.labelInput}
      />
      <TextInput
        ref={valueInputRef}
        label={`Detail ${rowNumber} value`}
        placeholder="Value"
        value={detail.value}
        onChangeText={(value) => updateDetail({ value })}
        variant="body"
        autoFocus={!isEmpty}
        autoCapitalize="none"
        multiline
        style={styles.valueInput}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 2 },
  textTarget: { flex: 1 },
  text: { paddingLeft: CARD_PADDING, paddingVertical: SPACING.sm },
  inputs: {
    flex: 1,
    margin: 6,
    marginRight: 0,
    paddingHorizontal: CARD_PADDING - 6,
    borderRadius: RADIUS.control,
    backgroundColor: colors.fill,
  },
  labelInput: {
    paddingTop: 13,
    paddingBottom: SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.surface,
    color: colors.mutedText,
  },
  valueInput: { paddingTop: 11, paddingBottom: 11 },
  // This moves a message's top padding below it, since the text above has its own.
  messages: { top: -SPACING.sm, paddingHorizontal: CARD_PADDING - SPACING.xs },
}));
