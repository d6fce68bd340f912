import { executeCommand } from '../../../src/domain/executeCommand';
import { finishGame, startNewGame } from '../../../src/domain/gameCommands';
import { canFinishGame } from '../../../src/domain/outcome';
import {
  calculateNeededAverage,
  calculateOutlooks,
  findCellEntry,
  setCell,
} from '../../../src/domain/rules/coiffeur';
import { createStandardTypes } from '../../../src/domain/rules/coiffeurSettings';
import { calculateTotals } from '../../../src/domain/totals';
import { createBoardFixture, createContext } from '../../support/fixtures';
import {
  changeSettings,
  fillColumn,
  getDealerName,
  listWinnerIndexes,
  setFactor,
} from '../helpers';

const createBoard = (commands, settings = {}) =>
  createBoardFixture('coiffeur', { settings, commands });
const listStatuses = (state) => calculateOutlooks(state).map(({ status }) => status);

const ZERO_ROWS = [0, 0, 0, 0, 0, 0, 0, 0];
const changeRosesFactor = changeSettings({ types: setFactor(createStandardTypes(), 1, 20) });

/** Fills every cell except the acorns of team 1, which can therefore reach 257 more points. */
function createLeadCommands(acornsPoints) {
  const rivalCommands = fillColumn(1, ZERO_ROWS).slice(1);
  return [...fillColumn(0, [acornsPoints, 100, 0, 0, 0, 0, 0, 0]), ...rivalCommands];
}

describe('setCell', () => {
  it('multiplies the points by the factor, for the declaring team only', () => {
    expect(calculateTotals(createBoard([setCell('bells', 1, 100)]))).toEqual([0, 400]);
  });

  it('scores a match as 257', () => {
    expect(createBoard([setCell('roses', 0, 'match')]).entries).toMatchObject([
      { rawPoints: 257, value: 514, isMatch: true },
    ]);
  });

  it('uses the cell up for 0 points', () => {
    const state = createBoard([setCell('roses', 0, 0)]);

    expect(findCellEntry(state, 'roses', 0)).toMatchObject({ value: 0 });
    expect(findCellEntry(state, 'roses', 1)).toBeUndefined();
  });

  it('edits a filled cell in place without moving the dealer', () => {
    const state = createBoard([setCell('roses', 0, 'match'), setCell('roses', 0, 90)]);

    expect(state.entries).toMatchObject([{ value: 180, isMatch: false }]);
    expect(getDealerName(state)).toBe('Beat');
  });

  it.each([-1, 158, 257])('rejects %i card points', (cardPoints) => {
    expect(() => createBoard([setCell('roses', 0, cardPoints)])).toThrow('in 0..157');
  });

  it('rejects a type that the game does not use', () => {
    expect(() => createBoard([setCell('slalom', 0, 80)])).toThrow('gameTypeId slalom');
  });
});

describe('a changed factor', () => {
  it('recalculates the open game', () => {
    const state = createBoard([
      setCell('roses', 0, 100),
      setCell('bells', 1, 10),
      changeRosesFactor,
    ]);

    expect(calculateTotals(state)).toEqual([2000, 40]);
  });

  it('writes no row of an earlier game', () => {
    const state = createBoard([setCell('roses', 0, 100), startNewGame, setCell('roses', 1, 10)]);

    const { change } = executeCommand(state, changeRosesFactor, createContext());

    expect(change).toMatchObject({
      games: [{ number: 2 }],
      entries: [{ gameId: state.game.id, value: 200 }],
    });
  });
});

describe('calculateOutlooks', () => {
  it('sums 257 times the factor of each open row', () => {
    const [outlook] = calculateOutlooks(createBoard([setCell('joker2', 0, 100)]));

    expect(outlook).toEqual({
      total: 800,
      openRowCount: 7,
      openFactorSum: 28,
      reachablePoints: 7196,
      maximum: 7996,
      neededPoints: 8453,
      status: 'dependent',
    });
  });

  it('does not mark a team whose margin equals the reachable points of its rival', () => {
    const [leader, rival] = calculateOutlooks(createBoard(createLeadCommands(57)));

    expect(leader).toMatchObject({ total: 257, neededPoints: 1, status: 'dependent' });
    expect(rival).toMatchObject({ reachablePoints: 257, status: 'dependent' });
  });

  it('marks a team whose margin is one point greater as uncatchable', () => {
    const [leader, rival] = calculateOutlooks(createBoard(createLeadCommands(58)));

    expect(leader).toMatchObject({ total: 258, neededPoints: 0, status: 'uncatchable' });
    expect(rival.status).toBe('eliminated');
  });

  it('marks a team as achievable when it needs exactly its reachable points', () => {
    const [, outlook] = calculateOutlooks(createBoard(createLeadCommands(56)));

    expect(outlook).toMatchObject({ neededPoints: 257, status: 'achievable' });
  });

  it('measures three teams against the highest maximum, even of the team in last place', () => {
    const state = createBoard(
      [...fillColumn(0, [100, 100]), ...fillColumn(1, [50, 0, 0, 0, 0, 0, 0, 0])],
      { teamCount: 3 },
    );

    expect(calculateOutlooks(state)[0]).toMatchObject({ total: 300, neededPoints: 8953 });
  });

  it('marks no team in a tied final result', () => {
    const state = createBoard([...fillColumn(0, ZERO_ROWS), ...fillColumn(1, ZERO_ROWS)]);

    expect(listStatuses(state)).toEqual(['dependent', 'dependent']);
  });

  it('rounds the needed average per open row up', () => {
    const [outlook] = calculateOutlooks(createBoard(fillColumn(1, [0, 0, 0, 0, 0, 0, 0, 45])));

    // 361 points are needed from a factor sum of 36.
    expect(calculateNeededAverage(outlook)).toBe(11);
  });
});

describe('the end of the game', () => {
  it('is not reached by an uncatchable team', () => {
    expect(createBoard(createLeadCommands(58)).game.status).toBe('active');
  });

  it('is reached when every cell is filled', () => {
    const state = createBoard([...createLeadCommands(56), setCell('acorns', 1, 'match')]);

    expect(listWinnerIndexes(state)).toEqual([1]);
  });

  it('is a shared win for equal totals', () => {
    const state = createBoard([...createLeadCommands(57), setCell('acorns', 1, 'match')]);

    expect(listWinnerIndexes(state)).toEqual([0, 1]);
  });

  it('waits for the cells of a third team', () => {
    const state = createBoard([...fillColumn(0, ZERO_ROWS), ...fillColumn(1, ZERO_ROWS)], {
      teamCount: 3,
    });

    expect(state.game.status).toBe('active');
  });

  it('can be declared early once a team is uncatchable', () => {
    expect(listWinnerIndexes(createBoard([...createLeadCommands(58), finishGame]))).toEqual([0]);
  });

  it('cannot be declared early while no team is uncatchable', () => {
    expect(canFinishGame(createBoard(createLeadCommands(57)))).toBe(false);
  });

  it('is taken back when an edit makes the early winner catchable', () => {
    const state = createBoard([...createLeadCommands(58), finishGame, setCell('acorns', 0, 57)]);

    expect(state.game.status).toBe('active');
  });
});
