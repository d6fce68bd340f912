import * as v from 'valibot';
import { getItemAt } from '../../domain/arrays';
import type {
  BoardState,
  BoardType,
  DealerState,
  Game,
  GameRecord,
  Participant,
  Profile,
  ProfileHeader,
  Tally,
} from '../../domain/entities';
import { preferencesSchema } from '../../domain/preferences';
import { getBoardRules } from '../../domain/rules/registry';
import { UnreadableProfileError } from '../errors';
import type { GamePageQuery } from '../repository';
import type { SqlConnection } from './connection';
import { ENTRIES_JSON_SQL, parseEntriesJson } from './entriesJson';

/** SQLite returns booleans as 0 or 1. */
type StoredRow<Entity> = {
  [Key in keyof Entity]: Entity[Key] extends boolean ? number : Entity[Key];
};

type ProfileRow = ProfileHeader & { settingsJson: string; preferencesJson: string };
type DealerRow = Omit<DealerState, 'seatOrder'> & { seatOrderJson: string };
type GameRow = StoredRow<Omit<Game, 'settings' | 'columns'>> & {
  boardType: BoardType;
  settingsJson: string;
  columnsJson: string;
  entriesJson: string;
};

const PROFILE_HEADER_COLUMNS = 'id, boardType, name, createdAt, updatedAt';

const seatOrderSchema = v.array(v.number());
const columnsSchema = v.array(
  v.object({ participantId: v.string(), name: v.string(), memberNames: v.array(v.string()) }),
);

function parseStoredJson<Value>(
  profileId: string,
  json: string,
  schema: v.GenericSchema<Value>,
): Value {
  try {
    return v.parse(schema, JSON.parse(json));
  } catch (error) {
    throw new UnreadableProfileError(profileId, error);
  }
}

export function readProfileHeaders(connection: SqlConnection): Promise<ProfileHeader[]> {
  return connection.getAllAsync(
    `SELECT ${PROFILE_HEADER_COLUMNS} FROM profiles ORDER BY updatedAt DESC, rowid DESC`,
    [],
  );
}

async function readProfile(connection: SqlConnection, profileId: string): Promise<Profile> {
  const [row] = await connection.getAllAsync<ProfileRow>(
    `SELECT ${PROFILE_HEADER_COLUMNS}, settingsJson, preferencesJson FROM profiles WHERE id = ?`,
    [profileId],
  );
  if (!row) throw new RangeError(`profileId ${profileId} does not exist`);
  const { settingsJson, preferencesJson, ...header } = row;
  return {
    ...header,
    settings: parseStoredJson(
      profileId,
      settingsJson,
      getBoardRules(header.boardType).settingsSchema,
    ),
    preferences: parseStoredJson(profileId, preferencesJson, preferencesSchema),
  };
}

async function readParticipants(
  connection: SqlConnection,
  profileId: string,
): Promise<Participant[]> {
  const rows = await connection.getAllAsync<StoredRow<Participant>>(
    `SELECT id, profileId, name, seat, isTeam, isRemoved
     FROM participants WHERE profileId = ? ORDER BY sequence`,
    [profileId],
  );
  return rows.map((row) => ({ ...row, isTeam: row.isTeam === 1, isRemoved: row.isRemoved === 1 }));
}

async function readDealer(connection: SqlConnection, profileId: string): Promise<DealerState> {
  const rows = await connection.getAllAsync<DealerRow>(
    'SELECT * FROM dealerStates WHERE profileId = ?',
    [profileId],
  );
  const { seatOrderJson, ...dealer } = getItemAt(rows, 0);
  return { ...dealer, seatOrder: parseStoredJson(profileId, seatOrderJson, seatOrderSchema) };
}

function readTallies(connection: SqlConnection, profileId: string): Promise<Tally[]> {
  return connection.getAllAsync(
    'SELECT profileId, participantId, strokes FROM tallies WHERE profileId = ? ORDER BY sequence',
    [profileId],
  );
}

export async function readGameRecords(
  connection: SqlConnection,
  profileId: string,
  { beforeNumber, limit, includesUndone = false }: GamePageQuery,
): Promise<GameRecord[]> {
  const rows = await connection.getAllAsync<GameRow>(
    `SELECT games.*, boardType,
       (SELECT ${ENTRIES_JSON_SQL} FROM entries WHERE gameId = games.id AND (undone = 0 OR ?))
         AS entriesJson
     FROM games JOIN profiles ON profiles.id = profileId
     WHERE profileId = ? AND number < ? ORDER BY number DESC LIMIT ?`,
    [Number(includesUndone), profileId, beforeNumber, limit],
  );
  return rows.map(({ boardType, settingsJson, columnsJson, entriesJson, ...row }) => ({
    game: {
      ...row,
      isManuallyFinished: row.isManuallyFinished === 1,
      settings: parseStoredJson(profileId, settingsJson, getBoardRules(boardType).settingsSchema),
      columns: parseStoredJson(profileId, columnsJson, columnsSchema),
    },
    entries: parseEntriesJson(entriesJson, row.id),
  }));
}

export async function readBoard(connection: SqlConnection, profileId: string): Promise<BoardState> {
  const currentGameQuery = { beforeNumber: Number.MAX_SAFE_INTEGER, limit: 1 };
  return {
    profile: await readProfile(connection, profileId),
    participants: await readParticipants(connection, profileId),
    dealer: await readDealer(connection, profileId),
    tallies: await readTallies(connection, profileId),
    ...getItemAt(await readGameRecords(connection, profileId, currentGameQuery), 0),
  };
}
