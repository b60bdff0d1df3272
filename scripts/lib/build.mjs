import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { inRoot, npm, ROOT, say } from './run.mjs';

export const SERVER_BUNDLE = inRoot('backend/dist/bin/turnout.js');

const NOT_SOURCE =
  /^(\..*|node_modules|dist|android|ios|__tests__|expo-env\.d\.ts|.*\.tsbuildinfo)$/;

function* filesBelow(place) {
  if (!fs.statSync(place).isDirectory()) return yield place;
  for (const name of fs.readdirSync(place).sort()) {
    if (!NOT_SOURCE.test(name)) yield* filesBelow(path.join(place, name));
  }
}

/** Builds unless `output` was made from exactly these sources. The stamp is written last. */
async function ensureBuilt(output, sources, build) {
  const hash = createHash('sha256');
  for (const source of [...sources, 'shared/src', 'package-lock.json', 'scripts/lib/build.mjs']) {
    for (const file of filesBelow(inRoot(source))) {
      hash.update(path.relative(ROOT, file)).update(fs.readFileSync(file));
    }
  }
  const fingerprint = hash.digest('hex');
  const stamp = inRoot(output, '.built-from');
  if (fs.existsSync(stamp) && fs.readFileSync(stamp, 'utf8') === fingerprint) return;
  fs.rmSync(inRoot(output), { recursive: true, force: true });
  await build();
  fs.writeFileSync(stamp, fingerprint);
}

export function ensureServerBuilt() {
  return ensureBuilt('backend/dist', ['backend/src'], async () => {
    say('Building the server…');
    const { build } = await import('esbuild');
    const { dependencies } = JSON.parse(fs.readFileSync(inRoot('package.json'), 'utf8'));
    await build({
      entryPoints: [inRoot('backend/src/cli.ts')],
      outfile: SERVER_BUNDLE,
      bundle: true,
      platform: 'node',
      target: 'node20',
      external: Object.keys(dependencies),
      banner: { js: '#!/usr/bin/env node' },
    });
  });
}

async function precompress(file) {
  const content = fs.readFileSync(file);
  fs.writeFileSync(`${file}.gz`, await promisify(zlib.gzip)(content, { level: 9 }));
  fs.writeFileSync(`${file}.br`, await promisify(zlib.brotliCompress)(content));
}

export function ensureWebBuilt() {
  return ensureBuilt('app/dist', ['app'], async () => {
    say('Building the web app, which takes a minute or two…');
    npm('run', 'build:web', '--workspace', 'app');
    const files = fs.readdirSync(inRoot('app/dist'), { recursive: true });
    await Promise.all(
      files
        .filter((file) => /\.(js|css|html|svg|ttf)$/.test(file))
        .map((file) => precompress(inRoot('app/dist', file))),
    );
  });
}
