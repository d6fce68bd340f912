import type { AppDriver } from '../support/appDriver';
import type { Scene } from './scene';
import { SHARED_SCENES } from './sharedScenes';
import { TABLE_BOARD_SCENES } from './tableBoardScenes';
import { TEAM_BOARD_SCENES } from './teamBoardScenes';

/** Lets the last write and the measured layouts render. */
const SETTLE_TIME_MS = 350;

export const ALL_SCENES = [...SHARED_SCENES, ...TEAM_BOARD_SCENES, ...TABLE_BOARD_SCENES];

export async function showScene(app: AppDriver, { query, runSteps }: Scene) {
  await app.page.emulateMedia({ reducedMotion: 'reduce' });
  await app.launch(query);
  await runSteps(app);
  await app.page.waitForTimeout(SETTLE_TIME_MS);
}
