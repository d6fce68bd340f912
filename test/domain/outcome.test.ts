import { EntryBlockedError } from '../../src/domain/command';
import { executeCommand } from '../../src/domain/executeCommand';
import { chooseWinner, finishGame, startNewGame } from '../../src/domain/gameCommands';
import { findLeaderIndexes, getEntryBlocker } from '../../src/domain/outcome';
import { addQuickPoints, addSchieberRound } from '../../src/domain/rules/schieber';
import { addTableRound } from '../../src/domain/rules/table';
import { createBoardFixture, createContext, runCommands } from '../support/fixtures';
import { addRound, changeSettings, listStrokes, listWinnerIndexes, undoAt } from './helpers';

function createSchieberBoard(commands) {
  return createBoardFixture('schieber', { settings: { target: 600 }, commands });
}

function runAt(now, state, command) {
  return executeCommand(state, command, { ...createContext(), now }).state;
}

describe('a Schieber target', () => {
  const reach599 = [addRound(0, 100, 5), addRound(0, 99)];

  it('has no winner one point below the target', () => {
    const state = createSchieberBoard(reach599);

    expect(state.game).toMatchObject({ status: 'active', winnerParticipantId: null });
  });

  it('has a winner exactly at the target', () => {
    const state = createSchieberBoard([...reach599, addQuickPoints(0, 1)]);

    expect(state.game).toMatchObject({
      status: 'finished',
      winnerParticipantId: state.game.columns[0].participantId,
    });
  });

  it('reopens the game when an earlier entry of the winner is undone', () => {
    const state = createSchieberBoard([...reach599, addQuickPoints(0, 1), undoAt(0)]);

    expect(state.game).toMatchObject({
      status: 'active',
      winnerParticipantId: null,
      endedAt: null,
    });
  });

  it('keeps the win when an undo leaves the winner at the target', () => {
    const state = createSchieberBoard([addQuickPoints(0, 20), addRound(0, 150, 4), undoAt(0)]);

    expect(listWinnerIndexes(state)).toEqual([0]);
    expect(listStrokes(state)).toEqual([1, 0]);
  });

  it('keeps the recorded winner when a lower target puts both teams over it', () => {
    const state = createSchieberBoard([
      addRound(0, 80, 7),
      addQuickPoints(1, 100),
      changeSettings({ target: 500 }),
    ]);

    expect(listWinnerIndexes(state)).toEqual([1]);
  });
});

describe('both Schieber teams at the target', () => {
  // The totals are 660 and 646.
  const reachTarget = [addQuickPoints(1, 50), addRound(0, 80, 7), addRound(0, 100)];

  it('awards nothing until the winner is chosen', () => {
    const state = createSchieberBoard(reachTarget);

    expect(getEntryBlocker(state)).toBe('winnerUndecided');
    expect(listWinnerIndexes(state)).toEqual([]);
    expect(listStrokes(state)).toEqual([0, 0]);
  });

  it('awards the win to the chosen team although its total is lower', () => {
    const state = createSchieberBoard([...reachTarget, chooseWinner(1)]);

    expect(listWinnerIndexes(state)).toEqual([1]);
    expect(listStrokes(state)).toEqual([0, 1]);
  });

  it('has no tie for equal totals', () => {
    const round = addSchieberRound({
      scoringColumnIndex: 0,
      cardPoints: 100,
      opponentPoints: 100,
      multiplier: 6,
    });

    expect(getEntryBlocker(createSchieberBoard([round]))).toBe('winnerUndecided');
  });

  it('passes the win to the other team when an undo drops the chosen team below the target', () => {
    const state = createSchieberBoard([...reachTarget, chooseWinner(1), undoAt(0)]);

    expect(listWinnerIndexes(state)).toEqual([0]);
    expect(listStrokes(state)).toEqual([1, 0]);
  });

  it('asks again when the target is reached again after an undo', () => {
    const state = createSchieberBoard([
      ...reachTarget,
      chooseWinner(1),
      undoAt(-1),
      addRound(0, 100),
    ]);

    expect(getEntryBlocker(state)).toBe('winnerUndecided');
  });

  it('blocks further entries', () => {
    const state = createSchieberBoard(reachTarget);

    expect(() => runCommands(state, [addQuickPoints(0, 1)])).toThrow(
      new EntryBlockedError('winnerUndecided'),
    );
  });
});

describe('equal best totals', () => {
  it('share the win without a winnerParticipantId', () => {
    const state = createBoardFixture('molotow', {
      settings: { rounds: 1 },
      commands: [addTableRound([20, 60, 20, 57])],
    });

    expect(listWinnerIndexes(state)).toEqual([0, 2]);
    expect(state.game).toMatchObject({ status: 'finished', winnerParticipantId: null });
  });
});

describe('findLeaderIndexes', () => {
  it('returns no leader while all totals are equal', () => {
    expect(findLeaderIndexes(createBoardFixture('molotow'), 'molotow')).toEqual([]);
  });

  it.each([
    ['molotow', [0, 2]],
    ['points', [1]],
  ])('returns the best %s columns', (boardType, expectedIndexes) => {
    const state = createBoardFixture(boardType, { commands: [addTableRound([20, 60, 20, 57])] });

    expect(findLeaderIndexes(state, boardType)).toEqual(expectedIndexes);
  });
});

describe('game times', () => {
  it('starts the game with its first entry and ends it with its last', () => {
    const round = addTableRound([1, 2, 3, 4]);
    const before = runAt(2000, runAt(1000, createBoardFixture('points'), round), round);

    const state = runAt(9000, before, finishGame);

    expect(state.game).toMatchObject({ startedAt: 1000, endedAt: 2000 });
  });

  it('starts the game with the next entry when the first is undone', () => {
    const meld = addQuickPoints(0, 20);
    const before = runAt(2000, runAt(1000, createSchieberBoard([]), meld), meld);

    const state = runAt(9000, before, undoAt(0));

    expect(state.game.startedAt).toBe(2000);
  });

  it('ends an abandoned game with its last entry', () => {
    const state = runAt(1000, createSchieberBoard([]), addQuickPoints(0, 20));

    const { change } = executeCommand(state, startNewGame, createContext());

    expect(change.games[0].endedAt).toBe(1000);
  });
});
