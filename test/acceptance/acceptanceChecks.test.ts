import { screen } from '@testing-library/react-native';
import { addTableRound } from '../../src/domain/rules/table';
import { addRound, fillColumn } from '../domain/helpers';
import {
  getButton,
  getDealerName,
  getTextByTestId,
  listFieldPoints,
  listInputValues,
  listLabels,
  listNumbers,
  listTotals,
} from '../support/queries';
import { renderApp, renderBoard, renderProfile } from '../support/renderApp';

it('acceptance check 1: a fresh install leads from the empty list to a board at 0', async () => {
  const app = await renderApp();

  await app.press('Schieber');
  expect(screen.getByText('No profiles yet – create one')).toBeOnTheScreen();
  await app.press('New profile');
  await app.enterText('Profile name', 'Friday');
  await app.press('Next', 'Save');

  expect(screen.getByRole('heading', { name: 'Friday' })).toBeOnTheScreen();
  expect(listTotals()).toEqual([0, 0]);
  expect(getDealerName()).toBe('Player 1');
});

it('acceptance check 2: 100 points at 3× give 300 and 171 and advance the dealer', async () => {
  const app = await renderBoard('schieber');

  await app.press('Round');
  await app.typeNumber(100);
  await app.choose('3×');
  await app.press('Save round');

  expect(listTotals()).toEqual([300, 171]);
  expect(getDealerName()).toBe('Beat');
});

it('acceptance check 3: a match at 2× gives 514 and 0', async () => {
  const app = await renderBoard('schieber');

  await app.press('Round', 'Match');
  await app.choose('2×');
  await app.press('Save round');

  expect(listTotals()).toEqual([514, 0]);
});

it('acceptance check 4: an undo in History restores the totals and the dealer', async () => {
  const app = await renderBoard('schieber', { commands: [addRound(0, 100, 3)] });

  await app.pressMenuItem('History');
  await app.press('Undo Round 1 · 3× · 300 : 171', 'Undo', 'Back');

  expect(listTotals()).toEqual([0, 0]);
  expect(getDealerName()).toBe('Anna');
});

it('acceptance check 5: a second profile leaves the score and target of the first', async () => {
  const app = await renderProfile('schieber', { name: 'A', commands: [addRound(0, 100, 3)] });

  await app.press('Schieber', 'New profile');
  await app.enterText('Profile name', 'B');
  await app.press('Next');
  await app.choose('1000');
  await app.press('Save', 'Add 100 for Team 1');
  expect(screen.getByText('Schieber · target 1000')).toBeOnTheScreen();
  expect(listTotals()).toEqual([100, 0]);
  await app.press('Back', /^A, /);

  expect(screen.getByText('Schieber · target 2500')).toBeOnTheScreen();
  expect(listTotals()).toEqual([300, 171]);
});

it('acceptance check 6: reaching the target shows the banner and adds 1 stroke', async () => {
  const app = await renderBoard('schieber', { settings: { target: 500 } });

  for (let count = 0; count < 5; count++) await app.press('Add 100 for Löwen');
  expect(screen.getByTestId('winner-banner')).toHaveTextContent(/Winner.*Löwen/);
  await app.pressMenuItem('Back side');

  expect(listNumbers('strokes')).toEqual([0, 1]);
  expect(screen.getByRole('img', { name: '1 stroke' })).toBeOnTheScreen();
});

it('acceptance check 7: Coiffeur setup enables Save with the 8th of 8 types', async () => {
  const app = await renderApp();
  await app.openNewSetup('Coiffeur');

  await app.choose('8', 'Rounds');
  for (const name of ['Acorns', 'Roses', 'Shields', 'Bells', 'Obenabe', 'Undenufe', 'Slalom']) {
    await app.toggleCheckbox(name);
  }
  expect(getButton('Save')).toBeDisabled();
  expect(screen.getByText('7 of 8 picked')).toBeOnTheScreen();
  await app.toggleCheckbox('Misère');

  expect(getButton('Save')).toBeEnabled();
});

it('acceptance check 8: a team that cannot be caught has the badge', async () => {
  await renderBoard('coiffeur', {
    commands: [...fillColumn(0, Array(7).fill(100)), ...fillColumn(1, Array(7).fill(10))],
  });

  expect(listNumbers('reachable')).toEqual([2056, 2056]);
  expect(screen.getByText('Bären ahead by 2520')).toBeOnTheScreen();
  expect(screen.getByLabelText('Bären: Uncatchable')).toHaveTextContent(/Uncatchable/);
});

it.each([
  ['exact', ['40', '50', '30', '37']],
  ['ten', ['40', '50', '30', '40']],
])('acceptance check 9: the remainder is 37 with rounding %s', async (rounding, expectedCells) => {
  const app = await renderBoard('molotow', { settings: { rounding } });

  await app.press('Round');
  await app.typeRound([40, 50, 30]);
  expect(listFieldPoints()).toEqual([40, 50, 30, 37]);
  await app.press('Save round');

  expect([0, 1, 2, 3].map((index) => getTextByTestId(`cell-0-${index}`))).toEqual(expectedCells);
});

it('acceptance check 10: a long press edits a cell and updates the total', async () => {
  const app = await renderBoard('molotow', { commands: [addTableRound([40, 50, 30, 37])] });

  await app.longPressCell(0, 1);
  expect(listFieldPoints()).toEqual([50]);
  await app.typeNumber(60);
  await app.press('Save');

  expect(listTotals()).toEqual([40, 60, 30, 37]);
});

it('acceptance check 11: announcements are masked until the results are saved', async () => {
  const app = await renderBoard('differenzler', { settings: { hidden: true } });

  await app.press('Announce');
  await app.announcePoints([30, 20, 50, 40]);
  expect([0, 1, 2, 3].map((index) => getTextByTestId(`cell-0-${index}`))).toEqual(
    Array(4).fill('•••'),
  );
  await app.press('Enter results');
  await app.typeRound([55, 30, 22]);
  await app.press('Save round');

  expect(listLabels(/^Round 1, Anna/)).toEqual([
    'Round 1, Anna: announced 40, made 55, penalty 15',
  ]);
  expect(listTotals()).toEqual([15, 0, 2, 0]);
});

it('acceptance check 12: a 9th player is blocked with a reason', async () => {
  const app = await renderApp();
  await app.openNewSetup('Differenzler');

  await app.press('Add player', 'Add player', 'Add player', 'Add player');

  expect(listInputValues(/^Name at seat/)).toHaveLength(8);
  expect(getButton('Add player')).toBeDisabled();
  expect(screen.getByText('At most 8 players')).toBeOnTheScreen();
});
