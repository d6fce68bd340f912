import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { radii, spacing } from '../theme';
import { Column } from './Stack';
import { Text } from './Text';
import { createStylesHook } from './useTheme';

export const useCardStyles = createStylesHook((colors) => ({
  frame: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  padded: { padding: 14, gap: spacing.md },
}));

interface CardProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, style }: CardProps): ReactNode {
  const styles = useCardStyles();
  return <Column style={[styles.frame, styles.padded, style]}>{children}</Column>;
}

interface SectionProps {
  title: string;
  hint?: string;
  children?: ReactNode;
}

/** A titled part of a card or dialog. */
export function Section({ title, hint, children }: SectionProps): ReactNode {
  return (
    <Column gap="sm">
      <Column>
        <Text variant="label" role="heading">
          {title}
        </Text>
        {hint !== undefined && (
          <Text variant="small" color="secondaryText">
            {hint}
          </Text>
        )}
      </Column>
      {children}
    </Column>
  );
}
