import * as v from 'valibot';
import { parseInteger } from '../../../src/domain/integers';
import { updatePreferences } from '../../../src/domain/preferences';
import {
  addQuickPoints,
  addSchieberRound,
  calculateRawPoints,
  calculateSlateMarks,
  schieberRules,
} from '../../../src/domain/rules/schieber';
import { calculateTotals } from '../../../src/domain/totals';
import { createBoardFixture } from '../../support/fixtures';
import { addRound, changeSettings } from '../helpers';

function calculateTotalsAfter(commands, settings = {}) {
  return calculateTotals(createBoardFixture('schieber', { settings, commands }));
}

describe('settings', () => {
  const defaultSettings = schieberRules.createDefaultSettings('exact');
  const isValid = (fields) =>
    v.safeParse(schieberRules.settingsSchema, { ...defaultSettings, ...fields }).success;

  it('default to a target of 2500, 157 points per round and a match bonus of 100', () => {
    expect(defaultSettings).toEqual({ target: 2500, pointsPerRound: 157, matchBonus: 100 });
  });

  it.each(['500', '10000'])('accept the target %j', (text) => {
    expect(isValid({ target: parseInteger(text) })).toBe(true);
  });

  it.each(['-500', '0', '', '12abc', '499', '10001'])('reject the target %j', (text) => {
    expect(isValid({ target: parseInteger(text) })).toBe(false);
  });

  it.each([{ pointsPerRound: 200 }, { matchBonus: 50 }])('reject %j', (fields) => {
    expect(isValid(fields)).toBe(false);
  });
});

describe('addSchieberRound', () => {
  it('gives the opponents the remainder and multiplies both values', () => {
    expect(calculateTotalsAfter([addRound(0, 100, 3)])).toEqual([300, 171]);
  });

  it('scores for the second team', () => {
    expect(calculateTotalsAfter([addRound(1, 100)])).toEqual([57, 100]);
  });

  it('takes the remainder from 314 points per round', () => {
    expect(calculateTotalsAfter([addRound(0, 60, 5)], { pointsPerRound: 314 })).toEqual([
      300, 1270,
    ]);
  });

  it.each([
    [{}, 514],
    [{ matchBonus: 0 }, 314],
    [{ pointsPerRound: 314, matchBonus: 200 }, 1028],
  ])('scores a match at 2× with the settings %j as %i to 0', (settings, expectedTotal) => {
    expect(calculateTotalsAfter([addRound(0, 'match', 2)], settings)).toEqual([expectedTotal, 0]);
  });

  it('gives no match bonus for 157 to 0', () => {
    expect(calculateTotalsAfter([addRound(0, 157)])).toEqual([157, 0]);
  });

  it('stores isMatch even when the match bonus is 0', () => {
    const state = createBoardFixture('schieber', {
      settings: { matchBonus: 0 },
      commands: [addRound(0, 'match')],
    });

    expect(state.entries.map(({ isMatch }) => isMatch)).toEqual([true, false]);
  });

  it('applies a new match bonus to later matches only', () => {
    const commands = [
      addRound(0, 'match'),
      changeSettings({ matchBonus: 200 }),
      addRound(1, 'match'),
    ];

    expect(calculateTotalsAfter(commands)).toEqual([257, 357]);
  });

  it.each([
    [0, [80, 0]],
    [30, [80, 60]],
    [157, [80, 314]],
  ])('accepts %i overwritten opponent points', (opponentPoints, expectedTotals) => {
    const round = addSchieberRound({
      scoringColumnIndex: 0,
      cardPoints: 40,
      opponentPoints,
      multiplier: 2,
    });

    expect(calculateTotalsAfter([round])).toEqual(expectedTotals);
  });

  it.each([
    [{ cardPoints: 200 }, 'cardPoints must be an integer in 0..157, received 200'],
    [{ cardPoints: -1 }, 'cardPoints must be an integer in 0..157, received -1'],
    [{ opponentPoints: 158 }, 'opponentPoints must be an integer in 0..157, received 158'],
    [{ multiplier: 0 }, 'multiplier must be an integer in 1..7, received 0'],
    [{ multiplier: 8 }, 'multiplier must be an integer in 1..7, received 8'],
  ])('rejects %j', (fields, expectedMessage) => {
    const round = addSchieberRound({
      scoringColumnIndex: 0,
      cardPoints: 100,
      multiplier: 1,
      ...fields,
    });

    expect(() => calculateTotalsAfter([round])).toThrow(expectedMessage);
  });

  it('resets the board multiplier to 1', () => {
    const state = createBoardFixture('schieber', {
      commands: [updatePreferences({ multiplier: 3 }), addRound(0, 100, 3)],
    });

    expect(state.profile.preferences.multiplier).toBe(1);
  });
});

describe('calculateRawPoints', () => {
  const settings = schieberRules.createDefaultSettings('exact');

  it('never returns negative opponent points', () => {
    expect(calculateRawPoints({ cardPoints: 200 }, settings).opponent).toBe(0);
  });

  it('ignores overwritten opponent points for a match', () => {
    expect(calculateRawPoints({ cardPoints: 'match', opponentPoints: 30 }, settings)).toEqual({
      scoring: 257,
      opponent: 0,
    });
  });
});

describe('addQuickPoints', () => {
  const selectMultiplier3 = updatePreferences({ multiplier: 3 });

  it.each([
    [1, 'single'],
    [20, 'meld'],
    [50, 'meld'],
    [100, 'meld'],
  ])('stores +%i as a %s at 1× by default', (step, kind) => {
    const state = createBoardFixture('schieber', { commands: [addQuickPoints(1, step)] });

    expect(state.entries).toMatchObject([{ kind, value: step }]);
  });

  it('multiplies every meld of a deal by the board multiplier', () => {
    expect(
      calculateTotalsAfter([selectMultiplier3, addQuickPoints(0, 100), addQuickPoints(0, 20)]),
    ).toEqual([360, 0]);
  });

  it('does not multiply a single point', () => {
    expect(calculateTotalsAfter([selectMultiplier3, addQuickPoints(1, 1)])).toEqual([0, 1]);
  });
});

describe('calculateSlateMarks', () => {
  it.each([
    [0, { hundreds: 0, fifties: 0, twenties: 0, remainder: 0 }],
    [49, { hundreds: 0, fifties: 0, twenties: 2, remainder: 9 }],
    [50, { hundreds: 0, fifties: 1, twenties: 0, remainder: 0 }],
    [1277, { hundreds: 12, fifties: 1, twenties: 1, remainder: 7 }],
    [10000, { hundreds: 100, fifties: 0, twenties: 0, remainder: 0 }],
  ])('decomposes %i', (total, expectedMarks) => {
    expect(calculateSlateMarks(total)).toEqual(expectedMarks);
  });
});
