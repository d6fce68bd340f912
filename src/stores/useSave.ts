import { useCallback } from 'react';
import { SaveError } from '../data/errors';
import { useTranslator } from '../translations/translator';
import { useOverlayActions } from './appContext';

/**
 * Returns a function that runs a write and resolves to whether it succeeded. On failure it shows
 * the toast, and the caller keeps its dialog and input.
 */
export function useSave(): (write: () => Promise<unknown>) => Promise<boolean> {
  const { t } = useTranslator();
  const { setToast } = useOverlayActions();
  return useCallback(
    async (write) => {
      try {
        await write();
        setToast(null);
        return true;
      } catch (error) {
        if (!(error instanceof SaveError)) console.error(error);
        setToast({ message: t('errors.save'), tone: 'error' });
        return false;
      }
    },
    [setToast, t],
  );
}
