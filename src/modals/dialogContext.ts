import { createContext, useContext, useRef } from 'react';

export interface DialogControls {
  close: () => void;
  isRotated: boolean;
  setRotated: (isRotated: boolean) => void;
}

/** Resolves to true when the dialog's work is done, and to false when the dialog must stay open. */
export type DialogAction = () => Promise<boolean> | boolean;

export const DialogContext = createContext<DialogControls | null>(null);

export function useDialog(): DialogControls {
  const controls = useContext(DialogContext);
  if (!controls) throw new Error('useDialog requires a DialogContext provider');
  return controls;
}

/** Returns a function that ignores further calls while an action runs and after one succeeded. */
export function useSingleSubmit(): (action: DialogAction) => Promise<boolean> {
  const isLocked = useRef(false);
  return async (action) => {
    if (isLocked.current) return false;
    isLocked.current = true;
    isLocked.current = await action();
    return isLocked.current;
  };
}

/** Returns a function that runs an action once, and closes the dialog if it succeeds. */
export function useDialogSubmit(): (action: DialogAction) => Promise<void> {
  const { close } = useDialog();
  const submitOnce = useSingleSubmit();
  return async (action) => {
    if (await submitOnce(action)) close();
  };
}
