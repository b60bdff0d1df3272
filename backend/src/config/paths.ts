import path from 'node:path';

// The bundle, backend/dist/bin/turnout.js, lies as deep as this file, so one path serves both.
const packageRoot = path.resolve(__dirname, '../../..');

export const MIGRATIONS_DIR = path.join(packageRoot, 'backend/migrations');
export const WEB_DIR = path.join(packageRoot, 'app/dist');
export const PACKAGE_FILE = path.join(packageRoot, 'package.json');
