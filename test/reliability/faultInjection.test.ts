import { importBackup } from '../../src/data/backup/importBackup';
import { SaveError } from '../../src/data/errors';
import { openSqliteRepository } from '../../src/data/sqlite/sqliteRepository';
import { executeCommand } from '../../src/domain/executeCommand';
import {
  chooseWinner,
  finishGame,
  resumeGame,
  runInNewGame,
  setDealer,
  startNewGame,
} from '../../src/domain/gameCommands';
import { undoHistoryItem } from '../../src/domain/history';
import { toggleBoardRotation } from '../../src/domain/preferences';
import { setCell } from '../../src/domain/rules/coiffeur';
import { setAnnouncement } from '../../src/domain/rules/differenzler';
import { addMeld, editMeld } from '../../src/domain/rules/molotow';
import { addQuickPoints, addSchieberRound } from '../../src/domain/rules/schieber';
import { addTableRound, editRoundCell } from '../../src/domain/rules/table';
import { extractSetup } from '../../src/domain/setup';
import { applySetup } from '../../src/domain/setupCommands';
import { adjustTally, resetTally } from '../../src/domain/tally';
import { BACKUP_V1_JSON, readBackupText } from '../support/backups';
import { openFailingConnection } from '../support/failingConnection';
import { createContext, createProfileFixture, saveProfileFixture } from '../support/fixtures';
import { dumpDatabase } from '../support/sqliteConnection';

const addRound = addTableRound([40, 50, 30, 37]);
const addWinningRound = addSchieberRound({
  scoringColumnIndex: 0,
  cardPoints: 'match',
  multiplier: 7,
});
const addTiedRound = addSchieberRound({ scoringColumnIndex: 0, cardPoints: 80, multiplier: 7 });
const ANNOUNCEMENTS = [0, 1, 2, 3].map((columnIndex) => setAnnouncement(columnIndex, 40));

/** Builds a command from the state that it runs on. */
const deferCommand = (createCommand) => (state, context) => createCommand(state)(state, context);
const undoLastItem = deferCommand(({ entries }) => undoHistoryItem(entries.at(-1).groupId));
const editFirstCell = deferCommand(({ entries }) => editRoundCell(entries[0].id, 60));
const editFirstMeld = deferCommand(({ entries }) => editMeld(entries[0].id, -100));
const addStroke = deferCommand(({ tallies }) => adjustTally(tallies[0].participantId, 1));
const enableRounding = deferCommand((state) =>
  applySetup({ ...extractSetup(state), settings: { ...state.profile.settings, rounding: 'ten' } }),
);
const replacePlayer = deferCommand((state) => {
  const setup = extractSetup(state);
  const players = [...setup.players.slice(1), { participantId: 'new-player', name: 'Urs' }];
  return applySetup({ ...setup, players });
});

/**
 * Fails each SQL statement of a write in turn, on a database of its own, and then retries.
 * `prepareWrite` runs once with a repository and returns the write, which must be deterministic.
 */
async function expectAtomicWrite(prepareWrite) {
  const changes = [];
  const write = await prepareWrite({ saveGameChange: (change) => changes.push(change) });
  const openSeededRepository = async () => {
    const failingConnection = openFailingConnection();
    const repository = await openSqliteRepository(failingConnection.connection);
    for (const change of changes) await repository.saveGameChange(change);
    return { ...failingConnection, repository };
  };

  const reference = await openSeededRepository();
  const initialDump = dumpDatabase(reference.database);
  const statements = await reference.recordStatements(() => write(reference.repository));
  const expectedDump = dumpDatabase(reference.database);
  reference.database.close();
  expect(expectedDump).not.toEqual(initialDump);
  expect(statements.filter((sql) => /^(BEGIN|COMMIT)/.test(sql))).toEqual([
    'BEGIN IMMEDIATE',
    'COMMIT',
  ]);

  for (const statementIndex of statements.keys()) {
    const { repository, database, failStatement } = await openSeededRepository();
    failStatement(statementIndex);

    await expect(write(repository)).rejects.toThrow(SaveError);
    expect(dumpDatabase(database)).toEqual(initialDump);

    await write(repository);
    expect(dumpDatabase(database)).toEqual(expectedDump);
    database.close();
  }
}

