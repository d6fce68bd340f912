import { setDealer, startNewGame } from '../../src/domain/gameCommands';
import { setCell } from '../../src/domain/rules/coiffeur';
import { setAnnouncement } from '../../src/domain/rules/differenzler';
import { addMeld } from '../../src/domain/rules/molotow';
import { addQuickPoints } from '../../src/domain/rules/schieber';
import { addTableRound, editRoundCell } from '../../src/domain/rules/table';
import { createBoardFixture, runCommands } from '../support/fixtures';
import { addRound, getDealerName, playRound, undoAt } from './helpers';

it('starts with the first dealer', () => {
  expect(getDealerName(createBoardFixture('schieber'))).toBe('Anna');
});

it.each([
  ['schieber', [addRound(0, 100)]],
  ['coiffeur', [setCell('roses', 0, 100)]],
  ['molotow', [addTableRound([40, 50, 30, 37])]],
  ['differenzler', playRound([40, 40, 40, 40], [40, 50, 30, 37])],
  ['points', [addTableRound([1, 2, 3, 4])]],
])('advances one seat after a %s round', (boardType, commands) => {
  const state = createBoardFixture(boardType, { commands });

  expect(getDealerName(state)).toBe('Beat');
});

it.each([
  ['a single point', 'schieber', addQuickPoints(0, 1)],
  ['a Schieber meld', 'schieber', addQuickPoints(0, 50)],
  ['a Molotow meld', 'molotow', addMeld(0, 50)],
  ['an announcement', 'differenzler', setAnnouncement(1, 40)],
])('does not advance after %s', (_, boardType, command) => {
  const state = createBoardFixture(boardType, { commands: [command] });

  expect(getDealerName(state)).toBe('Anna');
});

it('does not advance after an edit', () => {
  const before = createBoardFixture('points', { commands: [addTableRound([1, 2, 3, 4])] });

  const state = runCommands(before, [editRoundCell(before.entries[0].id, 9)]);

  expect(getDealerName(state)).toBe('Beat');
});

it('returns to the first dealer after three rounds with three players', () => {
  const round = addTableRound([50, 50, 57]);

  const state = createBoardFixture('molotow', {
    playerNames: ['Anna', 'Beat', 'Reto'],
    commands: [round, round, round],
  });

  expect(getDealerName(state)).toBe('Anna');
});

it('continues the rotation in the next game', () => {
  const state = createBoardFixture('schieber', {
    commands: [addRound(0, 100), startNewGame, addRound(0, 100)],
  });

  expect(getDealerName(state)).toBe('Reto');
});

it('continues the rotation from a corrected dealer', () => {
  const state = createBoardFixture('schieber', { commands: [setDealer(2), addRound(0, 100)] });

  expect(getDealerName(state)).toBe('Vreni');
});

it('wraps to the last seat when a round is undone at the first seat', () => {
  const state = createBoardFixture('schieber', {
    commands: [addRound(0, 100), setDealer(0), undoAt(0)],
  });

  expect(getDealerName(state)).toBe('Vreni');
});

it('rejects a correction to a seat without a player', () => {
  const state = createBoardFixture('schieber');

  expect(() => runCommands(state, [setDealer(4)])).toThrow('no player has seat 4');
});
