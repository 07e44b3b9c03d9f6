import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  StyleSheet,
  type TextStyle,
} from 'react-native';

import { isRightToLeft } from '@/domain/text/text-direction';
import { useTheme } from '@/hooks/use-theme';
import { type ForegroundName, getForegroundColor } from '@/theme/colors';
import {
  COMPACT_MAX_FONT_SCALE,
  FONT_FAMILIES,
  type FontWeight,
  MAX_FONT_SCALE,
  type TextVariant,
  TYPOGRAPHY,
} from '@/theme/typography';

export interface TextProps extends NativeTextProps {
  readonly variant?: TextVariant;
  /** Overrides the variant's weight. */
  readonly weight?: FontWeight;
  readonly color?: ForegroundName;
  readonly isCentered?: boolean;
  /** Gives digits equal widths, so that a ticking value does not shift. */
  readonly isTabular?: boolean;
  /** Limits growth with the system text size, for text in a control of fixed size. */
  readonly isCompact?: boolean;
}

export function Text({
  variant = 'body',
  weight,
  color = 'text',
  isCentered,
  isTabular,
  isCompact,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={isCompact ? COMPACT_MAX_FONT_SCALE : MAX_FONT_SCALE}
      {...textProps}
      style={[
        TYPOGRAPHY[variant],
        { color: getForegroundColor(colors, color) },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        isTabular && styles.tabular,
        style,
        isCentered && styles.centered,
      ]}
    />
  );
}

/** Returns the alignment for text that the user wrote, which may run against the app's direction. */
export function getDirectionStyle(text: string): TextStyle | undefined {
  return isRightToLeft(text) ? styles.rightToLeft : undefined;
}

export function UserText({ style, ...textProps }: TextProps & { children: string }): ReactElement {
  return <Text {...textProps} style={[getDirectionStyle(textProps.children), style]} />;
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
  rightToLeft: { textAlign: 'right', writingDirection: 'rtl' },
});
