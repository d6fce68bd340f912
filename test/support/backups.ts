import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { exportBackup } from '../../src/data/backup/exportBackup';
import { importBackup } from '../../src/data/backup/importBackup';
import { readBackup } from '../../src/data/backup/readBackup';
import { createContext } from './fixtures';

/** One profile per board type, in the order of `BOARD_TYPES`, with earlier and open games. */
export const BACKUP_V1_JSON = readFileSync(join(__dirname, '../fixtures/backup-v1.json'), 'utf8');

export function readBackupText(text: string, onProgress = jest.fn()) {
  return readBackup({ byteCount: Buffer.byteLength(text), readText: async () => text }, onProgress);
}

export async function importBackupText(repository, text: string, onProgress = jest.fn()) {
  const { createId } = createContext();
  await importBackup(repository, await readBackupText(text), { createId, onProgress });
}

export async function exportAllProfiles(repository, onProgress = jest.fn()) {
  const profileIds = (await repository.listProfiles()).map(({ id }) => id);
  return exportBackup(repository, profileIds, { now: Date.UTC(2025, 0, 11), onProgress });
}
