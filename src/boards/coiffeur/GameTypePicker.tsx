import type { ReactNode } from 'react';
import { Icon } from '../../components/Icon';
import { Column, Grid, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useWindowLayout } from '../../components/useLayout';
import { createStylesHook } from '../../components/useTheme';
import { PREDEFINED_TYPE_IDS, type GameTypeId } from '../../domain/rules/coiffeurSettings';
import { radii, spacing } from '../../theme';
import { useTranslator } from '../../translations/translator';
import { GameTypeIcon } from './GameTypeIcon';

interface GameTypePickerProps {
  pickedIds: GameTypeId[];
  onToggle: (id: GameTypeId) => void;
}

export function GameTypePicker({ pickedIds, onToggle }: GameTypePickerProps): ReactNode {
  const { t } = useTranslator();
  const styles = useStyles();
  const { isTablet, isLandscape } = useWindowLayout();
  return (
    <Grid columnCount={isTablet || isLandscape ? 2 : 1} gap="xs">
      {[...PREDEFINED_TYPE_IDS, 'custom' as const].map((id) => {
        const isPicked = pickedIds.includes(id);
        const name = t(`coiffeur.types.${id}.name`);
        const meaning = t(`coiffeur.types.${id}.meaning`);
        return (
          <Touchable
            key={id}
            role="checkbox"
            aria-checked={isPicked}
            label={name}
            accessibilityHint={meaning}
            onPress={() => onToggle(id)}
            style={[styles.option, isPicked && styles.pickedOption]}
          >
            <Row gap="md">
              <GameTypeIcon id={id} />
              <Column fill>
                <Text weight="semibold">{name}</Text>
                <Text variant="caption" color="secondaryText">
                  {meaning}
                </Text>
              </Column>
              <Icon
                name={isPicked ? 'checkbox-marked' : 'checkbox-blank-outline'}
                color={isPicked ? 'accent' : 'secondaryText'}
              />
            </Row>
          </Touchable>
        );
      })}
    </Grid>
  );
}

const useStyles = createStylesHook((colors) => ({
  option: {
    flexGrow: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.button,
  },
  pickedOption: { backgroundColor: colors.tint, borderColor: colors.tintBorder },
}));
