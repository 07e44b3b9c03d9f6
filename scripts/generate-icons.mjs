import { readFile, writeFile } from 'node:fs/promises';

import { chromium } from '@playwright/test';
import ts from 'typescript';

import appConfig from '../app.config.js';
import { findChromium } from './find-chromium.js';

const { BRAND_MARK } = await importThemeModule('brand-mark.ts');
const { PALETTES } = await importThemeModule('colors.ts');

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
 * Imports a file of src/theme that has no runtime imports. Node 20 cannot load TypeScript itself.
 * @param {string} fileName
 * @returns {Promise<object>}
 */
async function importThemeModule(fileName) {
  const source = await readFile(new URL(`../src/theme/${fileName}`, import.meta.url), 'utf8');
  const javaScript = ts.transpile(source, { target: ts.ScriptTarget.ES2022 });
  return import(`data:text/javascript,${encodeURIComponent(javaScript)}`);
}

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
 * Returns an HTML page whose viewport is the icon.
 * @param {Icon} icon
 * @returns {string}
 */
function renderIconPage({ scale, colors, backgroundColor = 'transparent' }) {
  const { size, pin, axis, bars } = BRAND_MARK;
  const viewSize = size / scale;
  const origin = (size - viewSize) / 2;
  return `
    <body style="margin: 0; background: ${backgroundColor}">
      <svg viewBox="${origin} ${origin} ${viewSize} ${viewSize}" style="display: block">
        ${renderShape('rect', axis, colors.axis)}
        ${renderShape('circle', pin, colors.axis)}
        ${bars.map((bar) => renderShape('rect', bar.rect, colors[bar.tone])).join('')}
      </svg>
    </body>`;
}

const browser = await chromium.launch({ executablePath: findChromium() });
try {
  const page = await browser.newPage();
  for (const icon of ICONS) {
    await page.setViewportSize({ width: icon.sizePx, height: icon.sizePx });
    await page.setContent(renderIconPage(icon));
    const png = await page.screenshot({ omitBackground: !icon.backgroundColor });
    await writeFile(new URL(`../assets/${icon.fileName}`, import.meta.url), png);
    console.log(`Wrote assets/${icon.fileName}`);
  }
} finally {
  await browser.close();
}
