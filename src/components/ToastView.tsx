import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, spacing } from '../theme';
import { Icon } from './Icon';
import { RotatedView, SlideInView } from './motion';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { createStylesHook } from './useTheme';

interface ToastViewProps {
  message: string;
  tone: 'error' | 'success';
  isRotated: boolean;
}

export function ToastView({ message, tone, isRotated }: ToastViewProps): ReactNode {
  const styles = useStyles();
  useAnnouncement(message);
  const insets = useSafeAreaInsets();
  return (
    <RotatedView
      isRotated={isRotated}
      style={[styles.stage, { paddingTop: (isRotated ? insets.bottom : insets.top) + spacing.sm }]}
    >
      <SlideInView role="alert" style={[styles.toast, styles[tone]]}>
        <Icon name={tone === 'error' ? 'alert-circle' : 'check-circle'} color="onFill" />
        <Text variant="label" color="onFill" style={styles.message}>
          {message}
        </Text>
      </SlideInView>
    </RotatedView>
  );
}

const useStyles = createStylesHook((colors) => ({
  stage: { alignItems: 'center', paddingHorizontal: spacing.md },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: 460,
    padding: spacing.md,
    borderRadius: radii.card,
  },
  error: { backgroundColor: colors.dangerFill },
  success: { backgroundColor: colors.successFill },
  message: { flexShrink: 1 },
}));
