import { readFile } from 'node:fs/promises';

import { PALETTES } from './theme.mjs';

const palette = PALETTES.light;
const fontUrl = import.meta.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');
const fontBase64 = await readFile(new URL(fontUrl), 'base64');

const PIXELS_PER_DP = 3;
const HEIGHT_DP = 160;
const SAMPLE_TASKS = [
  { title: 'Send invoice', countdown: '7h', tone: palette.urgent, barPercent: 6 },
  { title: 'Project report', countdown: '3d', tone: palette.near, barPercent: 33 },
  { title: 'Visa application', countdown: '9d', tone: palette.calm, barPercent: 100 },
];

/**
 * @param {string} fileName
 * @param {number} widthDp
 * @param {string} contentHtml
 * @param {string} [background]
 * @returns {import('./generate-icons.mjs').ImagePage}
 */
function createPreviewPage(fileName, widthDp, contentHtml, background = palette.surface) {
  const html = `
    <style>
      @font-face { font-family: Inter; src: url(data:font/ttf;base64,${fontBase64}); }
      body { margin: 0; zoom: ${PIXELS_PER_DP}; font: 15px Inter; color: ${palette.text}; }
      main {
        display: flex; flex-direction: column; justify-content: space-between;
        box-sizing: border-box; height: ${HEIGHT_DP}px; padding: 18px 16px;
        border-radius: 22px; background: ${background};
      }
      .bar { height: 4px; border-radius: 2px; }
    </style>
    <main>${contentHtml}</main>`;
  return { fileName, html, width: widthDp * PIXELS_PER_DP, height: HEIGHT_DP * PIXELS_PER_DP };
}

/**
 * @param {(typeof SAMPLE_TASKS)[number]} task
 * @returns {string}
 */
function renderNextDeadline({ title, countdown, tone }) {
  return `
    <div>
      <div style="margin-bottom: 4px; font-size: 11px; color: ${palette.mutedText}">
        NEXT DEADLINE
      </div>
      ${title}
    </div>
    <div style="font-size: 34px; line-height: 1; color: ${tone.text}">${countdown}</div>`;
}

/**
 * @param {(typeof SAMPLE_TASKS)[number]} task
 * @returns {string}
 */
function renderTaskRow({ title, countdown, tone, barPercent }) {
  return `
    <div>
      ${title} <span style="float: right; color: ${tone.text}">${countdown}</span>
      <div class="bar" style="margin-top: 5px; background: ${palette.fill}">
        <div class="bar" style="width: ${barPercent}%; background: ${tone.solid}"></div>
      </div>
    </div>`;
}

/** Illustrations for Android's widget picker, which otherwise shows only the app icon. */
export const WIDGET_PREVIEW_PAGES = [
  createPreviewPage(
    'widget-preview-small.png',
    160,
    renderNextDeadline(SAMPLE_TASKS[0]),
    SAMPLE_TASKS[0].tone.tint,
  ),
  createPreviewPage('widget-preview-medium.png', 340, SAMPLE_TASKS.map(renderTaskRow).join('')),
];
