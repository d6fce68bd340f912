import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Calls `task` with the path of a database file in a directory that is deleted afterwards. */
export async function runWithDatabasePath(task: (path: string) => Promise<void>): Promise<void> {
  const directory = mkdtempSync(join(tmpdir(), 'strichli-'));
  try {
    await task(join(directory, 'test.sqlite'));
  } finally {
    rmSync(directory, { recursive: true });
  }
}
