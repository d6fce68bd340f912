import AsyncStorage from '@react-native-async-storage/async-storage';
import { loadAppSettings, saveAppSettings } from '../../src/data/appSettings';
import { SaveError } from '../../src/data/errors';

const DEFAULT_SETTINGS = { language: 'system', theme: 'light', defaultRounding: 'exact' } as const;

beforeEach(() => AsyncStorage.clear());

it('returns the defaults when nothing is stored', async () => {
  expect(await loadAppSettings()).toEqual(DEFAULT_SETTINGS);
});

it('returns the defaults when the read fails', async () => {
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('read failed'));

  expect(await loadAppSettings()).toEqual(DEFAULT_SETTINGS);
});

it.each(['', '{', 'null', '7'])('returns the defaults for the stored text "%s"', async (text) => {
  await AsyncStorage.setItem('appSettings', text);

  expect(await loadAppSettings()).toEqual(DEFAULT_SETTINGS);
});

it('replaces only the invalid field with its default', async () => {
  await AsyncStorage.setItem('appSettings', '{"language":"rm","theme":"dark"}');

  expect(await loadAppSettings()).toEqual({ ...DEFAULT_SETTINGS, theme: 'dark' });
});

it('loads the settings that were saved', async () => {
  const settings = { language: 'fr', theme: 'dark', defaultRounding: 'ten' } as const;

  await saveAppSettings(settings);

  expect(await loadAppSettings()).toEqual(settings);
});

it('rejects with SaveError when the write fails', async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('write failed'));

  await expect(saveAppSettings(DEFAULT_SETTINGS)).rejects.toThrow(SaveError);
});
