import type { ReactNode } from 'react';
import { radii, spacing, type ColorRole } from '../theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { useTheme } from './useTheme';

const TONES = {
  accent: { content: 'accent', background: 'tint', border: 'tintBorder' },
  success: { content: 'success', background: 'successTint', border: 'successBorder' },
  warning: { content: 'warning', background: 'warningTint', border: 'warningBorder' },
  danger: { content: 'danger', background: 'dangerTint', border: 'dangerBorder' },
  neutral: { content: 'secondaryText', background: 'key', border: 'border' },
} satisfies Record<string, Record<string, ColorRole>>;

interface ToneProps {
  text: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
}

function useToneStyle(tone: keyof typeof TONES): {
  backgroundColor: string;
  borderColor: string;
  borderWidth: number;
} {
  const { colors } = useTheme();
  return {
    backgroundColor: colors[TONES[tone].background],
    borderColor: colors[TONES[tone].border],
    borderWidth: 1,
  };
}

export function Pill({ text, tone = 'accent', icon }: ToneProps): ReactNode {
  const shape = {
    borderRadius: radii.round,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    flexShrink: 1,
  };
  return (
    <Row gap="xs" style={[shape, useToneStyle(tone)]}>
      {icon && <Icon name={icon} size={14} color={TONES[tone].content} />}
      <Text
        variant="caption"
        weight="semibold"
        color={TONES[tone].content}
        numberOfLines={1}
        style={{ flexShrink: 1 }}
      >
        {text}
      </Text>
    </Row>
  );
}

/** A full-width message in the colours of a pill. */
export function Notice({
  text,
  tone = 'accent',
  icon = 'information-outline',
}: ToneProps): ReactNode {
  const shape = {
    borderRadius: radii.button,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  };
  return (
    <Row gap="sm" style={[shape, useToneStyle(tone)]} aria-live="polite">
      <Icon name={icon} size={20} color={TONES[tone].content} />
      <Text variant="small" style={{ flex: 1 }}>
        {text}
      </Text>
    </Row>
  );
}
