import type { ReactNode } from 'react';
import { radii, spacing, type ColorRole } from '../theme';
import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useWindowLayout } from './useLayout';
import { createStylesHook } from './useTheme';

export type ButtonVariant = 'primary' | 'secondary' | 'danger';

const CONTENT_COLORS: Record<ButtonVariant, ColorRole> = {
  primary: 'onFill',
  secondary: 'text',
  danger: 'danger',
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  disabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  disabled,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { isShort } = useWindowLayout();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.button, styles[variant], !isCompact && !isShort && styles.tall]}
    >
      {variant === 'primary' && <Gradient name="buttonGradient" />}
      <Row gap="sm" style={styles.content}>
        {icon && <Icon name={icon} size={20} color={color} />}
        <Text
          variant={isCompact ? 'label' : 'heading'}
          color={color}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

interface IconButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  color?: ColorRole;
  disabled?: boolean;
}

export function IconButton({
  icon,
  color = 'secondaryText',
  ...props
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable style={styles.iconButton} {...props}>
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    borderRadius: radii.button,
    overflow: 'hidden',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  tall: { minHeight: 52 },
  primary: { backgroundColor: colors.accentFill },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.tintBorder },
  danger: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.dangerBorder },
  content: { justifyContent: 'center' },
  label: { flexShrink: 1 },
  iconButton: { alignItems: 'center' },
}));
