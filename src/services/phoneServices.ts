import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { shareAsync } from 'expo-sharing';
import { openDatabaseAsync } from 'expo-sqlite';
import { Appearance, BackHandler, Platform, Share } from 'react-native';
import { v4 as createUuid } from 'uuid';
import type { Repository } from '../data/repository';
import { openSqliteRepository } from '../data/sqlite/sqliteRepository';
import type { AppServices, PickedFile } from './appServices';

const DATABASE_NAME = 'strichli.db';

async function openRepository(): Promise<Repository> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  try {
    return await openSqliteRepository(database);
  } catch (error) {
    // expo-sqlite caches open connections by path, so a retry would get the failed one again.
    // `error` is the cause to report, also when closing fails.
    await database.closeAsync().catch(() => undefined);
    throw error;
  }
}

function playHapticTick(): void {
  // On Android impactAsync needs the VIBRATE permission. Context_Click exists on every API level.
  void (Platform.OS === 'android'
    ? performAndroidHapticsAsync(AndroidHaptics.Context_Click)
    : impactAsync(ImpactFeedbackStyle.Light));
}

function keepScreenAwake(): () => void {
  // The screen stays on while any tag is active, so overlapping callers need distinct tags.
  const tag = createUuid();
  void activateKeepAwakeAsync(tag);
  return () => void deactivateKeepAwake(tag);
}

function interceptBackButton(listener: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    listener();
    // true stops the event before it reaches older handlers, such as the navigator's.
    return true;
  });
  return () => subscription.remove();
}

async function shareText(text: string): Promise<void> {
  await Share.share({ message: text });
}

async function shareJsonFile(fileName: string, json: string): Promise<void> {
  // The file is not deleted afterwards: on Android the receiver may read it after shareAsync.
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(json);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({
    // Mail and chat apps store JSON under various MIME types, so any filter would hide backups.
    type: '*/*',
    // Android's content URI is readable in place, so an oversized file is never copied.
    copyToCacheDirectory: Platform.OS === 'ios',
  });
  const asset = assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  return { byteCount: file.size, readText: () => file.text() };
}

export const phoneServices: AppServices = {
  openRepository,
  setSystemColorScheme: (colorScheme) => Appearance.setColorScheme(colorScheme),
  playHapticTick,
  keepScreenAwake,
  interceptBackButton,
  shareText,
  shareJsonFile,
  pickFile,
};
