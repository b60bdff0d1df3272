// Installs and builds what is missing or stale: `node scripts/prepare.mjs [server] [web]`.
import { ensureServerBuilt, ensureWebBuilt } from './lib/build.mjs';
import { ensureInstalled } from './lib/install.mjs';

ensureInstalled();
if (process.argv.includes('server')) await ensureServerBuilt();
if (process.argv.includes('web')) await ensureWebBuilt();
