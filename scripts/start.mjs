// The `turnout` command, from a clone. It runs in this process, so that signals reach it.
import { pathToFileURL } from 'node:url';
import { ensureServerBuilt, ensureWebBuilt } from './lib/build.mjs';
import { ensureInstalled } from './lib/install.mjs';
import { SERVER_BUNDLE } from './lib/stamps.mjs';

ensureInstalled();
await ensureServerBuilt();
if (process.argv.includes('serve')) await ensureWebBuilt();
await import(pathToFileURL(SERVER_BUNDLE).href);
