import { expect, test } from './support/test';

/** Card points per team. The factors of the standard rows are 1 to 8. */
const CARD_POINTS_BY_ROW = [
  [80, 90, 70],
  [157, 60, 85],
  [0, 110, 95],
  [75, 120, 64],
  [90, 100, 80],
  [66, 'match', 99],
  [101, 130, 50],
  [88, 140, 77],
] as const;

async function fillCell(app, testId, cardPoints) {
  await app.pressTestId(testId);
  await (cardPoints === 'match' ? app.pressButton('board.match') : app.typeNumber(cardPoints));
  await app.saveDialog();
}

test('plays a game of three teams until every cell is filled', async ({ app }) => {
  await app.launch();
  await app.openNewSetup('coiffeur', 'Stammtisch');
  await app.choose('3', 'Number of teams');
  await app.pressButton('coiffeur.standardTypes');
  await app.saveSetup();

  for (const [rowIndex, row] of CARD_POINTS_BY_ROW.entries()) {
    for (const [columnIndex, cardPoints] of row.entries()) {
      await expect(app.winnerBanner).toBeHidden();
      await fillCell(app, `cell-${rowIndex}-${columnIndex}`, cardPoints);
    }
  }

  await expect(app.totals).toHaveText(['2951', '5092', '2741']);
  await expect(app.winnerBanner).toContainText('Team 2');
});
