import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useWindowLayout } from '../../components/useLayout';
import type { GameTypeId } from '../../domain/rules/coiffeurSettings';
import { GameTypeIcon } from './GameTypeIcon';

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

const styles = StyleSheet.create({ label: { gap: 6 } });
