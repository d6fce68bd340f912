import { screen } from '@testing-library/react-native';
import { useLocales } from 'expo-localization';
import { BackupError } from '../../src/data/backup/backupError';
import { UnreadableProfileError } from '../../src/data/errors';
import { themes } from '../../src/theme';
import { en } from '../../src/translations/en';
import { addRound } from '../domain/helpers';
import { BACKUP_V1_JSON } from '../support/backups';
import {
  getButton,
  getDealerName,
  getDialogTitle,
  getVisibleText,
  listInputValues,
  listTotals,
} from '../support/queries';
import { renderApp, renderProfile } from '../support/renderApp';

jest.mock('expo-localization', () => ({ useLocales: jest.fn() }));

const setSystemLanguage = (languageCode) => useLocales.mockReturnValue([{ languageCode }]);

beforeEach(() => setSystemLanguage('en'));

describe('preferences', () => {
  it('follows the system language by default', async () => {
    setSystemLanguage('gsw');

    await renderApp();

    expect(getButton('Einstellungen')).toBeOnTheScreen();
  });

  it('applies a language at once and keeps it across a restart', async () => {
    const app = await renderApp();
    await app.press('Settings');

    await app.choose('Deutsch');
    expect(screen.getByRole('heading', { name: 'Einstellungen' })).toBeOnTheScreen();
    await app.restart();

    expect(getButton('Einstellungen')).toBeOnTheScreen();
  });

  it('translates the default names', async () => {
    setSystemLanguage('de');
    const app = await renderApp();

    await app.press('Molotow', 'Neues Profil', 'Weiter');

    expect(screen.getByRole('heading', { name: 'Freitag' })).toBeOnTheScreen();
    expect(listInputValues(/^Name .* 1$/)).toEqual(['Spieler 1']);
  });

  it('applies the dark theme to the app and the system, also after a restart', async () => {
    const app = await renderApp();
    expect(screen.getByText('Schieber')).toHaveStyle({ color: themes.light.colors.text });
    await app.press('Settings');

    await app.choose('Dark');
    await app.restart();

    expect(screen.getByText('Schieber')).toHaveStyle({ color: themes.dark.colors.text });
    expect(app.services.setSystemColorScheme.mock.calls).toEqual([['light'], ['dark'], ['dark']]);
  });

  it.each([
    ['a new profile', ['Molotow', 'New profile', 'Next'], 'Rounded'],
    ['an existing profile', [/^Continue, /, 'Menu', 'Settings'], 'Exact'],
  ])(
    'applies the rounding default to new profiles only: %s',
    async (_, buttonNames, expectedMode) => {
      const app = await renderProfile('molotow');
      await app.press('Settings');

      await app.choose('Rounded');
      await app.press('Back', ...buttonNames);

      expect(screen.getByRole('radio', { name: expectedMode })).toBeChecked();
    },
  );
});

/** Backup tasks yield to timers between their slices. */
async function pressAndFinishTask(app, buttonName) {
  await app.press(buttonName);
  await app.advanceTime(100);
}

const createFile = (text, byteCount = text.length) => ({ byteCount, readText: async () => text });

async function pickFile(app, file) {
  app.services.pickFile.mockResolvedValueOnce(file);
  await app.press('Settings');
  await pressAndFinishTask(app, 'Import');
}

