import type { ReactElement } from 'react';
import { createStore, type StoreApi } from 'zustand';

export interface OpenDialog {
  id: number;
  content: ReactElement;
  isRotated: boolean;
}

export interface Toast {
  message: string;
  tone: 'error' | 'success';
}

export interface OverlayStore {
  /** The last one is on top. */
  dialogs: OpenDialog[];
  toast: Toast | null;
  /** Long work in progress. It blocks the screen and cannot be dismissed. */
  progress: { title: string; fraction: number } | null;
  openDialog: (content: ReactElement, options?: { isRotated: boolean }) => void;
  setDialogRotated: (id: number, isRotated: boolean) => void;
  closeDialog: (id: number) => void;
  closeAllDialogs: () => void;
  setToast: (toast: Toast | null) => void;
  setProgress: (progress: OverlayStore['progress']) => void;
}

export function createOverlayStore(): StoreApi<OverlayStore> {
  let lastDialogId = 0;
  return createStore<OverlayStore>((set, get) => ({
    dialogs: [],
    toast: null,
    progress: null,
    openDialog: (content, { isRotated } = { isRotated: false }) => {
      const { dialogs } = get();
      // A repeated tap must not stack a second copy of the top dialog.
      if (dialogs.at(-1)?.content.type === content.type) return;
      set({ dialogs: [...dialogs, { id: ++lastDialogId, content, isRotated }] });
    },
    setDialogRotated: (id, isRotated) =>
      set({
        dialogs: get().dialogs.map((dialog) =>
          dialog.id === id ? { ...dialog, isRotated } : dialog,
        ),
      }),
    closeDialog: (id) => set({ dialogs: get().dialogs.filter((dialog) => dialog.id !== id) }),
    closeAllDialogs: () => set({ dialogs: [] }),
    setToast: (toast) => set({ toast }),
    setProgress: (progress) => set({ progress }),
  }));
}
