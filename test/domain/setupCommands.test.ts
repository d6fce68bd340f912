import * as v from 'valibot';
import { executeCommand } from '../../src/domain/executeCommand';
import { finishGame, runInNewGame } from '../../src/domain/gameCommands';
import { setCell } from '../../src/domain/rules/coiffeur';
import { createStandardTypes } from '../../src/domain/rules/coiffeurSettings';
import { setAnnouncement } from '../../src/domain/rules/differenzler';
import { addMeld } from '../../src/domain/rules/molotow';
import { addQuickPoints } from '../../src/domain/rules/schieber';
import { addTableRound } from '../../src/domain/rules/table';
import { extractSetup } from '../../src/domain/setup';
import { assessSetup } from '../../src/domain/setupCommands';
import {
  createBoardFixture,
  createContext,
  createProfileFixture,
  runCommands,
} from '../support/fixtures';
import {
  addRound,
  changeSettings,
  changeSetup,
  createSetupWithSettings,
  listStrokes,
  listWinnerIndexes,
} from './helpers';

const assessSettings = (state, settings) =>
  assessSetup(state, createSetupWithSettings(state, settings), createContext());

function createSchieberBoard(commands) {
  return createBoardFixture('schieber', { settings: { target: 1000 }, commands });
}

describe('createProfile', () => {
  it('opens game 1 without entries', () => {
    const { state } = createProfileFixture('schieber');

    expect(state).toMatchObject({ game: { number: 1, status: 'active' }, entries: [] });
  });

  it('trims the profile name', () => {
    expect(createProfileFixture('schieber', { name: ' Friday ' }).state.profile.name).toBe(
      'Friday',
    );
  });

  it('rejects invalid settings', () => {
    expect(() => createProfileFixture('schieber', { settings: { target: 0 } })).toThrow(
      v.ValiError,
    );
  });
});

describe('applySetup', () => {
  it('applies a setting to the profile and to the open game', () => {
    const state = createSchieberBoard([addRound(0, 100), changeSettings({ target: 1500 })]);

    expect([state.profile.settings.target, state.game.settings.target]).toEqual([1500, 1500]);
  });

  it('finishes the game when the new target is already reached', () => {
    const state = createSchieberBoard([addRound(0, 150, 4), changeSettings({ target: 600 })]);

    expect(listWinnerIndexes(state)).toEqual([0]);
  });

  it('takes the stroke back when a higher target reopens the game', () => {
    const state = createSchieberBoard([addRound(0, 150, 7), changeSettings({ target: 2000 })]);

    expect(state.game.status).toBe('active');
    expect(listStrokes(state)).toEqual([0, 0]);
  });

  it('rejects a setup that is incompatible with the entries', () => {
    const state = createSchieberBoard([addRound(0, 100)]);

    expect(() => runCommands(state, [changeSettings({ pointsPerRound: 314 })])).toThrow(
      'setup is incompatible',
    );
  });

  it('keeps the settings and columns of the previous game when it runs in a new game', () => {
    const state = createBoardFixture('molotow', { commands: [addMeld(3, 20)] });
    const setupChange = changeSetup(({ players, settings }) => ({
      players: players.slice(0, 2),
      settings: { ...settings, pointsPerRound: 314 },
    }));

    const { change } = executeCommand(state, runInNewGame(setupChange), createContext());

    expect(change.games).toMatchObject([
      { number: 1, settings: { pointsPerRound: 157 }, columns: { length: 4 } },
      { number: 2, settings: { pointsPerRound: 314 }, columns: { length: 2 } },
    ]);
  });
});

describe('assessSetup', () => {
  it('returns none when the game stays open', () => {
    expect(assessSettings(createSchieberBoard([addRound(0, 100)]), { target: 500 })).toBe('none');
  });

  it('returns none when a finished result stays the same', () => {
    expect(assessSettings(createSchieberBoard([addRound(0, 150, 7)]), { target: 900 })).toBe(
      'none',
    );
  });

  it('returns none when the columns of a finished game are reordered', () => {
    const state = createBoardFixture('points', {
      commands: [addTableRound([1, 2, 3, 4]), finishGame],
    });
    const setup = extractSetup(state);

    const impact = assessSetup(
      state,
      { ...setup, players: setup.players.toReversed() },
      createContext(),
    );

    expect(impact).toBe('none');
  });

  it('returns none for new points per round before the first entry', () => {
    expect(assessSettings(createSchieberBoard([]), { pointsPerRound: 314 })).toBe('none');
  });

  it('returns endsGame when the new target is already reached', () => {
    expect(assessSettings(createSchieberBoard([addRound(0, 150, 4)]), { target: 600 })).toBe(
      'endsGame',
    );
  });

  it('returns endsGame when both teams have reached the new target', () => {
    expect(assessSettings(createSchieberBoard([addRound(0, 80, 7)]), { target: 500 })).toBe(
      'endsGame',
    );
  });

  it('returns reopensGame when the round limit is raised', () => {
    const state = createBoardFixture('points', {
      settings: { rounds: 1 },
      commands: [addTableRound([1, 2, 3, 4])],
    });

    expect(assessSettings(state, { rounds: 2 })).toBe('reopensGame');
  });

  it.each([
    ['totals', { rounding: 'ten' }],
    ['winner', { isLowestBest: true }],
  ])('returns changesResult for a change of the %s of a finished game', (_, settings) => {
    const state = createBoardFixture('points', {
      commands: [addTableRound([11, 22, 33, 44]), finishGame],
    });

    expect(assessSettings(state, settings)).toBe('changesResult');
  });

  it.each([
    ['schieber', addQuickPoints(0, 1)],
    ['molotow', addMeld(0, 20)],
    ['differenzler', setAnnouncement(0, 40)],
    ['points', addTableRound([1, 2, 3, 4])],
  ])('returns requiresNewGame for new points per round after a %s entry', (boardType, command) => {
    const state = createBoardFixture(boardType, { commands: [command] });

    expect(assessSettings(state, { pointsPerRound: 314 })).toBe('requiresNewGame');
  });

  it.each([
    ['added', (players) => [...players, { participantId: 'urs', name: 'Urs' }]],
    ['removed', (players) => players.slice(1)],
    ['replaced', (players) => players.with(0, { participantId: 'urs', name: 'Urs' })],
  ])('returns requiresNewGame when a player is %s after an entry', (_, changePlayers) => {
    const state = createBoardFixture('molotow', { commands: [addMeld(0, 20)] });
    const setup = extractSetup(state);

    const impact = assessSetup(
      state,
      { ...setup, players: changePlayers(setup.players) },
      createContext(),
    );

    expect(impact).toBe('requiresNewGame');
  });

  it.each([
    ['joker2', 'requiresNewGame'],
    ['joker1', 'none'],
  ])('assesses the removal of joker2 after a %s cell as %s', (playedTypeId, expectedImpact) => {
    const state = createBoardFixture('coiffeur', { commands: [setCell(playedTypeId, 0, 80)] });

    const impact = assessSettings(state, { rounds: 7, types: createStandardTypes().slice(0, 7) });

    expect(impact).toBe(expectedImpact);
  });
});
