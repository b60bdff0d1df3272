import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { isDeepStrictEqual } from 'node:util';
import { createGunzip } from 'node:zlib';
import * as tar from 'tar';
import { syncFolder, syncPath } from '../db/syncingFs';
import { OperatorError } from '../utils/operatorError';

// A backup is a gzipped tar of these two folders and the checksum of every file in them.
export const DATABASE_PART = 'database';
export const UPLOADS_PART = 'uploads';
const CHECKSUMS = 'checksums.json';

/** SHA-256 by path, with forward slashes, of every file below a folder that may not exist. */
export async function checksumsOf(folder: string): Promise<Record<string, string>> {
  const checksums: Record<string, string> = {};
  if (!fs.existsSync(folder)) return checksums;
  for (const name of fs.readdirSync(folder, { recursive: true, encoding: 'utf8' })) {
    const file = path.join(folder, name);
    if (!fs.statSync(file).isFile()) continue;
    const content = await fs.promises.readFile(file);
    checksums[name.replaceAll(path.sep, '/')] = createHash('sha256').update(content).digest('hex');
  }
  return checksums;
}

/** `file` appears only once it is whole and on the disk. */
export async function pack(folder: string, file: string): Promise<void> {
  fs.writeFileSync(path.join(folder, CHECKSUMS), JSON.stringify(await checksumsOf(folder)));
  const draft = `${file}.part`;
  try {
    await tar.create(
      { cwd: folder, file: draft, mode: 0o600, gzip: true, portable: true, strict: true },
      [CHECKSUMS, DATABASE_PART, UPLOADS_PART],
    );
    syncPath(draft);
    fs.renameSync(draft, file);
    syncFolder(path.dirname(file));
  } finally {
    fs.rmSync(draft, { force: true });
  }
}

export async function unpack(file: string, folder: string): Promise<void> {
  try {
    await pipeline(
      fs.createReadStream(file),
      createGunzip(),
      tar.extract({
        cwd: folder,
        strict: true,
        sync: true,
        preserveOwner: false,
        filter: (_name, entry) => 'type' in entry && ['File', 'Directory'].includes(entry.type),
      }),
    );
    const promised: unknown = JSON.parse(fs.readFileSync(path.join(folder, CHECKSUMS), 'utf8'));
    fs.rmSync(path.join(folder, CHECKSUMS));
    if (!isDeepStrictEqual(promised, await checksumsOf(folder))) {
      throw new Error('a checksum does not match');
    }
  } catch (error) {
    throw new OperatorError(
      `${file} is damaged or is no Turnout backup (${(error as Error).message}). Nothing was changed.`,
    );
  }
}
