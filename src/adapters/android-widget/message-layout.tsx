'use no memo';

import type { ReactElement } from 'react';
import { SvgWidget } from 'react-native-android-widget';

import type { WidgetMessage } from '@/domain/widgets/widget-rows';
import { RADIUS, SPACING } from '@/theme/metrics';

import { FILL_PARENT, type WidgetCanvas, WidgetLink, WidgetText } from './widget-primitives';
import { createMarkSvg } from './widget-svg';

const MAX_MARK_SIZE = 60;
const CENTERED = { textAlign: 'center' } as const;

interface MessageLayoutProps {
  readonly message: WidgetMessage;
  readonly canvas: WidgetCanvas;
}

export function MessageLayout({ message, canvas }: MessageLayoutProps): ReactElement {
  const markSize = Math.min(canvas.height / 3, MAX_MARK_SIZE);

  return (
    <WidgetLink
      url={message.url}
      label={`${message.title}, ${message.hint}`}
      style={{
        ...FILL_PARENT,
        alignItems: 'center',
        justifyContent: 'center',
        padding: SPACING.sm,
        borderRadius: RADIUS.sheet,
      }}
    >
      <SvgWidget
        svg={createMarkSvg(canvas.palette)}
        style={{ width: markSize, height: markSize }}
      />
      <WidgetText
        canvas={canvas}
        variant="rowTitle"
        text={message.title}
        maxLines={2}
        style={CENTERED}
      />
      <WidgetText canvas={canvas} variant="caption" text={message.hint} style={CENTERED} />
    </WidgetLink>
  );
}
