import { writeFile } from 'node:fs/promises';

import { chromium } from '@playwright/test';

import appConfig from '../app.config.js';
import { findChromium } from './find-chromium.js';
import { BRAND_MARK, PALETTES } from './theme.mjs';
import { WIDGET_PREVIEW_PAGES } from './widget-previews.mjs';

/**
 * An HTML page whose screenshot, `width` by `height` pixels, becomes assets/`fileName`.
 * @typedef {{ fileName: string, html: string, width: number, height: number }} ImagePage
 */

/** @typedef {Record<'axis' | 'urgent' | 'near' | 'calm', string>} MarkColors */

/**
 * @typedef {object} Icon
 * @property {string} fileName
 * @property {number} sizePx
 * @property {number} scale Side of the mark's square as a fraction of `sizePx`.
 * @property {MarkColors} colors
 * @property {string} [backgroundColor] With one, the PNG has no alpha channel.
 */

const WHITE = '#FFFFFF';
const LIGHT_COLORS = getMarkColors(PALETTES.light, PALETTES.light.text);
const DARK_COLORS = getMarkColors(PALETTES.dark, WHITE);
/** Android reads only the alpha channel of monochrome and notification icons. */
const MASK_COLORS = { axis: WHITE, urgent: WHITE, near: WHITE, calm: WHITE };

/** Keeps the mark inside the safe zone, a 66 dp circle on a 108 dp layer. */
const ADAPTIVE_SCALE = 60 / 108;

/** @type {Icon[]} */
const ICONS = [
  {
    fileName: 'icon.png',
    sizePx: 1024,
    scale: 1,
    colors: DARK_COLORS,
    backgroundColor: appConfig.android.adaptiveIcon.backgroundColor,
  },
  { fileName: 'splash-light.png', sizePx: 1024, scale: 1, colors: LIGHT_COLORS },
  { fileName: 'splash-dark.png', sizePx: 1024, scale: 1, colors: DARK_COLORS },
  { fileName: 'adaptive-foreground.png', sizePx: 1024, scale: ADAPTIVE_SCALE, colors: DARK_COLORS },
  { fileName: 'adaptive-monochrome.png', sizePx: 1024, scale: ADAPTIVE_SCALE, colors: MASK_COLORS },
  { fileName: 'notification-icon.png', sizePx: 96, scale: 1.3, colors: MASK_COLORS },
];

/**
 * @param {import('../src/theme/colors').Palette} palette
 * @param {string} axisColor
 * @returns {MarkColors}
 */
function getMarkColors({ urgent, near, calm }, axisColor) {
  return { axis: axisColor, urgent: urgent.solid, near: near.solid, calm: calm.solid };
}

/**
 * @param {'circle' | 'rect'} tagName
 * @param {Record<string, number>} geometry
 * @param {string} fillColor
 * @returns {string}
 */
function renderShape(tagName, geometry, fillColor) {
  const attributes = Object.entries(geometry).map(([name, value]) => `${name}="${value}"`);
  return `<${tagName} ${attributes.join(' ')} fill="${fillColor}" />`;
}

/**
 * @param {Icon} icon
 * @returns {ImagePage}
 */
function createIconPage({ fileName, sizePx, scale, colors, backgroundColor = 'transparent' }) {
  const { size, pin, axis, bars } = BRAND_MARK;
  const viewSize = size / scale;
  const origin = (size - viewSize) / 2;
  const html = `
    <body style="margin: 0; background: ${backgroundColor}">
      <svg viewBox="${origin} ${origin} ${viewSize} ${viewSize}" style="display: block">
        ${renderShape('rect', axis, colors.axis)}
        ${renderShape('circle', pin, colors.axis)}
        ${bars.map((bar) => renderShape('rect', bar.rect, colors[bar.tone])).join('')}
      </svg>
    </body>`;
  return { fileName, html, width: sizePx, height: sizePx };
}

const imagePages = [...ICONS.map(createIconPage), ...WIDGET_PREVIEW_PAGES];
const browser = await chromium.launch({ executablePath: findChromium() });
try {
  const page = await browser.newPage();
  for (const { fileName, html, width, height } of imagePages) {
    await page.setViewportSize({ width, height });
    await page.setContent(html);
    const png = await page.screenshot({ omitBackground: true });
    await writeFile(new URL(`../assets/${fileName}`, import.meta.url), png);
    console.log(`Wrote assets/${fileName}`);
  }
} finally {
  await browser.close();
}
