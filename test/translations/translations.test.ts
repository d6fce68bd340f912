import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { de } from '../../src/translations/de';
import { en } from '../../src/translations/en';
import { fr } from '../../src/translations/fr';
import { it as italian } from '../../src/translations/it';
import { createTranslator, selectLanguage } from '../../src/translations/translator';

/** Returns a [key path, text] pair for every text. */
function listTexts(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listTexts(value, `${prefix}${key}.`),
  );
}

const listPlaceholders = (translations) =>
  Object.fromEntries(
    listTexts(translations).map(([key, text]) => [key, new Set(text.match(/%\{\w+\}/g))]),
  );

/** Double quotes are replaced, so that keys in JSX attributes read like string literals. */
function readSourceText() {
  const directory = join(__dirname, '../../src');
  return readdirSync(directory, { recursive: true })
    .filter((path) => /\.tsx?$/.test(path))
    .map((path) => readFileSync(join(directory, path), 'utf8'))
    .join('\n')
    .replaceAll('"', "'");
}

describe('texts', () => {
  it.each([
    ['de', de],
    ['fr', fr],
    ['it', italian],
  ])('has the keys and placeholders of English in %s', (_, translations) => {
    expect(listPlaceholders(translations)).toEqual(listPlaceholders(en));
  });

  it('uses the Swiss spelling without ß in German', () => {
    expect(listTexts(de).filter(([, text]) => text.includes('ß'))).toEqual([]);
  });

  it('has no key that the source does not reference', () => {
    const sourceText = readSourceText();
    const templatePatterns = sourceText
      .match(/`\w+\.[\w.]*\$\{[\w.]+\}[\w.]*`/g)
      .map((template) => new RegExp(`^${template.slice(1, -1).replace(/\$\{.+\}/, '\\w+')}$`));
    const isReferenced = (key) =>
      sourceText.includes(`'${key}'`) || templatePatterns.some((pattern) => pattern.test(key));

    const unusedKeys = listTexts(en)
      .map(([key]) => key)
      .filter((key) => !isReferenced(key) && !isReferenced(key.replace(/\.(one|other)$/, '')));

    expect(unusedKeys).toEqual([]);
  });

  it.each([
    ['en', ['0 profiles', '1 profile', '2 profiles']],
    ['de', ['0 Profile', '1 Profil', '2 Profile']],
    ['fr', ['0 profil', '1 profil', '2 profils']],
    ['it', ['0 profili', '1 profilo', '2 profili']],
  ])('selects the plural forms of %s', (language, expectedTexts) => {
    const { t } = createTranslator(language);

    expect([0, 1, 2].map((count) => t('home.profileCount', { count }))).toEqual(expectedTexts);
  });
});

describe('formats', () => {
  beforeAll(() => jest.useFakeTimers({ now: new Date(2025, 11, 31, 12) }));

  it.each([
    ['en', new Date(2025, 11, 31, 9, 5), 'Today, 09:05'],
    ['en', new Date(2025, 11, 30, 23, 59), 'Yesterday, 23:59'],
    ['en', new Date(2024, 11, 26), '26 Dec 2024'],
    ['en', new Date(2025, 11, 26, 21, 14), '26 Dec, 21:14'],
    ['de', new Date(2025, 11, 26, 21, 14), '26. Dez., 21:14'],
    ['fr', new Date(2025, 11, 26, 21, 14), '26 déc., 21:14'],
    ['it', new Date(2025, 11, 26, 21, 14), '26 dic, 21:14'],
  ])('formats a date in %s (case %#)', (language, date, expectedText) => {
    expect(createTranslator(language).formatDate(date.getTime())).toBe(expectedText);
  });

  it('capitalises the weekday', () => {
    expect(createTranslator('fr').formatWeekday(Date.now())).toBe('Mercredi');
  });

  it.each([
    [0, '1 min'],
    [59.6, '1 h 0 min'],
    [135, '2 h 15 min'],
  ])('formats a duration of %d minutes as %s', (minutes, expectedText) => {
    expect(createTranslator('en').formatDuration(minutes * 60_000)).toBe(expectedText);
  });

  it.each([
    ['en', 78.46, '78.5'],
    ['fr', -1.5, '−1,5'],
    ['en', -0.01, '0'],
    ['en', null, '–'],
  ])('formats in %s the average %p as %s', (language, average, expectedText) => {
    expect(createTranslator(language).formatAverage(average)).toBe(expectedText);
  });
});

it.each([
  [['es', 'fr', 'de'], 'fr'],
  [['gsw'], 'de'],
  [[null, 'it'], 'it'],
  [['rm'], 'en'],
  [[], 'en'],
])('selectLanguage(%j) returns %s', (languageCodes, expectedLanguage) => {
  expect(selectLanguage(languageCodes)).toBe(expectedLanguage);
});
