import type { AppDriver } from '../support/appDriver';
import {
  createBoardSceneFactory,
  EDGE,
  openAllGamesStatistics,
  SAMPLE,
  scrollToText,
} from './scene';

const createFridayScene = createBoardSceneFactory(SAMPLE, 'schieber', 'Friday');
const createLongNamesScene = createBoardSceneFactory(
  EDGE,
  'schieber',
  'Longest names, thirty letters!',
);
const createLargeTargetScene = createBoardSceneFactory(
  EDGE,
  'schieber',
  'Near 10000, tally over 100',
);
const createFinishedScene = createBoardSceneFactory(EDGE, 'schieber', 'Finished');
const createStammtischScene = createBoardSceneFactory(SAMPLE, 'coiffeur', 'Stammtisch');
const createLargeGridScene = createBoardSceneFactory(
  EDGE,
  'coiffeur',
  '13 rows, 3 teams, long names',
);

function createFaultScene(
  fault: string,
  name: string,
  runSteps: (app: AppDriver) => Promise<unknown>,
) {
  return createBoardSceneFactory(`${SAMPLE}&fault=${fault}`, 'schieber', 'Friday')(name, runSteps);
}

async function typeSchieberRound(app: AppDriver, points: number) {
  await app.pressButton('board.round');
  await app.typeNumber(points);
}

const SCHIEBER_SCENES = [
  createFridayScene('board'),
  createFridayScene('round', (app) => typeSchieberRound(app, 100)),
  createFridayScene('round-max', (app) => typeSchieberRound(app, 200)),
  createFaultScene('write', 'save-failed', async (app) => {
    await typeSchieberRound(app, 100);
    await app.pressButton('board.saveRound');
  }),
  createFaultScene('write', 'round-rotated', async (app) => {
    await typeSchieberRound(app, 100);
    await app.pressButton('schieber.rotateDialog');
  }),
  createFaultScene('read', 'load-failed', (app) => app.pressMenuItem('pastGames.title')),
  createFaultScene('stall', 'loading', (app) => app.pressMenuItem('pastGames.title')),
  createFridayScene('menu', (app) => app.pressButton('common.menu')),
  createFridayScene('dealer', (app) => app.pressTestId('dealer-name')),
  createFridayScene('undo', (app) =>
    app.page.getByText(app.t('board.undo'), { exact: true }).click(),
  ),
  createFridayScene('abandon', (app) => app.pressMenuItem('board.newGame')),
  createFridayScene('history', (app) => app.pressMenuItem('history.title')),
  createFridayScene('statistics', openAllGamesStatistics),
  createFridayScene('back-side', (app) => app.pressMenuItem('backSide.title')),
  createFridayScene('help', (app) => app.pressMenuItem('help.title')),
  createFridayScene('setup', (app) => app.pressMenuItem('settings.title')),
  createFridayScene('setup-impact', async (app) => {
    await app.pressMenuItem('settings.title');
    await app.choose('1000');
    await app.pressButton('common.save');
  }),
  createFridayScene('past-games', (app) => app.pressMenuItem('pastGames.title')),
  createFridayScene('past-game', async (app) => {
    await app.pressMenuItem('pastGames.title');
    await app.getCard(app.t('board.game', { number: 3 })).click();
  }),
  createFinishedScene('finished'),
  createFinishedScene('entry-after-win', (app) => app.pressTestId('add-points-0-20')),
  createBoardSceneFactory(EDGE, 'schieber', 'Both over target')('undecided'),
  createLongNamesScene('long-names'),
  createLongNamesScene('long-names-round', (app) => typeSchieberRound(app, 88)),
  createLargeTargetScene('past-games-empty', (app) => app.pressMenuItem('pastGames.title')),
  createLargeTargetScene('largest-target'),
  createLargeTargetScene('large-tally', (app) => app.pressMenuItem('backSide.title')),
];

const COIFFEUR_SCENES = [
  createStammtischScene('board'),
  createStammtischScene('cell', (app) => app.pressTestId('cell-1-0')),
  createStammtischScene('statistics', (app) => app.pressMenuItem('statistics.title')),
  createStammtischScene('statistics-all', async (app) => {
    await openAllGamesStatistics(app);
    await scrollToText(app, app.t('coiffeur.perType'));
  }),
  createLargeGridScene('13-rows'),
  createLargeGridScene('13-rows-statistics', (app) => app.pressMenuItem('statistics.title')),
  createLargeGridScene('13-rows-setup', async (app) => {
    await app.pressMenuItem('settings.title');
    await scrollToText(app, app.t('coiffeur.order'));
  }),
  createBoardSceneFactory(EDGE, 'coiffeur', 'Tie')('tie'),
];

export const TEAM_BOARD_SCENES = [...SCHIEBER_SCENES, ...COIFFEUR_SCENES];
