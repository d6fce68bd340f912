import { previewRoundEdit } from '../../src/domain/preview';
import { addTableRound } from '../../src/domain/rules/table';
import { createBoardFixture } from '../support/fixtures';
import { playRound, TWO_PLAYERS } from './helpers';

const listValues = ({ entries }) => entries.map(({ value }) => value);

const createMolotowBoard = () =>
  createBoardFixture('molotow', {
    playerNames: TWO_PLAYERS,
    settings: { rounding: 'ten' },
    commands: [addTableRound([57, 100]), addTableRound([77, 80])],
  });

it('returns the round of the entry with only that cell rescored', () => {
  const state = createMolotowBoard();

  const group = previewRoundEdit(state, state.entries[2], 44);

  expect(group.roundNumber).toBe(2);
  expect(listValues(group)).toEqual([40, 80]);
});

it('does not modify the state', () => {
  const state = createMolotowBoard();

  previewRoundEdit(state, state.entries[2], 44);

  expect(listValues(state)).toEqual([60, 100, 80, 80]);
});

it('scores a Differenzler result against its announcement', () => {
  const state = createBoardFixture('differenzler', {
    playerNames: TWO_PLAYERS,
    commands: playRound([40, 90], [55, 102]),
  });

  expect(listValues(previewRoundEdit(state, state.entries[2], 43))).toEqual([3, 12]);
});
