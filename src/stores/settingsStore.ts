import { createStore, type StoreApi } from 'zustand';
import { loadAppSettings, saveAppSettings, type AppSettings } from '../data/appSettings';
import { createTaskQueue } from '../data/taskQueue';

export interface SettingsStore {
  settings: AppSettings;
  updateSettings: (fields: Partial<AppSettings>) => Promise<void>;
}

export async function loadSettingsStore(): Promise<StoreApi<SettingsStore>> {
  const initialSettings = await loadAppSettings();
  const enqueueTask = createTaskQueue();
  return createStore<SettingsStore>((set, get) => ({
    settings: initialSettings,
    updateSettings: (fields) =>
      enqueueTask(async () => {
        const settings = { ...get().settings, ...fields };
        await saveAppSettings(settings);
        set({ settings });
      }),
  }));
}
