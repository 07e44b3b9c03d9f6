import type { ReactElement, Ref } from 'react';
import {
  Platform,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { createStylesHook, useTheme } from '@/hooks/use-theme';
import { CARD_PADDING, MIN_TOUCH_TARGET, RADIUS, SPACING } from '@/theme/metrics';
import { MAX_FONT_SCALE, type TextVariant, TYPOGRAPHY } from '@/theme/typography';

import { getDirectionStyle } from './text';

/** There is no `maxLength`, because it would silently cut pasted text. */
interface TextInputProps extends Omit<NativeTextInputProps, 'maxLength'> {
  /** What a screen reader says. */
  readonly label: string;
  readonly value: string;
  readonly variant?: TextVariant;
  readonly ref?: Ref<NativeTextInput>;
}

/** A text input with no frame of its own. */
export function TextInput({
  label,
  variant = 'input',
  style,
  ...inputProps
}: TextInputProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  // A line height moves single-line text off centre on iOS.
  const { lineHeight, ...font } = TYPOGRAPHY[variant];
  return (
    <NativeTextInput
      aria-label={label}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.mutedText}
      cursorColor={colors.accent.solid}
      // iOS takes the cursor's colour from this. Android would paint selections opaque with it.
      selectionColor={Platform.OS === 'ios' ? colors.accent.solid : undefined}
      // A multiline input grows with its text, and the screen scrolls.
      scrollEnabled={!inputProps.multiline}
      {...inputProps}
      style={[
        styles.input,
        font,
        inputProps.multiline && { lineHeight },
        getDirectionStyle(inputProps.value),
        style,
      ]}
    />
  );
}

/** A text input that is a card. */
export function CardTextInput({
  hasError,
  style,
  ...inputProps
}: TextInputProps & { hasError: boolean }): ReactElement {
  const styles = useStyles();
  return <TextInput {...inputProps} style={[styles.card, hasError && styles.invalid, style]} />;
}

const useStyles = createStylesHook((colors) => ({
  input: { minHeight: MIN_TOUCH_TARGET, minWidth: 0, paddingHorizontal: 0, color: colors.text },
  card: {
    minHeight: 50,
    paddingHorizontal: CARD_PADDING,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.overdue.solid },
}));
