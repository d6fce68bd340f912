import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCardStyles } from '../components/Card';
import { Gradient } from '../components/Gradient';
import { Icon } from '../components/Icon';
import { describeTotals, ScoreSummary } from '../components/ScoreSummary';
import { Column, Row } from '../components/Stack';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useWindowLayout } from '../components/useLayout';
import { useTheme } from '../components/useTheme';
import type { BoardState } from '../domain/entities';
import { radii, spacing } from '../theme';
import { joinParts, useTranslator } from '../translations/translator';

export function ContinueCard({
  board,
  onPress,
}: {
  board: BoardState;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslator();
  const { colors } = useTheme();
  const { isTablet } = useWindowLayout();
  const cardStyles = useCardStyles();
  const { name, boardType } = board.profile;
  const title = joinParts(name, t(`boards.${boardType}.name`));
  return (
    <Touchable
      label={[t('home.continue'), title, ...describeTotals(board)].join(', ')}
      onPress={onPress}
      style={[
        cardStyles.frame,
        cardStyles.padded,
        styles.card,
        isTablet && styles.largeCard,
        { borderColor: colors.tintBorder },
      ]}
    >
      <Row gap="sm">
        <Column fill>
          <Text variant="caption" weight="semibold" color="secondaryText" style={styles.overline}>
            {t('home.continue')}
          </Text>
          <Text variant={isTablet ? 'title' : 'heading'} numberOfLines={2}>
            {title}
          </Text>
        </Column>
        <View style={styles.playDisc}>
          <Gradient name="buttonGradient" />
          <Icon name="play" size={24} color="onFill" />
        </View>
      </Row>
      <ScoreSummary record={board} boardType={boardType} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'space-between' },
  largeCard: { minHeight: 220, padding: spacing.xl },
  overline: { textTransform: 'uppercase', letterSpacing: 0.4 },
  playDisc: {
    width: 44,
    height: 44,
    borderRadius: radii.round,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
