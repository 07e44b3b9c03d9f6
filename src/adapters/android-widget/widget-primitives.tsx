/**
 * The library calls components as plain functions: no hooks, context, fragments or null. React
 * Compiler would add a hook, so every file with a widget component opts out of it.
 */
'use no memo';

import type { ReactElement, ReactNode } from 'react';
import {
  FlexWidget,
  type FlexWidgetStyle,
  TextWidget,
  type TextWidgetStyle,
} from 'react-native-android-widget';

import type { Palette } from '@/theme/colors';

/** The size, in dp, and the appearance of the bitmap being drawn. */
export interface WidgetCanvas {
  readonly width: number;
  readonly height: number;
  readonly fontScale: number;
  readonly palette: Palette;
}

const TEXT_STYLES = {
  overline: { fontSize: 11, fontWeight: '600', letterSpacing: 0.7 },
  title: { fontSize: 15, fontWeight: '600' },
  countdown: { fontSize: 24, fontWeight: '700' },
  rowTitle: { fontSize: 14, fontWeight: '600' },
  rowCountdown: { fontSize: 14, fontWeight: '700' },
  caption: { fontSize: 12, fontWeight: '400' },
} as const satisfies Record<string, TextWidgetStyle>;

export const FILL_PARENT = { width: 'match_parent', height: 'match_parent' } as const;

interface WidgetTextProps {
  readonly canvas: WidgetCanvas;
  readonly variant: keyof typeof TEXT_STYLES;
  readonly text: string;
  readonly maxLines?: number;
  readonly style?: TextWidgetStyle;
}

export function WidgetText({
  canvas,
  variant,
  text,
  maxLines = 1,
  style,
}: WidgetTextProps): ReactElement {
  const isMuted = variant === 'overline' || variant === 'caption';
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      // Android measures ellipsized text as fitting, so it would never shrink it.
      truncate={style?.adjustsFontSizeToFit ? undefined : 'END'}
      // The library's scaling has no upper limit, and `canvas.fontScale` does.
      allowFontScaling={false}
      style={{
        ...TEXT_STYLES[variant],
        fontSize: TEXT_STYLES[variant].fontSize * canvas.fontScale,
        color: isMuted ? canvas.palette.mutedText : canvas.palette.text,
        ...style,
      }}
    />
  );
}

interface WidgetLinkProps {
  readonly url: string;
  /** All that TalkBack reads, because the children are drawn into a bitmap. */
  readonly label: string;
  readonly style: FlexWidgetStyle;
  readonly children?: ReactNode;
}

export function WidgetLink({ url, label, style, children }: WidgetLinkProps): ReactElement {
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: url }}
      accessibilityLabel={label}
      style={style}
    >
      {children}
    </FlexWidget>
  );
}
