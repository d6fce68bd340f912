import { screen } from '@testing-library/react-native';
import { addMeld } from '../../src/domain/rules/molotow';
import { addTableRound } from '../../src/domain/rules/table';
import { TWO_PLAYERS } from '../domain/helpers';
import {
  getButton,
  getDealerName,
  getLastEntry,
  listFieldPoints,
  listLabels,
  listTotals,
} from '../support/queries';
import { renderBoard } from '../support/renderApp';

const ONE_ROUND = { commands: [addTableRound([40, 50, 30, 37])] };

describe('round form', () => {
  it('fills whichever single field is left empty', async () => {
    const app = await renderBoard('molotow');
    await app.press('Round');

    await app.choose(/^Beat, /);
    await app.typeRound([50, 30, 20]);

    expect(listFieldPoints()).toEqual([57, 50, 30, 20]);
    expect(screen.getByText('Anna gets the remaining 57 of 157')).toBeOnTheScreen();
  });

  it('does not move the focus by itself', async () => {
    const app = await renderBoard('molotow');
    await app.press('Round');

    await app.typeNumber(100);

    expect(screen.getByRole('radio', { name: 'Anna, 100' })).toBeChecked();
    expect(getButton('Save round')).toBeDisabled();
  });

  it.each([
    ['molotow', 157],
    ['points', 200],
  ])('blocks saving on %s with "Sum exceeds %i"', async (boardType, pointsPerRound) => {
    const app = await renderBoard(boardType, { settings: { pointsPerRound } });
    await app.press('Round');

    await app.typeRound([99, 99, 9]);

    expect(screen.getByText(`Sum exceeds ${pointsPerRound}`)).toBeOnTheScreen();
    expect(getButton('Save round')).toBeDisabled();
  });

  it('shows a field and a total for each of 8 players with names of 20 characters', async () => {
    const playerNames = [...'ABCDEFGH'].map((letter) => letter.repeat(20));
    const app = await renderBoard('molotow', { playerNames });

    await app.press('Round');
    await app.typeRound([1, 2, 3, 4, 5, 6, 7]);
    await app.press('Save round');

    expect(listTotals()).toEqual([1, 2, 3, 4, 5, 6, 7, 129]);
    expect(screen.getByText('HHHHHHHHHHHHHHHHHHHH')).toBeOnTheScreen();
  });

  it('returns the deal to the first dealer after three rounds of three players', async () => {
    const app = await renderBoard('points', {
      playerNames: ['Anna', 'Beat', 'Reto'],
      commands: [addTableRound([1, 2, 3]), addTableRound([1, 2, 3])],
    });
    expect(getDealerName()).toBe('Reto');

    await app.press('Round', '5', 'Save round');

    expect(getDealerName()).toBe('Anna');
  });
});

describe('cell edit', () => {
  it('marks a row that no longer adds up until it is corrected', async () => {
    const app = await renderBoard('molotow', ONE_ROUND);

    await app.press('Round 1, Beat: 50', '6', '0', 'Save');
    expect(screen.getByText('167 of 157')).toBeOnTheScreen();
    await app.press('Round 1, Anna: 40', '3', '0', 'Save');

    expect(screen.queryByText(/of 157/)).toBeNull();
  });

  it('starts from the raw points of a rounded cell', async () => {
    const app = await renderBoard('molotow', { ...ONE_ROUND, settings: { rounding: 'ten' } });

    await app.press('Round 1, Vreni: 40');

    expect(listFieldPoints()).toEqual([37]);
    expect(screen.getByText('counts 40')).toBeOnTheScreen();
  });

  it('keeps the dealer and adds no history item', async () => {
    const app = await renderBoard('molotow', ONE_ROUND);

    await app.press('Round 1, Beat: 50', '6', 'Save');
    expect(getDealerName()).toBe('Beat');
    await app.pressMenuItem('History');

    expect(listLabels(/^Undo /)).toEqual(['Undo Round 1 · 40 · 6 · 30 · 37']);
  });
});

describe('Molotow', () => {
  it('marks the lowest total as the leader', async () => {
    await renderBoard('molotow', ONE_ROUND);

    expect(listLabels(/leads$/)).toEqual(['Reto, 30, leads']);
  });

  it('subtracts a hand meld and keeps the dealer', async () => {
    const app = await renderBoard('molotow');

    await app.press('Meld');
    expect(getButton('−50')).toBeDisabled();
    await app.choose('Beat');
    await app.press('−50');

    expect(listTotals()).toEqual([0, -50, 0, 0]);
    expect(getLastEntry()).toBe('Hand meld · Beat −50');
    expect(getDealerName()).toBe('Anna');
  });

  it('writes one meld for a double tap on its value', async () => {
    const app = await renderBoard('molotow');
    await app.press('Meld');
    await app.choose('Anna');

    await app.pressTwice('+20');

    expect(listTotals()).toEqual([20, 0, 0, 0]);
  });

  it('changes the value of a meld by long press', async () => {
    const app = await renderBoard('molotow', { commands: [addMeld(2, 50)] });

    await app.longPressCell(0, 2);
    await app.press('−100');

    expect(listTotals()).toEqual([0, 0, -100, 0]);
  });
});

describe('Points', () => {
  it('takes negative values from the ± key and counts an empty field as 0', async () => {
    const app = await renderBoard('points', { settings: { rounding: 'ten' } });
    await app.press('Round');

    await app.typeNumber(25);
    await app.press('Change sign', 'Save round');

    expect(listTotals()).toEqual([-30, 0, 0, 0]);
  });

  it('refuses a round in which all fields are empty', async () => {
    const app = await renderBoard('points');

    await app.press('Round');

    expect(getButton('Save round')).toBeDisabled();
  });

  it('gives the win to the lowest total when another player reaches the target', async () => {
    const app = await renderBoard('points', {
      playerNames: TWO_PLAYERS,
      settings: { target: 50, isLowestBest: true },
    });

    await app.press('Round');
    await app.typeRound([50, 7]);
    await app.press('Save round');

    expect(screen.getByTestId('winner-banner')).toHaveTextContent(/Winner.*Beat/);
  });
});
