import { ALL_SCENES, showScene } from './scenes/allScenes';
import { findAxeViolations, findSmallControls } from './support/audits';
import { presetAppSettings } from './support/presentation';
import { expect, test } from './support/test';

const MINIMUM_CONTROL_SIZE = 44;
const SCENE_TIMEOUT_MS = 20_000;

test.use({ viewport: { width: 360, height: 640 } });

// The scenes of a theme share one test, because each browser context seeds the sample data anew.
for (const theme of ['light', 'dark']) {
  test(`every scene passes axe-core and has 44 px controls in the ${theme} theme`, async ({
    app,
    page,
  }) => {
    test.setTimeout(ALL_SCENES.length * SCENE_TIMEOUT_MS);
    await presetAppSettings(page, { theme });

    for (const scene of ALL_SCENES) {
      await test.step(scene.name, async () => {
        await showScene(app, scene);

        const axeViolations = await findAxeViolations(page);
        const smallControls = await findSmallControls(page, MINIMUM_CONTROL_SIZE);
        expect.soft(axeViolations, `axe-core violations in ${scene.name}`).toEqual([]);
        expect.soft(smallControls, `small controls in ${scene.name}`).toEqual([]);
      });
    }
  });
}
