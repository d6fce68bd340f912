import { screen } from '@testing-library/react-native';
import { addQuickPoints } from '../../src/domain/rules/schieber';
import { addRound } from '../domain/helpers';
import {
  getButton,
  getDealerName,
  getDialogTitle,
  getLastEntry,
  isRotated,
  listFieldPoints,
  listTotals,
} from '../support/queries';
import { renderBoard } from '../support/renderApp';

const listBoardProps = () =>
  screen
    .getByTestId('board-rotation', { includeHiddenElements: true })
    .findAll(() => true)
    .map(({ props }) => props);

describe('board', () => {
  it('multiplies a meld but not the single point, and keeps the dealer', async () => {
    const app = await renderBoard('schieber');

    await app.choose('3×');
    await app.press('Add 300 for Bären', 'Add 60 for Bären', 'Add 1 for Löwen');

    expect(listTotals()).toEqual([360, 1]);
    expect(getDealerName()).toBe('Anna');
  });

  it('writes two entries for two quick taps on +20', async () => {
    const app = await renderBoard('schieber');

    await app.pressTwice('Add 20 for Bären');

    expect(listTotals()).toEqual([40, 0]);
  });

  it('keeps the multiplier across a restart', async () => {
    const app = await renderBoard('schieber');

    await app.choose('4×');
    await app.restartOnBoard();

    expect(screen.getByRole('radio', { name: '4×' })).toBeChecked();
  });

  it('describes the remaining points and the slate to screen readers', async () => {
    await renderBoard('schieber', { commands: [addRound(0, 99, 3)] });

    expect(screen.getByHintText(/^2203 to go/).props.accessibilityHint).toBe(
      '2203 to go. Slate: 2 × 100, 1 × 50, 2 × 20, plus 7',
    );
  });

  it('numbers the rounds without a gap after an undo', async () => {
    const app = await renderBoard('schieber', {
      commands: [addRound(0, 100), addQuickPoints(1, 50), addRound(0, 80)],
    });

    await app.pressMenuItem('History');
    await app.press(/^Undo Round 1/, 'Undo', 'Back');

    expect(getLastEntry()).toBe('Round 1 · 1× · 80 : 77');
  });
});

describe('round dialog', () => {
  it('starts at the board multiplier, which returns to 1× after the round', async () => {
    const app = await renderBoard('schieber');

    await app.choose('3×');
    await app.press('Round', 'Match', 'Save round');

    expect(listTotals()).toEqual([771, 0]);
    expect(screen.getByRole('radio', { name: '1×' })).toBeChecked();
  });

  it('moves the typed points to the team whose card is tapped', async () => {
    const app = await renderBoard('schieber');
    await app.press('Round');
    await app.typeNumber(90);

    await app.choose(/^Löwen, /);

    expect(listFieldPoints()).toEqual([67, 90]);
  });

  it('shows and saves overwritten opponent points that do not add up', async () => {
    const app = await renderBoard('schieber');
    await app.press('Round');
    await app.typeNumber(60);

    await app.press('Change the points of Löwen');
    await app.typeNumber(30);
    expect(screen.getByText('90 of 157')).toBeOnTheScreen();
    await app.press('Save round');

    expect(listTotals()).toEqual([60, 30]);
  });

  it('refuses 200 with "Max 157" and keeps the opponents at 0', async () => {
    const app = await renderBoard('schieber');
    await app.press('Round');

    await app.typeNumber(200);

    expect(screen.getByText('Max 157')).toBeOnTheScreen();
    expect(listFieldPoints()).toEqual([200, 0]);
    expect(getButton('Save round')).toBeDisabled();
  });

  it('accepts the input once the surplus digit is deleted', async () => {
    const app = await renderBoard('schieber');
    await app.press('Round');
    await app.typeNumber(200);

    await app.press('Delete digit', 'Save round');

    expect(listTotals()).toEqual([20, 137]);
  });

  it('gives the opponents 1270 for 60 of 314 at 5× and shows 157 nowhere', async () => {
    const app = await renderBoard('schieber', { settings: { pointsPerRound: 314 } });
    await app.press('Round');

    await app.typeNumber(60);
    await app.choose('5×');
    expect(screen.getByText('× 5 = 1270')).toBeOnTheScreen();
    expect(screen.queryByText(/157/, { includeHiddenElements: true })).toBeNull();
    await app.press('Save round');

    expect(listTotals()).toEqual([300, 1270]);
  });

  it('writes one round for a double tap on Save', async () => {
    const app = await renderBoard('schieber');
    await app.press('Round', 'Match');

    await app.pressTwice('Save round');

    expect(listTotals()).toEqual([257, 0]);
  });

  it('opens once for a double tap on Round', async () => {
    const app = await renderBoard('schieber');

    await app.pressTwice('Round');
    await app.press('Close');

    expect(getDialogTitle()).toBeNull();
  });

  it('does not render the board for a keypad tap', async () => {
    const app = await renderBoard('schieber');
    await app.press('Round');
    const previousProps = new Set(listBoardProps());
    const countRenderedElements = () =>
      listBoardProps().filter((props) => !previousProps.has(props)).length;

    await app.typeNumber(12);
    expect(countRenderedElements()).toBe(0);
    await app.press('Save round');

    expect(countRenderedElements()).toBeGreaterThan(0);
  });
});

describe('rotation', () => {
  it('keeps the input when the dialog turns', async () => {
    const app = await renderBoard('schieber');
    await app.press('Round');
    await app.typeNumber(95);

    await app.press('Rotate dialog');

    expect(isRotated('dialog-rotation')).toBe(true);
    expect(isRotated('board-rotation')).toBe(false);
    expect(listFieldPoints()).toEqual([95, 62]);
  });

  it('turns the keypad and the error with the dialog', async () => {
    const app = await renderBoard('schieber');
    await app.press('Round', 'Rotate dialog');

    await app.typeNumber(200);

    const rotatedView = screen.getByTestId('dialog-rotation');
    expect(rotatedView).toContainElement(screen.getByTestId('key-0'));
    expect(rotatedView).toContainElement(screen.getByText('Max 157'));
  });

  it('keeps the input when the device turns', async () => {
    const app = await renderBoard('schieber');
    await app.press('Round');
    await app.typeNumber(9);

    await app.rotateDevice();
    await app.typeNumber(5);

    expect(listFieldPoints()).toEqual([95, 62]);
  });

  it('remembers the dialog rotation per team across a restart', async () => {
    const app = await renderBoard('schieber');
    await app.press('Löwen, 0 points. Enter round', 'Rotate dialog');
    await app.restartOnBoard();

    await app.press('Bären, 0 points. Enter round');
    expect(isRotated('dialog-rotation')).toBe(false);
    await app.press('Close', 'Löwen, 0 points. Enter round');

    expect(isRotated('dialog-rotation')).toBe(true);
  });

  it('turns the board without turning the round dialog', async () => {
    const app = await renderBoard('schieber');

    await app.press('Rotate board', 'Round');

    expect(isRotated('board-rotation')).toBe(true);
    expect(isRotated('dialog-rotation')).toBe(false);
  });

  it('turns the undo confirmation with the board', async () => {
    const app = await renderBoard('schieber', { commands: [addRound(0, 100)] });

    await app.press('Rotate board', /^Undo /);

    expect(isRotated('dialog-rotation')).toBe(true);
  });
});
