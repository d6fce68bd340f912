import { setAnnouncement } from '../../src/domain/rules/differenzler';
import { addQuickPoints } from '../../src/domain/rules/schieber';
import { calculateAverage, calculateScoreSeries } from '../../src/domain/statistics';
import { createBoardFixture } from '../support/fixtures';
import { addRound, playRound, TWO_PLAYERS, undoAt } from './helpers';

describe('calculateAverage', () => {
  it('divides the sum by the count', () => {
    expect(calculateAverage(157, 2)).toBe(78.5);
  });

  it('returns null instead of NaN for a count of 0', () => {
    expect(calculateAverage(0, 0)).toBeNull();
  });
});

describe('calculateScoreSeries', () => {
  it('has only the start value for a game without entries', () => {
    expect(calculateScoreSeries(createBoardFixture('schieber'))).toEqual([[0], [0]]);
  });

  it('adds a meld to the step of the following round', () => {
    const state = createBoardFixture('schieber', {
      commands: [addRound(0, 100), addQuickPoints(1, 50), addRound(0, 80, 2)],
    });

    expect(calculateScoreSeries(state)).toEqual([
      [0, 100, 260],
      [0, 57, 261],
    ]);
  });

  it('ends at the current total when a meld follows the last round', () => {
    const state = createBoardFixture('schieber', {
      commands: [addRound(0, 100), addQuickPoints(1, 20)],
    });

    expect(calculateScoreSeries(state)).toEqual([
      [0, 100, 100],
      [0, 57, 77],
    ]);
  });

  it('has no step for an undone round', () => {
    const state = createBoardFixture('schieber', {
      commands: [addRound(0, 100), addRound(0, 80), undoAt(0)],
    });

    expect(calculateScoreSeries(state)).toEqual([
      [0, 80],
      [0, 77],
    ]);
  });

  it('has no step for announcements without results', () => {
    const state = createBoardFixture('differenzler', {
      playerNames: TWO_PLAYERS,
      commands: [...playRound([90, 50], [100, 57]), setAnnouncement(0, 40)],
    });

    expect(calculateScoreSeries(state)).toEqual([
      [0, 10],
      [0, 7],
    ]);
  });
});
