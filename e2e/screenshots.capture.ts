import { test } from '@playwright/test';
import { ALL_SCENES, showScene } from './scenes/allScenes';
import { createAppDriver } from './support/appDriver';
import { presetAppSettings, scaleText } from './support/presentation';

const VIEWPORTS = {
  small: { width: 360, height: 640 },
  phone: { width: 390, height: 844 },
  landscape: { width: 844, height: 390 },
  tablet: { width: 820, height: 1180 },
  tabletLandscape: { width: 1180, height: 820 },
};

/** Every viewport, theme and language appears at least once; the tightest layouts most often. */
const VARIANTS = [
  { viewport: 'phone', theme: 'light', language: 'en' },
  { viewport: 'phone', theme: 'dark', language: 'de' },
  { viewport: 'small', theme: 'light', language: 'de' },
  { viewport: 'small', theme: 'dark', language: 'fr' },
  { viewport: 'small', theme: 'light', language: 'it' },
  { viewport: 'small', theme: 'light', language: 'de', fontScale: 1.3 },
  { viewport: 'landscape', theme: 'light', language: 'fr' },
  { viewport: 'tablet', theme: 'light', language: 'de' },
  { viewport: 'tabletLandscape', theme: 'dark', language: 'en' },
] as const;

const scenePattern = new RegExp(process.env.SCENE ?? '');

for (const variant of VARIANTS) {
  const { viewport, theme, language } = variant;
  const variantName = Object.values(variant).join('-');

  test(variantName, async ({ page }) => {
    await page.setViewportSize(VIEWPORTS[viewport]);
    await presetAppSettings(page, { theme, language });
    const app = createAppDriver(page, language);
    for (const scene of ALL_SCENES.filter(({ name }) => scenePattern.test(name))) {
      await test.step(scene.name, async () => {
        await showScene(app, scene);
        if ('fontScale' in variant) await scaleText(page, variant.fontScale);
        await page.screenshot({ path: `screenshots/${variantName}/${scene.name}.png` });
      });
    }
  });
}
