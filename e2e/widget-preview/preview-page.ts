import fs from 'node:fs';
import path from 'node:path';

import { type ColorScheme, PALETTES } from '@/theme/colors';
import { FONT_FAMILIES } from '@/theme/typography';

import { convertAndroidTree } from './android-html';
import { createDiv, escapeHtml } from './html';
import { convertIosTree } from './ios-html';
import { loadWidgetRenderer } from './load-widget-renderer';
import { WIDGET_STATES, type WidgetState } from './widget-states';
import { NOW_MS } from '../../test/support/fixtures';
import type { WidgetPlatform } from '../../test/support/render-widget';

const FONT_DIRECTORY = path.resolve(__dirname, '../../node_modules/@expo-google-fonts/inter');
const PLATFORM_NAMES = { ios: 'iOS', android: 'Android' };
const WALLPAPERS = {
  light: 'linear-gradient(160deg, #C9D6F5, #E6DADF 55%, #F3DDD0)',
  dark: 'linear-gradient(160deg, #27304F, #3A2F42 55%, #463036)',
};

function createFontFace(fontFamily: string): string {
  const styleName = fontFamily.replace('Inter_', '');
  const fontData = fs.readFileSync(
    path.join(FONT_DIRECTORY, styleName, `${fontFamily}.ttf`),
    'base64',
  );
  return `@font-face {
    font-family: Inter;
    font-weight: ${parseInt(styleName, 10)};
    src: url(data:font/ttf;base64,${fontData});
  }`;
}

function renderState(
  state: WidgetState,
  platform: WidgetPlatform,
  colorScheme: ColorScheme,
): string {
  const { renderWidgetTree, WIDGET_SIZES } = loadWidgetRenderer();

  const widgetsHtml = (['small', 'medium'] as const).map((family) => {
    const size = (state.sizes ?? WIDGET_SIZES[platform])[family];
    const options = { family, size, colorScheme, nowMs: NOW_MS, ...state.options };
    const tree = renderWidgetTree(platform, state.payload, options);
    const html =
      platform === 'ios' ? convertIosTree(tree, options.nowMs) : convertAndroidTree(tree);
    return createDiv({ ...size }, html);
  });
  const rowHtml = createDiv({ display: 'flex', gap: 16 }, widgetsHtml.join(''));
  return `<section><h2>${escapeHtml(state.name)}</h2>${rowHtml}</section>`;
}

/** Returns an HTML document with the small and the medium widget in every state. */
export function renderPreviewPage(platform: WidgetPlatform, colorScheme: ColorScheme): string {
  return `<!doctype html>
    <meta charset="utf-8">
    <style>
      ${Object.values(FONT_FAMILIES).map(createFontFace).join('')}
      * { box-sizing: border-box; margin: 0; }
      body { padding: 32px; font: 13px Inter; letter-spacing: -0.2px; }
      body { color: ${PALETTES[colorScheme].text}; background: ${WALLPAPERS[colorScheme]}; }
      h1 { font-size: 20px; margin-bottom: 4px; }
      h2 { font-size: 13px; font-weight: 600; margin-bottom: 8px; }
      main { display: grid; grid-template-columns: 1fr 1fr; gap: 24px 40px; margin-top: 24px; }
    </style>
    <h1>${PLATFORM_NAMES[platform]} widgets, ${colorScheme}: an approximation</h1>
    <p>The real layout trees drawn as HTML, not a device screenshot. Inter replaces the system font.</p>
    <main>${WIDGET_STATES[platform].map((state) => renderState(state, platform, colorScheme)).join('')}</main>`;
}
