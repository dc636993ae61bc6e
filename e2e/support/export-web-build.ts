import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { EXPO_ENVIRONMENT, ROOT_DIRECTORY } from '../../scripts/environment';

export const WEB_BUILD_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev', 'dist');

/** Exports the dev/ app once per run. `E2E_REUSE_BUILD=1` keeps the previous export instead. */
export default function exportWebBuild(): void {
  const hasBuild = existsSync(path.join(WEB_BUILD_DIRECTORY, 'index.html'));
  if (hasBuild && process.env.E2E_REUSE_BUILD) return;
  // Benchmarks measure minified code, as in a release. Tests keep readable stack traces.
  const minifyOptions = process.argv.includes('--project=benchmarks') ? [] : ['--no-minify'];
  execFileSync('npx', ['expo', 'export', '--platform', 'web', ...minifyOptions], {
    cwd: path.dirname(WEB_BUILD_DIRECTORY),
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
