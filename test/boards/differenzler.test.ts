import { screen } from '@testing-library/react-native';
import { startNewGame } from '../../src/domain/gameCommands';
import { setAnnouncement } from '../../src/domain/rules/differenzler';
import { playRound, TWO_PLAYERS } from '../domain/helpers';
import {
  getButton,
  getDealerName,
  getLastEntry,
  getTextByTestId,
  listExposedStrings,
  listFieldPoints,
  listLabels,
  listTotals,
} from '../support/queries';
import { renderBoard } from '../support/renderApp';

const renderTwoPlayers = (commands = [], settings = {}) =>
  renderBoard('differenzler', { playerNames: TWO_PLAYERS, commands, settings });

const ANNOUNCEMENTS = [setAnnouncement(1, 143), setAnnouncement(0, 139)];

describe('phases', () => {
  it('starts with the player after the dealer and then passes on', async () => {
    const app = await renderBoard('differenzler');

    await app.press('Announce');
    expect(getTextByTestId('announcer-name')).toBe('Beat');
    await app.announcePoints([40]);

    expect(getTextByTestId('announcer-name')).toBe('Reto');
    expect(listFieldPoints()).toEqual([null]);
  });

  it('announces for one player only on a double tap on Confirm', async () => {
    const app = await renderBoard('differenzler');
    await app.press('Announce', '4');

    await app.pressTwice('Confirm');

    expect(getTextByTestId('announcer-name')).toBe('Reto');
  });

  it('resumes the announcement phase after a restart', async () => {
    const app = await renderTwoPlayers();
    await app.press('Announce');
    await app.announcePoints([40]);

    await app.restartOnBoard();

    expect(screen.getByText('Anna announces next.')).toBeOnTheScreen();
  });

  it('resumes the results phase after a restart, with the dealer unchanged', async () => {
    const app = await renderTwoPlayers();
    await app.press('Announce');
    await app.announcePoints([4, 5]);

    await app.restartOnBoard();

    expect(getButton('Enter results')).toBeOnTheScreen();
    expect(getDealerName()).toBe('Anna');
  });

  it('returns to the results phase when the latest results are undone', async () => {
    const app = await renderTwoPlayers(playRound([40, 90], [55, 102]));

    await app.undoLastEntry();

    expect(getButton('Enter results')).toBeOnTheScreen();
    expect(getTextByTestId('cell-0-0')).toBe('•••');
  });

  it('saves and marks results that do not sum to 157', async () => {
    const app = await renderTwoPlayers(ANNOUNCEMENTS);
    await app.press('Enter results');

    await app.typeRound([80, 87]);
    expect(screen.getByText('167 of 157 (+10)')).toBeOnTheScreen();
    await app.press('Save round');

    expect(screen.getByText('167 of 157')).toBeOnTheScreen();
    expect(listTotals()).toEqual([59, 56]);
  });

  it('recalculates the penalty of an edited result', async () => {
    const app = await renderTwoPlayers(playRound([40, 90], [55, 102]));

    await app.longPressCell(0, 0);
    await app.typeNumber(45);
    await app.press('Save');

    expect(listTotals()).toEqual([5, 12]);
  });

  it('shows an open announcement at once', async () => {
    await renderTwoPlayers([setAnnouncement(1, 143)], { hidden: false });

    expect(listLabels(/^Round 1, /)).toEqual([
      'Round 1, Anna: not announced yet',
      'Round 1, Beat: announced 143',
    ]);
  });
});

describe('a hidden announcement', () => {
  const listLeaks = () => listExposedStrings().filter((text) => /\b(143|139)\b/.test(text));

  it('is exposed by neither the board nor the screen reader once confirmed', async () => {
    const app = await renderTwoPlayers();
    await app.press('Announce');
    await app.typeNumber(143);
    expect(listLeaks()).not.toEqual([]);

    await app.press('Confirm');

    expect(listLeaks()).toEqual([]);
    expect(listExposedStrings()).toContain('Saved: Announcement · Beat •••');
  });

  it.each([
    ['History', ['Menu', 'History']],
    ['the undo confirmation', [/^Undo /]],
    ['the statistics', ['Statistics']],
    ['the field for announcing again', ['Round 2, Beat: announced, hidden']],
    ['Home', ['Back']],
    ['the profile list', ['Back', 'Differenzler']],
  ])('is not exposed in %s', async (_, buttonNames) => {
    const app = await renderTwoPlayers([...playRound([40, 90], [55, 102]), ...ANNOUNCEMENTS]);

    await app.press(...buttonNames);

    expect(listLeaks()).toEqual([]);
  });

  it('is not revealed by a penalty preview in the results form', async () => {
    const app = await renderTwoPlayers(ANNOUNCEMENTS);
    await app.press('Enter results');

    await app.typeNumber(0);

    expect(listLabels(/^(Anna|Beat), /)).toEqual(['Anna, 0, •••', 'Beat, 157, •••']);
    expect(listLeaks()).toEqual([]);
  });

  it('stays masked after hidden mode is switched off', async () => {
    const app = await renderTwoPlayers(ANNOUNCEMENTS);
    await app.pressMenuItem('Settings');

    await app.choose('Open');
    await app.press('Save');
    expect(getLastEntry()).toBe('Announcement · Anna •••');
    await app.pressMenuItem('History');

    expect(listLeaks()).toEqual([]);
  });

  it('stays masked in an abandoned past game', async () => {
    const app = await renderTwoPlayers([...ANNOUNCEMENTS, startNewGame]);

    await app.pressMenuItem('Past games');
    await app.press(/^Game 1, /);

    expect(screen.getAllByText('•••')).toHaveLength(2);
    expect(listLeaks()).toEqual([]);
  });

  it('can be typed again by its player', async () => {
    const app = await renderTwoPlayers(ANNOUNCEMENTS);

    await app.press('Round 1, Anna: announced, hidden');
    await app.announcePoints([10]);
    await app.press('Enter results', '9', 'Save round');

    expect(listTotals()).toEqual([1, 5]);
  });
});
