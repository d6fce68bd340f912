import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type ButtonVariant } from '../components/Button';
import { Text } from '../components/Text';
import { spacing } from '../theme';
import { useTranslator } from '../translations/translator';
import { Dialog } from './Dialog';
import { useDialog, useDialogSubmit, type DialogAction } from './dialogContext';

export interface PromptChoice {
  label: string;
  variant?: ButtonVariant;
  onPress: DialogAction;
}

interface PromptModalProps {
  title: string;
  message: string;
  /** Without choices the prompt is a plain message. */
  choices?: PromptChoice[];
  cancelLabel?: string;
  children?: ReactNode;
}

/** The app's confirmation and message dialog. */
export function PromptModal({
  title,
  message,
  choices = [],
  cancelLabel,
  children,
}: PromptModalProps): ReactNode {
  const { t } = useTranslator();
  const { close } = useDialog();
  const submitAction = useDialogSubmit();
  const footer = (
    <>
      {choices.map(({ onPress, ...buttonProps }, index) => (
        <Button key={index} {...buttonProps} onPress={() => submitAction(onPress)} />
      ))}
      <Button
        variant="secondary"
        label={cancelLabel ?? t(choices.length > 0 ? 'common.cancel' : 'common.ok')}
        onPress={close}
      />
    </>
  );
  return (
    <Dialog title={title} footer={footer}>
      <Text color="secondaryText" style={styles.message}>
        {message}
      </Text>
      {children}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
});
