import { readFileSync } from 'node:fs';
import { NewerDatabaseError } from '../../src/data/errors';
import { openSqliteRepository } from '../../src/data/sqlite/sqliteRepository';
import { runWithDatabasePath } from '../support/databaseFiles';
import { saveProfileFixture } from '../support/fixtures';
import { openTestConnection, openTestRepository } from '../support/sqliteConnection';

it('migrates an empty database to user_version 1', async () => {
  const { database } = await openTestRepository();

  expect(database.get('PRAGMA user_version')).toEqual({ user_version: 1 });
});

it.each([
  ['foreign_keys', 1],
  ['journal_mode', 'wal'],
  ['synchronous', 2],
])('sets %s to %s when it reopens a database', (pragma, expectedValue) =>
  runWithDatabasePath(async (path) => {
    (await openTestRepository(path)).database.close();

    const { database } = await openTestRepository(path);

    expect(database.get(`PRAGMA ${pragma}`)).toEqual({ [pragma]: expectedValue });
    database.close();
  }),
);

it('keeps the rows when it reopens a database', () =>
  runWithDatabasePath(async (path) => {
    const first = await openTestRepository(path);
    const state = await saveProfileFixture(first.repository, 'schieber');
    first.database.close();

    const { repository, database } = await openTestRepository(path);

    expect(await repository.loadBoard(state.profile.id)).toEqual(state);
    database.close();
  }));

it('rejects a newer user_version and leaves the file unchanged', () =>
  runWithDatabasePath(async (path) => {
    const newer = openTestConnection(path).database;
    newer.exec('CREATE TABLE future (id TEXT); PRAGMA user_version = 999');
    newer.close();
    const expectedBytes = readFileSync(path);
    const { connection, database } = openTestConnection(path);

    await expect(openSqliteRepository(connection)).rejects.toThrow(NewerDatabaseError);

    database.close();
    expect(readFileSync(path).equals(expectedBytes)).toBe(true);
  }));
