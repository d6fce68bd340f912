import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../components/Button';
import { useCardStyles } from '../components/Card';
import { describeTotals, ScoreSummary } from '../components/ScoreSummary';
import { Column, Row } from '../components/Stack';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import type { BoardType, GameRecord } from '../domain/entities';
import { MIN_TARGET_SIZE, spacing } from '../theme';

interface ScoreCardProps {
  title: string;
  subtitle: string;
  /** For screen readers, which do not read `children`. */
  hint?: string;
  /** Shown opposite the title. */
  accessory?: ReactNode;
  boardType: BoardType;
  /** Null shows `children` without totals. */
  record: GameRecord | null;
  children?: ReactNode;
  menu?: { label: string; onPress: () => void };
  onPress: () => void;
}

/** A pressable card with a game's totals: a profile or a past game. */
export function ScoreCard({
  title,
  subtitle,
  hint,
  accessory,
  boardType,
  record,
  children,
  menu,
  onPress,
}: ScoreCardProps): ReactNode {
  const cardStyles = useCardStyles();
  const label = [title, subtitle, ...(record ? describeTotals(record) : [])].join(', ');
  return (
    <View style={cardStyles.frame}>
      <Touchable label={label} accessibilityHint={hint} onPress={onPress} style={cardStyles.padded}>
        <Row gap="sm" style={menu && styles.besideMenu}>
          <Column fill>
            <Text variant="heading" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="small" color="secondaryText">
              {subtitle}
            </Text>
          </Column>
          {accessory}
        </Row>
        {record && <ScoreSummary record={record} boardType={boardType} />}
        {children}
      </Touchable>
      {/* A sibling of the card's button, because screen readers cannot reach nested buttons. */}
      {menu && (
        <View style={styles.menu}>
          <IconButton icon="dots-vertical" {...menu} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  besideMenu: { paddingRight: MIN_TARGET_SIZE - spacing.md },
  menu: { position: 'absolute', top: spacing.md, right: 0 },
});
