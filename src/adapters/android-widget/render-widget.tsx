'use no memo';

import type { ReactElement } from 'react';
import { FlexWidget, type WidgetInfo } from 'react-native-android-widget';

import { type CoarseWidgetRow, getCoarseWidgetRows } from '@/domain/widgets/widget-coarse-rows';
import { EMPTY_WIDGET_MESSAGE, MISSING_PAYLOAD_MESSAGE } from '@/domain/widgets/widget-rows';
import type { WidgetPayload } from '@/domain/widgets/widget-snapshot';
import { type ColorScheme, type Palette, PALETTES } from '@/theme/colors';
import { RADIUS } from '@/theme/metrics';
import { COMPACT_MAX_FONT_SCALE } from '@/theme/typography';

import { MessageLayout } from './message-layout';
import { SingleTaskLayout } from './single-task-layout';
import { TaskListLayout } from './task-list-layout';
import { FILL_PARENT, type WidgetCanvas } from './widget-primitives';

/** Must match the widgets' names in app.config.js. */
export const ANDROID_WIDGET_NAMES = { small: 'NextDeadline', medium: 'UpcomingDeadlines' } as const;

interface RenderOptions extends Pick<WidgetInfo, 'widgetName' | 'width' | 'height'> {
  readonly nowMs: number;
  /** The system's font scale. */
  readonly fontScale: number;
}

function renderContent(
  rows: readonly CoarseWidgetRow[] | null,
  widgetName: string,
  canvas: WidgetCanvas,
): ReactElement {
  if (!rows) return <MessageLayout message={MISSING_PAYLOAD_MESSAGE} canvas={canvas} />;
  const [nearestRow] = rows;
  if (!nearestRow) return <MessageLayout message={EMPTY_WIDGET_MESSAGE} canvas={canvas} />;
  if (widgetName === ANDROID_WIDGET_NAMES.small || rows.length === 1) {
    return <SingleTaskLayout row={nearestRow} canvas={canvas} />;
  }
  return <TaskListLayout rows={rows} canvas={canvas} />;
}

/**
 * Returns the widget in both color schemes, so the launcher switches without a redraw.
 * `payload` is null when none could be read.
 */
export function renderWidget(
  payload: WidgetPayload | null,
  { widgetName, width, height, nowMs, fontScale }: RenderOptions,
): Record<ColorScheme, ReactElement> {
  const rows = payload && getCoarseWidgetRows(payload, nowMs);
  const metrics = { width, height, fontScale: Math.min(fontScale, COMPACT_MAX_FONT_SCALE) };

  const renderSurface = (palette: Palette): ReactElement => (
    <FlexWidget
      style={{ ...FILL_PARENT, backgroundColor: palette.surface, borderRadius: RADIUS.sheet }}
    >
      {renderContent(rows, widgetName, { ...metrics, palette })}
    </FlexWidget>
  );
  return { light: renderSurface(PALETTES.light), dark: renderSurface(PALETTES.dark) };
}
