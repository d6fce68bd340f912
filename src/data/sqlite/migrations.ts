import { getItemAt } from '../../domain/arrays';
import { NewerDatabaseError } from '../errors';
import { runInTransaction, type SqlConnection } from './connection';

/** The script at index n migrates `user_version` n to n + 1. A released script never changes. */
const MIGRATIONS = [
  `
  CREATE TABLE profiles (
    id TEXT PRIMARY KEY,
    boardType TEXT NOT NULL,
    name TEXT NOT NULL,
    nameKey TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    settingsJson TEXT NOT NULL,
    preferencesJson TEXT NOT NULL,
    UNIQUE (boardType, nameKey)
  ) STRICT;

  CREATE TABLE participants (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    profileId TEXT NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
    name TEXT NOT NULL,
    seat INTEGER NOT NULL,
    isTeam INTEGER NOT NULL,
    isRemoved INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX participantsByProfile ON participants (profileId);

  CREATE TABLE dealerStates (
    profileId TEXT PRIMARY KEY REFERENCES profiles (id) ON DELETE CASCADE,
    seatOrderJson TEXT NOT NULL,
    firstDealerSeat INTEGER NOT NULL,
    currentDealerSeat INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE games (
    id TEXT PRIMARY KEY,
    profileId TEXT NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
    number INTEGER NOT NULL,
    status TEXT NOT NULL,
    winnerParticipantId TEXT REFERENCES participants (id),
    isManuallyFinished INTEGER NOT NULL,
    startedAt INTEGER NOT NULL,
    endedAt INTEGER,
    settingsJson TEXT NOT NULL,
    columnsJson TEXT NOT NULL,
    UNIQUE (profileId, number)
  ) STRICT;

  CREATE TABLE entries (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    gameId TEXT NOT NULL REFERENCES games (id) ON DELETE CASCADE,
    groupId TEXT NOT NULL,
    participantId TEXT NOT NULL REFERENCES participants (id),
    kind TEXT NOT NULL,
    rawPoints INTEGER NOT NULL,
    multiplier INTEGER NOT NULL,
    value INTEGER NOT NULL,
    isMatch INTEGER NOT NULL,
    isHidden INTEGER NOT NULL,
    gameTypeId TEXT,
    roundNo INTEGER NOT NULL,
    createdAt INTEGER NOT NULL,
    undone INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX entriesByGame ON entries (gameId);

  CREATE TABLE tallies (
    sequence INTEGER PRIMARY KEY,
    participantId TEXT NOT NULL UNIQUE REFERENCES participants (id) ON DELETE CASCADE,
    profileId TEXT NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
    strokes INTEGER NOT NULL CHECK (strokes >= 0)
  ) STRICT;
  `,
];

/** Configures `connection` and migrates its database to the current schema. */
export async function prepareDatabase(connection: SqlConnection): Promise<void> {
  const rows = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const databaseVersion = getItemAt(rows, 0).user_version;
  if (databaseVersion > MIGRATIONS.length)
    throw new NewerDatabaseError(databaseVersion, MIGRATIONS.length);

  // foreign_keys and synchronous are per connection, so they are set on every open.
  await connection.execAsync(
    'PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON',
  );
  // 16 MB instead of 2 MB: a large import writes to random pages of the index of entry ids.
  await connection.execAsync('PRAGMA cache_size = -16000');
  for (let version = databaseVersion; version < MIGRATIONS.length; version++) {
    const script = `${getItemAt(MIGRATIONS, version)}; PRAGMA user_version = ${version + 1}`;
    await runInTransaction(connection, () => connection.execAsync(script));
  }
}
