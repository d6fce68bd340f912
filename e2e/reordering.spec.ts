import { dragWithMouse } from './support/gestures';
import { expect, test } from './support/test';

function getHandle(app, name) {
  return app.getButton('common.reorder', { name });
}

test.beforeEach(({ app }) => app.launch());

test('changes the seating order when a seat is dragged', async ({ app }) => {
  await app.openNewSetup('schieber', 'Friday');

  await dragWithMouse(getHandle(app, 'Player 2'), getHandle(app, 'Player 4'));

  await expect(app.getSeatField(4)).toHaveValue('Player 2');
  await app.saveSetup();
  await app.enterRound([100]);
  await expect(app.dealerName).toHaveText('Player 3');
});

test('changes the row order and the factors when a Coiffeur row is dragged', async ({
  app,
  page,
}) => {
  await app.openNewSetup('coiffeur', 'Stammtisch');
  await app.pressButton('coiffeur.standardTypes');

  await dragWithMouse(getHandle(app, 'Acorns'), getHandle(app, 'Shields'));

  await expect(app.getControl('textbox', 'Factor for Acorns')).toHaveValue('3');
  await app.saveSetup();
  await expect(page.getByTestId('cell-0-0')).toHaveAccessibleName('Roses, Team 1, open');
  await expect(page.getByTestId('cell-2-0')).toHaveAccessibleName('Acorns, Team 1, open');
});
