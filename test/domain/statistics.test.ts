import { executeCommand } from '../../src/domain/executeCommand';
import { finishGame, startNewGame } from '../../src/domain/gameCommands';
import { updatePreferences } from '../../src/domain/preferences';
import { setCell } from '../../src/domain/rules/coiffeur';
import { setAnnouncement } from '../../src/domain/rules/differenzler';
import { addQuickPoints } from '../../src/domain/rules/schieber';
import { addTableRound } from '../../src/domain/rules/table';
import { calculateStatistics } from '../../src/domain/statistics';
import { resetTally } from '../../src/domain/tally';
import { createBoardFixture, createContext, runCommands } from '../support/fixtures';
import { addRound, playRound, TWO_PLAYERS, undoAt } from './helpers';

const listParticipants = (statistics) => [...statistics.participantsById.values()];
const calculateForBoard = (state) => calculateStatistics([state], state.profile.boardType);

function createSchieberBoard(commands) {
  return createBoardFixture('schieber', { settings: { target: 1000 }, commands });
}

describe('calculateStatistics', () => {
  it('returns zeros for a game without entries', () => {
    const state = createSchieberBoard([]);

    const statistics = calculateForBoard(state);

    expect(statistics.roundCountsByMultiplier).toEqual([0, 0, 0, 0, 0, 0, 0]);
    expect(listParticipants(statistics)[0]).toEqual({
      column: state.game.columns[0],
      winCount: 0,
      dealCount: 0,
      rawPointsSum: 0,
      valueSum: 0,
      matchCount: 0,
      meldCount: 0,
      meldSum: 0,
      bestDealValue: null,
      isLowestBest: false,
      exactHitCount: 0,
      announcementErrorSum: 0,
      dealsByGameType: new Map(),
    });
  });

  it('sums raw points without melds or multiplier', () => {
    const state = createSchieberBoard([
      addRound(0, 100, 3),
      addQuickPoints(0, 50),
      addRound(1, 97),
    ]);

    expect(listParticipants(calculateForBoard(state))).toMatchObject([
      { dealCount: 2, rawPointsSum: 160, valueSum: 360 },
      { dealCount: 2, rawPointsSum: 154, valueSum: 268 },
    ]);
  });

  it('counts a match but not a round of 157 to 0', () => {
    const state = createSchieberBoard([addRound(0, 157), addRound(1, 'match')]);

    expect(listParticipants(calculateForBoard(state))).toMatchObject([
      { matchCount: 0 },
      { matchCount: 1 },
    ]);
  });

  it('counts melds after the multiplier and excludes single points', () => {
    const state = createSchieberBoard([
      updatePreferences({ multiplier: 3 }),
      addQuickPoints(0, 100),
      addQuickPoints(0, 20),
      addQuickPoints(0, 1),
    ]);

    expect(listParticipants(calculateForBoard(state))[0]).toMatchObject({
      meldCount: 2,
      meldSum: 360,
    });
  });

  it('counts no round and no match for +100 before the first round', () => {
    const statistics = calculateForBoard(createSchieberBoard([addQuickPoints(0, 100)]));

    expect(listParticipants(statistics)[0]).toMatchObject({ dealCount: 0, matchCount: 0 });
    expect(statistics.roundCountsByMultiplier).toEqual([0, 0, 0, 0, 0, 0, 0]);
  });

  it('counts each round once in the multiplier distribution', () => {
    const state = createSchieberBoard([addRound(0, 80), addRound(1, 80), addRound(1, 80, 7)]);

    expect(calculateForBoard(state).roundCountsByMultiplier).toEqual([2, 0, 0, 0, 0, 0, 1]);
  });

  it('excludes undone entries', () => {
    const state = createSchieberBoard([addRound(0, 'match'), addRound(0, 80), undoAt(0)]);

    expect(listParticipants(calculateForBoard(state))[0]).toMatchObject({
      dealCount: 1,
      rawPointsSum: 80,
      matchCount: 0,
    });
  });

  it('keeps the win count after a tally reset', () => {
    const state = createSchieberBoard([addRound(1, 'match', 4), resetTally]);

    expect(listParticipants(calculateForBoard(state))).toMatchObject([
      { winCount: 0 },
      { winCount: 1 },
    ]);
  });

  it('counts a shared win for each tied column', () => {
    const state = createBoardFixture('points', {
      commands: [addTableRound([9, 1, 9, 2]), finishGame],
    });

    expect(listParticipants(calculateForBoard(state)).map(({ winCount }) => winCount)).toEqual([
      1, 0, 1, 0,
    ]);
  });

  it('counts no win for an abandoned game', () => {
    const state = createSchieberBoard([addRound(0, 100)]);
    const [game] = executeCommand(state, startNewGame, createContext()).change.games;

    const statistics = calculateStatistics([{ game, entries: state.entries }], 'schieber');

    expect(listParticipants(statistics)).toMatchObject([{ winCount: 0 }, { winCount: 0 }]);
  });

  it('groups Coiffeur cells by game type', () => {
    const state = createBoardFixture('coiffeur', {
      commands: [setCell('roses', 0, 'match'), setCell('bells', 0, 50), setCell('roses', 1, 9)],
    });

    const [{ dealsByGameType }] = listParticipants(calculateForBoard(state));

    expect(Object.fromEntries(dealsByGameType)).toEqual({
      roses: { dealCount: 1, rawPointsSum: 257, valueSum: 514, matchCount: 1 },
      bells: { dealCount: 1, rawPointsSum: 50, valueSum: 200, matchCount: 0 },
    });
  });

  it('counts exact hits and the signed announcement error', () => {
    const state = createBoardFixture('differenzler', {
      playerNames: TWO_PLAYERS,
      commands: [...playRound([100, 40], [100, 57]), ...playRound([90, 70], [80, 77])],
    });

    expect(listParticipants(calculateForBoard(state))).toMatchObject([
      { exactHitCount: 1, announcementErrorSum: 10, valueSum: 10 },
      { exactHitCount: 0, announcementErrorSum: -24, valueSum: 24 },
    ]);
  });

  it('is unaffected by an announcement without results', () => {
    const before = createBoardFixture('differenzler', {
      playerNames: TWO_PLAYERS,
      commands: playRound([100, 40], [100, 57]),
    });

    const state = runCommands(before, [setAnnouncement(0, 83)]);

    expect(calculateForBoard(state)).toEqual(calculateForBoard(before));
  });

  it.each([
    [false, 30],
    [true, -5],
  ])('selects the best deal when isLowestBest is %s', (isLowestBest, expectedValue) => {
    const state = createBoardFixture('points', {
      settings: { isLowestBest },
      playerNames: TWO_PLAYERS,
      commands: [addTableRound([10, 0]), addTableRound([30, 0]), addTableRound([-5, 0])],
    });

    expect(listParticipants(calculateForBoard(state))[0].bestDealValue).toBe(expectedValue);
  });
});
