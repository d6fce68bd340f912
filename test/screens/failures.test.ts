import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { NewerDatabaseError, UnreadableProfileError } from '../../src/data/errors';
import { startNewGame } from '../../src/domain/gameCommands';
import { addTableRound } from '../../src/domain/rules/table';
import { addRound } from '../domain/helpers';
import { takeConsoleMessages } from '../support/appEnvironment';
import { saveProfileFixture } from '../support/fixtures';
import { createInMemoryRepository } from '../support/inMemoryRepository';
import {
  getButton,
  getDialogTitle,
  getTextByTestId,
  listAnnouncements,
  listFieldPoints,
  listInputValues,
  listLabels,
  listTotals,
  queryButton,
} from '../support/queries';
import { renderApp, renderBoard, renderProfile } from '../support/renderApp';

const SAVE_ERROR_TEXT = 'Could not save – try again';
const ONE_ROUND = { commands: [addRound(0, 100)] };

/** An open dialog is modal, so the toast beside it counts as hidden. */
const queryToast = () => screen.queryByText(SAVE_ERROR_TEXT, { includeHiddenElements: true });

async function pressWithFailingWrite(app, buttonName) {
  app.repository.failNextWrite();
  await app.press(buttonName);
  expect(queryToast()).toBeOnTheScreen();
}

describe('a failed write', () => {
  it.each([
    ['Schieber round', 'schieber', ['Round', '9'], 'Save round', [9, 148], [9, 148]],
    ['Coiffeur cell', 'coiffeur', ['Roses, Bären, open', '9'], 'Save', [9], [18, 0]],
    ['table round', 'points', ['Round', '9'], 'Save round', [9, 0, 0, 0], [9, 0, 0, 0]],
  ])(
    'keeps the input of a %s for a retry that writes once',
    async (_, boardType, buttonNames, saveName, expectedPoints, expectedTotals) => {
      const app = await renderBoard(boardType);
      await app.press(...buttonNames);

      await pressWithFailingWrite(app, saveName);
      expect(listFieldPoints()).toEqual(expectedPoints);
      await app.press(saveName);

      expect(listTotals()).toEqual(expectedTotals);
      expect(queryToast()).toBeNull();
    },
  );

  it('keeps the input of a cell edit', async () => {
    const app = await renderBoard('points', { commands: [addTableRound([1, 2, 3, 4])] });
    await app.press('Round 1, Anna: 1', '9');

    await pressWithFailingWrite(app, 'Save');

    expect(listFieldPoints()).toEqual([9]);
  });

  it('keeps the player of a meld', async () => {
    const app = await renderBoard('molotow');
    await app.press('Meld');
    await app.choose('Beat');

    await pressWithFailingWrite(app, '+50');

    expect(screen.getByRole('radio', { name: 'Beat' })).toBeChecked();
  });

  it('keeps the player and the input of an announcement', async () => {
    const app = await renderBoard('differenzler');
    await app.press('Announce', '9');

    await pressWithFailingWrite(app, 'Confirm');

    expect(getTextByTestId('announcer-name')).toBe('Beat');
    expect(listFieldPoints()).toEqual([9]);
  });

  it('keeps the undo confirmation and the entry', async () => {
    const app = await renderBoard('schieber', ONE_ROUND);
    await app.press(/^Undo /);

    await pressWithFailingWrite(app, 'Undo');
    await app.press('Cancel');

    expect(listTotals()).toEqual([100, 57]);
  });

  it('keeps the dealer dialog', async () => {
    const app = await renderBoard('schieber');
    await app.press('Anna deals. Change dealer');
    app.repository.failNextWrite();

    await app.choose('Reto');

    expect(queryToast()).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Anna' })).toBeChecked();
  });

  it('keeps the typed name of a rename', async () => {
    const app = await renderProfile('points');
    await app.press('Points', 'Options for Friday', 'Rename');
    await app.enterText('Profile name', 'Sunday');

    await pressWithFailingWrite(app, 'Save');

    expect(listInputValues(/^Profile name$/)).toEqual(['Sunday']);
  });

  it('keeps the setup of a new profile for a retry', async () => {
    const app = await renderApp();
    await app.openNewSetup('Points');
    await app.enterText('Name at seat 1', 'Heidi');

    await pressWithFailingWrite(app, 'Save');
    await app.press('Save');

    expect(getButton('Heidi deals. Change dealer')).toBeOnTheScreen();
  });

  it('keeps the changed settings of a board', async () => {
    const app = await renderBoard('schieber');
    await app.pressMenuItem('Settings');
    await app.choose('1000');

    await pressWithFailingWrite(app, 'Save');

    expect(screen.getByRole('radio', { name: '1000' })).toBeChecked();
  });

  it('keeps the confirmation for deleting a past game', async () => {
    const app = await renderBoard('schieber', { commands: [addRound(0, 100), startNewGame] });
    await app.press('Menu', 'Past games', /^Game 1, /, 'Delete game');

    await pressWithFailingWrite(app, 'Delete');

    expect(getDialogTitle()).toBe('Delete game 1?');
  });

  it('leaves the total of a quick button, and announces the error without a tick', async () => {
    const app = await renderBoard('schieber');

    await pressWithFailingWrite(app, 'Add 20 for Bären');

    expect(listTotals()).toEqual([0, 0]);
    expect(listAnnouncements()).toEqual([SAVE_ERROR_TEXT]);
    expect(app.services.playHapticTick).not.toHaveBeenCalled();
  });

  it('keeps the previous app setting and shows the toast for 5 seconds', async () => {
    const app = await renderApp();
    await app.press('Settings');
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('storage is full'));

    await app.choose('Dark');
    expect(queryToast()).toBeOnTheScreen();
    await app.advanceTime(5000);

    expect(queryToast()).toBeNull();
    expect(screen.getByRole('radio', { name: 'Light' })).toBeChecked();
  });
});

