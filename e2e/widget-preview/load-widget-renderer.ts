/**
 * Loads the layouts through the app's Babel preset. Playwright's own transform has a different JSX
 * runtime and does not compile the 'widget' directive.
 */
import fs from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import vm from 'node:vm';

import { transformFileSync } from '@babel/core';

import type * as WidgetRenderer from '../../test/support/render-widget';

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const ANDROID_PACKAGE = 'react-native-android-widget';

/** Packages that cannot load in Node, and that no layout calls while it builds its tree. */
const PACKAGE_STUBS: Readonly<Record<string, object>> = {
  'react-native': { Platform: { OS: 'node' }, StyleSheet: { create: () => ({}) } },
  '@expo/ui/swift-ui': {},
  '@expo/ui/swift-ui/modifiers': {},
};

const exportsByPath = new Map<string, object>();

/** Returns the extensionless path of a TypeScript module, or null for a compiled package. */
function resolveSourcePath(specifier: string, importerPath: string): string | null {
  if (specifier.startsWith('.')) return path.resolve(path.dirname(importerPath), specifier);
  if (specifier.startsWith('@/')) return path.join(PROJECT_ROOT, 'src', specifier.slice(2));
  if (!specifier.startsWith(ANDROID_PACKAGE)) return null;
  const entryPath = specifier === ANDROID_PACKAGE ? 'src/index' : '';
  return path.join(PROJECT_ROOT, 'node_modules', specifier, entryPath);
}

function loadSource(sourcePath: string): object {
  const cachedExports = exportsByPath.get(sourcePath);
  if (cachedExports) return cachedExports;

  const filename = fs.existsSync(`${sourcePath}.ts`) ? `${sourcePath}.ts` : `${sourcePath}.tsx`;
  const code = transformFileSync(filename, { cwd: PROJECT_ROOT })?.code ?? '';
  const loadDependency = (specifier: string): unknown => {
    const dependencyPath = resolveSourcePath(specifier, filename);
    if (dependencyPath) return loadSource(dependencyPath);
    return PACKAGE_STUBS[specifier] ?? createRequire(filename)(specifier);
  };

  const moduleExports = {};
  exportsByPath.set(sourcePath, moduleExports);
  const runModule = vm.compileFunction(code, ['exports', 'require', '__dirname'], { filename });
  runModule(moduleExports, loadDependency, path.dirname(filename));
  return moduleExports;
}

export function loadWidgetRenderer(): typeof WidgetRenderer {
  return loadSource(path.join(PROJECT_ROOT, 'test/support/render-widget')) as typeof WidgetRenderer;
}
