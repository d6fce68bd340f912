import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import { getCurrentDealer } from '../../src/domain/dealer';
import { findWinnerIndexes } from '../../src/domain/outcome';
import { getStrokeCount } from '../../src/domain/tally';
import { calculateTotals } from '../../src/domain/totals';
import { BACKUP_V1_JSON, importBackupText } from '../support/backups';
import { runWithDatabasePath } from '../support/databaseFiles';
import { openTestRepository } from '../support/sqliteConnection';

const DATABASE_V1_PATH = join(__dirname, '../fixtures/database-v1.sqlite');

/** Both fixtures hold these profiles. Games are listed newest first. */
const EXPECTED_PROFILES = {
  schieber: {
    name: 'Friday',
    dealerName: 'Vreni',
    multiplier: 4,
    strokes: [1, 0],
    games: [
      { status: 'active', totals: { Bären: 154, Löwen: 181 }, winnerIndexes: [] },
      { status: 'abandoned', totals: { Bären: 0, Löwen: 50 }, winnerIndexes: [] },
      { status: 'finished', totals: { Bären: 557, Löwen: 171 }, winnerIndexes: [0] },
    ],
  },
  coiffeur: {
    name: 'Sunday',
    dealerName: 'Vreni',
    multiplier: 1,
    strokes: [1, 0],
    games: [
      { status: 'active', totals: { Bären: 257, Löwen: 480 }, winnerIndexes: [] },
      { status: 'finished', totals: { Bären: 2100, Löwen: 1197 }, winnerIndexes: [0] },
    ],
  },
  molotow: {
    name: 'Stammtisch',
    dealerName: 'Reto',
    multiplier: 1,
    strokes: [0, 1, 0],
    games: [
      { status: 'active', totals: { Anna: 60, Beat: 60, Reto: 70 }, winnerIndexes: [] },
      {
        status: 'finished',
        totals: { Anna: 40, Beat: 0, Reto: 30, Vreni: 40 },
        winnerIndexes: [1],
      },
    ],
  },
  differenzler: {
    name: 'Zürich',
    dealerName: 'Reto',
    multiplier: 1,
    strokes: [0, 1, 0],
    games: [
      { status: 'active', totals: { Anna: 7, Beat: 10, Reto: 10 }, winnerIndexes: [] },
      { status: 'finished', totals: { Anna: 15, Beat: 0, Reto: 8 }, winnerIndexes: [1] },
    ],
  },
  points: {
    name: 'Family',
    dealerName: 'Anna',
    multiplier: 1,
    strokes: [1, 1],
    games: [
      { status: 'active', totals: { Anna: -25, Beat: 30 }, winnerIndexes: [] },
      { status: 'finished', totals: { Anna: 100, Beat: 100 }, winnerIndexes: [0, 1] },
    ],
  },
};

function summarizeGame(record, boardType) {
  const { status, columns } = record.game;
  const namedTotals = calculateTotals(record).map((total, index) => [columns[index].name, total]);
  const winnerIndexes = findWinnerIndexes(record, boardType);
  return { status, totals: Object.fromEntries(namedTotals), winnerIndexes };
}

async function summarizeProfiles(repository) {
  const summaries = {};
  for (const { id, boardType, name } of await repository.listProfiles()) {
    const board = await repository.loadBoard(id);
    const records = await repository.listGames(id, { beforeNumber: 100, limit: 100 });
    summaries[boardType] = {
      name,
      dealerName: getCurrentDealer(board).name,
      multiplier: board.profile.preferences.multiplier,
      strokes: board.game.columns.map(({ participantId }) => getStrokeCount(board, participantId)),
      games: records.map((record) => summarizeGame(record, boardType)),
    };
  }
  return summaries;
}

it('opens a version 1 database', () =>
  runWithDatabasePath(async (path) => {
    copyFileSync(DATABASE_V1_PATH, path);

    const { repository, database } = await openTestRepository(path);

    expect(await summarizeProfiles(repository)).toEqual(EXPECTED_PROFILES);
    database.close();
  }));

it('imports a version 1 backup', async () => {
  const { repository } = await openTestRepository();

  await importBackupText(repository, BACKUP_V1_JSON);

  expect(await summarizeProfiles(repository)).toEqual(EXPECTED_PROFILES);
});
