import { moveItem } from '../../src/domain/arrays';
import { finishGame, runInNewGame, setDealer } from '../../src/domain/gameCommands';
import { addTableRound } from '../../src/domain/rules/table';
import { calculateTotals } from '../../src/domain/totals';
import { createBoardFixture } from '../support/fixtures';
import {
  addRound,
  changeSettings,
  changeSetup,
  getDealerName,
  listStrokes,
  TWO_PLAYERS,
} from './helpers';

const listMemberNames = (state) => state.game.columns.map(({ memberNames }) => memberNames);
const movePlayer = (fromIndex, toIndex) =>
  changeSetup(({ players }) => ({ players: moveItem(players, fromIndex, toIndex) }));
const removePlayer = (seatIndex) =>
  changeSetup(({ players }) => ({ players: players.toSpliced(seatIndex, 1) }));

describe('teams', () => {
  it('alternates two teams around the table', () => {
    expect(listMemberNames(createBoardFixture('schieber'))).toEqual([
      ['Anna', 'Reto'],
      ['Beat', 'Vreni'],
    ]);
  });

  it('alternates three teams around the table', () => {
    const state = createBoardFixture('coiffeur', { settings: { teamCount: 3 } });

    expect(listMemberNames(state)).toEqual([
      ['Anna', 'Vreni'],
      ['Beat', 'Urs'],
      ['Reto', 'Heidi'],
    ]);
  });

  it('changes partners when a player is moved', () => {
    const state = createBoardFixture('schieber', { commands: [movePlayer(1, 2)] });

    expect(listMemberNames(state)).toEqual([
      ['Anna', 'Beat'],
      ['Reto', 'Vreni'],
    ]);
  });
});

describe('columns', () => {
  it('keeps separate totals for two players with the same name', () => {
    const state = createBoardFixture('points', {
      playerNames: ['Anna', 'Anna'],
      commands: [addTableRound([10, 20])],
    });

    expect(calculateTotals(state)).toEqual([10, 20]);
  });

  it('moves a total with its player', () => {
    const state = createBoardFixture('points', {
      commands: [addTableRound([1, 2, 3, 4]), movePlayer(0, 3)],
    });

    expect(calculateTotals(state)).toEqual([2, 3, 4, 1]);
  });

  it('keeps the row of a removed player for earlier games', () => {
    const state = createBoardFixture('points', { commands: [removePlayer(1)] });

    expect(state.participants[1]).toMatchObject({ name: 'Beat', isRemoved: true });
  });

  it('starts an added player at 0 strokes and keeps the other tallies', () => {
    const urs = { participantId: 'urs', name: 'Urs' };
    const addPlayer = changeSetup(({ players }) => ({ players: [urs, ...players] }));

    const state = createBoardFixture('points', {
      playerNames: TWO_PLAYERS,
      commands: [addTableRound([9, 1]), finishGame, runInNewGame(addPlayer)],
    });

    expect(listStrokes(state)).toEqual([0, 1, 0]);
  });
});

describe('the dealer', () => {
  it('stays the same person when the seats are reordered', () => {
    const state = createBoardFixture('schieber', {
      commands: [addRound(0, 100), movePlayer(1, 3)],
    });

    expect(getDealerName(state)).toBe('Beat');
  });

  it('advances in the new seat order', () => {
    const state = createBoardFixture('schieber', {
      commands: [movePlayer(3, 1), addRound(0, 100)],
    });

    expect(getDealerName(state)).toBe('Vreni');
  });

  it.each([
    [0, 'Beat'],
    [2, 'Vreni'],
    [3, 'Anna'],
  ])('passes from the removed seat %i to %s', (seatIndex, expectedName) => {
    const state = createBoardFixture('molotow', {
      commands: [setDealer(seatIndex), removePlayer(seatIndex)],
    });

    expect(getDealerName(state)).toBe(expectedName);
  });

  it('stays the same person when the first dealer is removed', () => {
    const state = createBoardFixture('molotow', { commands: [setDealer(2), removePlayer(0)] });

    expect(getDealerName(state)).toBe('Reto');
  });

  it('becomes the newly chosen first dealer', () => {
    const chooseVreni = changeSetup(({ players }) => ({ firstDealerId: players[3].participantId }));

    const state = createBoardFixture('schieber', { commands: [addRound(0, 100), chooseVreni] });

    expect(getDealerName(state)).toBe('Vreni');
  });

  it('stays the same person when a setting changes', () => {
    const state = createBoardFixture('schieber', {
      commands: [addRound(0, 100), changeSettings({ target: 1000 })],
    });

    expect(getDealerName(state)).toBe('Beat');
  });
});
