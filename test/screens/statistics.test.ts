import { screen } from '@testing-library/react-native';
import { BOARD_TYPES } from '../../src/domain/entities';
import { finishGame, startNewGame } from '../../src/domain/gameCommands';
import { setCell } from '../../src/domain/rules/coiffeur';
import { addMeld } from '../../src/domain/rules/molotow';
import { addQuickPoints } from '../../src/domain/rules/schieber';
import { addTableRound } from '../../src/domain/rules/table';
import { addRound, fillColumn, playRound, TWO_PLAYERS, undoAt } from '../domain/helpers';
import { getVisibleText, listLabels } from '../support/queries';
import { renderBoard } from '../support/renderApp';

async function renderStatistics(boardType, commands = [], settings = {}) {
  const app = await renderBoard(boardType, { playerNames: TWO_PLAYERS, commands, settings });
  await app.pressMenuItem('Statistics');
  return app;
}

it.each(BOARD_TYPES)('shows the empty state in both scopes on %s', async (boardType) => {
  const app = await renderStatistics(boardType);
  expect(screen.getByText('No rounds yet')).toBeOnTheScreen();

  await app.choose('All games');

  expect(screen.getByText('No rounds yet')).toBeOnTheScreen();
});

describe('Schieber', () => {
  it('shows the six items without undone entries', async () => {
    await renderStatistics('schieber', [
      addQuickPoints(1, 50),
      addRound(0, 100, 3),
      addRound(0, 'match'),
      addRound(1, 'match', 2),
      undoAt(-1),
    ]);

    expect(listLabels(/: /)).toEqual([
      'Games won: Bären 0, Löwen 0',
      'Average per round: Bären 178.5, Löwen 28.5',
      'Matches: Bären 1, Löwen 0',
      'Melds: Bären 0, Löwen 50',
      'Totals after 2 rounds: Bären 557, Löwen 221',
      'Multipliers: 1× 1, 2× 0, 3× 1, 4× 0, 5× 0, 6× 0, 7× 0',
    ]);
  });

  it('counts no round and no match for +100 before the first round', async () => {
    await renderStatistics('schieber', [addQuickPoints(0, 100)]);

    expect(screen.getByText('No rounds yet')).toBeOnTheScreen();
  });

  it('includes earlier games only under "All games"', async () => {
    const commands = [addRound(0, 'match', 2), startNewGame, addRound(1, 100)];
    const app = await renderStatistics('schieber', commands, { target: 500 });
    expect(listLabels(/^Games won/)).toEqual(['Games won: Bären 0, Löwen 0']);

    await app.choose('All games');

    expect(listLabels(/^Games won/)).toEqual(['Games won: Bären 1, Löwen 0']);
  });
});

describe('Coiffeur', () => {
  const fillRows = (points, rivalPoints) => [
    ...fillColumn(0, Array(7).fill(points)),
    ...fillColumn(1, Array(7).fill(rivalPoints)),
  ];

  it('shows what each team and the leader still need', async () => {
    await renderStatistics('coiffeur', fillRows(100, 50));

    expect(getVisibleText()).toContain(
      'Bären | 2800 | Still reachable | 2056 | Maximum | 4856 | Needed to be uncatchable | 657 | ' +
        'That takes 83 card points in the last open row.',
    );
    expect(screen.getByText(/^Out of reach alone/)).toBeOnTheScreen();
    expect(
      screen.getByText('Bären: 657 more points, and Löwen can no longer catch up.'),
    ).toBeOnTheScreen();
  });

  it('says that a team can no longer win', async () => {
    await renderStatistics('coiffeur', fillRows(100, 10));

    expect(screen.getByText('Nobody can catch up any more.')).toBeOnTheScreen();
    expect(screen.getByText('Can no longer win.')).toBeOnTheScreen();
  });

  it('shows the average points and the matches per type over all games', async () => {
    const app = await renderStatistics('coiffeur', [
      setCell('roses', 0, 'match'),
      startNewGame,
      setCell('roses', 0, 43),
    ]);

    await app.choose('All games');

    expect(getVisibleText()).toContain('Roses | 150 | 1 match | –');
  });
});

it('shows the Molotow average without melds, and the melds', async () => {
  await renderStatistics('molotow', [
    addTableRound([57, 100]),
    addTableRound([60, 97]),
    addMeld(0, 50),
  ]);

  expect(getVisibleText()).toContain('Average per round | Anna | 58.5 | Beat | 98.5');
  expect(getVisibleText()).toContain('Melds | Anna | 1 meld | 50 | Beat | 0 melds | 0');
});

it('shows the Differenzler penalty, exact hits and tendency', async () => {
  await renderStatistics('differenzler', [
    ...playRound([40, 110], [55, 102]),
    ...playRound([57, 102], [57, 100]),
  ]);

  expect(getVisibleText()).toContain(
    'Average penalty | Anna | 7.5 | Beat | 5 | Exact hits | Anna | 1 | Beat | 0 | ' +
      'Announces on average | Anna | too low | 7.5 | Beat | too high | 5',
  );
});

it('shows the Points wins, average and best round', async () => {
  await renderStatistics('points', [addTableRound([10, -5]), addTableRound([30, 2]), finishGame]);

  expect(getVisibleText()).toContain('Games won | Anna | 1 | Beat | 0');
  expect(getVisibleText()).toContain(
    'Average per round | Anna | 20 | Beat | −1.5 | Best round | Anna | 30 | Beat | 2',
  );
});
