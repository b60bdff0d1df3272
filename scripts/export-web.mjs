// Exports the web app to app/dist. With --quick, it skips what only makes the download smaller.
import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { inRoot } from './lib/run.mjs';

const isQuick = process.argv.includes('--quick');
const expo = createRequire(inRoot('app/package.json')).resolve('expo/bin/cli');
const smaller = { EXPO_UNSTABLE_TREE_SHAKING: '1', EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: '1' };

const { status } = spawnSync(process.execPath, [expo, 'export', '--platform', 'web'], {
  cwd: inRoot('app'),
  stdio: 'inherit',
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...(!isQuick && smaller) },
});
process.exit(status ?? 1);
