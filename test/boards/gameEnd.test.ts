import { screen } from '@testing-library/react-native';
import { finishGame } from '../../src/domain/gameCommands';
import { addQuickPoints } from '../../src/domain/rules/schieber';
import { addTableRound } from '../../src/domain/rules/table';
import { addRound, TWO_PLAYERS } from '../domain/helpers';
import {
  getDealerName,
  getDialogTitle,
  listAnnouncements,
  listNumbers,
  listTotals,
  queryButton,
} from '../support/queries';
import { renderBoard } from '../support/renderApp';

const createSchieberOptions = (...commands) => ({ settings: { target: 500 }, commands });
/** 514 : 0 */
const WON_GAME = createSchieberOptions(addRound(0, 'match', 2));
/** 560 : 539 */
const UNDECIDED_GAME = createSchieberOptions(addRound(0, 80, 7));

const queryBanner = () => screen.queryByTestId('winner-banner');

async function listStrokes(app) {
  await app.pressMenuItem('Back side');
  return listNumbers('strokes');
}

describe('reaching the target', () => {
  it('has no winner at 599 of 600 and a winner after +1', async () => {
    const app = await renderBoard('schieber', {
      settings: { target: 600 },
      commands: [addRound(0, 'match', 2), addRound(0, 85)],
    });
    expect(listTotals()).toEqual([599, 72]);
    expect(queryBanner()).toBeNull();

    await app.press('Add 1 for Bären');

    expect(queryBanner()).toHaveTextContent(/Bären/);
  });

  it('gives one stroke for two quick taps on +100 across the target', async () => {
    const app = await renderBoard('schieber', createSchieberOptions(addRound(0, 150, 3)));

    await app.pressTwice('Add 100 for Bären');
    expect(getDialogTitle()).toBe('Start a new game?');
    await app.press('Cancel');

    expect(listTotals()).toEqual([550, 21]);
    expect(await listStrokes(app)).toEqual([1, 0]);
  });

  it('announces the winning entry together with the winner', async () => {
    const app = await renderBoard('schieber', createSchieberOptions(addRound(0, 150, 3)));

    await app.press('Add 50 for Bären');

    expect(listAnnouncements()).toEqual(['Saved: Meld · Bären +50. Winner: Bären']);
  });

  it('takes back the win and its stroke when the winning entry is undone', async () => {
    const app = await renderBoard('schieber', WON_GAME);

    await app.undoLastEntry();

    expect(queryBanner()).toBeNull();
    expect(await listStrokes(app)).toEqual([0, 0]);
  });

  it('shares the result from the banner as plain text', async () => {
    const app = await renderBoard('schieber', WON_GAME);

    await app.press('Share result');

    expect(app.services.shareText.mock.calls[0][0]).toMatch(
      /^Friday · Schieber\nGame 1 · 1\d Jan 2025\nBären: 514\nLöwen: 0\nWinner: Bären$/,
    );
  });

  it('shows a toast when sharing fails', async () => {
    const app = await renderBoard('schieber', WON_GAME);
    app.services.shareText.mockRejectedValueOnce(new Error('share sheet unavailable'));

    await app.press('Share result');

    expect(screen.getByText('Could not share – try again')).toBeOnTheScreen();
  });
});

describe('both teams at the target', () => {
  it('asks who was first and awards nothing, also after a restart', async () => {
    const app = await renderBoard('schieber', createSchieberOptions());
    await app.press('Round');
    await app.typeNumber(80);
    await app.choose('7×');
    await app.press('Save round');
    expect(screen.getByText('Who got there first?')).toBeOnTheScreen();

    await app.restartOnBoard();

    expect(screen.getByText('Who got there first?')).toBeOnTheScreen();
    expect(await listStrokes(app)).toEqual([0, 0]);
  });

  it('awards the win to the chosen team although its total is lower', async () => {
    const app = await renderBoard('schieber', UNDECIDED_GAME);

    await app.press('Löwen');

    expect(queryBanner()).toHaveTextContent(/Löwen/);
    expect(await listStrokes(app)).toEqual([0, 1]);
  });

  it('asks the question instead of writing a further entry', async () => {
    const app = await renderBoard('schieber', UNDECIDED_GAME);

    await app.press('Add 20 for Bären');
    expect(getDialogTitle()).toBe('Who got there first?');
    await app.press('Bären');

    expect(listTotals()).toEqual([560, 539]);
  });
});

describe('an entry on a finished game', () => {
  it('goes into a new game when confirmed', async () => {
    const app = await renderBoard('schieber', WON_GAME);

    await app.press('Add 20 for Löwen', 'New game');

    expect(screen.getByText('Game 2 · round 1')).toBeOnTheScreen();
    expect(listTotals()).toEqual([0, 20]);
  });

  it('changes nothing when cancelled', async () => {
    const app = await renderBoard('schieber', WON_GAME);

    await app.press('Add 20 for Löwen', 'Cancel');

    expect(queryBanner()).toBeOnTheScreen();
    expect(listTotals()).toEqual([514, 0]);
  });

  it('continues with the round dialog when confirmed', async () => {
    const app = await renderBoard('schieber', WON_GAME);

    await app.press('Round', 'New game', 'Match', 'Save round');

    expect(listTotals()).toEqual([257, 0]);
  });
});

describe('new game', () => {
  it('starts from the banner and continues the dealer rotation', async () => {
    const app = await renderBoard('schieber', WON_GAME);

    await app.press('New game');

    expect(listTotals()).toEqual([0, 0]);
    expect(getDealerName()).toBe('Beat');
  });

  it('keeps an unfinished game as abandoned after a confirmation', async () => {
    const app = await renderBoard('schieber', { commands: [addQuickPoints(0, 50)] });

    await app.pressMenuItem('New game');
    expect(getDialogTitle()).toBe('Start a new game?');
    await app.press('New game');
    await app.pressMenuItem('Past games');

    expect(screen.getByText('Abandoned')).toBeOnTheScreen();
  });

  it('reuses a game without entries and does not ask', async () => {
    const app = await renderBoard('schieber');

    await app.pressMenuItem('New game');

    expect(screen.getByText('Game 1 · round 1')).toBeOnTheScreen();
  });
});

describe('finish and resume', () => {
  it('shares the win between equal best totals', async () => {
    const app = await renderBoard('molotow', { commands: [addTableRound([20, 20, 60, 57])] });

    await app.pressMenuItem('Finish game');

    expect(queryBanner()).toHaveTextContent(/Tie.*Anna · Beat/);
  });

  it('takes back the win and its stroke on "Resume game"', async () => {
    const app = await renderBoard('points', {
      playerNames: TWO_PLAYERS,
      commands: [addTableRound([5, 3]), finishGame],
    });

    await app.pressMenuItem('Resume game');

    expect(queryBanner()).toBeNull();
    expect(await listStrokes(app)).toEqual([0, 0]);
  });

  it('offers no "Finish game" on a board with an end condition', async () => {
    const app = await renderBoard('points', {
      settings: { rounds: 8 },
      commands: [addTableRound([1, 2, 3, 4])],
    });

    await app.press('Menu');

    expect(getDialogTitle()).toBe('Friday');
    expect(queryButton('Finish game')).toBeNull();
  });
});
