import { EntryBlockedError } from '../../src/domain/command';
import { executeCommand } from '../../src/domain/executeCommand';
import { markProfileUsed } from '../../src/domain/gameCommands';
import { addQuickPoints } from '../../src/domain/rules/schieber';
import { createBoardFixture, createContext, runCommands } from '../support/fixtures';
import { addRound, changeSettings, undoAt } from './helpers';

function createBoard(commands) {
  return createBoardFixture('schieber', { settings: { target: 500 }, commands });
}

it('blocks an entry on a finished game', () => {
  const state = createBoard([addRound(0, 'match', 2)]);

  expect(() => runCommands(state, [addQuickPoints(1, 100)])).toThrow(
    new EntryBlockedError('gameFinished'),
  );
});

it('returns entries, dealer, game and tally of a winning round in one change', () => {
  const { change } = executeCommand(createBoard([]), addRound(0, 'match', 2), createContext());

  expect(change).toMatchObject({
    entries: [{ value: 514 }, { value: 0 }],
    dealer: { currentDealerSeat: 1 },
    games: [{ status: 'finished' }],
    tallies: [{ strokes: 1 }],
  });
});

it('omits unchanged rows from the change', () => {
  const state = createBoard([addRound(0, 100)]);

  const { change } = executeCommand(state, addQuickPoints(0, 20), createContext());

  expect(change).toMatchObject({
    entries: [{ value: 20 }],
    participants: [],
    dealer: null,
    games: [],
    tallies: [],
  });
});

it('marks undone entries and moves the dealer back in one change', () => {
  const state = createBoard([addRound(0, 100)]);

  const { change } = executeCommand(state, undoAt(0), createContext());

  expect(change).toMatchObject({
    entries: [{ undone: true }, { undone: true }],
    dealer: { currentDealerSeat: 0 },
  });
});

it('records the time of the last use', () => {
  const { change } = executeCommand(createBoard([]), markProfileUsed, {
    ...createContext(),
    now: 5000,
  });

  expect(change.profile.updatedAt).toBe(5000);
});

it('does not mutate the previous state', () => {
  const state = createBoard([addQuickPoints(0, 20)]);
  const expectedJson = JSON.stringify(state);

  runCommands(state, [addRound(0, 'match', 2), undoAt(0), changeSettings({ target: 600 })]);

  expect(JSON.stringify(state)).toBe(expectedJson);
});
