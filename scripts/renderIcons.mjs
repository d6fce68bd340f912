import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { CHROMIUM_LAUNCH_OPTIONS } from './chromium.mjs';

const HIDE_BACKGROUND = '#background { display: none }';
// A launcher's mask always keeps the central 66 dp of an adaptive icon's 108 dp.
const FIT_SAFE_ZONE = '#strokes { scale: 0.66; transform-origin: center }';

const STYLE_BY_FILE_NAME = {
  'icon.png': '',
  'splash-icon.png': HIDE_BACKGROUND,
  'android-icon-background.png': '#strokes { display: none }',
  'android-icon-foreground.png': `${HIDE_BACKGROUND} ${FIT_SAFE_ZONE}`,
  'android-icon-monochrome.png': `${HIDE_BACKGROUND} ${FIT_SAFE_ZONE} #strokes { filter: none }`,
};

const svg = readFileSync('assets/icon.svg', 'utf8');
const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
for (const [fileName, style] of Object.entries(STYLE_BY_FILE_NAME)) {
  await page.setContent(`<style>body { margin: 0 } ${style}</style>${svg}`);
  await page.screenshot({ path: `assets/${fileName}`, omitBackground: true });
}
await browser.close();
