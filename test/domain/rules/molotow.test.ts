import { addMeld, editMeld, molotowRules } from '../../../src/domain/rules/molotow';
import { addTableRound } from '../../../src/domain/rules/table';
import { calculateTotals } from '../../../src/domain/totals';
import { createBoardFixture, runCommands } from '../../support/fixtures';
import { changeSettings, listWinnerIndexes } from '../helpers';

const createBoard = (commands, settings = {}) =>
  createBoardFixture('molotow', { settings, commands });
const ROUND = addTableRound([40, 50, 30, 37]);

it.each(['exact', 'ten'])('defaults to no limits and the default rounding %s', (rounding) => {
  expect(molotowRules.createDefaultSettings(rounding)).toEqual({
    rounding,
    pointsPerRound: 157,
    rounds: null,
    target: null,
  });
});

describe('melds', () => {
  it('add for a table meld and subtract for a hand meld', () => {
    expect(calculateTotals(createBoard([addMeld(0, 150), addMeld(1, -200)]))).toEqual([
      150, -200, 0, 0,
    ]);
  });

  it.each([0, 30, -25])('reject the value %i', (meldPoints) => {
    expect(() => createBoard([addMeld(0, meldPoints)])).toThrow(`received ${meldPoints}`);
  });

  it('are edited in place', () => {
    const before = createBoard([addMeld(0, 50)]);

    const state = runCommands(before, [editMeld(before.entries[0].id, -20)]);

    expect(state.entries).toMatchObject([{ kind: 'meld', value: -20 }]);
  });

  it('do not count towards the round limit', () => {
    expect(createBoard([addMeld(0, 50)], { rounds: 1 }).game.status).toBe('active');
  });
});

describe('rounded mode', () => {
  it('stores rounded values that may sum to 160, and keeps the raw points', () => {
    const { entries } = createBoard([ROUND], { rounding: 'ten' });

    expect(entries.map(({ value }) => value)).toEqual([40, 50, 30, 40]);
    expect(entries.map(({ rawPoints }) => rawPoints)).toEqual([40, 50, 30, 37]);
  });

  it('rounds each cell before adding', () => {
    const round = addTableRound([14, 15, 64, 64]);

    expect(calculateTotals(createBoard([round, round], { rounding: 'ten' }))).toEqual([
      20, 40, 120, 120,
    ]);
  });

  it.each([
    ['exact', 'ten', 40],
    ['ten', 'exact', 37],
  ])('recalculates the open game from %s to %s', (rounding, nextRounding, expectedTotal) => {
    const state = createBoard([ROUND, changeSettings({ rounding: nextRounding })], { rounding });

    expect(calculateTotals(state)[3]).toBe(expectedTotal);
  });
});

describe('the end of the game', () => {
  it('awards the win to the lowest total at the round limit', () => {
    expect(listWinnerIndexes(createBoard([ROUND, ROUND], { rounds: 2 }))).toEqual([2]);
  });

  it.each([
    [100, [2]],
    [101, []],
  ])('judges a highest total of 100 against the points limit %i', (target, expectedIndexes) => {
    expect(listWinnerIndexes(createBoard([ROUND, ROUND], { target }))).toEqual(expectedIndexes);
  });
});
