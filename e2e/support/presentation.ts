import type { Page } from '@playwright/test';

/** Stores the app settings before each launch, under the key that AsyncStorage uses. */
export async function presetAppSettings(
  page: Page,
  settings: { language?: string; theme?: string },
) {
  await page.addInitScript(
    (json) => localStorage.setItem('appSettings', json),
    JSON.stringify(settings),
  );
}

/** Imitates the system font scale, which react-native-web lacks. Fitted numbers and icons keep their size. */
export async function scaleText(page: Page, fontScale: number) {
  await page.evaluate((scale) => {
    const measurements = [...document.querySelectorAll<HTMLElement>('[dir="auto"], input, span')]
      .map((element) => ({ element, style: getComputedStyle(element) }))
      .filter(({ style }) => /Inter_[467]00/.test(style.fontFamily))
      .map(({ element, style }) => ({
        element,
        fontSize: parseFloat(style.fontSize),
        lineHeight: parseFloat(style.lineHeight),
      }));
    for (const { element, fontSize, lineHeight } of measurements) {
      element.style.fontSize = `${fontSize * scale}px`;
      if (lineHeight) element.style.lineHeight = `${lineHeight * scale}px`;
    }
  }, fontScale);
  await page.waitForTimeout(200);
}
