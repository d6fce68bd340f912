import { screen } from '@testing-library/react-native';
import { addTableRound } from '../../src/domain/rules/table';
import { addRound } from '../domain/helpers';
import {
  getButton,
  getDealerName,
  getDialogTitle,
  listInputValues,
  listLabels,
  listTotals,
  queryButton,
} from '../support/queries';
import { renderApp, renderBoard } from '../support/renderApp';

const ONE_ROUND = { commands: [addRound(0, 100)] };
/** 771 : 0 */
const MATCH_AT_3X = [addRound(0, 'match', 3)];

const listSeatNames = () => listInputValues(/^Name at seat/);

async function renderSettings(boardType, options?) {
  const app = await renderBoard(boardType, options);
  await app.pressMenuItem('Settings');
  return app;
}

async function enterTarget(app, text) {
  await app.choose('Other', 'Target');
  await app.enterText('Target: other value', text);
}

describe('a new profile', () => {
  it('is created once by a double tap on Save', async () => {
    const app = await renderApp();
    await app.openNewSetup('Points');

    await app.pressTwice('Save');

    expect(await app.repository.listProfiles()).toHaveLength(1);
    expect(screen.queryByText('Could not save – try again')).toBeNull();
  });

  it('is not stored when setup is cancelled', async () => {
    const app = await renderApp();
    await app.openNewSetup('Points');
    await app.enterText('Name at seat 1', 'Heidi');

    await app.press('Back', 'Discard');

    expect(screen.getByText('No profiles yet – create one')).toBeOnTheScreen();
  });

  it('cannot have fewer than 2 players', async () => {
    const app = await renderApp();
    await app.openNewSetup('Molotow');

    await app.press('Remove Player 4', 'Remove Player 3');

    expect(getButton('Remove Player 2')).toBeDisabled();
    expect(screen.getByText('At least 2 players')).toBeOnTheScreen();
  });
});

describe('fields', () => {
  it('refuses a target of −500, 0, nothing or "12abc" with the allowed range', async () => {
    const app = await renderSettings('schieber');

    for (const text of ['-500', '0', '', '12abc']) {
      await enterTarget(app, text);
      await app.press('Save');

      expect(screen.getByText('Enter a whole number from 500 to 10000')).toBeOnTheScreen();
      expect(screen.getByText('Check the marked fields')).toBeOnTheScreen();
    }
  });

  it("reads 2'500 as 2500 and applies it at once", async () => {
    const app = await renderSettings('schieber', { settings: { target: 1000 } });

    await enterTarget(app, "2'500");
    await app.press('Save');

    expect(screen.getByText('Schieber · target 2500')).toBeOnTheScreen();
  });

  it('refuses a blank name and one of 21 characters', async () => {
    const app = await renderSettings('schieber');

    await app.enterText('Name of team 1', ' ');
    await app.enterText('Name at seat 2', 'x'.repeat(21));
    await app.press('Save');

    expect(screen.getAllByText('Enter 1 to 20 characters')).toHaveLength(2);
  });

  it('shows what a match counts', async () => {
    const app = await renderSettings('schieber');

    await app.choose('314');
    await app.choose('200');

    expect(screen.getByText('A match counts 514.')).toBeOnTheScreen();
  });

  it('restores the saved players when the team size shrinks and grows', async () => {
    const app = await renderSettings('schieber');

    await app.choose('1', 'Players per team');
    expect(listSeatNames()).toEqual(['Anna', 'Beat']);
    await app.choose('3', 'Players per team');

    expect(listSeatNames()).toEqual(['Anna', 'Beat', 'Reto', 'Vreni', 'Player 5', 'Player 6']);
  });

  it('keeps the input on "Keep editing" and when the device turns', async () => {
    const app = await renderSettings('points');
    await app.enterText('Name at seat 1', 'Heidi');

    await app.press('Back');
    expect(getDialogTitle()).toBe('Discard your changes?');
    await app.press('Keep editing');
    await app.rotateDevice();

    expect(listSeatNames()[0]).toBe('Heidi');
  });

  it('leaves without a question when nothing changed', async () => {
    const app = await renderSettings('points');

    await app.press('Back');

    expect(getDealerName()).toBe('Anna');
  });
});

