import type { BoardType } from '../../src/domain/entities';
import type { AppDriver } from '../support/appDriver';

type Steps = (app: AppDriver) => Promise<unknown>;

/** A state of the app that is reached from launch without changing any score. */
export interface Scene {
  name: string;
  query: string;
  runSteps: Steps;
}

export const EMPTY = '';
export const SAMPLE = 'sample';
export const EDGE = 'sample=edge';

export function createScene(
  name: string,
  query: string,
  runSteps: Steps = async () => undefined,
): Scene {
  return { name, query, runSteps };
}

/** Returns a function that creates scenes which start on the given profile's board. */
export function createBoardSceneFactory(query: string, boardType: BoardType, profileName: string) {
  return (name: string, runSteps?: Steps) =>
    createScene(`${boardType}-${name}`, query, async (app) => {
      await app.openBoard(boardType, profileName);
      await runSteps?.(app);
    });
}

export async function openAllGamesStatistics(app: AppDriver) {
  await app.pressMenuItem('statistics.title');
  await app.choose(app.t('statistics.allGames'));
  await app.page.getByText(app.t('statistics.gamesWon')).waitFor();
}

export async function scrollToText(app: AppDriver, text: string) {
  await app.page
    .getByText(text, { exact: true })
    .last()
    .evaluate((element) => element.scrollIntoView());
}
