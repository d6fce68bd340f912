import { createNameKey } from '../../domain/names';
import { SaveError } from '../errors';
import type { Repository } from '../repository';
import { createTaskQueue } from '../taskQueue';
import { runInTransaction, type SqlConnection } from './connection';
import { prepareDatabase } from './migrations';
import { readBoard, readGameRecords, readProfileHeaders } from './reads';
import { writeGameChange } from './writes';

export async function openSqliteRepository(connection: SqlConnection): Promise<Repository> {
  await prepareDatabase(connection);

  // Reads share the queue with writes, so that they never see an uncommitted transaction.
  const enqueueTask = createTaskQueue();

  async function enqueueWrite(task: () => Promise<unknown>): Promise<void> {
    try {
      await enqueueTask(() => runInTransaction(connection, task));
    } catch (error) {
      throw new SaveError(error);
    }
  }

  return {
    listProfiles: () => enqueueTask(() => readProfileHeaders(connection)),
    loadBoard: (profileId) => enqueueTask(() => readBoard(connection, profileId)),
    listGames: (profileId, query) =>
      enqueueTask(() => readGameRecords(connection, profileId, query)),
    saveGameChange: (change) => enqueueWrite(() => writeGameChange(connection, change)),
    saveGameChangeBatch: (task) =>
      enqueueWrite(() => task((change) => writeGameChange(connection, change))),
    renameProfile: (profileId, name) =>
      enqueueWrite(() =>
        connection.runAsync('UPDATE profiles SET name = ?, nameKey = ? WHERE id = ?', [
          name,
          createNameKey(name),
          profileId,
        ]),
      ),
    deleteProfile: (profileId) =>
      enqueueWrite(() => connection.runAsync('DELETE FROM profiles WHERE id = ?', [profileId])),
    deleteGame: (gameId) =>
      enqueueWrite(() => connection.runAsync('DELETE FROM games WHERE id = ?', [gameId])),
  };
}
