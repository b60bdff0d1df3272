import { readFileSync } from 'node:fs';
import path from 'node:path';
import { PACKAGE_FILE } from './config/paths';
import { loadSettings } from './config/settings';
import { OperatorError } from './utils/operatorError';

const HELP = `Turnout: schedule, replies, attendance and talk for small sports teams.

Usage:
  turnout serve          Serve the API and the web app
  turnout backup FILE    Write the database and the uploads to FILE; the server may be running
  turnout restore FILE   Fill an empty database and data folder from FILE
  turnout --version
  turnout --help

Settings, from the environment:
  HOST, PORT             Where it listens (127.0.0.1, 3000)
  PUBLIC_URL             The base of every link (http://localhost:PORT)
  DATA_DIR               The embedded database, uploads and saved mail (./data)
  DATABASE_URL           A PostgreSQL server, in place of the embedded database
  SMTP_URL, MAIL_FROM    The mail server and sender; without them, codes are printed here
  TRUST_PROXY            How many proxies stand in front (off)
docs/settings.md has the rest.`;

async function runOnFile(command: 'backup' | 'restore', name: string): Promise<void> {
  const settings = loadSettings(process.env);
  const file = path.resolve(name);
  const log = (await import('./utils/logger')).createLogger(settings.logLevel);
  if (command === 'backup') {
    await (await import('./backup/backup')).backUp(settings, file, log);
    console.log(`Backed up to ${file}`);
  } else {
    await (await import('./backup/restore')).restore(settings, file, log);
    console.log(`Restored from ${file}`);
  }
}

// Each command loads only its own code, so that --help and a bad setting answer at once.
async function main(args: string[]): Promise<void> {
  const [command, ...operands] = args;
  if (command === undefined || args.includes('--help') || args.includes('-h')) {
    console.log(HELP);
  } else if (args.includes('--version')) {
    console.log((JSON.parse(readFileSync(PACKAGE_FILE, 'utf8')) as { version: string }).version);
  } else if (command === 'serve') {
    if (operands.length > 0) {
      throw new OperatorError('turnout serve takes its settings from the environment. See --help.');
    }
    const settings = loadSettings(process.env);
    await (await import('./server')).serve({ settings });
  } else if (command === 'backup' || command === 'restore') {
    const [file, ...extra] = operands;
    if (!file || file.startsWith('-') || extra.length > 0) {
      throw new OperatorError(`Usage: turnout ${command} FILE`);
    }
    await runOnFile(command, file);
  } else {
    throw new OperatorError(`There is no command "${command}". See turnout --help.`);
  }
}

main(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
});
