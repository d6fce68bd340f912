import { SaveError } from '../../src/data/errors';
import type { GamePageQuery, Repository } from '../../src/data/repository';
import { createTaskQueue } from '../../src/data/taskQueue';
import type {
  BoardState,
  DealerState,
  Entry,
  Game,
  GameChange,
  GameRecord,
  Participant,
  Profile,
  ProfileHeader,
  Tally,
} from '../../src/domain/entities';
import { isNameTaken } from '../../src/domain/names';

/** Each map is keyed by the row's primary key and iterates in insertion order. */
function createTables(source?) {
  return {
    profiles: new Map<string, Profile>(source?.profiles),
    participants: new Map<string, Participant>(source?.participants),
    dealers: new Map<string, DealerState>(source?.dealers),
    games: new Map<string, Game>(source?.games),
    entries: new Map<string, Entry>(source?.entries),
    tallies: new Map<string, Tally>(source?.tallies),
  };
}
type Tables = ReturnType<typeof createTables>;

function cloneValue<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value));
}

function filterRows<Row>(table: Map<string, Row>, predicate: (row: Row) => boolean): Row[] {
  return [...table.values()].filter(predicate);
}

function deleteRows<Row>(table: Map<string, Row>, predicate: (row: Row) => boolean): void {
  for (const [key, row] of table) if (predicate(row)) table.delete(key);
}

function writeProfile({ profiles }: Tables, profile: Profile): void {
  const otherNames = filterRows(
    profiles,
    ({ id, boardType }) => id !== profile.id && boardType === profile.boardType,
  ).map(({ name }) => name);
  if (isNameTaken(profile.name, otherNames)) {
    throw new Error(`name ${profile.name} is not unique for boardType ${profile.boardType}`);
  }
  profiles.set(profile.id, profile);
}

function writeGameChange(tables: Tables, input: GameChange): void {
  const { profile, participants, dealer, games, entries, tallies } = cloneValue(input);
  writeProfile(tables, profile);
  for (const participant of participants) tables.participants.set(participant.id, participant);
  if (dealer) tables.dealers.set(dealer.profileId, dealer);
  for (const game of games) tables.games.set(game.id, game);
  for (const tally of tallies) tables.tallies.set(tally.participantId, tally);
  for (const entry of entries) {
    if (!tables.games.has(entry.gameId) || !tables.participants.has(entry.participantId)) {
      throw new Error(`gameId or participantId of entry ${entry.id} does not exist`);
    }
    tables.entries.set(entry.id, entry);
  }
}

function deleteGames({ games, entries }: Tables, predicate: (game: Game) => boolean): void {
  deleteRows(games, predicate);
  deleteRows(entries, ({ gameId }) => !games.has(gameId));
}

function deleteProfile(tables: Tables, profileId: string): void {
  const belongsToProfile = (row: { profileId: string }) => row.profileId === profileId;
  tables.profiles.delete(profileId);
  tables.dealers.delete(profileId);
  deleteRows(tables.participants, belongsToProfile);
  deleteRows(tables.tallies, belongsToProfile);
  deleteGames(tables, belongsToProfile);
}

function readProfileHeaders({ profiles }: Tables): ProfileHeader[] {
  return [...profiles.values()]
    .reverse()
    .sort((first, second) => second.updatedAt - first.updatedAt)
    .map(({ id, boardType, name, createdAt, updatedAt }) => {
      return { id, boardType, name, createdAt, updatedAt };
    });
}

function readGameRecords(tables: Tables, profileId: string, query: GamePageQuery): GameRecord[] {
  const { beforeNumber, limit, includesUndone = false } = query;
  return filterRows(tables.games, (game) => game.profileId === profileId)
    .filter(({ number }) => number < beforeNumber)
    .sort((first, second) => second.number - first.number)
    .slice(0, limit)
    .map((game) => ({
      game,
      entries: filterRows(
        tables.entries,
        ({ gameId, undone }) => gameId === game.id && (includesUndone || !undone),
      ),
    }));
}

function readBoard(tables: Tables, profileId: string): BoardState {
  const profile = tables.profiles.get(profileId);
  const dealer = tables.dealers.get(profileId);
  const [record] = readGameRecords(tables, profileId, { beforeNumber: Infinity, limit: 1 });
  if (!profile || !dealer || !record) throw new RangeError(`profileId ${profileId} does not exist`);
  return {
    profile,
    dealer,
    participants: filterRows(tables.participants, (row) => row.profileId === profileId),
    tallies: filterRows(tables.tallies, (row) => row.profileId === profileId),
    ...record,
  };
}

export interface InMemoryRepository extends Repository {
  /** Makes the next write reject with `SaveError` and change nothing. */
  failNextWrite(): void;
}

export function createInMemoryRepository(): InMemoryRepository {
  const enqueueTask = createTaskQueue();
  let tables = createTables();
  let shouldFailNextWrite = false;

  function enqueueRead<Result>(read: () => Result): Promise<Result> {
    return enqueueTask(async () => cloneValue(read()));
  }

  /** Runs `write` on a copy of the tables, which replaces them only if `write` succeeds. */
  function enqueueWrite(write: (draft: Tables) => unknown): Promise<void> {
    const shouldFail = shouldFailNextWrite;
    shouldFailNextWrite = false;
    return enqueueTask(async () => {
      try {
        if (shouldFail) throw new Error('failNextWrite was called');
        const draft = createTables(tables);
        await write(draft);
        tables = draft;
      } catch (error) {
        throw new SaveError(error);
      }
    });
  }

  return {
    listProfiles: () => enqueueRead(() => readProfileHeaders(tables)),
    loadBoard: (profileId) => enqueueRead(() => readBoard(tables, profileId)),
    listGames: (profileId, query) => enqueueRead(() => readGameRecords(tables, profileId, query)),
    saveGameChange: (change) => enqueueWrite((draft) => writeGameChange(draft, change)),
    saveGameChangeBatch: (task) =>
      enqueueWrite((draft) => task(async (change) => writeGameChange(draft, change))),
    renameProfile: (profileId, name) =>
      enqueueWrite((draft) => {
        const profile = draft.profiles.get(profileId);
        if (profile) writeProfile(draft, { ...profile, name });
      }),
    deleteProfile: (profileId) => enqueueWrite((draft) => deleteProfile(draft, profileId)),
    deleteGame: (gameId) => enqueueWrite((draft) => deleteGames(draft, ({ id }) => id === gameId)),
    failNextWrite: () => {
      shouldFailNextWrite = true;
    },
  };
}
