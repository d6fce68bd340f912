import * as v from 'valibot';
import { listIntegers } from '../../src/domain/arrays';
import { copySetup, createSetupSchema, extractSetup } from '../../src/domain/setup';
import { createProfile } from '../../src/domain/setupCommands';
import { calculateTotals } from '../../src/domain/totals';
import { createBoardFixture, createContext } from '../support/fixtures';
import { addRound, changeSetup, listStrokes, TWO_PLAYERS } from './helpers';

function isValidSetup(boardType, fields) {
  const setup = { ...extractSetup(createBoardFixture(boardType)), ...fields };
  return v.safeParse(createSetupSchema(boardType), setup).success;
}

function createParticipants(count) {
  return listIntegers(1, count).map((number) => ({
    participantId: `participant-${number}`,
    name: `Name ${number}`,
  }));
}

describe('createSetupSchema', () => {
  describe.each(['molotow', 'differenzler', 'points'])('for %s', (boardType) => {
    it.each([
      [1, false],
      [2, true],
      [8, true],
      [9, false],
    ])('validates %i players as %s', (playerCount, isValid) => {
      expect(isValidSetup(boardType, { players: createParticipants(playerCount) })).toBe(isValid);
    });
  });

  it.each([
    ['schieber', [2, 4, 6]],
    ['coiffeur', [2, 4]],
  ])('accepts only teams of equal size for %s', (boardType, expectedCounts) => {
    const validCounts = listIntegers(1, 9).filter((count) =>
      isValidSetup(boardType, { players: createParticipants(count) }),
    );

    expect(validCounts).toEqual(expectedCounts);
  });

  it('rejects a third Schieber team', () => {
    expect(isValidSetup('schieber', { teams: createParticipants(3) })).toBe(false);
  });

  it('rejects a blank participant name', () => {
    const players = [{ participantId: 'blank', name: ' ' }, ...createParticipants(1)];

    expect(isValidSetup('points', { players })).toBe(false);
  });
});

describe('copySetup', () => {
  it('copies settings, names, seat order and first dealer', () => {
    const reverseSeats = changeSetup(({ players }) => ({ players: players.toReversed() }));
    const state = createBoardFixture('schieber', {
      settings: { target: 1000 },
      playerNames: TWO_PLAYERS,
      commands: [reverseSeats, addRound(0, 100)],
    });

    const setup = copySetup(state, createContext().createId);

    expect(setup).toMatchObject({
      settings: { target: 1000 },
      teams: [{ name: 'Bären' }, { name: 'Löwen' }],
      players: [{ name: 'Beat' }, { name: 'Anna', participantId: setup.firstDealerId }],
    });
  });

  it('shares no participant id with the original', () => {
    const state = createBoardFixture('points', { playerNames: TWO_PLAYERS });
    const createId = jest.fn().mockReturnValueOnce('copy-1').mockReturnValueOnce('copy-2');

    const setup = copySetup(state, createId);

    expect(setup.players.map(({ participantId }) => participantId)).toEqual(['copy-1', 'copy-2']);
  });

  it('carries neither scores nor strokes into a new profile', () => {
    const original = createBoardFixture('schieber', {
      settings: { target: 500 },
      commands: [addRound(0, 'match', 2)],
    });
    const context = createContext();
    const setup = copySetup(original, context.createId);

    const { state } = createProfile({ boardType: 'schieber', name: 'Copy', setup }, context);

    expect(calculateTotals(state)).toEqual([0, 0]);
    expect(listStrokes(state)).toEqual([0, 0]);
  });
});
