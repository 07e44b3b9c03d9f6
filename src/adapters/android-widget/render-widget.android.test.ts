import { DAY_MS, HOUR_MS } from '@/domain/time/instant';
import { PALETTES } from '@/theme/colors';
import { BAR_HEIGHT } from '@/theme/metrics';
import { COMPACT_MAX_FONT_SCALE } from '@/theme/typography';

import { NOW_MS } from '../../../test/support/fixtures';
import { renderWidgetTree, type WidgetOptions } from '../../../test/support/render-widget';
import { createPayloadFixture, createTaskDueIn } from '../../../test/support/widget-fixtures';
import {
  getTextColor,
  listNodes,
  listTexts,
  listUrls,
  type WidgetNode,
} from '../../../test/support/widget-tree';

const payload = createPayloadFixture([
  createTaskDueIn('Invoice', HOUR_MS),
  createTaskDueIn('Report', 5 * DAY_MS),
  createTaskDueIn('Visa', 10 * DAY_MS),
]);

function renderLayout(options: Partial<WidgetOptions> = {}) {
  return renderWidgetTree('android', payload, { family: 'medium', nowMs: NOW_MS, ...options });
}

/** The bar is the last rectangle of a row's SVG. */
function listBarWidths(tree: WidgetNode) {
  return listNodes(tree)
    .filter(({ type }) => type === 'SvgWidget')
    .map(({ props }) => Number(/.*<rect width="(\d+)"/.exec(String(props.svgString))?.[1]));
}

function getListItems(tree: WidgetNode) {
  return listNodes(tree).find(({ type }) => type === 'ListWidget')?.children ?? [];
}

describe('renderWidget', () => {
  it('nests one link in each ListWidget item', () => {
    const items = getListItems(renderLayout());

    expect(items.map(({ children }) => children.flatMap(listUrls).length)).toEqual([1, 1, 1]);
  });

  it('draws nothing in a ListWidget item, whose picture any app can read', () => {
    const nodeTypes = getListItems(renderLayout())
      .flatMap(listNodes)
      .map(({ type }) => type);

    expect(new Set(nodeTypes)).toEqual(new Set(['LinearLayoutWidget']));
  });

  it('gives each drawn row the height of the link that lies over it', () => {
    const [drawnRows, links] = renderLayout().children[0].children;
    const listHeights = (node: WidgetNode) => node.children.map(({ props }) => props.height);

    expect(listHeights(drawnRows)).toEqual(listHeights(links));
  });

  it('rounds the item height down so that the list does not scroll', () => {
    const items = getListItems(renderLayout({ size: { width: 332, height: 192 } }));

    expect(items.map(({ props }) => props.height)).toEqual([58, 58, 58]);
  });

  it.each([
    ['1h', 'urgent'],
    ['5d', 'near'],
    ['10d', 'calm'],
  ] as const)('draws the countdown "%s" in the %s color', (countdownText, urgency) => {
    expect(getTextColor(renderLayout(), countdownText)).toBe(PALETTES.light[urgency].text);
  });

  it('scales the bars to the track, down to BAR_HEIGHT', () => {
    const tree = renderLayout({ size: { width: 332, height: 190 } });

    expect(listBarWidths(tree)).toEqual([BAR_HEIGHT, 150, 300]);
  });

  it.each([
    ['small', { width: 110, height: 110 }],
    ['medium', { width: 250, height: 110 }],
  ] as const)('keeps the deadline at the minimum size of the %s family', (family, size) => {
    expect(listTexts(renderLayout({ family, size }))).toContain('Tue 15:20');
  });

  it('limits the font scale', () => {
    expect(renderLayout({ fontScale: 2 })).toEqual(
      renderLayout({ fontScale: COMPACT_MAX_FONT_SCALE }),
    );
  });
});
