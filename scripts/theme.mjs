import { readFile } from 'node:fs/promises';

import ts from 'typescript';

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

export const { BRAND_MARK } = await importThemeModule('brand-mark.ts');
export const { PALETTES } = await importThemeModule('colors.ts');