describe('seating', () => {
  it('changes partners through the move actions and keeps the dealer', async () => {
    const app = await renderSettings('schieber');

    await app.moveRow('Anna', 'moveDown');
    await app.moveRow('Vreni', 'moveUp');
    await app.press('Save');

    expect(screen.getByText('Beat · Vreni')).toBeOnTheScreen();
    expect(getDealerName()).toBe('Anna');
  });

  it('lets another first dealer deal now', async () => {
    const app = await renderSettings('schieber', ONE_ROUND);

    await app.choose('Vreni deals first');
    await app.press('Save');

    expect(getDealerName()).toBe('Vreni');
  });

  it('passes the deal to the next seat when the dealer is removed', async () => {
    const app = await renderSettings('points');

    await app.press('Remove Anna', 'Save');

    expect(getDealerName()).toBe('Beat');
  });
});

describe('impact on the current game', () => {
  it('keeps new names and a new target when a round is undone', async () => {
    const app = await renderSettings('schieber', ONE_ROUND);
    await app.enterText('Name of team 1', 'Füchse');
    await app.choose('1000');
    await app.press('Save');

    await app.undoLastEntry();

    expect(getButton('Füchse, 0 points. Enter round')).toBeOnTheScreen();
    expect(screen.getByText('Schieber · target 1000')).toBeOnTheScreen();
  });

  it.each([
    ['Apply to this game', [771, 0], 1],
    ['Start a new game', [0, 0], 0],
  ])('offers "%s" for a target that ends the game', async (choice, expectedTotals, bannerCount) => {
    const app = await renderSettings('schieber', { commands: MATCH_AT_3X });
    await enterTarget(app, '700');

    await app.press('Save');
    expect(screen.getByText(/the current game is over/)).toBeOnTheScreen();
    await app.press(choice);

    expect(listTotals()).toEqual(expectedTotals);
    expect(screen.queryAllByTestId('winner-banner')).toHaveLength(bannerCount);
  });

  it('asks before a higher target reopens a finished game', async () => {
    const app = await renderSettings('schieber', {
      settings: { target: 500 },
      commands: MATCH_AT_3X,
    });
    await app.choose('1000');

    await app.press('Save');
    expect(screen.getByText(/its win is taken back/)).toBeOnTheScreen();
    await app.press('Apply to this game');

    expect(screen.getByText('229 to go')).toBeOnTheScreen();
  });

  it('asks before a setting changes a finished result', async () => {
    const app = await renderSettings('points', {
      settings: { rounds: 1 },
      commands: [addTableRound([1, 2, 3, 4])],
    });
    await app.choose('Lowest total');

    await app.press('Save');
    expect(screen.getByText(/result of the finished game changes/)).toBeOnTheScreen();
    await app.press('Apply to this game');

    expect(screen.getByTestId('winner-banner')).toHaveTextContent(/Anna/);
  });

  it('offers only a new game when a player joins a game with entries', async () => {
    const app = await renderSettings('points', { commands: [addTableRound([1, 2, 3, 4])] });

    await app.press('Add player', 'Save');
    expect(queryButton('Apply to this game')).toBeNull();
    await app.press('Start a new game');

    expect(listTotals()).toEqual([0, 0, 0, 0, 0]);
  });

  it('recalculates the game from the raw points for a new rounding mode', async () => {
    const app = await renderSettings('molotow', { commands: [addTableRound([44, 45, 31, 37])] });

    await app.choose('Rounded');
    await app.press('Save');

    expect(listLabels(/^Round 1, (Anna|Beat)/)).toEqual(['Round 1, Anna: 40', 'Round 1, Beat: 50']);
  });
});
