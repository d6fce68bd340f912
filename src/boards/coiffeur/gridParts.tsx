import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FittedName } from '../../components/FittedName';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useWindowLayout } from '../../components/useLayout';
import { getParticipantColors, useTheme } from '../../components/useTheme';
import type { GameTypeId } from '../../domain/rules/coiffeurSettings';
import { GameTypeIcon } from './GameTypeIcon';
import { GridRow } from './GridRow';

export function TeamHeaderRow({ names }: { names: string[] }): ReactNode {
  const theme = useTheme();
  const { isTablet, isShort } = useWindowLayout();
  const phoneVariant =
    names.length > 2 || names.some((name) => name.length > 10) ? 'caption' : 'label';
  return (
    <GridRow
      style={{ minHeight: isShort ? 32 : 44 }}
      cells={names.map((name, columnIndex) => (
        <Column
          key={columnIndex}
          style={[styles.team, { backgroundColor: getParticipantColors(theme, columnIndex).fill }]}
        >
          <FittedName
            name={name}
            variant={isTablet ? 'heading' : phoneVariant}
            weight="bold"
            color="onFill"
          />
        </Column>
      ))}
    />
  );
}

interface GameTypeLabelProps {
  id: GameTypeId;
  name: string;
  factor?: number;
}

export const GameTypeLabel = memo(function GameTypeLabel({
  id,
  name,
  factor,
}: GameTypeLabelProps): ReactNode {
  const { isTablet, isCompact } = useWindowLayout();
  const phoneVariant = isCompact || name.length > 8 ? 'small' : 'label';
  return (
    <Row style={styles.label}>
      <GameTypeIcon id={id} />
      <Column fill>
        <Text variant={isTablet ? 'heading' : phoneVariant} weight="semibold" numberOfLines={1}>
          {name}
        </Text>
        {factor !== undefined && (
          <Text variant="caption" weight="semibold" color="secondaryText">{`${factor}×`}</Text>
        )}
      </Column>
    </Row>
  );
});

const styles = StyleSheet.create({
  label: { gap: 6 },
  team: { flexGrow: 1, justifyContent: 'center', padding: 2 },
});
