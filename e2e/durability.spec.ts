import fc from 'fast-check';
import { createAppDriver } from './support/appDriver';
import { expect, test } from './support/test';

const CLOSE_COUNT = 50;
const SEED = 157;
const MAX_CLOSE_DELAY_MS = 50;
const PLAYER_COUNT = 4;

// dispatchEvent skips Playwright's stability checks, so taps arrive while earlier ones are saving.
function createSinglePointStep(columnIndex) {
  return {
    points: columnIndex === 0 ? [1, 0] : [0, 1],
    roundCount: 0,
    enter: (app) =>
      app
        .getButton('schieber.addPoints', { points: 1, name: `Team ${columnIndex + 1}` })
        .dispatchEvent('click'),
  };
}

const ROUND_STEP = {
  points: [80, 77],
  roundCount: 1,
  async enter(app) {
    await app.getButton('board.round').dispatchEvent('click');
    await app.page.getByTestId('key-8').dispatchEvent('click');
    await app.page.getByTestId('key-0').dispatchEvent('click');
    await app.getButton('board.saveRound').dispatchEvent('click');
  },
};

const SINGLE_POINT_STEPS = [0, 1].map(createSinglePointStep);

/** CLOSE_COUNT complete bursts stay below the target of 10000. */
const BURST = [...SINGLE_POINT_STEPS, ROUND_STEP, ...SINGLE_POINT_STEPS, ROUND_STEP];

/** The page closes `closeDelayMs` after all but `pendingStepCount` of the entered steps are shown. */
const INTERRUPTIONS = fc.sample(
  fc.record({
    stepCount: fc.integer({ min: 2, max: BURST.length }),
    pendingStepCount: fc.integer({ min: 0, max: 2 }),
    closeDelayMs: fc.nat(MAX_CLOSE_DELAY_MS),
  }),
  { seed: SEED, numRuns: CLOSE_COUNT, unbiased: true },
);

/** Reads the totals and the dealer in one call, so that all belong to the same render. */
async function readBoardState(app) {
  const [dealerName, ...totals] = await app.dealerName.or(app.totals).allTextContents();
  return { totals: totals.map(Number), dealerNumber: Number(dealerName.replace('Player ', '')) };
}

/** Returns `initialState` followed by the state after each of `steps`. */
function listStates(initialState, steps) {
  const states = [initialState];
  for (const { points, roundCount } of steps) {
    const { totals, dealerNumber } = states.at(-1);
    states.push({
      totals: totals.map((total, columnIndex) => total + points[columnIndex]),
      dealerNumber: ((dealerNumber - 1 + roundCount) % PLAYER_COUNT) + 1,
    });
  }
  return states;
}

/** Totals only grow during a burst, so they order its states. */
function hasReached(state, earlierState) {
  return state.totals.every((total, columnIndex) => total >= earlierState.totals[columnIndex]);
}

async function waitUntilShown(app, state) {
  await expect
    .poll(async () => hasReached(await readBoardState(app), state), { intervals: [5] })
    .toBe(true);
}

async function reopenBoard(context) {
  const app = createAppDriver(await context.newPage());
  await app.launch();
  await app.continueGame();
  return app;
}

test(`keeps every shown entry, and only whole entries, over ${CLOSE_COUNT} page closes`, async ({
  app: firstApp,
  context,
}) => {
  test.slow();
  let app = firstApp;
  await app.launch();
  await app.openNewSetup('schieber', 'Friday');
  await app.enterCustomSetting('setup.target', 10000);
  await app.saveSetup();

  for (const [index, { stepCount, pendingStepCount, closeDelayMs }] of INTERRUPTIONS.entries()) {
    const steps = BURST.slice(0, stepCount);
    const states = listStates(await readBoardState(app), steps);

    for (const step of steps) await step.enter(app);
    await waitUntilShown(app, states[stepCount - pendingStepCount]);
    await app.page.waitForTimeout(closeDelayMs);
    const shownState = await readBoardState(app);
    await app.page.close();
    app = await reopenBoard(context);

    const statesSinceShown = states.filter((state) => hasReached(state, shownState));
    expect(statesSinceShown, `state after close ${index + 1}`).toContainEqual(
      await readBoardState(app),
    );
  }
});
