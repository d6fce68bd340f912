import type { AppServices, PickedFile } from '../src/services/appServices';
import { injectFault } from './faults';
import { openPreviewRepository } from './previewDatabase';

const query = new URLSearchParams(location.search);
const backButtonListeners: (() => void)[] = [];

window.addEventListener('keyup', (event) => {
  if (event.key === 'Escape') backButtonListeners.at(-1)?.();
});

/** Escape stands in for the back button. As on Android, only the newest listener is called. */
function interceptBackButton(listener: () => void): () => void {
  backButtonListeners.push(listener);
  return () => {
    backButtonListeners.splice(backButtonListeners.lastIndexOf(listener), 1);
  };
}

async function downloadJsonFile(fileName: string, json: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

function uploadFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(file ? { byteCount: file.size, readText: () => file.text() } : null);
    });
    input.click();
  });
}

export const browserServices: AppServices = {
  openRepository: async () =>
    injectFault(await openPreviewRepository(query.get('sample')), query.get('fault')),
  setSystemColorScheme: (colorScheme) => {
    document.documentElement.style.colorScheme = colorScheme;
  },
  playHapticTick: () => undefined,
  keepScreenAwake: () => () => undefined,
  interceptBackButton,
  shareText: (text) => navigator.clipboard.writeText(text),
  shareJsonFile: downloadJsonFile,
  pickFile: uploadFile,
};
