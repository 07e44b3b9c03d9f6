'use no memo';

import type { ReactElement } from 'react';
import { FlexWidget, ListWidget, OverlapWidget, SvgWidget } from 'react-native-android-widget';

import type { CoarseWidgetRow } from '@/domain/widgets/widget-coarse-rows';
import { BAR_HEIGHT, RADIUS, SPACING } from '@/theme/metrics';

import { FILL_PARENT, type WidgetCanvas, WidgetLink, WidgetText } from './widget-primitives';
import { createBarSvg } from './widget-svg';

/** The list and each row have this padding, so that a row's ripple clears its text. */
const INSET = SPACING.sm;
/** The row height that fits the deadline on a line of its own. */
const FULL_ROW_HEIGHT = 52;

interface TaskRowProps {
  readonly row: CoarseWidgetRow;
  readonly canvas: WidgetCanvas;
  readonly height: number;
}

function TaskRow({ row, canvas, height }: TaskRowProps): ReactElement {
  const isCompact = height < FULL_ROW_HEIGHT * canvas.fontScale;
  const trackWidth = Math.max(canvas.width - 4 * INSET, BAR_HEIGHT);
  // A distant or past deadline includes its date, which would leave no room for the title.
  const hasInlineDeadline = isCompact && (row.urgency === 'urgent' || row.urgency === 'near');

  return (
    <FlexWidget
      style={{ width: 'match_parent', height, justifyContent: 'center', paddingHorizontal: INSET }}
    >
      <FlexWidget
        style={{
          width: 'match_parent',
          flexDirection: 'row',
          alignItems: 'center',
          flexGap: SPACING.sm,
        }}
      >
        <FlexWidget style={{ width: 0, flex: 1 }}>
          <WidgetText canvas={canvas} variant="rowTitle" text={row.title} />
        </FlexWidget>
        {hasInlineDeadline && (
          <WidgetText canvas={canvas} variant="caption" text={row.shortDeadlineText} />
        )}
        <WidgetText
          canvas={canvas}
          variant="rowCountdown"
          text={row.countdownText}
          style={{ color: canvas.palette[row.urgency].text }}
        />
      </FlexWidget>
      {!isCompact && <WidgetText canvas={canvas} variant="caption" text={row.deadlineText} />}
      <SvgWidget
        svg={createBarSvg(row, trackWidth, canvas.palette)}
        style={{ width: trackWidth, height: BAR_HEIGHT, marginVertical: 4 }}
      />
    </FlexWidget>
  );
}

/**
 * The link is nested in its list item, because an item's own label and click action go to different
 * views, which separates them for TalkBack.
 */
function TaskLink({ row, height }: Omit<TaskRowProps, 'canvas'>): ReactElement {
  return (
    <FlexWidget style={{ width: 'match_parent', height }}>
      <WidgetLink
        url={row.url}
        label={row.accessibilityLabel}
        style={{ ...FILL_PARENT, borderRadius: RADIUS.card }}
      />
    </FlexWidget>
  );
}

interface TaskListLayoutProps {
  readonly rows: readonly CoarseWidgetRow[];
  readonly canvas: WidgetCanvas;
}

/**
 * Outside a `ListWidget`, the library keys click intents by the current millisecond, so one row's
 * link can cancel another's. Any app can read a list item's picture, so the items are empty links
 * that lie over the rows. See `PrivateWidgetImageProvider.java`.
 */
export function TaskListLayout({ rows, canvas }: TaskListLayoutProps): ReactElement {
  const rowHeight = Math.floor((canvas.height - 2 * INSET) / rows.length);

  return (
    <OverlapWidget style={{ ...FILL_PARENT, padding: INSET }}>
      <FlexWidget style={FILL_PARENT}>
        {rows.map((row) => (
          <TaskRow key={row.url} row={row} canvas={canvas} height={rowHeight} />
        ))}
      </FlexWidget>
      <ListWidget>
        {rows.map((row) => (
          <TaskLink key={row.url} row={row} height={rowHeight} />
        ))}
      </ListWidget>
    </OverlapWidget>
  );
}