describe('export', () => {
  async function exportAll(app) {
    await app.press('Settings');
    await pressAndFinishTask(app, 'Export all');
  }

  it('shares one profile in a file that another install continues from', async () => {
    const sourceApp = await renderProfile('schieber', { commands: [addRound(0, 100, 3)] });
    await sourceApp.press('Schieber', 'Options for Friday');
    await pressAndFinishTask(sourceApp, 'Export');
    const [fileName, json] = sourceApp.services.shareJsonFile.mock.lastCall;
    screen.unmount();

    const app = await renderApp();
    await pickFile(app, createFile(json));
    await pressAndFinishTask(app, 'Import');
    await app.press('Back', /^Continue, /);

    expect(fileName).toBe('Strichli-Friday-2025-06-13.json');
    expect(listTotals()).toEqual([300, 171]);
    expect(getDealerName()).toBe('Beat');
  });

  it('says when there is nothing to export', async () => {
    const app = await renderApp();

    await exportAll(app);

    expect(screen.getByText('There is no profile to export yet.')).toBeOnTheScreen();
    expect(app.services.shareJsonFile).not.toHaveBeenCalled();
  });

  it('reports a file that cannot be written', async () => {
    const app = await renderProfile('points');
    app.services.shareJsonFile.mockRejectedValueOnce(new Error('storage is full'));

    await exportAll(app);

    expect(screen.getByText(en.backup.exportFailed)).toBeOnTheScreen();
  });

  it('advises single exports when the backup is too large', async () => {
    const app = await renderProfile('points');
    jest.spyOn(app.repository, 'listGames').mockRejectedValue(new BackupError('tooLarge'));

    await exportAll(app);

    expect(screen.getByText(en.backup.exportTooLarge)).toBeOnTheScreen();
  });

  it('names an unreadable profile that was left out', async () => {
    const app = await renderProfile('points');
    jest.spyOn(app.repository, 'loadBoard').mockRejectedValue(new UnreadableProfileError('', null));

    await exportAll(app);

    expect(screen.getByText(/were left out: Friday$/)).toBeOnTheScreen();
  });
});

describe('import', () => {
  it('previews the profiles and adds a taken name as "Friday (2)"', async () => {
    const app = await renderProfile('schieber');

    await pickFile(app, createFile(BACKUP_V1_JSON));
    expect(getVisibleText()).toContain(
      'Friday (2) | Schieber · 3 games | “Friday” is already taken',
    );
    await pressAndFinishTask(app, 'Import');

    expect(screen.getByText('5 profiles imported')).toBeOnTheScreen();
    expect(await app.repository.listProfiles()).toHaveLength(6);
  });

  it('adds nothing when the preview is cancelled', async () => {
    const app = await renderApp();
    await pickFile(app, createFile(BACKUP_V1_JSON));

    await app.press('Cancel');

    expect(await app.repository.listProfiles()).toEqual([]);
  });

  it('shows no dialog when the picker is cancelled', async () => {
    await pickFile(await renderApp(), null);

    expect(getDialogTitle()).toBeNull();
  });

  it('keeps the preview when the write fails', async () => {
    const app = await renderApp();
    await pickFile(app, createFile(BACKUP_V1_JSON));
    app.repository.failNextWrite();

    await pressAndFinishTask(app, 'Import');

    expect(screen.getByText(en.errors.save)).toBeOnTheScreen();
    expect(getDialogTitle()).toBe('Import these profiles?');
  });

  it('shows progress that the back button cannot dismiss', async () => {
    const app = await renderApp();
    await pickFile(app, { byteCount: 1, readText: () => new Promise(() => undefined) });

    await app.pressBackButton();

    expect(screen.getByRole('progressbar', { name: 'Checking the file…' })).toBeOnTheScreen();
  });

  const modifyBackup = (text, replacement) => createFile(BACKUP_V1_JSON.replace(text, replacement));

  it.each([
    ['unreadable', { byteCount: 1, readText: () => Promise.reject(new Error('access denied')) }],
    ['notABackup', createFile('hello')],
    ['truncated', createFile(BACKUP_V1_JSON.slice(0, 500))],
    ['newerVersion', modifyBackup('"version":1', '"version":99')],
    ['brokenReference', modifyBackup('"participant":0', '"participant":99')],
    ['invalidValue', modifyBackup('"target":500', '"target":499')],
    ['tooLarge', createFile('', 100_000_001)],
  ])('names the problem %s and changes nothing', async (problem, file) => {
    const app = await renderApp();

    await pickFile(app, file);

    expect(getVisibleText()).toContain(`${en.backup.problems[problem]} Nothing was changed.`);
    expect(await app.repository.listProfiles()).toEqual([]);
  });
});
