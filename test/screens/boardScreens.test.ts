import { screen } from '@testing-library/react-native';
import { startNewGame } from '../../src/domain/gameCommands';
import { addQuickPoints } from '../../src/domain/rules/schieber';
import { addTableRound } from '../../src/domain/rules/table';
import { en } from '../../src/translations/en';
import { addRound, changeSetup, changeSettings, TWO_PLAYERS } from '../domain/helpers';
import {
  getButton,
  getDealerName,
  getDialogTitle,
  getVisibleText,
  listAnnouncements,
  listLabels,
  listNumbers,
  queryButton,
} from '../support/queries';
import { renderBoard } from '../support/renderApp';

const WON_GAME = { settings: { target: 500 }, commands: [addRound(0, 'match', 2)] };

describe('board', () => {
  it('corrects the dealer, and the rotation continues from there', async () => {
    const app = await renderBoard('schieber');

    await app.press('Anna deals. Change dealer');
    await app.choose('Reto');
    expect(getDealerName()).toBe('Reto');
    await app.press('Round', 'Match', 'Save round');

    expect(getDealerName()).toBe('Vreni');
  });

  it('keeps the screen on only while it is open', async () => {
    const app = await renderBoard('points');
    expect(app.device.keepAwakeCount).toBe(1);

    await app.press('Back');

    expect(app.device.keepAwakeCount).toBe(0);
  });

  it('gives one haptic tick for an entry and none for a multiplier', async () => {
    const app = await renderBoard('schieber');

    await app.choose('2×');
    await app.press('Round', 'Match', 'Save round');

    expect(app.services.playHapticTick).toHaveBeenCalledTimes(1);
  });

  it('announces the dialog title, an input error and the saved entry', async () => {
    const app = await renderBoard('schieber');

    await app.press('Round');
    await app.typeNumber(200);
    await app.press('Match', 'Save round');

    expect(listAnnouncements()).toEqual(['Round 1', 'Max 157', 'Saved: Round 1 · 1× · 257 : 0']);
  });

  it('closes the top dialog on the Android back button, then releases the button', async () => {
    const app = await renderBoard('coiffeur');
    await app.press('Roses, Bären, open', 'Match', 'Save', /^Roses, Bären/, 'Clear cell');

    await app.pressBackButton();
    expect(getDialogTitle()).toBe('Roses · 2×');
    await app.pressBackButton();

    expect(getDialogTitle()).toBeNull();
    expect(app.device.backButtonListeners.size).toBe(0);
  });

  it('explains its own board type under "How to play"', async () => {
    const app = await renderBoard('molotow');

    await app.pressMenuItem('How to play');

    expect(screen.getByText(en.help.molotow.goal)).toBeOnTheScreen();
  });
});

describe('History', () => {
  it('has an empty state', async () => {
    const app = await renderBoard('points');

    await app.pressMenuItem('History');

    expect(screen.getByText(en.history.emptyHint)).toBeOnTheScreen();
  });

  it('lists entries newest first with time, team, raw points, multiplier and result', async () => {
    const app = await renderBoard('schieber', { commands: [addRound(0, 100, 3)] });
    await app.press('Add 50 for Löwen');

    await app.pressMenuItem('History');

    expect(getVisibleText()).toMatch(
      /Meld \| 20:00 .* Löwen \| 50 × 1 \| 50 \| Round 1 .* Bären \| 100 × 3 \| 300 \| Löwen \| 57 × 3/,
    );
  });

  it('names the entry in the confirmation and keeps it on Cancel', async () => {
    const app = await renderBoard('schieber', { commands: [addQuickPoints(1, 50)] });
    await app.pressMenuItem('History');

    await app.press(/^Undo /);
    expect(screen.getByText('Meld · Löwen +50')).toBeOnTheScreen();
    await app.press('Cancel');

    expect(listLabels(/^Undo /)).toEqual(['Undo Meld · Löwen +50']);
  });
});

describe('Back side', () => {
  it('adds and removes strokes by hand, down to 0', async () => {
    const app = await renderBoard('schieber', WON_GAME);
    await app.pressMenuItem('Back side');

    await app.pressTwice('Add a stroke for Löwen');
    await app.pressTwice('Remove a stroke from Bären');

    expect(listNumbers('strokes')).toEqual([0, 2]);
    expect(getButton('Remove a stroke from Bären')).toBeDisabled();
  });

  it('resets the tally after a confirmation and leaves the statistics', async () => {
    const app = await renderBoard('schieber', WON_GAME);
    await app.pressMenuItem('Back side');

    await app.press('Reset tally');
    expect(getDialogTitle()).toBe('Reset the tally?');
    await app.press('Reset tally');
    expect(listNumbers('strokes')).toEqual([0, 0]);
    await app.press('Back', 'Menu', 'Statistics');

    expect(screen.getByLabelText('Games won: Bären 1, Löwen 0')).toBeOnTheScreen();
  });
});

describe('Past games', () => {
  async function renderPastGames(laterCommands = []) {
    const commands = [...WON_GAME.commands, startNewGame, ...laterCommands];
    const app = await renderBoard('schieber', { ...WON_GAME, commands });
    await app.pressMenuItem('Past games');
    return app;
  }

  it('has an empty state while the first game is on the board', async () => {
    const app = await renderBoard('schieber', WON_GAME);

    await app.pressMenuItem('Past games');

    expect(screen.getByText('No past games yet')).toBeOnTheScreen();
  });

  it('shows date, duration, totals and winner', async () => {
    await renderPastGames();

    expect(getButton(/^Game 1, 1\d Jan, .* · 1 min, Bären 514, Löwen 0$/)).toHaveTextContent(
      /Winner: Bären/,
    );
  });

  it('loads the games after the newest 20 on "Show more"', async () => {
    const commands = Array(21)
      .fill([addTableRound([1, 2]), startNewGame])
      .flat();
    const app = await renderBoard('points', { playerNames: TWO_PLAYERS, commands });
    await app.pressMenuItem('Past games');
    await app.layOutList();
    expect(listLabels(/^Game \d+, /).at(-1)).toMatch(/^Game 2, /);

    await app.press('Show more');
    await app.layOutList();

    expect(listLabels(/^Game \d+, /).at(-1)).toMatch(/^Game 1, /);
    expect(queryButton('Show more')).toBeNull();
  });

  it('opens a game read-only under the names and rules that it was played with', async () => {
    const app = await renderPastGames([
      changeSettings({ target: 1000 }),
      changeSetup(({ teams }) => ({ teams: teams.with(0, { ...teams[0], name: 'Füchse' }) })),
    ]);

    await app.press(/^Game 1, /);

    expect(screen.getByText('Schieber · target 500')).toBeOnTheScreen();
    expect(screen.getByLabelText('Totals after 1 round: Bären 514, Löwen 0')).toBeOnTheScreen();
    expect(getVisibleText()).toContain('Bären | Match × 2 | 514');
    expect(queryButton(/^Undo/)).toBeNull();
  });

  it('shares the result of a past game', async () => {
    const app = await renderPastGames();

    await app.press(/^Game 1, /, 'Share result');

    expect(app.services.shareText.mock.calls).toEqual([
      [expect.stringContaining('Bären: 514\nLöwen: 0\nWinner: Bären')],
    ]);
  });

  it('deletes a game after a confirmation and keeps the tally', async () => {
    const app = await renderPastGames();

    await app.press(/^Game 1, /, 'Delete game', 'Delete');
    expect(screen.getByText('No past games yet')).toBeOnTheScreen();
    await app.press('Back', 'Menu', 'Back side');

    expect(listNumbers('strokes')).toEqual([1, 0]);
  });
});
