import { startNewGame } from '../../src/domain/gameCommands';
import { setCell } from '../../src/domain/rules/coiffeur';
import { addTableRound } from '../../src/domain/rules/table';
import { calculateStatistics } from '../../src/domain/statistics';
import { createBoardFixture, runCommands } from '../support/fixtures';
import { addRound, changeSettings, changeSetup } from './helpers';

const listParticipants = (statistics) => [...statistics.participantsById.values()];

/** Returns two games of one profile, newest first. */
function createTwoGames(boardType, olderCommands, newerCommands) {
  const olderGame = createBoardFixture(boardType, { commands: olderCommands });
  return [runCommands(olderGame, [startNewGame, ...newerCommands]), olderGame];
}

it('adds a page of games to the initial statistics', () => {
  const [newerGame, olderGame] = createTwoGames(
    'schieber',
    [addRound(0, 100, 2)],
    [addRound(0, 60, 2)],
  );
  const firstPage = calculateStatistics([newerGame], 'schieber');

  const statistics = calculateStatistics([olderGame], 'schieber', firstPage);

  expect(statistics.roundCountsByMultiplier).toEqual([0, 2, 0, 0, 0, 0, 0]);
  expect(listParticipants(statistics)[0]).toMatchObject({
    dealCount: 2,
    rawPointsSum: 160,
    bestDealValue: 200,
  });
});

it('returns the same statistics for two pages as for one', () => {
  const games = createTwoGames(
    'coiffeur',
    [setCell('roses', 0, 'match')],
    [setCell('roses', 0, 50)],
  );
  const firstPage = calculateStatistics([games[0]], 'coiffeur');

  const statistics = calculateStatistics([games[1]], 'coiffeur', firstPage);

  expect(statistics).toEqual(calculateStatistics(games, 'coiffeur'));
});

it('does not mutate the initial statistics', () => {
  const games = createTwoGames(
    'coiffeur',
    [setCell('roses', 0, 'match')],
    [setCell('roses', 0, 50)],
  );
  const firstPage = calculateStatistics([games[0]], 'coiffeur');

  calculateStatistics([games[1]], 'coiffeur', firstPage);

  expect(firstPage).toEqual(calculateStatistics([games[0]], 'coiffeur'));
});

it('uses the newest name of a renamed player and includes removed players', () => {
  const changePlayers = changeSetup(({ players }) => ({
    players: [{ ...players[0], name: 'Anni' }, players[3]],
  }));
  const games = createTwoGames('points', [addTableRound([1, 2, 3, 4])], [changePlayers]);

  const statistics = calculateStatistics(games, 'points');

  expect(listParticipants(statistics).map(({ column }) => column.name)).toEqual([
    'Anni',
    'Vreni',
    'Beat',
    'Reto',
  ]);
});

it('selects the best deal of all games by the rule of the newest game', () => {
  const games = createTwoGames(
    'points',
    [addTableRound([90, 0, 0, 0])],
    [changeSettings({ isLowestBest: true }), addTableRound([10, 0, 0, 0])],
  );

  const statistics = calculateStatistics(games, 'points');

  expect(listParticipants(statistics)[0].bestDealValue).toBe(10);
});
