import {
  finishGame,
  markProfileUsed,
  runInNewGame,
  startNewGame,
} from '../../src/domain/gameCommands';
import { addTableRound, editRoundCell } from '../../src/domain/rules/table';
import { adjustTally, resetTally } from '../../src/domain/tally';
import { createBoardFixture, runCommands } from '../support/fixtures';
import { addRound, listStrokes, listWinnerIndexes, undoAt } from './helpers';

const WINNING_ROUND = addRound(0, 'match', 2);

function createBoard(commands) {
  return createBoardFixture('schieber', { settings: { target: 500 }, commands });
}

it('adds one stroke per game won', () => {
  const state = createBoard([WINNING_ROUND, startNewGame, WINNING_ROUND]);

  expect(listStrokes(state)).toEqual([2, 0]);
});

it('adds no second stroke for a later command on the finished game', () => {
  expect(listStrokes(createBoard([WINNING_ROUND, markProfileUsed]))).toEqual([1, 0]);
});

it('adds a stroke for a game that its first entry wins', () => {
  expect(listStrokes(createBoard([WINNING_ROUND, runInNewGame(WINNING_ROUND)]))).toEqual([2, 0]);
});

it('adds a stroke for each column of a shared win', () => {
  const state = createBoardFixture('points', {
    commands: [addTableRound([9, 1, 9, 2]), finishGame],
  });

  expect(listStrokes(state)).toEqual([1, 0, 1, 0]);
});

it('takes the stroke back when the winning entry is undone', () => {
  expect(listStrokes(createBoard([WINNING_ROUND, undoAt(0)]))).toEqual([0, 0]);
});

it('moves the stroke when an edit changes the winner', () => {
  const before = createBoardFixture('points', {
    commands: [addTableRound([9, 1, 2, 3]), finishGame],
  });

  const state = runCommands(before, [editRoundCell(before.entries[1].id, 10)]);

  expect(listStrokes(state)).toEqual([0, 1, 0, 0]);
});

it.each([
  [1, [2, 0]],
  [-1, [0, 0]],
])('adjusts one column by %i', (strokeDelta, expectedStrokes) => {
  const before = createBoard([WINNING_ROUND]);

  const state = runCommands(before, [
    adjustTally(before.game.columns[0].participantId, strokeDelta),
  ]);

  expect(listStrokes(state)).toEqual(expectedStrokes);
});

it('stays at 0 when a stroke is removed from an empty tally', () => {
  const before = createBoard([]);

  const state = runCommands(before, [adjustTally(before.game.columns[0].participantId, -1)]);

  expect(listStrokes(state)).toEqual([0, 0]);
});

it('stays at 0 when a win is undone after a reset', () => {
  expect(listStrokes(createBoard([WINNING_ROUND, resetTally, undoAt(0)]))).toEqual([0, 0]);
});

it('resets the strokes and keeps the winner', () => {
  const state = createBoard([WINNING_ROUND, resetTally]);

  expect(listStrokes(state)).toEqual([0, 0]);
  expect(listWinnerIndexes(state)).toEqual([0]);
});
