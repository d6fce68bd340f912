import type { Repository } from '../data/repository';

export interface PickedFile {
  byteCount: number;
  /** Decodes the file as UTF-8. */
  readText(): Promise<string>;
}

/** Everything that needs the device. The entry point creates it and passes it to `App`. */
export interface AppServices {
  openRepository(): Promise<Repository>;
  /** Makes the system's bars and sheets match the app's theme. */
  setSystemColorScheme(colorScheme: 'light' | 'dark'): void;
  playHapticTick(): void;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(): () => void;
  /** Passes Android's back button to `listener` alone until the returned function is called. */
  interceptBackButton(listener: () => void): () => void;
  shareText(text: string): Promise<void>;
  shareJsonFile(fileName: string, json: string): Promise<void>;
  /** Resolves to null when the user cancels the picker. */
  pickFile(): Promise<PickedFile | null>;
}
