import { executeCommand } from '../../src/domain/executeCommand';
import { finishGame, resumeGame, runInNewGame, startNewGame } from '../../src/domain/gameCommands';
import { canFinishGame } from '../../src/domain/outcome';
import { setAnnouncement } from '../../src/domain/rules/differenzler';
import { addTableRound } from '../../src/domain/rules/table';
import { calculateTotals } from '../../src/domain/totals';
import { createBoardFixture, createContext, runCommands } from '../support/fixtures';
import { addRound, listStrokes, listWinnerIndexes, playRound, undoAt } from './helpers';

const ROUND = addTableRound([1, 2, 3, 4]);

describe('startNewGame', () => {
  it('opens the next game with totals of 0', () => {
    const state = createBoardFixture('points', { commands: [ROUND, finishGame, startNewGame] });

    expect(state.game).toMatchObject({ number: 2, status: 'active', isManuallyFinished: false });
    expect(calculateTotals(state)).toEqual([0, 0, 0, 0]);
  });

  it('keeps an unfinished game as abandoned, without a win or a stroke', () => {
    const state = createBoardFixture('points', { commands: [ROUND] });

    const { change } = executeCommand(state, startNewGame, createContext());

    expect(change.games[0]).toMatchObject({
      number: 1,
      status: 'abandoned',
      winnerParticipantId: null,
    });
    expect(change).toMatchObject({ tallies: [], entries: [] });
  });

  it('does not write a finished game again', () => {
    const state = createBoardFixture('points', { commands: [ROUND, finishGame] });

    const { change } = executeCommand(state, startNewGame, createContext());

    expect(change.games).toMatchObject([{ number: 2 }]);
  });

  it.each([
    ['has no entries', []],
    ['has only undone entries', [ROUND, undoAt(0)]],
  ])('reuses a game that %s', (_, commands) => {
    const state = createBoardFixture('points', { commands: [...commands, startNewGame] });

    expect(state.game.number).toBe(1);
  });
});

describe('runInNewGame', () => {
  it('adds the entry to the next game', () => {
    const state = createBoardFixture('points', {
      commands: [ROUND, finishGame, runInNewGame(addTableRound([5, 6, 7, 8]))],
    });

    expect(state.game.number).toBe(2);
    expect(calculateTotals(state)).toEqual([5, 6, 7, 8]);
  });
});

describe('finishGame', () => {
  it('awards the win to the best total', () => {
    const state = createBoardFixture('points', { commands: [ROUND, finishGame] });

    expect(listWinnerIndexes(state)).toEqual([3]);
  });

  it.each([
    ['no entries', 'points', {}, []],
    ['a round limit', 'points', { rounds: 5 }, [ROUND]],
    ['a target', 'molotow', { target: 500 }, [ROUND]],
    ['only an announcement', 'differenzler', {}, [setAnnouncement(0, 40)]],
    ['Schieber rules', 'schieber', {}, [addRound(0, 100)]],
  ])('is unavailable in a game with %s', (_, boardType, settings, commands) => {
    const before = createBoardFixture(boardType, { settings, commands });

    const state = runCommands(before, [finishGame]);

    expect(canFinishGame(before)).toBe(false);
    expect(state.game.status).toBe('active');
  });

  it.each([
    ['molotow', [ROUND]],
    ['differenzler', playRound([0, 0, 0, 0], [40, 50, 30, 37])],
    ['points', [ROUND]],
  ])('is available in a %s game without an end condition', (boardType, commands) => {
    expect(canFinishGame(createBoardFixture(boardType, { commands }))).toBe(true);
  });

  it('judges the finished game again after an undo', () => {
    const state = createBoardFixture('points', {
      commands: [addTableRound([9, 0, 0, 0]), ROUND, finishGame, undoAt(0)],
    });

    expect(listWinnerIndexes(state)).toEqual([3]);
  });

  it('does not finish the game again after its only entry is undone and replaced', () => {
    const state = createBoardFixture('points', { commands: [ROUND, finishGame, undoAt(0), ROUND] });

    expect(state.game.status).toBe('active');
  });
});

describe('resumeGame', () => {
  it('takes back the win and its stroke', () => {
    const state = createBoardFixture('points', { commands: [ROUND, finishGame, resumeGame] });

    expect(state.game).toMatchObject({
      status: 'active',
      winnerParticipantId: null,
      endedAt: null,
    });
    expect(listStrokes(state)).toEqual([0, 0, 0, 0]);
  });

  it('does not reopen a game that has reached its limit', () => {
    const state = createBoardFixture('points', {
      settings: { rounds: 1 },
      commands: [ROUND, resumeGame],
    });

    expect(state.game.status).toBe('finished');
  });
});
