/** Evaluates the real widget layouts. Uses no Jest API, because the screenshots load it too. */
import { buildWidgetTree } from 'react-native-android-widget/src/api/build-widget-tree';

import { ANDROID_WIDGET_NAMES, renderWidget } from '@/adapters/android-widget/render-widget';
import { DeadlinesWidget } from '@/adapters/ios-widget/deadlines-widget';
import { createIosWidgetEntries } from '@/adapters/ios-widget/ios-widget-props';
import type { WidgetPayload } from '@/domain/widgets/widget-snapshot';
import type { ColorScheme } from '@/theme/colors';

import { evaluateIosLayout } from './ios-widget-runtime';
import {
  getLinkUrl,
  listAccessibilityLabels,
  listNodes,
  listTexts,
  type WidgetNode,
  type WidgetProps,
} from './widget-tree';

export type WidgetPlatform = 'ios' | 'android';
export type WidgetFamily = 'small' | 'medium';

export interface WidgetSize {
  readonly width: number;
  readonly height: number;
}

export interface WidgetOptions {
  readonly family: WidgetFamily;
  readonly nowMs: number;
  readonly colorScheme?: ColorScheme;
  /** Android only. */
  readonly size?: WidgetSize;
  /** Android only. */
  readonly fontScale?: number;
  /** iOS only: overrides for the values that WidgetKit provides on iOS 17 and later. */
  readonly environment?: object;
}

/** On a 390 pt iPhone, and on a typical Android launcher. */
export const WIDGET_SIZES: Record<WidgetPlatform, Record<WidgetFamily, WidgetSize>> = {
  ios: { small: { width: 158, height: 158 }, medium: { width: 338, height: 158 } },
  android: { small: { width: 160, height: 190 }, medium: { width: 338, height: 190 } },
};

/** iOS keeps children in `props`, next to falsy values that its native code skips. */
function normalizeNode(rawNode: unknown): WidgetNode {
  const node = rawNode as { type: string; props: WidgetProps; children?: unknown };
  const { children = node.children, ...props } = node.props;
  return {
    type: node.type,
    props,
    children: [children].flat(2).filter(Boolean).map(normalizeNode),
  };
}

/** Renders the iOS layout with `props`, whichever entry they came from. */
export function renderIosProps(props: object, options: WidgetOptions): WidgetNode {
  const environment = {
    timestamp: options.nowMs,
    widgetFamily: options.family === 'small' ? 'systemSmall' : 'systemMedium',
    colorScheme: options.colorScheme ?? 'light',
    widgetRenderingMode: 'fullColor',
    widgetContentMargins: { top: 16, bottom: 16, leading: 16, trailing: 16 },
    ...options.environment,
  };
  return normalizeNode(
    evaluateIosLayout(String(DeadlinesWidget), props, environment, options.nowMs),
  );
}

/** Renders the entry that WidgetKit shows at `nowMs`, as of the time that it was written. */
function renderIosTree(payload: WidgetPayload, options: WidgetOptions): WidgetNode {
  const { generatedAt } = payload.snapshot;
  const entry = createIosWidgetEntries(payload).findLast(
    ({ date }) => date.getTime() <= options.nowMs,
  );
  if (!entry) throw new RangeError(`nowMs must not precede ${generatedAt}, got ${options.nowMs}`);
  return renderIosProps(entry.props, {
    ...options,
    nowMs: Date.parse(generatedAt),
    environment: { timestamp: entry.date.getTime(), ...options.environment },
  });
}

function renderAndroidTree(payload: WidgetPayload, options: WidgetOptions): WidgetNode {
  const elements = renderWidget(payload, {
    ...(options.size ?? WIDGET_SIZES.android[options.family]),
    widgetName: ANDROID_WIDGET_NAMES[options.family],
    nowMs: options.nowMs,
    fontScale: options.fontScale ?? 1,
  });
  return normalizeNode(buildWidgetTree(elements[options.colorScheme ?? 'light']));
}

/** Returns what the home screen shows at `options.nowMs` if `payload` was the last one published. */
export function renderWidgetTree(
  platform: WidgetPlatform,
  payload: WidgetPayload,
  options: WidgetOptions,
): WidgetNode {
  return platform === 'ios' ? renderIosTree(payload, options) : renderAndroidTree(payload, options);
}

/** Returns the links of the medium widget for what `FileWidgetHost.readPayload` resolved to. */
export function renderMediumWidgetRows(
  platform: WidgetPlatform,
  payload: WidgetPayload | null,
): { title: string | undefined; url: string }[] {
  if (!payload) throw new Error('payload is null: advance the clock by PUBLISH_DELAY_MS first');
  const nowMs = Date.parse(payload.snapshot.generatedAt);
  const tree = renderWidgetTree(platform, payload, { family: 'medium', nowMs });

  return listNodes(tree).flatMap((node) => {
    const url = getLinkUrl(node);
    if (url === undefined) return [];
    const [label] = listAccessibilityLabels(node);
    return { title: listTexts(tree).find((text) => label?.startsWith(`${text}, `)), url };
  });
}
