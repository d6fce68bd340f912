import { addTableRound, editRoundCell, roundPoints } from '../../../src/domain/rules/table';
import { calculateTotals } from '../../../src/domain/totals';
import { createBoardFixture, runCommands } from '../../support/fixtures';

const createBoard = (settings = {}) =>
  createBoardFixture('molotow', { settings, commands: [addTableRound([40, 50, 30, 37])] });

describe('roundPoints', () => {
  it.each([
    [0, 0],
    [4, 0],
    [5, 10],
    [24, 20],
    [25, 30],
    [157, 160],
    [-4, 0],
    [-24, -20],
    [-25, -30],
  ])('rounds %i to %i', (points, expected) => {
    expect(roundPoints(points, 'ten')).toBe(expected);
  });

  it('keeps the points in exact mode', () => {
    expect(roundPoints(37, 'exact')).toBe(37);
  });
});

describe('addTableRound', () => {
  it('rejects a round without a value for every column', () => {
    expect(() => runCommands(createBoard(), [addTableRound([100, 57])])).toThrow(
      'columnPoints.length',
    );
  });
});

describe('editRoundCell', () => {
  it('changes one cell and keeps the others', () => {
    const before = createBoard();

    const state = runCommands(before, [editRoundCell(before.entries[1].id, 60)]);

    expect(calculateTotals(state)).toEqual([40, 60, 30, 37]);
  });

  it('rounds the edited cell in rounded mode', () => {
    const before = createBoard({ rounding: 'ten' });

    const state = runCommands(before, [editRoundCell(before.entries[1].id, 65)]);

    expect(state.entries[1]).toMatchObject({ rawPoints: 65, value: 70 });
  });

  it('reopens a game when the total falls below the limit', () => {
    const before = createBoard({ target: 50 });

    const state = runCommands(before, [editRoundCell(before.entries[1].id, 49)]);

    expect(state.game.status).toBe('active');
  });

  it('rejects more than the points per round', () => {
    const state = createBoard();

    expect(() => runCommands(state, [editRoundCell(state.entries[1].id, 158)])).toThrow(
      'in 0..157',
    );
  });
});
