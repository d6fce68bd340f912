import { LONG_PLAYER_NAMES } from '../dev/sampleData/edgeProfiles';
import { expect, test } from './support/test';

const PORTRAIT = { width: 390, height: 844 };
const LANDSCAPE = { width: 844, height: 390 };
const SMALL_PHONE = { width: 360, height: 640 };
const ABOVE_KEYBOARD = { width: 360, height: 340 };

/** Below 1, because an element at a fractional position loses a part of a pixel. */
const FULLY_VISIBLE = { ratio: 0.99 };
const MINIMUM_FONT_SIZE = 12;

function getFontSize(locator) {
  return locator.evaluate((element) => parseFloat(getComputedStyle(element).fontSize));
}

test.beforeEach(({ app }) => app.launch());

test.describe('turning the device', () => {
  test('keeps the points typed in a dialog', async ({ app, page }) => {
    await app.openNewSetup('schieber', 'Friday');
    await app.saveSetup();
    await app.pressButton('board.round');
    await app.pressTestId('multiplier-2');
    await app.typeNumber(1);

    await page.setViewportSize(LANDSCAPE);
    await app.typeNumber(2);
    await page.setViewportSize(PORTRAIT);
    await app.typeNumber(0);

    await app.saveDialog('board.saveRound');
    await expect(app.totals).toHaveText(['240', '74']);
  });

  test('keeps the text typed in a dialog', async ({ app, page }) => {
    await app.openProfileList('schieber');
    await app.pressButton('profiles.create');
    await app.getControl('textbox', 'Profile name').fill('Fri');

    await page.setViewportSize(LANDSCAPE);
    await page.keyboard.type('day');

    await expect(app.getControl('textbox', 'Profile name')).toHaveValue('Friday');
  });

  test('keeps the values of the setup form', async ({ app, page }) => {
    await app.openNewSetup('schieber', 'Friday');
    await app.getSeatField(1).fill('Vreni');
    await app.enterCustomSetting('setup.target', 1234);

    await page.setViewportSize(LANDSCAPE);
    await app.saveSetup();

    await expect(app.dealerName).toHaveText('Vreni');
    await expect(page.getByText('1234 to go')).toHaveCount(2);
  });
});

for (const viewport of [SMALL_PHONE, ABOVE_KEYBOARD]) {
  test.describe(`eight names of 20 characters at ${viewport.width}x${viewport.height}`, () => {
    test.use({ viewport });

    test.beforeEach(async ({ app }) => {
      await app.openNewSetup('molotow', 'Ski week');
      for (const [index, name] of LONG_PLAYER_NAMES.entries()) {
        if (index >= 4) await app.pressButton('setup.addPlayer');
        await app.getSeatField(index + 1).fill(name);
      }
    });

    test('keeps the focused field and Save of the setup in the viewport', async ({ app }) => {
      await expect(app.getSeatField(8)).toBeInViewport(FULLY_VISIBLE);
      await expect(app.getButton('common.save')).toBeInViewport(FULLY_VISIBLE);
    });

    test('keeps Save of the round dialog in the viewport', async ({ app }) => {
      await app.saveSetup();

      await app.pressButton('board.round');

      await expect(app.getButton('board.saveRound')).toBeInViewport(FULLY_VISIBLE);
    });

    test('keeps every total legible in the viewport', async ({ app }) => {
      await app.saveSetup();

      await app.enterRound([10, 11, 12, 13, 14, 15, 16]);

      await expect(app.totals).toHaveText(['10', '11', '12', '13', '14', '15', '16', '66']);
      for (const total of await app.totals.all()) {
        await expect(total).toBeInViewport(FULLY_VISIBLE);
        await expect.poll(() => getFontSize(total)).toBeGreaterThanOrEqual(MINIMUM_FONT_SIZE);
      }
    });
  });
}
