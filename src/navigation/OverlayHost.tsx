import { useEffect, useMemo, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { ToastView } from '../components/ToastView';
import { DialogContext, type DialogControls } from '../modals/dialogContext';
import { ProgressModal } from '../modals/ProgressModal';
import { useAppContext, useOverlayActions } from '../stores/appContext';
import type { OpenDialog } from '../stores/overlayStore';

const TOAST_DURATION_MS = 5000;
const LOCKED_CONTROLS: DialogControls = {
  close: () => undefined,
  isRotated: false,
  setRotated: () => undefined,
};

function DialogLayer({
  dialog: { id, content, isRotated },
  isCovered,
}: {
  dialog: OpenDialog;
  isCovered: boolean;
}): ReactNode {
  const { closeDialog, setDialogRotated } = useOverlayActions();
  const insets = useSafeAreaInsets();
  const controls = useMemo<DialogControls>(
    () => ({
      isRotated,
      close: () => closeDialog(id),
      setRotated: (value) => setDialogRotated(id, value),
    }),
    [id, isRotated, closeDialog, setDialogRotated],
  );
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      aria-hidden={isCovered}
      style={StyleSheet.absoluteFill}
    >
      <DialogContext value={controls}>{content}</DialogContext>
    </KeyboardAvoidingView>
  );
}

/**
 * Draws dialogs and the toast above `children`, in the same native view hierarchy. A native
 * `Modal` would cover the toast, and on iOS cannot be presented while another one closes.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const { overlayStore, services } = useAppContext();
  const { dialogs, toast, progress, closeDialog, closeAllDialogs, setToast } =
    useStore(overlayStore);
  const topDialog = dialogs.at(-1);
  const topDialogId = topDialog?.id;
  const isBusy = progress !== null;

  useEffect(() => {
    if (topDialogId === undefined && !isBusy) return;
    return services.interceptBackButton(() => {
      if (topDialogId !== undefined && !isBusy) closeDialog(topDialogId);
    });
  }, [topDialogId, isBusy, services, closeDialog]);

  useEffect(() => {
    if (!toast) return;
    const timeout = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast, setToast]);

  // The store notifies before the new dialog mounts, so a dialog's own field keeps its focus.
  useEffect(
    () =>
      overlayStore.subscribe(
        (next, previous) => next.dialogs.length > previous.dialogs.length && Keyboard.dismiss(),
      ),
    [overlayStore],
  );

  // After a render error, the dialog that caused it must not come back.
  useEffect(() => closeAllDialogs, [closeAllDialogs]);

  return (
    <View style={styles.fill}>
      <View collapsable={false} style={styles.fill} aria-hidden={topDialog !== undefined || isBusy}>
        {children}
      </View>
      {dialogs.map((dialog) => (
        <DialogLayer key={dialog.id} dialog={dialog} isCovered={dialog !== topDialog || isBusy} />
      ))}
      {progress && (
        <View style={StyleSheet.absoluteFill}>
          <DialogContext value={LOCKED_CONTROLS}>
            <ProgressModal {...progress} />
          </DialogContext>
        </View>
      )}
      {toast && (
        <View style={[StyleSheet.absoluteFill, styles.untouchable]}>
          <ToastView {...toast} isRotated={topDialog?.isRotated ?? false} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, untouchable: { pointerEvents: 'none' } });
