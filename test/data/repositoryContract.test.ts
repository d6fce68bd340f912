import { SaveError } from '../../src/data/errors';
import type { Repository } from '../../src/data/repository';
import { BOARD_TYPES } from '../../src/domain/entities';
import { executeCommand } from '../../src/domain/executeCommand';
import { markProfileUsed, startNewGame } from '../../src/domain/gameCommands';
import { undoHistoryItem } from '../../src/domain/history';
import { addTableRound, editRoundCell } from '../../src/domain/rules/table';
import { createContext, createProfileFixture, saveProfileFixture } from '../support/fixtures';
import { createInMemoryRepository } from '../support/inMemoryRepository';
import { openTestRepository } from '../support/sqliteConnection';

const ALL_GAMES = { beforeNumber: Number.MAX_SAFE_INTEGER, limit: 100 };
const addRound = addTableRound([10, 20, 30, 40]);
const THREE_GAMES = [addRound, startNewGame, addRound, startNewGame, addRound];
const undoFirstItem = (state, context) => undoHistoryItem(state.entries[0].groupId)(state, context);

describe.each([
  ['in-memory', async () => createInMemoryRepository()],
  ['SQLite', async () => (await openTestRepository()).repository],
])('%s repository', (_, openRepository) => {
  let repository: Repository;
  beforeEach(async () => {
    repository = await openRepository();
  });

  const listNames = async () => (await repository.listProfiles()).map(({ name }) => name);
  const listGameNumbers = async (profileId, query = ALL_GAMES) =>
    (await repository.listGames(profileId, query)).map(({ game }) => game.number);

  it.each(BOARD_TYPES)('loads a %s profile as it was saved', async (boardType) => {
    const state = await saveProfileFixture(repository, boardType);

    expect(await repository.loadBoard(state.profile.id)).toEqual(state);
  });

  it('rejects loadBoard for an unknown profileId', async () => {
    await expect(repository.loadBoard('unknown')).rejects.toThrow(RangeError);
  });

  it('loads the game with the highest number as the current game', async () => {
    const state = await saveProfileFixture(repository, 'points', { commands: THREE_GAMES });

    expect(await repository.loadBoard(state.profile.id)).toEqual(state);
  });

  it('lists the most recently used profile first', async () => {
    const friday = await saveProfileFixture(repository, 'points', { name: 'Friday' });
    await saveProfileFixture(repository, 'points', { name: 'Sunday' });

    await repository.saveGameChange(
      executeCommand(friday, markProfileUsed, createContext()).change,
    );

    expect(await listNames()).toEqual(['Friday', 'Sunday']);
  });

  it('keeps the index of an edited entry', async () => {
    const editFirstCell = (state, context) =>
      editRoundCell(state.entries[0].id, 99)(state, context);
    const commands = [addRound, editFirstCell];
    const { profile } = await saveProfileFixture(repository, 'points', { commands });

    const { entries } = await repository.loadBoard(profile.id);

    expect(entries.map(({ value }) => value)).toEqual([99, 20, 30, 40]);
  });

  it('omits undone entries by default', async () => {
    const commands = [addRound, undoFirstItem];
    const { profile } = await saveProfileFixture(repository, 'points', { commands });

    expect((await repository.loadBoard(profile.id)).entries).toEqual([]);
  });

  it('lists undone entries when includesUndone is true', async () => {
    const commands = [addRound, undoFirstItem];
    const { profile } = await saveProfileFixture(repository, 'points', { commands });

    const [record] = await repository.listGames(profile.id, { ...ALL_GAMES, includesUndone: true });

    expect(record.entries.map(({ undone }) => undone)).toEqual([true, true, true, true]);
  });

  it.each([
    [{ beforeNumber: 4, limit: 2 }, [3, 2]],
    [{ beforeNumber: 2, limit: 2 }, [1]],
    [{ beforeNumber: 1, limit: 2 }, []],
  ])('returns for the query %j the game numbers %j', async (query, expectedNumbers) => {
    const { profile } = await saveProfileFixture(repository, 'points', { commands: THREE_GAMES });

    expect(await listGameNumbers(profile.id, query)).toEqual(expectedNumbers);
  });

  it('rejects a name that differs only in case on the same board type', async () => {
    await saveProfileFixture(repository, 'points', { name: 'Zürich' });

    const saving = saveProfileFixture(repository, 'points', { name: 'ZÜRICH' });

    await expect(saving).rejects.toThrow(SaveError);
    expect(await listNames()).toEqual(['Zürich']);
  });

  it('accepts the same name on another board type', async () => {
    await saveProfileFixture(repository, 'points');
    await saveProfileFixture(repository, 'molotow');

    expect(await listNames()).toEqual(['Friday', 'Friday']);
  });

  it('changes only the name in renameProfile', async () => {
    const state = await saveProfileFixture(repository, 'points', { commands: [addRound] });

    await repository.renameProfile(state.profile.id, 'Sunday');

    const profile = { ...state.profile, name: 'Sunday' };
    expect(await repository.loadBoard(profile.id)).toEqual({ ...state, profile });
  });

  it('rejects renameProfile with a taken name', async () => {
    await saveProfileFixture(repository, 'points', { name: 'Friday' });
    const { profile } = await saveProfileFixture(repository, 'points', { name: 'Sunday' });

    await expect(repository.renameProfile(profile.id, 'friday')).rejects.toThrow(SaveError);
  });

  it('deletes one profile with its games', async () => {
    const { profile } = await saveProfileFixture(repository, 'points', { commands: THREE_GAMES });
    const other = await saveProfileFixture(repository, 'points', {
      name: 'Sunday',
      commands: [addRound],
    });

    await repository.deleteProfile(profile.id);

    expect(await listNames()).toEqual(['Sunday']);
    expect(await listGameNumbers(profile.id)).toEqual([]);
    expect(await repository.loadBoard(other.profile.id)).toEqual(other);
  });

  it('deletes an earlier game and keeps the board and its tallies', async () => {
    const options = { settings: { rounds: 1 }, commands: THREE_GAMES };
    const state = await saveProfileFixture(repository, 'points', options);
    const [, { game }] = await repository.listGames(state.profile.id, ALL_GAMES);

    await repository.deleteGame(game.id);

    expect(await listGameNumbers(state.profile.id)).toEqual([3, 1]);
    expect(await repository.loadBoard(state.profile.id)).toEqual(state);
  });

  it('saves no row of a change that has a broken reference', async () => {
    const state = await saveProfileFixture(repository, 'points');
    const { change } = executeCommand(state, addRound, createContext());
    change.entries[3].participantId = 'unknown';

    await expect(repository.saveGameChange(change)).rejects.toThrow(SaveError);
    expect(await repository.loadBoard(state.profile.id)).toEqual(state);
  });

  it('saves no change of a batch whose task rejects', async () => {
    const saving = repository.saveGameChangeBatch(async (writeChange) => {
      await writeChange(createProfileFixture('points').change);
      throw new Error('task failed');
    });

    await expect(saving).rejects.toThrow(SaveError);
    expect(await listNames()).toEqual([]);
  });

  it('completes overlapping calls in call order, past a failed write', async () => {
    const saveProfile = (name) =>
      repository.saveGameChange(createProfileFixture('points', { name }).change);

    const results = await Promise.allSettled([
      saveProfile('Friday'),
      saveProfile('friday'),
      listNames(),
      saveProfile('Sunday'),
      listNames(),
    ]);

    expect(results).toEqual([
      { status: 'fulfilled', value: undefined },
      { status: 'rejected', reason: expect.any(SaveError) },
      { status: 'fulfilled', value: ['Friday'] },
      { status: 'fulfilled', value: undefined },
      { status: 'fulfilled', value: ['Sunday', 'Friday'] },
    ]);
  });

  it.each([`O'Neil "Sepp"`, "'); DROP TABLE x;--", '%{name}', '{{name}}', '🐻👩‍👩‍👧', 'שלום سلام'])(
    'stores the name %s as typed',
    async (name) => {
      const options = { name, playerNames: [name, 'Beat'] };
      const { profile } = await saveProfileFixture(repository, 'points', options);

      const board = await repository.loadBoard(profile.id);

      expect(board.profile.name).toBe(name);
      expect(board.participants[0].name).toBe(name);
      expect(board.game.columns[0].name).toBe(name);
    },
  );
});

describe('failNextWrite', () => {
  it('rejects exactly one write, which changes nothing', async () => {
    const repository = createInMemoryRepository();

    repository.failNextWrite();
    await expect(saveProfileFixture(repository, 'points')).rejects.toThrow(SaveError);
    await saveProfileFixture(repository, 'molotow');

    expect(await repository.listProfiles()).toMatchObject([{ boardType: 'molotow' }]);
  });
});
