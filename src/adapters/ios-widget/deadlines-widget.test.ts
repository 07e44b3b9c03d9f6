import fs from 'node:fs';
import path from 'node:path';

import { DAY_MS, HOUR_MS } from '@/domain/time/instant';
import { PALETTES } from '@/theme/colors';

import { createIosWidgetEntries } from './ios-widget-props';
import { NOW_MS } from '../../../test/support/fixtures';
import {
  renderIosProps,
  renderWidgetTree,
  type WidgetOptions,
} from '../../../test/support/render-widget';
import { createPayloadFixture, createTaskDueIn } from '../../../test/support/widget-fixtures';
import {
  findModifier,
  getStyleColor,
  getTextColor,
  listLiveDates,
  listModifiers,
  listNodes,
  listTexts,
} from '../../../test/support/widget-tree';

const report = createTaskDueIn('Report', 10 * DAY_MS);
const visa = createTaskDueIn('Visa', 20 * DAY_MS);
const payload = createPayloadFixture([report, visa]);
const reportDeadlineMs = Date.parse(report.deadlineUtc);

function renderLayout(options: Partial<WidgetOptions> = {}) {
  return renderWidgetTree('ios', payload, { family: 'medium', nowMs: NOW_MS, ...options });
}

function renderEveryState() {
  return (['small', 'medium'] as const).flatMap((family) => [
    renderLayout({ family }),
    renderLayout({ family, nowMs: reportDeadlineMs }),
    renderLayout({ family, environment: { widgetContentMargins: undefined } }),
    renderWidgetTree('ios', createPayloadFixture([]), { family, nowMs: NOW_MS }),
    renderIosProps({}, { family, nowMs: NOW_MS }),
  ]);
}

function readPackageFile(packagePath: string) {
  return fs.readFileSync(path.join(__dirname, '../../../node_modules', packagePath), 'utf8');
}

describe('DeadlinesWidget', () => {
  it('counts down to each deadline with live date text', () => {
    expect(listLiveDates(renderLayout())).toEqual([report.deadlineUtc, visa.deadlineUtc]);
  });

  it.each([
    ['calm', 7 * DAY_MS],
    ['near', DAY_MS],
    ['urgent', 1],
  ] as const)('uses the %s color %i ms before the deadline', (urgency, remainingMs) => {
    const tree = renderLayout({ nowMs: reportDeadlineMs - remainingMs });

    const countdown = listNodes(tree).find(({ props }) => props.dateStyle)!;
    expect(getStyleColor(findModifier(countdown, 'foregroundStyle'))).toBe(
      PALETTES.light[urgency].text,
    );
  });

  it('is overdue from the instant of the deadline', () => {
    expect(listTexts(renderLayout({ nowMs: reportDeadlineMs }))).toContain('Overdue');
  });

  it('is overdue when the first entry is rendered after the deadline', () => {
    const [entry] = createIosWidgetEntries(payload);

    const tree = renderIosProps(entry!.props, {
      family: 'small',
      nowMs: reportDeadlineMs + HOUR_MS,
    });

    expect(listTexts(tree)).toContain('Overdue');
  });

  it('scales the bars to the furthest deadline', () => {
    const bars = listNodes(renderLayout()).filter(({ type }) => type === 'ProgressView');

    expect(bars.map(({ props }) => props.value)).toEqual([0.5, 1]);
  });

  it('renders with empty props', () => {
    expect(listTexts(renderIosProps({}, { family: 'small', nowMs: NOW_MS }))).toEqual([
      'Open Dueline',
    ]);
  });

  it.each(['accented', 'vibrant'])(
    'mutes text by opacity in the %s mode',
    (widgetRenderingMode) => {
      const tree = renderLayout({ family: 'small', environment: { widgetRenderingMode } });

      expect(getTextColor(tree, 'NEXT DEADLINE')).toBe('#FFFFFFB3');
    },
  );

  it('pads its content when the system provides no margins', () => {
    const tree = renderLayout({ environment: { widgetContentMargins: undefined } });

    expect(findModifier(tree, 'padding')).toMatchObject({ all: 16 });
  });

  it('sets containerBackground in every state', () => {
    for (const tree of renderEveryState()) {
      expect(findModifier(tree, 'containerBackground')).toMatchObject({ container: 'widget' });
    }
  });

  // The extension skips an unknown view or modifier without an error.
  it('uses only views that the extension implements', () => {
    const swiftSource = readPackageFile('expo-widgets/ios/Widgets/DynamicView.swift');

    const viewTypes = renderEveryState()
      .flatMap(listNodes)
      .map(({ type }) => type);

    expect(viewTypes.filter((type) => !swiftSource.includes(`case "${type}":`))).toEqual([]);
  });

  it('uses only modifiers that the extension implements', () => {
    const swiftSource =
      readPackageFile('@expo/ui/ios/Modifiers/ViewModifierRegistry.swift') +
      readPackageFile('expo-widgets/ios/Widgets/WidgetModifiers.swift');

    const modifiers = renderEveryState().flatMap(listNodes).flatMap(listModifiers);

    expect(modifiers.filter(({ $type }) => !swiftSource.includes(`register("${$type}")`))).toEqual(
      [],
    );
  });
});