describe('a failure of any SQL statement changes nothing, and a retry writes once', () => {
  it.each([
    ['quick points', 'schieber', [], addQuickPoints(0, 20)],
    ['a round that wins the game', 'schieber', [], addWinningRound],
    ['the undo of a win', 'schieber', [addWinningRound], undoLastItem],
    ['the choice of a winner', 'schieber', [addTiedRound], chooseWinner(1)],
    ['an entry in a new game', 'schieber', [addWinningRound], runInNewGame(addTiedRound)],
    ['a preference', 'schieber', [], toggleBoardRotation],
    ['a dealer correction', 'schieber', [], setDealer(2)],
    ['a stroke', 'schieber', [], addStroke],
    ['a tally reset', 'schieber', [addStroke], resetTally],
    ['a cell', 'coiffeur', [], setCell('roses', 0, 100)],
    ['a cell edit', 'coiffeur', [setCell('roses', 0, 100)], setCell('roses', 0, 'match')],
    ['a meld', 'molotow', [], addMeld(0, 50)],
    ['a meld edit', 'molotow', [addMeld(0, 50)], editFirstMeld],
    ['a round cell edit', 'molotow', [addRound], editFirstCell],
    ['a setting that rescores the game', 'molotow', [addRound], enableRounding],
    ['a new player', 'molotow', [addRound], runInNewGame(replacePlayer)],
    ['an announcement', 'differenzler', [], setAnnouncement(1, 40)],
    ['a repeated announcement', 'differenzler', ANNOUNCEMENTS, setAnnouncement(1, 60)],
    ['results', 'differenzler', ANNOUNCEMENTS, addRound],
    ['the undo of results', 'differenzler', [...ANNOUNCEMENTS, addRound], undoLastItem],
    ['a round', 'points', [], addRound],
    ['a manual finish', 'points', [addRound], finishGame],
    ['a resumed game', 'points', [addRound, finishGame], resumeGame],
    ['a new game', 'points', [addRound], startNewGame],
  ])('when saving %s on a %s board', (_, boardType, commands, command) =>
    expectAtomicWrite(async (seedRepository) => {
      const settings = boardType === 'schieber' ? { target: 500 } : {};
      const state = await saveProfileFixture(seedRepository, boardType, { settings, commands });
      const { change } = executeCommand(state, command, createContext());
      return (repository) => repository.saveGameChange(change);
    }),
  );

  it('when creating a profile', () =>
    expectAtomicWrite(async () => {
      const { change } = createProfileFixture('schieber');
      return (repository) => repository.saveGameChange(change);
    }));

  it('when renaming a profile', () =>
    expectAtomicWrite(async (seedRepository) => {
      const { profile } = await saveProfileFixture(seedRepository, 'points');
      return (repository) => repository.renameProfile(profile.id, 'Sunday');
    }));

  it('when deleting a profile', () =>
    expectAtomicWrite(async (seedRepository) => {
      const commands = [addRound, finishGame];
      const { profile } = await saveProfileFixture(seedRepository, 'points', { commands });
      return (repository) => repository.deleteProfile(profile.id);
    }));

  it('when deleting a game', () =>
    expectAtomicWrite(async (seedRepository) => {
      const state = await saveProfileFixture(seedRepository, 'points', { commands: [addRound] });
      seedRepository.saveGameChange(executeCommand(state, startNewGame, createContext()).change);
      return (repository) => repository.deleteGame(state.game.id);
    }));

  it('when importing a backup', () =>
    expectAtomicWrite(async (seedRepository) => {
      await saveProfileFixture(seedRepository, 'schieber');
      const backup = await readBackupText(BACKUP_V1_JSON);
      return (repository) => {
        let idCount = 0;
        const createId = () => `imported-${idCount++}`;
        return importBackup(repository, backup, { createId, onProgress: jest.fn() });
      };
    }));

  it('when migrating', async () => {
    const reference = openFailingConnection();
    const initialDump = dumpDatabase(reference.database);
    const statements = await reference.recordStatements(() =>
      openSqliteRepository(reference.connection),
    );
    expect(statements).toContain('PRAGMA user_version = 1');

    for (const statementIndex of statements.keys()) {
      const { connection, database, failStatement } = openFailingConnection();
      failStatement(statementIndex);

      await expect(openSqliteRepository(connection)).rejects.toThrow('injected failure');
      expect(dumpDatabase(database)).toEqual(initialDump);

      await openSqliteRepository(connection);
      expect(dumpDatabase(database)).toEqual(dumpDatabase(reference.database));
      database.close();
    }
  });
});
