import { screen } from '@testing-library/react-native';
import { setCell } from '../../src/domain/rules/coiffeur';
import { fillColumn } from '../domain/helpers';
import {
  getButton,
  getDealerName,
  listFieldPoints,
  listInputValues,
  listLabels,
  listNumbers,
  listTotals,
} from '../support/queries';
import { renderApp, renderBoard } from '../support/renderApp';

const ONE_CELL = { commands: [setCell('roses', 0, 80)] };

describe('cell dialog', () => {
  it('writes points × factor for the declaring team and moves the dealer', async () => {
    const app = await renderBoard('coiffeur');

    await app.press('Shields, Löwen, open');
    await app.typeNumber(90);
    expect(screen.getByText('× 3 = 270')).toBeOnTheScreen();
    await app.press('Save');

    expect(listTotals()).toEqual([0, 270]);
    expect(getDealerName()).toBe('Beat');
  });

  it('counts a match as 257', async () => {
    const app = await renderBoard('coiffeur');

    await app.press('Roses, Bären, open', 'Match', 'Save');

    expect(listLabels(/^Roses, Bären/)).toEqual(['Roses, Bären, Match × 2 = 514']);
  });

  it('uses up the cell with "Played, 0"', async () => {
    const app = await renderBoard('coiffeur');

    await app.press('Acorns, Bären, open', 'Played, 0', 'Save');

    expect(listLabels(/^Acorns/)).toEqual(['Acorns, Bären, 0 × 1 = 0', 'Acorns, Löwen, open']);
    expect(listNumbers('reachable')).toEqual([8995, 9252]);
  });

  it('converts the opponent count with "157 − x"', async () => {
    const app = await renderBoard('coiffeur');
    await app.press('Acorns, Bären, open');

    await app.typeNumber(40);
    await app.press('157 − x');

    expect(listFieldPoints()).toEqual([117]);
  });

  it('refuses 158 with "Max 157"', async () => {
    const app = await renderBoard('coiffeur');
    await app.press('Acorns, Bären, open');

    await app.typeNumber(158);

    expect(screen.getByText('Max 157')).toBeOnTheScreen();
    expect(getButton('Save')).toBeDisabled();
    expect(getButton('157 − x')).toBeDisabled();
  });

  it('edits a filled cell without moving the dealer', async () => {
    const app = await renderBoard('coiffeur', ONE_CELL);

    await app.press(/^Roses, Bären/);
    await app.typeNumber(95);
    await app.press('Save');

    expect(listTotals()).toEqual([190, 0]);
    expect(getDealerName()).toBe('Beat');
  });

  it('clears a cell after a confirmation and moves the dealer back', async () => {
    const app = await renderBoard('coiffeur', ONE_CELL);

    await app.press(/^Roses, Bären/, 'Clear cell', 'Undo');

    expect(listLabels(/^Roses, Bären/)).toEqual(['Roses, Bären, open']);
    expect(getDealerName()).toBe('Anna');
  });
});

describe('uncatchable badge', () => {
  /** Löwen have 0 points and only Acorns open, so they can reach 257. */
  const createOptions = (acornsPoints) => ({
    commands: [...fillColumn(1, Array(8).fill(0)).slice(1), ...fillColumn(0, [acornsPoints, 100])],
  });

  it('is absent at a margin equal to the reachable points', async () => {
    await renderBoard('coiffeur', createOptions(57));

    expect(screen.getByText('Bären ahead by 257')).toBeOnTheScreen();
    expect(screen.queryByText('Uncatchable')).toBeNull();
  });

  it('appears with one more point and lets the game finish early', async () => {
    const app = await renderBoard('coiffeur', createOptions(58));
    expect(screen.getByText('Uncatchable')).toBeOnTheScreen();
    expect(screen.queryByTestId('winner-banner')).toBeNull();

    await app.pressMenuItem('Finish game');

    expect(screen.getByTestId('winner-banner')).toHaveTextContent(/Bären/);
  });
});

describe('setup', () => {
  it('starts with no type, and "Standard 8" picks eight at factors 1 to 8', async () => {
    const app = await renderApp();
    await app.openNewSetup('Coiffeur');
    expect(screen.getByText('0 of 8 picked')).toBeOnTheScreen();

    await app.press('Standard 8');

    expect(listInputValues(/^Factor for/).join('')).toBe('12345678');
    expect(getButton('Save')).toBeEnabled();
  });

  it('adds a custom type with its name and factor', async () => {
    const app = await renderBoard('coiffeur');
    await app.pressMenuItem('Settings');

    await app.choose('9', 'Rounds');
    await app.toggleCheckbox('Custom');
    await app.enterText('Name of the custom type', 'Tutti');
    await app.enterText('Factor for Tutti', '20');
    await app.press('Save', 'Tutti, Bären, open', 'Match', 'Save');

    expect(listTotals()).toEqual([5140, 0]);
  });

  it('refuses a factor of 21 with the allowed range', async () => {
    const app = await renderBoard('coiffeur');
    await app.pressMenuItem('Settings');

    await app.enterText('Factor for Roses', '21');
    await app.press('Save');

    expect(screen.getByText('Enter a whole number from 1 to 20')).toBeOnTheScreen();
  });

  it('lets an unedited factor follow the row position before the first entry', async () => {
    const app = await renderBoard('coiffeur');
    await app.pressMenuItem('Settings');
    await app.enterText('Factor for Acorns', '9');

    await app.moveRow('Roses', 'moveUp');

    expect(listInputValues(/^Factor for (Roses|Acorns)/)).toEqual(['1', '9']);
  });

  it('does not rescore a cell when its row moves', async () => {
    const app = await renderBoard('coiffeur', ONE_CELL);
    await app.pressMenuItem('Settings');

    await app.moveRow('Roses', 'moveUp');
    await app.press('Save');

    expect(screen.getByTestId('cell-0-0')).toHaveAccessibleName('Roses, Bären, 80 × 2 = 160');
  });

  it('recalculates a played cell when its factor changes', async () => {
    const app = await renderBoard('coiffeur', ONE_CELL);
    await app.pressMenuItem('Settings');

    await app.enterText('Factor for Roses', '10');
    await app.press('Save');

    expect(listTotals()).toEqual([800, 0]);
  });

  it('needs a new game when a played type is removed', async () => {
    const app = await renderBoard('coiffeur', ONE_CELL);
    await app.pressMenuItem('Settings');
    await app.toggleCheckbox('Roses');
    await app.choose('7', 'Rounds');

    await app.press('Save', 'Start a new game');

    expect(screen.getByText('0 of 14 played')).toBeOnTheScreen();
  });

  it('adds a team and two players when the team count becomes 3', async () => {
    const app = await renderBoard('coiffeur');
    await app.pressMenuItem('Settings');

    await app.choose('3', 'Number of teams');
    expect(listInputValues(/^Name at seat/)).toHaveLength(6);
    await app.press('Save');

    expect(listLabels(/^Acorns/).at(-1)).toBe('Acorns, Team 3, open');
  });
});
