import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';
import { ROUNDING_MODES } from '../domain/rules/boardRules';
import { SaveError } from './errors';

const STORAGE_KEY = 'appSettings';

export const LANGUAGE_SETTINGS = ['system', 'de', 'fr', 'it', 'en'] as const;
export const THEME_SETTINGS = ['light', 'dark'] as const;

const appSettingsSchema = v.object({
  language: v.fallback(v.picklist(LANGUAGE_SETTINGS), 'system'),
  theme: v.fallback(v.picklist(THEME_SETTINGS), 'light'),
  defaultRounding: v.fallback(v.picklist(ROUNDING_MODES), 'exact'),
});
export type AppSettings = v.InferOutput<typeof appSettingsSchema>;

/** Returns the defaults when the read fails or nothing is stored. */
export async function loadAppSettings(): Promise<AppSettings> {
  try {
    const json = await AsyncStorage.getItem(STORAGE_KEY);
    return v.parse(appSettingsSchema, JSON.parse(json ?? '{}'));
  } catch {
    return v.getFallbacks(appSettingsSchema);
  }
}

export async function saveAppSettings(settings: AppSettings): Promise<void> {
  try {
    await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(settings));
  } catch (error) {
    throw new SaveError(error);
  }
}
