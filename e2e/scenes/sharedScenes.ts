import type { AppDriver } from '../support/appDriver';
import { createScene, EDGE, EMPTY, SAMPLE, scrollToText } from './scene';

async function openProfileMenu(app: AppDriver) {
  await app.openProfileList('schieber');
  await app.pressButton('profiles.menu', { name: 'Friday' });
}

async function createProfile(app: AppDriver, boardType) {
  await app.openNewSetup(boardType);
  await app.pressButton('common.save');
  await app.page.getByTestId('dealer-name').waitFor();
}

async function importFile(app: AppDriver, file) {
  await app.pressButton('settings.title');
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton('backup.import');
  await (await fileChooser).setFiles(file);
  await app.page.getByRole('dialog').getByRole('button').last().waitFor();
}

export const SHARED_SCENES = [
  createScene('home-empty', EMPTY),
  createScene('home', SAMPLE),
  createScene('database-failed', 'fault=open'),
  createScene('profile-unreadable', `${SAMPLE}&fault=unreadable`, (app) =>
    app.openProfileList('molotow'),
  ),
  createScene('render-error', `${SAMPLE}&fault=render`, async (app) => {
    await app.getCard(app.t('home.continue')).click();
    await app.getButton('common.tryAgain').waitFor();
  }),
  createScene('export-progress', `${SAMPLE}&fault=stall`, async (app) => {
    await app.pressButton('settings.title');
    await app.pressButton('backup.exportAll');
  }),
  createScene('settings', SAMPLE, (app) => app.pressButton('settings.title')),

  createScene('import-preview', SAMPLE, (app) => importFile(app, 'test/fixtures/backup-v1.json')),
  createScene('import-refused', SAMPLE, (app) => importFile(app, 'package.json')),
  createScene('profiles-empty', EMPTY, (app) => app.openProfileList('molotow')),
  createScene('profiles', SAMPLE, (app) => app.openProfileList('schieber')),
  createScene('profiles-long-names', EDGE, (app) => app.openProfileList('molotow')),
  createScene('profile-menu', SAMPLE, openProfileMenu),
  createScene('profile-name-taken', SAMPLE, async (app) => {
    await openProfileMenu(app);
    await app.pressButton('profiles.rename');
    await app.page.getByRole('textbox').fill('family');
    await app.pressButton('common.save');
  }),
  createScene('profile-delete', SAMPLE, async (app) => {
    await openProfileMenu(app);
    await app.pressButton('common.delete');
  }),
  createScene('setup-new', EMPTY, (app) => app.openNewSetup('schieber')),
  createScene('setup-invalid', EMPTY, async (app) => {
    await app.openNewSetup('schieber');
    await app.choose(app.t('common.other'));
    await app.page.getByRole('textbox').last().fill('12abc');
    await app.pressButton('common.save');
  }),
  createScene('setup-discard', EMPTY, async (app) => {
    await app.openNewSetup('points');
    await app.pressButton('setup.addPlayer');
    await app.pressButton('common.back');
  }),
  ...(['molotow', 'differenzler', 'points'] as const).map((boardType) =>
    createScene(`${boardType}-setup`, EMPTY, async (app) => {
      await app.openNewSetup(boardType);
      await scrollToText(app, app.t('setup.addPlayer'));
    }),
  ),
  createScene('coiffeur-setup-teams', EMPTY, async (app) => {
    await app.openNewSetup('coiffeur');
    await app.choose('3', app.t('setup.teamCount'));
  }),
  createScene('coiffeur-setup', EMPTY, async (app) => {
    await app.openNewSetup('coiffeur');
    await app.getControl('checkbox', app.t('coiffeur.types.roses.name')).click();
    await scrollToText(app, app.t('coiffeur.roundsHint'));
  }),
  // These scenes add profiles, so they follow the ones that need an empty database.
  createScene('schieber-empty', EMPTY, (app) => createProfile(app, 'schieber')),
  createScene('schieber-rotated-3x', EMPTY, async (app) => {
    await createProfile(app, 'schieber');
    await app.pressTestId('multiplier-3');
    await app.pressTestId('add-points-0-100');
    await app.pressButton('board.rotate');
  }),
  createScene('points-empty', EMPTY, (app) => createProfile(app, 'points')),
  createScene('history-empty', EMPTY, async (app) => {
    await createProfile(app, 'points');
    await app.pressMenuItem('history.title');
  }),
  createScene('statistics-empty', EMPTY, async (app) => {
    await createProfile(app, 'points');
    await app.pressMenuItem('statistics.title');
  }),
];
