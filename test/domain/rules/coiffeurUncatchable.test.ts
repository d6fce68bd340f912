import fc from 'fast-check';
import { calculateOutlooks, setCell } from '../../../src/domain/rules/coiffeur';
import { createGameType, PREDEFINED_TYPE_IDS } from '../../../src/domain/rules/coiffeurSettings';
import { createBoardFixture, runCommands } from '../../support/fixtures';
import { listWinnerIndexes } from '../helpers';

const SEED = 257;
const RUN_COUNT = 100;

const pointsArbitrary = fc.oneof(fc.nat(157), fc.constant('match'));
const cellArbitrary = fc.record({ points: pointsArbitrary, fillOrder: fc.nat() });

function createRowsArbitrary(teamCount) {
  const rowArbitrary = fc.record({
    factor: fc.integer({ min: 1, max: 20 }),
    cells: fc.array(cellArbitrary, { minLength: teamCount, maxLength: teamCount }),
  });
  return fc.array(rowArbitrary, { minLength: 6, maxLength: 13 });
}

/** Fills cells until a team is uncatchable while a cell is still open; discards other games. */
function playUntilUncatchable(teamCount, rows) {
  const types = rows.map(({ factor }, order) => ({
    ...createGameType(PREDEFINED_TYPE_IDS[order], order),
    factor,
  }));
  const openCells = rows
    .flatMap(({ cells }, order) =>
      cells.map((cell, columnIndex) => ({ ...cell, columnIndex, typeId: types[order].id })),
    )
    .sort((first, second) => first.fillOrder - second.fillOrder);
  let state = createBoardFixture('coiffeur', {
    settings: { teamCount, rounds: rows.length, types },
  });
  let leaderIndex = -1;
  while (leaderIndex === -1) {
    const { typeId, columnIndex, points } = openCells.shift();
    fc.pre(openCells.length > 0);
    state = runCommands(state, [setCell(typeId, columnIndex, points)]);
    leaderIndex = calculateOutlooks(state).findIndex(({ status }) => status === 'uncatchable');
  }
  return { state, leaderIndex, openCells };
}

describe.each([2, 3])('an uncatchable team among %i teams', (teamCount) => {
  it.each([
    ['any points', ({ points }) => points],
    [
      '0 for itself and matches for its rivals',
      ({ columnIndex }, leaderIndex) => (columnIndex === leaderIndex ? 0 : 'match'),
    ],
  ])('wins alone when the open cells get %s', (_, selectPoints) => {
    const property = fc.property(createRowsArbitrary(teamCount), (rows) => {
      const { state, leaderIndex, openCells } = playUntilUncatchable(teamCount, rows);
      const commands = openCells.map((cell) =>
        setCell(cell.typeId, cell.columnIndex, selectPoints(cell, leaderIndex)),
      );

      const finalState = runCommands(state, commands);

      expect(listWinnerIndexes(finalState)).toEqual([leaderIndex]);
    });

    fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
  });
});
