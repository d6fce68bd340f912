import type { AppDriver } from '../support/appDriver';
import {
  createBoardSceneFactory,
  EDGE,
  openAllGamesStatistics,
  SAMPLE,
  scrollToText,
} from './scene';

const createSkiWeekScene = createBoardSceneFactory(SAMPLE, 'molotow', 'Ski week');
const createEightPlayersScene = createBoardSceneFactory(EDGE, 'molotow', '8 players, long names');
const createDonnschtigScene = createBoardSceneFactory(SAMPLE, 'differenzler', 'Donnschtig');
const createAnnouncingScene = createBoardSceneFactory(EDGE, 'differenzler', 'Mid-announcement');
const createSamschtigScene = createBoardSceneFactory(SAMPLE, 'points', 'Samschtig');
const createNegativeScene = createBoardSceneFactory(EDGE, 'points', '8 players, negative values');

async function typeTableRound(app: AppDriver, values: number[]) {
  await app.pressButton('board.round');
  await app.typeRound(values);
}

async function openMeldDialog(app: AppDriver) {
  await app.pressButton('board.meld');
  await app.page.getByRole('dialog').getByRole('radio').nth(1).click();
}

export const TABLE_BOARD_SCENES = [
  createSkiWeekScene('board'),
  createSkiWeekScene('round', (app) => typeTableRound(app, [40, 50, 30])),
  createSkiWeekScene('round-exceeded', (app) => typeTableRound(app, [140, 50])),
  createSkiWeekScene('meld', openMeldDialog),
  createSkiWeekScene('edit', async (app) => {
    await app.pressTestId('cell-5-1');
    await app.typeNumber(60);
  }),
  createSkiWeekScene('statistics', openAllGamesStatistics),
  createSkiWeekScene('back-side', (app) => app.pressMenuItem('backSide.title')),
  createEightPlayersScene('8-players'),
  createEightPlayersScene('8-players-round', (app) => typeTableRound(app, [12, 100])),
  createEightPlayersScene('8-players-meld', openMeldDialog),
  createEightPlayersScene('8-players-setup', (app) => app.pressMenuItem('settings.title')),
  createEightPlayersScene('8-players-chart', async (app) => {
    await app.pressMenuItem('statistics.title');
    await scrollToText(app, app.t('statistics.scoreOverTime'));
  }),
  createBoardSceneFactory(EDGE, 'molotow', '2 players')('2-players'),
  createBoardSceneFactory(EDGE, 'molotow', 'Flagged round')('flagged'),
  createBoardSceneFactory(EDGE, 'molotow', 'Tie')('tie'),
  createBoardSceneFactory(EDGE, 'molotow', '500 rounds')('500-rounds'),
  createDonnschtigScene('board'),
  createDonnschtigScene('results', async (app) => {
    await app.pressButton('differenzler.enterResults');
    await app.typeRound([40, 50, 30, 47]);
  }),
  createDonnschtigScene('history', (app) => app.pressMenuItem('history.title')),
  createDonnschtigScene('statistics', async (app) => {
    await openAllGamesStatistics(app);
    await scrollToText(app, app.t('differenzler.averagePenalty'));
  }),
  createAnnouncingScene('announcing'),
  createAnnouncingScene('announce', async (app) => {
    await app.pressButton('differenzler.announce');
    await app.typeNumber(45);
  }),
  createBoardSceneFactory(EDGE, 'differenzler', 'Open announcements')('open'),
  createBoardSceneFactory(EDGE, 'differenzler', '8 players, long names')('8-players'),
  createBoardSceneFactory(EDGE, 'differenzler', 'Finished')('finished'),
  createSamschtigScene('board'),
  createSamschtigScene('statistics', openAllGamesStatistics),
  createNegativeScene('8-players'),
  createNegativeScene('8-players-round', async (app) => {
    await typeTableRound(app, [12, 1250]);
    await app.pressButton('keypad.sign');
  }),
];
