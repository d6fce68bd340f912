import type { ReactNode } from 'react';
import { MIN_TARGET_SIZE, radii, spacing } from '../theme';
import { Section } from './Card';
import { Grid, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { createStylesHook } from './useTheme';

export interface Choice<Value> {
  value: Value;
  label: string;
  testID?: string;
}

interface ChoiceGroupProps<Value> {
  label: string;
  choices: Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** 'auto' sizes the buttons by their labels and wraps them. */
  columnCount?: number | 'auto';
  /** 'segmented' switches between views; 'buttons' sets a value. */
  variant?: 'buttons' | 'segmented';
}

export function createNumberChoices<Value extends number>(
  values: readonly Value[],
): Choice<Value>[] {
  return values.map((value) => ({ value, label: String(value) }));
}

export function ChoiceGroup<Value>({
  label,
  choices,
  value,
  onChange,
  columnCount = choices.length,
  variant = 'buttons',
}: ChoiceGroupProps<Value>): ReactNode {
  const styles = useStyles();
  const isSegmented = variant === 'segmented';
  const textColors = isSegmented
    ? ({ selected: 'text', unselected: 'secondaryText' } as const)
    : ({ selected: 'onFill', unselected: 'text' } as const);
  const buttons = choices.map((choice, index) => {
    const isSelected = choice.value === value;
    return (
      <Touchable
        key={index}
        role="radio"
        aria-checked={isSelected}
        label={choice.label}
        testID={choice.testID}
        onPress={() => onChange(choice.value)}
        style={[
          styles.choice,
          styles[variant],
          isSelected && styles[`${variant}Selected`],
          columnCount === 'auto' && styles.autoChoice,
        ]}
      >
        <Text
          variant="label"
          align="center"
          numberOfLines={2}
          color={isSelected ? textColors.selected : textColors.unselected}
        >
          {choice.label}
        </Text>
      </Touchable>
    );
  });

  if (columnCount === 'auto') {
    return (
      <Row role="radiogroup" aria-label={label} gap="sm" align="stretch" style={styles.wrappingRow}>
        {buttons}
      </Row>
    );
  }
  return (
    <Grid
      role="radiogroup"
      aria-label={label}
      columnCount={columnCount}
      gap={isSegmented || columnCount > 4 ? 'xs' : 'sm'}
      style={isSegmented && styles.track}
    >
      {buttons}
    </Grid>
  );
}

/** A choice group under its visible label. */
export function ChoiceField<Value>({
  hint,
  ...props
}: ChoiceGroupProps<Value> & { hint?: string }): ReactNode {
  return (
    <Section title={props.label} hint={hint}>
      <ChoiceGroup {...props} />
    </Section>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { backgroundColor: colors.key, borderRadius: radii.card, padding: spacing.xs },
  choice: { flexGrow: 1, minWidth: 0, borderRadius: radii.button, borderWidth: 1, padding: 2 },
  wrappingRow: { flexWrap: 'wrap' },
  autoChoice: { minWidth: MIN_TARGET_SIZE, paddingHorizontal: spacing.sm },
  buttons: { backgroundColor: colors.surface, borderColor: colors.tintBorder },
  buttonsSelected: { backgroundColor: colors.accentFill, borderColor: colors.accentFill },
  segmented: { borderColor: colors.key },
  segmentedSelected: { backgroundColor: colors.surface, borderColor: colors.fieldBorder },
}));
