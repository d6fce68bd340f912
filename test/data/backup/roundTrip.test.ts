import fc from 'fast-check';
import { getCurrentDealer } from '../../../src/domain/dealer';
import { BOARD_TYPES } from '../../../src/domain/entities';
import { executeCommand } from '../../../src/domain/executeCommand';
import { listHistoryItems } from '../../../src/domain/history';
import { findWinnerIndexes } from '../../../src/domain/outcome';
import { createProfile } from '../../../src/domain/setupCommands';
import { calculateScoreSeries, calculateStatistics } from '../../../src/domain/statistics';
import { getStrokeCount } from '../../../src/domain/tally';
import { calculateTotals, getColumnIndex } from '../../../src/domain/totals';
import { ACTIONS } from '../../reliability/sequences/actions';
import { createChoices } from '../../reliability/sequences/choices';
import { createModel, judgeModel } from '../../reliability/sequences/model';
import { createInitialSetup, createProfileSetup } from '../../reliability/sequences/setups';
import { exportAllProfiles, importBackupText } from '../../support/backups';
import { createContext } from '../../support/fixtures';
import { openTestRepository } from '../../support/sqliteConnection';

const RUN_OPTIONS = { seed: 157, numRuns: 30 };

const numbersArbitrary = fc.array(fc.nat(9999), { minLength: 11, maxLength: 11 });
const stepArbitrary = fc.record({
  actionName: fc.oneof(
    { arbitrary: fc.constant('addEntry'), weight: 3 },
    { arbitrary: fc.constantFrom(...Object.keys(ACTIONS)), weight: 2 },
  ),
  numbers: numbersArbitrary,
  now: fc.nat(),
});
const sequenceArbitrary = fc.noBias(
  fc.record({
    setupNumbers: numbersArbitrary,
    pointValues: fc.array(fc.nat(157), { minLength: 1, maxLength: 4 }),
    steps: fc.array(stepArbitrary, { maxLength: 100, size: 'max' }),
  }),
);

async function saveSequence(repository, boardType, { setupNumbers, pointValues, steps }) {
  const setup = createInitialSetup(boardType, createChoices(setupNumbers, pointValues));
  const model = createModel(boardType, setup);
  const newProfile = { boardType, name: 'Friday', setup: createProfileSetup(setup) };
  let result = createProfile(newProfile, createContext());
  await repository.saveGameChange(result.change);
  for (const { actionName, numbers, now } of steps) {
    const command = ACTIONS[actionName](model, createChoices(numbers, pointValues), result.state);
    if (!command) continue;
    judgeModel(model);
    result = executeCommand(result.state, command, { ...createContext(), now });
    await repository.saveGameChange(result.change);
  }
}

function summarizeHistory(record, boardType) {
  return listHistoryItems(record, boardType).map(({ kind, roundNumber, createdAt, entries }) => ({
    kind,
    roundNumber,
    createdAt,
    cells: entries.map(({ id, gameId, groupId, participantId, ...fields }) => ({
      ...fields,
      columnIndex: getColumnIndex(record, participantId),
    })),
  }));
}

/** Returns what the screens show of the only profile in `repository`, without ids. */
async function summarizeProfile(repository) {
  const [{ id, boardType }] = await repository.listProfiles();
  const board = await repository.loadBoard(id);
  const records = await repository.listGames(id, { beforeNumber: 1000, limit: 1000 });
  const { participantsById, ...statistics } = calculateStatistics(records, boardType);
  return {
    profile: { ...board.profile, id: null },
    dealerSeat: getCurrentDealer(board).seat,
    strokes: board.participants.map((participant) => getStrokeCount(board, participant.id)),
    games: records.map((record) => ({
      totals: calculateTotals(record),
      winnerIndexes: findWinnerIndexes(record, boardType),
      scoreSeries: calculateScoreSeries(record),
      history: summarizeHistory(record, boardType),
    })),
    statistics,
    participantStatistics: [...participantsById.values()].map((participant) => ({
      ...participant,
      column: participant.column.name,
    })),
  };
}

it.each(BOARD_TYPES)('reproduces a %s profile by export and import', async (boardType) => {
  const property = fc.asyncProperty(sequenceArbitrary, async (sequence) => {
    const source = await openTestRepository();
    const target = await openTestRepository();
    await saveSequence(source.repository, boardType, sequence);
    const { json } = await exportAllProfiles(source.repository);

    await importBackupText(target.repository, json);

    expect(await summarizeProfile(target.repository)).toEqual(
      await summarizeProfile(source.repository),
    );
    expect((await exportAllProfiles(target.repository)).json).toBe(json);
    source.database.close();
    target.database.close();
  });

  await fc.assert(property, RUN_OPTIONS);
});
