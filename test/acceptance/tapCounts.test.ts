import { setCell } from '../../src/domain/rules/coiffeur';
import { addTableRound } from '../../src/domain/rules/table';
import { addRound, playRound } from '../domain/helpers';
import { getLastEntry, listTotals } from '../support/queries';
import { renderBoard, renderProfile } from '../support/renderApp';

it.each([
  ['Bären', [300, 171]],
  ['Löwen', [171, 300]],
])('enters a Schieber round of 100 at 3× for %s in 6 taps', async (teamName, expectedTotals) => {
  const app = await renderBoard('schieber');

  await app.choose('3×');
  await app.press(`${teamName}, 0 points. Enter round`);
  await app.typeNumber(100);
  await app.press('Save round');

  expect(listTotals()).toEqual(expectedTotals);
  expect(app.pressCount).toBe(6);
});

it('enters a meld of 20 at 3× and then that round in 7 taps', async () => {
  const app = await renderBoard('schieber');

  await app.choose('3×');
  await app.press('Add 60 for Bären', 'Round');
  await app.typeNumber(100);
  await app.press('Save round');

  expect(listTotals()).toEqual([360, 171]);
  expect(app.pressCount).toBe(7);
});

it('fills a Coiffeur cell in 4 taps', async () => {
  const app = await renderBoard('coiffeur');

  await app.press('Roses, Bären, open');
  await app.typeNumber(85);
  await app.press('Save');

  expect(listTotals()).toEqual([170, 0]);
  expect(app.pressCount).toBe(4);
});

it('enters a Molotow round of 4 players in 10 taps', async () => {
  const app = await renderBoard('molotow');

  await app.press('Round');
  await app.typeRound([40, 50, 30]);
  await app.press('Save round');

  expect(listTotals()).toEqual([40, 50, 30, 37]);
  expect(app.pressCount).toBe(10);
});

it('enters a Molotow meld in 3 taps', async () => {
  const app = await renderBoard('molotow');

  await app.press('Meld');
  await app.choose('Reto');
  await app.press('+150');

  expect(listTotals()).toEqual([0, 0, 150, 0]);
  expect(app.pressCount).toBe(3);
});

it('enters a hidden Differenzler round of 4 players in 23 taps', async () => {
  const app = await renderBoard('differenzler');

  await app.press('Announce');
  await app.announcePoints([30, 20, 50, 40]);
  await app.press('Enter results');
  await app.typeRound([55, 31, 22]);
  await app.press('Save round');

  expect(listTotals()).toEqual([15, 1, 2, 1]);
  expect(app.pressCount).toBe(23);
});

it.each([
  ['schieber', [addRound(0, 100)], 'No entries yet'],
  ['coiffeur', [setCell('roses', 0, 80)], 'No entries yet'],
  ['molotow', [addTableRound([40, 50, 30, 37])], 'No entries yet'],
  ['differenzler', playRound([1, 2, 3, 4], [40, 50, 30, 37]), 'Announcement · Vreni •••'],
  ['points', [addTableRound([1, 2, 3, 4])], 'No entries yet'],
])('undoes the last entry on %s in 2 taps', async (boardType, commands, expectedLastEntry) => {
  const app = await renderBoard(boardType, { commands });

  await app.undoLastEntry();

  expect(getLastEntry()).toBe(expectedLastEntry);
  expect(app.pressCount).toBe(2);
});

it('opens the last board 1 tap after the launch', async () => {
  const app = await renderProfile('schieber', { commands: [addRound(0, 100)] });

  await app.continueLastBoard();

  expect(listTotals()).toEqual([100, 57]);
  expect(app.pressCount).toBe(1);
});