describe('a failed read', () => {
  const renderWithOpenError = (error) =>
    renderApp(undefined, (services) => services.openRepository.mockRejectedValueOnce(error));

  it('offers "Try again" for a database that cannot be opened', async () => {
    const app = await renderWithOpenError(new Error('disk I/O error'));
    expect(screen.getByText('Could not open your scores')).toBeOnTheScreen();

    await app.press('Try again');

    expect(getButton('Schieber')).toBeOnTheScreen();
  });

  it('asks for an update when the database is newer', async () => {
    await renderWithOpenError(new NewerDatabaseError(9, 1));

    expect(screen.getByText(/newer version of Strichli/)).toBeOnTheScreen();
  });

  it('offers "Try again" for a list that cannot be loaded', async () => {
    const app = await renderProfile('points');
    jest.spyOn(app.repository, 'listProfiles').mockRejectedValueOnce(new Error('disk I/O error'));
    await app.press('Points');
    expect(screen.getByText('Could not load')).toBeOnTheScreen();

    await app.press('Try again');

    expect(getButton(/^Friday, /)).toBeOnTheScreen();
  });

  it('explains an unreadable profile and leaves the others usable', async () => {
    const repository = createInMemoryRepository();
    await saveProfileFixture(repository, 'schieber', ONE_ROUND);
    const { profile } = await saveProfileFixture(repository, 'schieber', { name: 'Broken' });
    const app = await renderApp({
      ...repository,
      loadBoard: (id) =>
        id === profile.id
          ? Promise.reject(new UnreadableProfileError(id, null))
          : repository.loadBoard(id),
    });
    expect(queryButton(/^Continue, /)).toBeNull();

    await app.press('Schieber', /^Broken, /);
    expect(screen.getByText(/settings of this profile cannot be read/)).toBeOnTheScreen();
    await app.press('Back', /^Friday, /);

    expect(listTotals()).toEqual([100, 57]);
  });
});

it('recovers from a render error with the entries intact', async () => {
  const app = await renderProfile('schieber', ONE_ROUND);
  const { loadBoard } = app.repository;
  jest
    .spyOn(app.repository, 'loadBoard')
    .mockImplementationOnce(async (id) => ({ ...(await loadBoard(id)), participants: [] }));

  await app.continueLastBoard();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(takeConsoleMessages()).toEqual([expect.stringContaining('RangeError')]);
  await app.press('Try again');

  expect(listLabels(/^Continue, /)).toEqual(['Continue, Friday · Schieber, Bären 100, Löwen 57']);
});
