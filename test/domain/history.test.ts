import { executeCommand } from '../../src/domain/executeCommand';
import { startNewGame } from '../../src/domain/gameCommands';
import { undoHistoryItem } from '../../src/domain/history';
import { setCell } from '../../src/domain/rules/coiffeur';
import { addQuickPoints } from '../../src/domain/rules/schieber';
import { addTableRound } from '../../src/domain/rules/table';
import { calculateTotals } from '../../src/domain/totals';
import { createBoardFixture, createContext, runCommands } from '../support/fixtures';
import {
  addRound,
  changeSettings,
  changeSetup,
  getDealerName,
  listHistory,
  playRound,
  undoAt,
} from './helpers';

describe('listHistoryItems', () => {
  it('lists a round once, with one entry per column', () => {
    const state = createBoardFixture('molotow', { commands: [addTableRound([40, 50, 30, 37])] });

    expect(listHistory(state)).toMatchObject([{ kind: 'round', entries: { length: 4 } }]);
  });

  it('numbers the rounds without gaps after an undo', () => {
    const state = createBoardFixture('schieber', {
      commands: [addRound(0, 10), addRound(0, 20), addRound(0, 30), undoAt(1)],
    });

    expect(listHistory(state).map(({ roundNumber }) => roundNumber)).toEqual([1, 2]);
  });

  it('lists an edit as part of the edited item', () => {
    const state = createBoardFixture('coiffeur', {
      commands: [setCell('acorns', 0, 50), setCell('roses', 0, 70), setCell('acorns', 0, 60)],
    });

    expect(listHistory(state).map(({ entries }) => entries[0].rawPoints)).toEqual([60, 70]);
  });

  it('keeps the entry order when the clock moves backwards', () => {
    const before = createBoardFixture('schieber', { commands: [addQuickPoints(0, 20)] });

    const { state } = executeCommand(before, addRound(0, 100), { ...createContext(), now: 0 });

    expect(listHistory(state).map(({ kind }) => kind)).toEqual(['meld', 'round']);
  });
});

describe('undoHistoryItem', () => {
  it.each([
    ['schieber', [addRound(0, 100, 3)], [0, 0]],
    ['coiffeur', [setCell('roses', 0, 100)], [0, 0]],
    ['molotow', [addTableRound([40, 50, 30, 37])], [0, 0, 0, 0]],
    ['differenzler', playRound([0, 0, 0, 0], [40, 50, 30, 37]), [0, 0, 0, 0]],
    ['points', [addTableRound([1, 2, 3, 4])], [0, 0, 0, 0]],
  ])('restores totals and dealer after a %s round', (boardType, commands, expectedTotals) => {
    const before = createBoardFixture(boardType, { commands });

    const state = runCommands(before, [undoAt(-1)]);

    expect(calculateTotals(state)).toEqual(expectedTotals);
    expect(getDealerName(state)).toBe('Anna');
  });

  it('removes an earlier round and moves the dealer back one seat', () => {
    const state = createBoardFixture('schieber', {
      commands: [addRound(0, 100), addRound(0, 50), addRound(0, 7), undoAt(0)],
    });

    expect(calculateTotals(state)).toEqual([57, 257]);
    expect(getDealerName(state)).toBe('Reto');
  });

  it('does not move the dealer for a meld', () => {
    const state = createBoardFixture('schieber', {
      commands: [addRound(0, 100), addQuickPoints(0, 50), undoAt(-1)],
    });

    expect(getDealerName(state)).toBe('Beat');
  });

  it('ignores a second undo of the same item', () => {
    const before = createBoardFixture('schieber', {
      commands: [addRound(0, 100), addRound(0, 50)],
    });
    const undoLastRound = undoHistoryItem(listHistory(before)[1].id);

    const state = runCommands(before, [undoLastRound, undoLastRound]);

    expect(calculateTotals(state)).toEqual([100, 57]);
    expect(getDealerName(state)).toBe('Beat');
  });

  it('ignores an item of an earlier game', () => {
    const before = createBoardFixture('schieber', { commands: [addRound(0, 100)] });
    const state = runCommands(before, [startNewGame]);

    const { change } = executeCommand(
      state,
      undoHistoryItem(listHistory(before)[0].id),
      createContext(),
    );

    expect(change).toMatchObject({ entries: [], games: [], dealer: null });
  });

  it('keeps names and target that were changed after the round', () => {
    const renameTeams = changeSetup(({ teams }) => ({
      teams: [
        { ...teams[0], name: 'We' },
        { ...teams[1], name: 'They' },
      ],
    }));

    const state = createBoardFixture('schieber', {
      commands: [addRound(0, 100), renameTeams, changeSettings({ target: 1000 }), undoAt(0)],
    });

    expect(state.game).toMatchObject({
      columns: [{ name: 'We' }, { name: 'They' }],
      settings: { target: 1000 },
    });
  });
});
