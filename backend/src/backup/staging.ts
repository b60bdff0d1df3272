import fs from 'node:fs';
import path from 'node:path';

/** Works in a folder beside the data, which has the room and the permissions that a copy needs. */
export async function withStaging(
  dataDir: string,
  work: (folder: string) => Promise<void>,
): Promise<void> {
  const folder = fs.mkdtempSync(path.join(dataDir, 'staging-'));
  try {
    await work(folder);
  } finally {
    fs.rmSync(folder, { recursive: true, force: true });
  }
}
