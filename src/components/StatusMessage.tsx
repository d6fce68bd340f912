import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { useTranslator } from '../translations/translator';
import { Button } from './Button';
import { IconDisc, type IconName } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { useTheme } from './useTheme';

interface StatusMessageProps {
  icon: IconName;
  title: string;
  message: string;
  onRetry?: () => void;
}

/** The empty or failed state of a screen. */
export function StatusMessage({ icon, title, message, onRetry }: StatusMessageProps): ReactNode {
  const { t } = useTranslator();
  return (
    <Column gap="md" align="center" style={styles.container}>
      <IconDisc name={icon} size={72} />
      <Column gap="xs" style={styles.text}>
        <Text variant="heading" align="center" role="heading">
          {title}
        </Text>
        <Text color="secondaryText" align="center">
          {message}
        </Text>
      </Column>
      {onRetry && <Button label={t('common.tryAgain')} icon="refresh" onPress={onRetry} />}
    </Column>
  );
}

export function LoadingIndicator(): ReactNode {
  const { t } = useTranslator();
  const { colors } = useTheme();
  return (
    <Column style={styles.container}>
      <ActivityIndicator size="large" color={colors.accent} aria-label={t('common.loading')} />
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
  text: { maxWidth: 340 },
});
