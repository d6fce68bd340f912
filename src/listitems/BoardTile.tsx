import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCardStyles } from '../components/Card';
import { IconDisc, type IconName } from '../components/Icon';
import { Pill } from '../components/Pill';
import { Column, Row } from '../components/Stack';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useWindowLayout } from '../components/useLayout';
import type { BoardType } from '../domain/entities';
import { spacing } from '../theme';
import { useTranslator } from '../translations/translator';

interface BoardTileProps {
  boardType: BoardType;
  icon: IconName;
  profileCount: number;
  onPress: () => void;
}

export function BoardTile({ boardType, icon, profileCount, onPress }: BoardTileProps): ReactNode {
  const { t } = useTranslator();
  const cardStyles = useCardStyles();
  const { isTablet } = useWindowLayout();
  const name = t(`boards.${boardType}.name`);
  const description = t(`boards.${boardType}.description`);
  return (
    <Touchable
      label={name}
      accessibilityHint={description}
      onPress={onPress}
      style={[cardStyles.frame, cardStyles.padded, styles.tile, isTablet && styles.largeTile]}
    >
      <Row gap="xs" style={styles.topRow}>
        <IconDisc name={icon} size={isTablet ? 64 : 44} />
        {profileCount > 0 && <Pill text={t('home.profileCount', { count: profileCount })} />}
      </Row>
      <Column gap="xs">
        <Text variant={isTablet ? 'title' : 'heading'}>{name}</Text>
        <Text variant={isTablet ? 'body' : 'small'} color="secondaryText">
          {description}
        </Text>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, justifyContent: 'flex-start' },
  largeTile: { minHeight: 220, justifyContent: 'space-between', padding: spacing.xl },
  topRow: { justifyContent: 'space-between', flexWrap: 'wrap' },
});
