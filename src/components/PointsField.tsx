import type { ReactNode } from 'react';
import { radii, spacing } from '../theme';
import { useTranslator } from '../translations/translator';
import { FittedNumber } from './FittedNumber';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { createStylesHook, useParticipantColors, useTheme } from './useTheme';

interface PointsFieldProps {
  columnIndex: number;
  name: string;
  /** Null for an empty field. */
  text: string | null;
  /** The result of the typed value. An empty string reserves the line. */
  caption?: string;
  fontSize?: number;
  isFocused: boolean;
  /** The value was calculated, not typed. */
  isCalculated?: boolean;
  isInvalid?: boolean;
  /** Keeps the name clear of a button that the parent places over the top right corner. */
  hasCornerButton?: boolean;
  onPress: () => void;
}

/** A participant's number in a keypad dialog. */
export function PointsField({
  columnIndex,
  name,
  text,
  caption,
  fontSize = 40,
  isFocused,
  isCalculated,
  isInvalid,
  hasCornerButton,
  onPress,
}: PointsFieldProps): ReactNode {
  const { t } = useTranslator();
  const styles = useStyles();
  const { colors } = useTheme();
  const participantColors = useParticipantColors(columnIndex);
  const isTyped = text !== null && !isCalculated;
  const validColor = isTyped ? colors.text : colors.secondaryText;
  return (
    <Touchable
      role="radio"
      aria-checked={isFocused}
      label={[name, text ?? t('keypad.empty'), caption].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[
        styles.field,
        isCalculated && !isFocused && styles.calculated,
        isFocused && {
          borderColor: participantColors.text,
          backgroundColor: participantColors.tint,
        },
        isInvalid && styles.invalid,
      ]}
    >
      <Text
        variant={name.length > 9 ? 'caption' : 'small'}
        weight="semibold"
        align="center"
        numberOfLines={1}
        style={[
          styles.name,
          { color: participantColors.text },
          hasCornerButton && styles.narrowName,
        ]}
      >
        {name}
      </Text>
      <FittedNumber
        testID={`points-field-${columnIndex}`}
        text={text ?? '–'}
        maxFontSize={fontSize}
        color={isInvalid ? colors.danger : validColor}
      />
      {caption !== undefined && (
        <Text
          variant="caption"
          weight="semibold"
          color="secondaryText"
          align="center"
          numberOfLines={1}
        >
          {caption || '\u00A0'}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: {
    flexGrow: 1,
    paddingVertical: spacing.xs,
    paddingHorizontal: 2,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radii.card,
  },
  calculated: { borderStyle: 'dashed' },
  invalid: { borderColor: colors.danger },
  name: { minHeight: 18 },
  narrowName: { paddingHorizontal: 30 },
}));
