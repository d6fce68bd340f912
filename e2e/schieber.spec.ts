import { getCenter } from './support/gestures';
import { expect, test } from './support/test';

/** The computed value of `transform: rotate(180deg)`. */
const ROTATED_MATRIX = 'matrix(-1, 0, 0, -1, 0, 0)';

test.use({ hasTouch: true });

test.beforeEach(async ({ app }) => {
  await app.launch();
  await app.openNewSetup('schieber', 'Friday');
  await app.choose('1000');
  await app.saveSetup();
});

test('plays a game from an empty app to the win, with a reload in the middle', async ({
  app,
  page,
}) => {
  await expect(app.totals).toHaveText(['0', '0']);
  await expect(app.dealerName).toHaveText('Player 1');

  await app.pressTestId('multiplier-3');
  await app.pressTestId('add-points-1-20');
  await app.enterRound([100]);
  await expect(app.totals).toHaveText(['300', '231']);

  await page.reload();
  await app.continueGame();
  await expect(app.totals).toHaveText(['300', '231']);
  await expect(app.dealerName).toHaveText('Player 2');

  await app.pressButton('board.round');
  await app.pressTestId('multiplier-3');
  await app.pressButton('board.match');
  await app.saveDialog('board.saveRound');
  await expect(app.totals).toHaveText(['1071', '231']);
  await expect(app.winnerBanner).toContainText('Team 1');

  await app.pressMenuItem('backSide.title');
  await expect(app.getControl('img', '1 stroke')).toBeVisible();
});

test('adds points to the touched team on a rotated board', async ({ app, page }) => {
  await app.getButton('board.rotate').tap();
  await expect(page.getByTestId('board-rotation')).toHaveCSS('transform', ROTATED_MATRIX);

  await page.getByTestId('add-points-0-20').tap();
  await page.getByTestId('add-points-1-50').tap();

  await expect(app.totals).toHaveText(['20', '50']);
  const firstTotalCenter = await getCenter(page.getByTestId('total-0'));
  const secondTotalCenter = await getCenter(page.getByTestId('total-1'));
  expect(firstTotalCenter.x).toBeGreaterThan(secondTotalCenter.x);
});

test('saves the touched digits in a rotated dialog', async ({ app, page }) => {
  await app.getButton('board.round').tap();
  await page.getByTestId('key-1').tap();
  await app.getButton('schieber.rotateDialog').tap();
  await expect(page.getByTestId('dialog-rotation')).toHaveCSS('transform', ROTATED_MATRIX);

  await page.getByTestId('key-2').tap();
  await page.getByTestId('key-9').tap();
  await app.getButton('board.saveRound').tap();

  await expect(app.totals).toHaveText(['129', '28']);
});
