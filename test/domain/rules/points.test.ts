import { pointsRules } from '../../../src/domain/rules/points';
import { addTableRound } from '../../../src/domain/rules/table';
import { calculateTotals } from '../../../src/domain/totals';
import { createBoardFixture, runCommands } from '../../support/fixtures';
import { listWinnerIndexes, TWO_PLAYERS, undoAt } from '../helpers';

function createBoard(settings, rounds) {
  return createBoardFixture('points', {
    settings,
    playerNames: TWO_PLAYERS,
    commands: rounds.map(addTableRound),
  });
}

it('defaults to no limits, with the highest total as the best', () => {
  expect(pointsRules.createDefaultSettings('ten')).toEqual({
    pointsPerRound: null,
    target: null,
    rounds: null,
    rounding: 'ten',
    isLowestBest: false,
  });
});

it('accepts negative points without points per round', () => {
  expect(calculateTotals(createBoard({}, [[-25, 10]]))).toEqual([-25, 10]);
});

it('rounds negative points symmetrically', () => {
  expect(calculateTotals(createBoard({ rounding: 'ten' }, [[-25, 25]]))).toEqual([-30, 30]);
});

it.each([-1, 201])('rejects %i with 200 points per round', (points) => {
  expect(() => createBoard({ pointsPerRound: 200 }, [[points, 0]])).toThrow('in 0..200');
});

it('stays open before either limit', () => {
  expect(createBoard({ target: 100, rounds: 2 }, [[99, 0]]).game.status).toBe('active');
});

it('ends at the target before the round limit', () => {
  expect(listWinnerIndexes(createBoard({ target: 100, rounds: 5 }, [[100, 0]]))).toEqual([0]);
});

it('ends at the round limit before the target', () => {
  expect(listWinnerIndexes(createBoard({ target: 100, rounds: 1 }, [[5, 9]]))).toEqual([1]);
});

it('awards the win to the higher total when two columns reach the target in one round', () => {
  expect(listWinnerIndexes(createBoard({ target: 100 }, [[100, 120]]))).toEqual([1]);
});

it('awards the win to the lowest total, whoever reached the target, when isLowestBest is true', () => {
  expect(listWinnerIndexes(createBoard({ target: 100, isLowestBest: true }, [[100, 20]]))).toEqual([
    1,
  ]);
});

it('ends when the undo of a negative round lifts a total to the target', () => {
  const before = createBoard({ target: 100 }, [
    [-50, 0],
    [120, 0],
  ]);

  const state = runCommands(before, [undoAt(0)]);

  expect(listWinnerIndexes(state)).toEqual([0]);
});
