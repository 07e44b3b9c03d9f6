'use no memo';

import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import type { CoarseWidgetRow } from '@/domain/widgets/widget-coarse-rows';
import { RADIUS, SPACING } from '@/theme/metrics';

import { FILL_PARENT, type WidgetCanvas, WidgetLink, WidgetText } from './widget-primitives';

/** The height that fits the overline and two lines each of title and deadline. */
const FULL_LAYOUT_HEIGHT = 156;
/** The height that fits two lines of title in the compact layout. */
const TWO_LINE_TITLE_HEIGHT = 112;
const COUNTDOWN_HEIGHT = 32;

interface SingleTaskLayoutProps {
  readonly row: CoarseWidgetRow;
  readonly canvas: WidgetCanvas;
}

export function SingleTaskLayout({ row, canvas }: SingleTaskLayoutProps): ReactElement {
  const isCompact = canvas.height < FULL_LAYOUT_HEIGHT * canvas.fontScale;
  const padding = isCompact ? SPACING.md : SPACING.lg;
  const titleLineCount = canvas.height < TWO_LINE_TITLE_HEIGHT * canvas.fontScale ? 1 : 2;
  const deadlineLines = isCompact ? [row.shortDeadlineText] : row.deadlineLines;

  // The next deadline is tinted, as on the Timeline.
  const tone = canvas.palette[row.urgency];
  const backgroundColor = row.urgency === 'overdue' ? canvas.palette.surface : tone.tint;

  return (
    <WidgetLink
      url={row.url}
      label={row.accessibilityLabel}
      style={{ ...FILL_PARENT, padding, backgroundColor, borderRadius: RADIUS.sheet }}
    >
      {!isCompact && (
        <WidgetText
          canvas={canvas}
          variant="overline"
          text={row.overline}
          style={{ marginBottom: 2 }}
        />
      )}
      <FlexWidget style={{ width: 'match_parent', height: 0, flex: 1 }}>
        <WidgetText canvas={canvas} variant="title" text={row.title} maxLines={titleLineCount} />
      </FlexWidget>
      <WidgetText
        canvas={canvas}
        variant="countdown"
        text={row.countdownText}
        style={{
          width: 'match_parent',
          height: COUNTDOWN_HEIGHT * canvas.fontScale,
          adjustsFontSizeToFit: true,
          color: tone.text,
        }}
      />
      {deadlineLines.map((line) => (
        <WidgetText key={line} canvas={canvas} variant="caption" text={line} />
      ))}
    </WidgetLink>
  );
}
