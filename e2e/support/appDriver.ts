import type { Page } from '@playwright/test';
import type { BoardType } from '../../src/domain/entities';
import {
  createTranslator,
  type Language,
  type TranslationKey,
} from '../../src/translations/translator';

const LAUNCH_TIMEOUT_MS = 120_000;

/** Operates the preview by role and label, in any language. */
export function createAppDriver(page: Page, language: Language = 'en') {
  const { t } = createTranslator(language);
  const getControl = (role, name: string) => page.getByRole(role, { name, exact: true });
  /** The topmost dialog, or the page when none is open. */
  const getScope = async () =>
    (await page.getByRole('dialog').count()) > 0 ? page.getByRole('dialog') : page;

  const driver = {
    page,
    t,
    totals: page.getByTestId(/^total-\d$/),
    dealerName: page.getByTestId('dealer-name'),
    winnerBanner: page.getByTestId('winner-banner'),
    getControl,
    getSeatField: (number: number) => getControl('textbox', t('setup.playerName', { number })),
    getButton: (key: TranslationKey, values?) => getControl('button', t(key, values)),
    getCard: (title: string) =>
      page.getByRole('button', { name: new RegExp(`^${title.replace(/[()]/g, '\\$&')}, `) }),

    /** `query` selects the database: '' is the one without sample data. */
    async launch(query = '') {
      await page.goto(`/?${query}`);
      await page.getByRole('heading').nth(0).waitFor({ timeout: LAUNCH_TIMEOUT_MS });
    },
    async pressButton(key: TranslationKey, values?) {
      await driver.getButton(key, values).click();
    },
    async pressTestId(testId: string) {
      await (await getScope()).getByTestId(testId).click();
    },
    async choose(label: string, groupLabel?: string) {
      const scope = groupLabel ? getControl('radiogroup', groupLabel) : page;
      await scope.getByRole('radio', { name: label, exact: true }).click();
    },
    async typeNumber(value: number) {
      for (const digit of String(value)) await page.getByTestId(`key-${digit}`).click();
    },
    /** Types `values` into consecutive fields of the round form. */
    async typeRound(values: number[]) {
      for (const [index, value] of values.entries()) {
        if (index > 0) await driver.pressButton('keypad.next');
        await driver.typeNumber(value);
      }
    },
    /** Presses a dialog's save button and waits until the dialog has closed. */
    async saveDialog(key: TranslationKey = 'common.save') {
      await driver.pressButton(key);
      await page.getByRole('dialog').waitFor({ state: 'detached' });
    },
    /** Enters a round through the "Round" button. Schieber takes the first team's points only. */
    async enterRound(values: number[]) {
      await driver.pressButton('board.round');
      await driver.typeRound(values);
      await driver.saveDialog('board.saveRound');
    },
    async enterCustomSetting(labelKey: TranslationKey, value: number) {
      const label = t(labelKey);
      await driver.choose(t('common.other'), label);
      await getControl('textbox', t('setup.customValue', { label })).fill(String(value));
    },
    async saveSetup() {
      await driver.pressButton('common.save');
      await driver.dealerName.waitFor();
    },
    /** Opens the board that was used last, from Home. */
    async continueGame() {
      await driver.getCard(t('home.continue')).click();
      await driver.dealerName.waitFor();
    },
    async openProfileList(boardType: BoardType) {
      await driver.pressButton(`boards.${boardType}.name`);
      await driver.getButton('profiles.create').waitFor();
    },
    async openBoard(boardType: BoardType, profileName: string) {
      await driver.openProfileList(boardType);
      await driver.getCard(profileName).click();
      await driver.dealerName.waitFor();
    },
    async openNewSetup(boardType: BoardType, profileName?: string) {
      await driver.openProfileList(boardType);
      await driver.pressButton('profiles.create');
      if (profileName) await getControl('textbox', t('profiles.name')).fill(profileName);
      await driver.pressButton('profiles.next');
      await driver.getButton('common.save').waitFor();
    },
    async pressMenuItem(key: TranslationKey) {
      await driver.pressButton('common.menu');
      await driver.pressButton(key);
    },
  };
  return driver;
}

export type AppDriver = ReturnType<typeof createAppDriver>;
