import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import { freePort, temporaryFolder } from './scratch';
import { waitFor } from './waitFor';

const DEBIAN_ROOT = '/usr/lib/postgresql';

export interface PostgresCluster {
  url: string;
  /** As in a power cut: no goodbye to clients, and recovery at the next start. */
  crash(): Promise<void>;
  start(): Promise<void>;
  remove(): Promise<void>;
}

/** Debian keeps the server's programs off the PATH. */
function program(name: string): string {
  if (!fs.existsSync(DEBIAN_ROOT)) return name;
  return path.join(DEBIAN_ROOT, fs.readdirSync(DEBIAN_ROOT).sort().at(-1)!, 'bin', name);
}

/** PostgreSQL refuses to run as root. */
function owner(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string) => Number(execFileSync('id', [flag, 'postgres']));
  return { uid: id('-u'), gid: id('-g') };
}

/** A PostgreSQL server of the test's own, in a temporary folder and on a free loopback port. */
export async function startPostgres(): Promise<PostgresCluster> {
  const folder = temporaryFolder();
  const user = owner();
  if (user) fs.chownSync(folder, user.uid, user.gid);
  const options = { ...user, cwd: folder };
  const initArgs = [
    '-D',
    folder,
    '-U',
    'postgres',
    '-A',
    'trust',
    '-E',
    'UTF8',
    '--no-locale',
    '-N',
  ];
  execFileSync(program('initdb'), initArgs, options);
  const port = await freePort();
  let server: ChildProcess;

  async function start(): Promise<void> {
    const args = ['-D', folder, '-h', '127.0.0.1', '-p', String(port), '-k', '', '-N', '300'];
    server = spawn(program('postgres'), args, { ...options, stdio: ['ignore', 'ignore', 'pipe'] });
    let ready = false;
    server.stderr!.on('data', (text) => (ready ||= String(text).includes('ready to accept')));
    await waitFor('PostgreSQL to start', () => ready, 120_000);
  }

  async function crash(): Promise<void> {
    if (server.kill('SIGQUIT')) await once(server, 'exit');
  }

  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    crash,
    async remove() {
      await crash();
      fs.rmSync(folder, { recursive: true, force: true });
    },
  };
}
