import type { Locale } from 'date-fns';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { de as deLocale } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { fr as frLocale } from 'date-fns/locale/fr';
import { it as itLocale } from 'date-fns/locale/it';
import { I18n } from 'i18n-js';
import { createContext, useContext } from 'react';
import type { Timestamp } from '../domain/entities';
import { de } from './de';
import { en, type Translations } from './en';
import { fr } from './fr';
import { it } from './it';

export type Language = 'de' | 'fr' | 'it' | 'en';

interface PluralForms {
  one: string;
  other: string;
}

type KeyPaths<Node> = {
  [Key in keyof Node & string]: Node[Key] extends string | PluralForms
    ? Key
    : `${Key}.${KeyPaths<Node[Key]>}`;
}[keyof Node & string];

export type TranslationKey = KeyPaths<Translations>;
export type Translate = (key: TranslationKey, values?: Record<string, string | number>) => string;

export interface Translator {
  t: Translate;
  formatTime: (time: Timestamp) => string;
  /** "Today, 21:14", "26 Dec, 21:14" or, in another year, "26 Dec 2025". */
  formatDate: (time: Timestamp) => string;
  /** "26 Dec 2025". */
  formatDay: (time: Timestamp) => string;
  formatWeekday: (time: Timestamp) => string;
  formatDuration: (milliseconds: number) => string;
  /** At most one decimal; a dash for null. */
  formatAverage: (average: number | null) => string;
}

const LANGUAGE_FORMATS: Record<
  Language,
  { locale: Locale; dayPattern: string; decimalMark: string }
> = {
  de: { locale: deLocale, dayPattern: 'd. MMM', decimalMark: '.' },
  fr: { locale: frLocale, dayPattern: 'd MMM', decimalMark: ',' },
  it: { locale: itLocale, dayPattern: 'd MMM', decimalMark: '.' },
  en: { locale: enGB, dayPattern: 'd MMM', decimalMark: '.' },
};

/** Writes a negative number with the typographic minus sign, which is as wide as a digit. */
export function formatPoints(points: number | string): string {
  return String(points).replace('-', '−');
}

export function joinParts(...parts: string[]): string {
  return parts.join(' · ');
}

export function formatSignedPoints(points: number): string {
  return points > 0 ? `+${points}` : formatPoints(points);
}

/** Returns the first supported language among the device's preferences, else English. */
export function selectLanguage(languageCodes: (string | null)[]): Language {
  // 'gsw' is Swiss German, whose speakers read Standard German.
  const codes = languageCodes.map((code) => (code === 'gsw' ? 'de' : code));
  return codes.find((code): code is Language => code !== null && code in LANGUAGE_FORMATS) ?? 'en';
}

function createI18n(language: Language): I18n {
  const i18n = new I18n({ de, fr, it, en }, { locale: language });
  i18n.pluralization.register('fr', (_, count) => [count < 2 ? 'one' : 'other']);
  // The default substitutes placeholders one after another, and so also inside a user's name.
  i18n.interpolate = (_, message, values) =>
    message.replace(/%\{(\w+)\}/g, (__, name: string) => String(values[name]));
  return i18n;
}

export function createTranslator(language: Language): Translator {
  const i18n = createI18n(language);
  const { locale, dayPattern, decimalMark } = LANGUAGE_FORMATS[language];
  const t: Translate = (key, values) => i18n.t(key, values);
  const formatTime = (time: Timestamp): string => format(time, 'HH:mm');
  const formatDay = (time: Timestamp): string => format(time, `${dayPattern} yyyy`, { locale });

  return {
    t,
    formatTime,
    formatDay,
    formatDate: (time) => {
      if (isToday(time)) return `${t('common.today')}, ${formatTime(time)}`;
      if (isYesterday(time)) return `${t('common.yesterday')}, ${formatTime(time)}`;
      return isThisYear(time) ? format(time, `${dayPattern}, HH:mm`, { locale }) : formatDay(time);
    },
    formatWeekday: (time) =>
      format(time, 'EEEE', { locale }).replace(/^./, (letter) => letter.toUpperCase()),
    formatDuration: (milliseconds) => {
      const totalMinutes = Math.max(1, Math.round(milliseconds / 60_000));
      const values = { hours: Math.floor(totalMinutes / 60), minutes: totalMinutes % 60 };
      return t(values.hours === 0 ? 'common.minutes' : 'common.hoursAndMinutes', values);
    },
    formatAverage: (average) =>
      average === null
        ? '–'
        : formatPoints(Math.round(average * 10) / 10).replace('.', decimalMark),
  };
}

export const TranslatorContext = createContext(createTranslator('en'));

export function useTranslator(): Translator {
  return useContext(TranslatorContext);
}
