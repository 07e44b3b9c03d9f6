import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { transformSync } from '@babel/core';

const REACT_SOURCE_PATTERN = /\buse[A-Z(]|\/>/;

/** Returns what React Compiler logs for each component and hook in `source`. */
function listCompilerEvents(source: string, filename: string) {
  const events = [];
  const logger = { logEvent: (_filename, event) => events.push(event) };
  transformSync(source, {
    filename,
    configFile: false,
    code: false,
    presets: [['babel-preset-expo', { 'react-compiler': { logger } }]],
    caller: { name: 'metro', platform: 'ios', supportsReactCompiler: true },
  });
  return events;
}

/** The compiler leaves a function that it rejects unmemoized, and no build reports that. */
function listRejections(source: string, filename: string) {
  return listCompilerEvents(source, filename)
    .filter(({ kind }) => ['CompileError', 'PipelineError'].includes(kind))
    .map(({ fnLoc, detail, data }) => `${filename}:${fnLoc?.start.line} ${detail?.reason ?? data}`);
}

it('listRejections reports a hook that reads a ref during render', () => {
  const source = `import { useRef } from 'react';
    export function useCount() { return [useRef(0).current]; }`;

  expect(listRejections(source, 'use-count.ts')).toContain(
    'use-count.ts:2 Cannot access refs during render',
  );
});

it('React Compiler rejects no component or hook of the app', () => {
  const rejections = readdirSync('src', { recursive: true, encoding: 'utf8' })
    .filter((name) => /(?<!\.test)\.tsx?$/.test(name))
    .map((name) => path.join('src', name))
    .flatMap((filename) => {
      const source = readFileSync(filename, 'utf8');
      return REACT_SOURCE_PATTERN.test(source) ? listRejections(source, filename) : [];
    });

  expect(rejections).toEqual([]);
});
