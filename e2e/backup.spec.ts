import { expect, test } from './support/test';

test('exports in mid-game, imports into an empty app and plays on', async ({ app, page }) => {
  await app.launch('sample');
  await app.openNewSetup('schieber', 'Travelling');
  await app.choose('1000');
  await app.saveSetup();
  await app.pressTestId('multiplier-5');
  await app.enterRound([100]);
  await app.pressButton('common.back');

  const download = page.waitForEvent('download');
  await app.pressButton('profiles.menu', { name: 'Travelling' });
  await app.pressButton('profiles.export');
  const backupPath = await (await download).path();

  // Without the sample parameter the preview opens another database, which is still empty.
  await app.launch();
  await app.openProfileList('schieber');
  await expect(page.getByText(app.t('profiles.empty'))).toBeVisible();
  await app.pressButton('common.back');
  await app.pressButton('settings.title');
  const fileChooser = page.waitForEvent('filechooser');
  await app.pressButton('backup.import');
  await (await fileChooser).setFiles(backupPath);
  await expect(page.getByRole('dialog', { name: 'Import these profiles?' })).toContainText(
    'Travelling',
  );
  await app.saveDialog('backup.import');
  await expect(page.getByRole('alert')).toContainText('1 profile imported');

  await app.pressButton('common.back');
  await app.openBoard('schieber', 'Travelling');
  await expect(app.totals).toHaveText(['500', '285']);
  await expect(app.dealerName).toHaveText('Player 2');

  await app.pressTestId('multiplier-4');
  await app.enterRound([130]);
  await expect(app.totals).toHaveText(['1020', '393']);
  await expect(app.winnerBanner).toContainText('Team 1');
});
