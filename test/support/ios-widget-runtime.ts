/** Runs a layout in the JavaScript runtime that expo-widgets ships in the widget extension. */
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import vm from 'node:vm';

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const PACKAGE_ROOT = path.join(PROJECT_ROOT, 'node_modules/expo-widgets');

/** Runs the command of the package's scripts/build-bundle.mjs, which itself writes to node_modules. */
function buildRuntimeBundle(outputPath: string): void {
  execFileSync(
    process.execPath,
    [
      path.join(PROJECT_ROOT, 'node_modules/expo/bin/cli'),
      'export:embed',
      ...['--platform', 'ios', '--dev', 'false', '--skip-server', '--max-workers', '1'],
      ...['--entry-file', path.join(PACKAGE_ROOT, 'bundle/index.ts')],
      ...['--bundle-output', outputPath],
    ],
    {
      cwd: PROJECT_ROOT,
      stdio: 'pipe',
      env: {
        ...process.env,
        NODE_ENV: 'production',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_OVERRIDE_METRO_CONFIG: path.join(PACKAGE_ROOT, 'metro.config.js'),
      },
    },
  );
}

/** Builds the bundle on first use and caches it in the OS's temporary directory, by lockfile. */
function readRuntimeBundle(): string {
  const cacheKey = createHash('sha256')
    .update(PROJECT_ROOT)
    .update(fs.readFileSync(path.join(PROJECT_ROOT, 'package-lock.json')))
    .digest('hex');
  const bundlePath = path.join(os.tmpdir(), `dueline-widget-runtime-${cacheKey}.js`);

  if (!fs.existsSync(bundlePath)) {
    // The rename is atomic, so a parallel worker never reads a partial file.
    const partialPath = `${bundlePath}.${process.pid}`;
    buildRuntimeBundle(partialPath);
    fs.renameSync(partialPath, bundlePath);
  }
  return fs.readFileSync(bundlePath, 'utf8');
}

// Loaded on import, so that the first build does not count toward a test's timeout.
const runtimeContext = vm.createContext({});
vm.runInContext(readRuntimeBundle(), runtimeContext);

/** Returns the view tree of the compiled `layout`, evaluated while the clock reads `nowMs`. */
export function evaluateIosLayout(
  layout: string,
  props: object,
  environment: object,
  nowMs: number,
): unknown {
  return vm.runInContext(
    `Date.now = () => ${nowMs};
     globalThis.__expoWidgetLayout = (${layout});
     __expoWidgetRender(${JSON.stringify(props)}, ${JSON.stringify(environment)});`,
    runtimeContext,
  );
}
