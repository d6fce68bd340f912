import type { ReactNode } from 'react';
import { radii, spacing } from '../theme';
import { joinParts, useTranslator } from '../translations/translator';
import { Button, IconButton } from './Button';
import { Gradient } from './Gradient';
import { Icon } from './Icon';
import { SlideInView } from './motion';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { createStylesHook } from './useTheme';

interface WinBannerProps {
  winnerNames: string[];
  onNewGame: () => void;
  onShare: () => void;
}

export function WinBanner({ winnerNames, onNewGame, onShare }: WinBannerProps): ReactNode {
  const { t } = useTranslator();
  const styles = useStyles();
  return (
    <SlideInView testID="winner-banner" style={styles.banner}>
      <Gradient name="buttonGradient" />
      <Row gap="sm" style={styles.result}>
        <Icon name="trophy" size={28} color="trophy" />
        <Column fill>
          <Text variant="caption" weight="semibold" color="onFillSecondary" numberOfLines={1}>
            {t(winnerNames.length > 1 ? 'board.tie' : 'board.winner')}
          </Text>
          <Text variant="heading" color="onFill" numberOfLines={2}>
            {joinParts(...winnerNames)}
          </Text>
        </Column>
        <IconButton
          label={t('board.shareResult')}
          icon="share-variant"
          color="onFill"
          onPress={onShare}
        />
      </Row>
      <Column style={styles.action}>
        <Button variant="secondary" isCompact label={t('board.newGame')} onPress={onNewGame} />
      </Column>
    </SlideInView>
  );
}

const useStyles = createStylesHook((colors) => ({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: colors.accentFill,
  },
  // The large grow factor leaves the button its natural width unless it wraps to its own line.
  result: { flexGrow: 100, flexBasis: 188 },
  action: { flexGrow: 1 },
}));
