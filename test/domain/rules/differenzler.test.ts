import { setDealer } from '../../../src/domain/gameCommands';
import { undoHistoryItem } from '../../../src/domain/history';
import { listPendingAnnouncements } from '../../../src/domain/rules/announcements';
import {
  calculatePenalty,
  differenzlerRules,
  getVisiblePoints,
  listOpenAnnouncerIndexes,
  setAnnouncement,
} from '../../../src/domain/rules/differenzler';
import { addTableRound, editRoundCell } from '../../../src/domain/rules/table';
import { findMismatchedSum } from '../../../src/domain/rules/tableRound';
import { calculateTotals } from '../../../src/domain/totals';
import { createBoardFixture, runCommands } from '../../support/fixtures';
import {
  changeSettings,
  listHistory,
  listWinnerIndexes,
  playRound,
  TWO_PLAYERS,
  undoAt,
} from '../helpers';

function createBoard(commands, settings = {}) {
  return createBoardFixture('differenzler', { settings, playerNames: TWO_PLAYERS, commands });
}

const listKinds = (items) => items.map(({ kind }) => kind);
const FIRST_ROUND = playRound([40, 110], [55, 102]);
const SECOND_ROUND = playRound([80, 80], [79, 78]);

it('defaults to hidden announcements, no round limit and no bonus', () => {
  expect(differenzlerRules.createDefaultSettings('ten')).toEqual({
    hidden: true,
    pointsPerRound: 157,
    rounds: null,
    hasExactHitBonus: false,
  });
});

describe('calculatePenalty', () => {
  it.each([
    [40, 55, false, 15],
    [55, 40, false, 15],
    [40, 40, false, 0],
    [40, 40, true, -10],
    [0, 0, true, 0],
    [40, 41, true, 1],
  ])(
    'scores %i announced and %i made with hasExactHitBonus %s as %i',
    (announcedPoints, actualPoints, hasExactHitBonus, expectedPenalty) => {
      expect(calculatePenalty(announcedPoints, actualPoints, { hasExactHitBonus })).toBe(
        expectedPenalty,
      );
    },
  );
});

describe('announcements', () => {
  it('start with the player after the dealer', () => {
    const state = createBoardFixture('differenzler', { commands: [setDealer(2)] });

    expect(listOpenAnnouncerIndexes(state)).toEqual([3, 0, 1, 2]);
  });

  it('are not requested again from a player who announced 0', () => {
    expect(listOpenAnnouncerIndexes(createBoard([setAnnouncement(1, 0)]))).toEqual([0]);
  });

  it('are requested from every player after the results', () => {
    expect(listOpenAnnouncerIndexes(createBoard(FIRST_ROUND))).toEqual([0, 1]);
  });

  it('add nothing to the totals', () => {
    expect(calculateTotals(createBoard([setAnnouncement(0, 40), setAnnouncement(1, 90)]))).toEqual([
      0, 0,
    ]);
  });

  it('are replaced in place when typed again', () => {
    expect(createBoard([setAnnouncement(0, 40), setAnnouncement(0, 60)]).entries).toMatchObject([
      { rawPoints: 60 },
    ]);
  });

  it.each([-1, 158])('reject %i points', (points) => {
    expect(() => createBoard([setAnnouncement(0, points)])).toThrow('in 0..157');
  });

  it('accept 314 points with two decks', () => {
    expect(createBoard([setAnnouncement(0, 314)], { pointsPerRound: 314 }).entries).toMatchObject([
      { rawPoints: 314 },
    ]);
  });
});

describe('getVisiblePoints', () => {
  it.each([
    [false, false, 40],
    [true, true, null],
    [true, false, null],
    [false, true, null],
  ])(
    'for an announcement made with hidden %s and read with hidden %s returns %s',
    (hidden, nextHidden, expectedPoints) => {
      const state = createBoard([setAnnouncement(0, 40), changeSettings({ hidden: nextHidden })], {
        hidden,
      });

      expect(getVisiblePoints(state.entries[0], state.game.settings)).toBe(expectedPoints);
    },
  );
});

describe('results', () => {
  it('add each difference to the penalty of its player', () => {
    expect(calculateTotals(createBoard([...FIRST_ROUND, ...SECOND_ROUND]))).toEqual([16, 10]);
  });

  it('count and stay flagged when they do not sum to 157', () => {
    const state = createBoard(playRound([40, 100], [50, 117]));

    expect(calculateTotals(state)).toEqual([10, 17]);
    expect(findMismatchedSum(listHistory(state)[0], 157)).toBe(167);
  });

  it('are rejected while an announcement is missing', () => {
    const state = createBoard([...FIRST_ROUND, setAnnouncement(0, 40)]);

    expect(() => runCommands(state, [addTableRound([55, 102])])).toThrow('has no announcement');
  });

  it('are rescored after an edit', () => {
    const before = createBoard(FIRST_ROUND);

    const state = runCommands(before, [editRoundCell(listHistory(before)[0].entries[0].id, 38)]);

    expect(calculateTotals(state)).toEqual([2, 8]);
  });

  it('are rescored when the exact hit bonus is switched on', () => {
    const state = createBoard([
      ...playRound([57, 90], [57, 100]),
      changeSettings({ hasExactHitBonus: true }),
    ]);

    expect(calculateTotals(state)).toEqual([-10, 10]);
  });

  it('award the win to the lowest total at the round limit', () => {
    expect(listWinnerIndexes(createBoard(FIRST_ROUND, { rounds: 1 }))).toEqual([1]);
  });
});

describe('history', () => {
  it('lists only the announcements that have no results', () => {
    const state = createBoard([...FIRST_ROUND, setAnnouncement(0, 80)]);

    expect(listKinds(listHistory(state))).toEqual(['round', 'announce']);
  });

  it('keeps the announcements when the latest results are undone', () => {
    const state = createBoard([...FIRST_ROUND, undoAt(-1)]);

    expect(listPendingAnnouncements(state.entries)).toMatchObject([
      { rawPoints: 40 },
      { rawPoints: 110 },
    ]);
  });

  it('scores new results against the kept announcements', () => {
    const state = createBoard([...FIRST_ROUND, undoAt(-1), addTableRound([41, 116])]);

    expect(calculateTotals(state)).toEqual([1, 6]);
  });

  it('removes the latest round whole when a newer announcement exists', () => {
    const state = createBoard([...FIRST_ROUND, setAnnouncement(0, 80), undoAt(0)]);

    expect(state.entries).toMatchObject([{ kind: 'announce', rawPoints: 80 }]);
  });

  it('removes an earlier round whole', () => {
    const state = createBoard([...FIRST_ROUND, ...SECOND_ROUND, undoAt(0)]);

    expect(state.entries.map(({ rawPoints }) => rawPoints)).toEqual([80, 80, 79, 78]);
  });

  it('undoes an announcement alone before its results', () => {
    const state = createBoard([setAnnouncement(1, 80), setAnnouncement(0, 70), undoAt(0)]);

    expect(listOpenAnnouncerIndexes(state)).toEqual([1]);
  });

  it('ignores the undo of an announcement that has results', () => {
    const before = createBoard(FIRST_ROUND);

    const state = runCommands(before, [undoHistoryItem(before.entries[0].groupId)]);

    expect(listKinds(state.entries)).toEqual(['announce', 'announce', 'round', 'round']);
  });
});
