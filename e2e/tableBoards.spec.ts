import { expect, test } from './support/test';

test.describe('Molotow', () => {
  test.beforeEach(async ({ app }) => {
    await app.launch();
    await app.openNewSetup('molotow', 'Ski week');
    await app.enterCustomSetting('setup.roundLimit', 2);
    await app.saveSetup();
    await app.enterRound([40, 50, 30]);
  });

  test('plays a game with a meld to the round limit', async ({ app }) => {
    await expect(app.totals).toHaveText(['40', '50', '30', '37']);

    await app.pressButton('board.meld');
    await app.choose('Player 2');
    await app.getControl('button', '−50').click();
    await app.enterRound([60, 20, 45]);

    await expect(app.totals).toHaveText(['100', '20', '75', '69']);
    await expect(app.winnerBanner).toContainText('Player 2');
  });

  test('edits a cell by a long press', async ({ app, page }) => {
    await page.getByTestId('cell-0-1').hover();

    // A tap opens the same dialog on release, so the dialog must open while the button is down.
    await page.mouse.down();
    await expect(page.getByTestId('points-field-1')).toHaveText('50');
    await page.mouse.up();
    await app.typeNumber(60);
    await app.saveDialog();

    await expect(app.totals).toHaveText(['40', '60', '30', '37']);
    await expect(page.getByText('167 of 157', { exact: true })).toBeVisible();
  });
});

test('plays a Differenzler game with hidden announcements to the round limit', async ({
  app,
  page,
}) => {
  /** `announcements` is keyed by player name, in the order of announcing. */
  async function playRound(announcements, results) {
    await app.pressButton('differenzler.announce');
    for (const [name, points] of Object.entries<number>(announcements)) {
      await expect(page.getByTestId('announcer-name')).toHaveText(name);
      await app.typeNumber(points);
      await app.pressButton('differenzler.confirm');
    }
    await expect(page.getByTestId(/^cell-/).filter({ hasText: '•••' })).toHaveCount(4);
    await app.pressButton('differenzler.enterResults');
    await app.typeRound(results);
    await app.saveDialog('board.saveRound');
  }
  await app.launch();
  await app.openNewSetup('differenzler', 'Donnschtig');
  await app.enterCustomSetting('setup.roundLimit', 2);
  await app.saveSetup();

  await playRound({ 'Player 2': 30, 'Player 3': 60, 'Player 4': 15, 'Player 1': 40 }, [55, 30, 52]);
  await expect(app.totals).toHaveText(['15', '0', '8', '5']);
  await playRound({ 'Player 3': 41, 'Player 4': 50, 'Player 1': 20, 'Player 2': 70 }, [25, 50, 40]);

  await expect(app.totals).toHaveText(['20', '20', '9', '13']);
  await expect(app.winnerBanner).toContainText('Player 3');
});

test('plays a Points game with a negative value to the target', async ({ app }) => {
  await app.launch();
  await app.openNewSetup('points', 'Samschtig');
  await app.choose('Off', 'Points per round');
  await app.choose('500', 'Target');
  await app.saveSetup();

  await app.pressButton('board.round');
  await app.typeRound([120, 300, 25]);
  await app.pressButton('keypad.sign');
  await app.saveDialog('board.saveRound');
  await expect(app.totals).toHaveText(['120', '300', '−25', '0']);
  await expect(app.winnerBanner).toBeHidden();
  await app.enterRound([90, 200, 40, 10]);

  await expect(app.totals).toHaveText(['210', '500', '15', '10']);
  await expect(app.winnerBanner).toContainText('Player 2');
});

test('opens 500 rounds at the newest row and scrolls to the first', async ({ app, page }) => {
  await app.launch('sample=edge');
  await app.openBoard('molotow', '500 rounds');
  const newestCell = page.getByRole('button', { name: /^Round 500, / }).first();
  await expect(newestCell).toBeInViewport();

  await newestCell.hover();
  // The list renders further rows only as it scrolls, so one wheel event cannot reach the end.
  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(page.getByTestId('cell-0-0')).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0] });

  await expect(page.getByTestId('cell-0-0')).toHaveAccessibleName(/^Round 1, /);
  await expect(page.getByTestId('total-0')).toBeInViewport();
});
