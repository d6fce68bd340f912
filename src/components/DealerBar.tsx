import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { useTranslator } from '../translations/translator';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useWindowLayout } from './useLayout';

interface DealerBarProps {
  dealerName: string;
  progressText: string;
  onPressDealer: () => void;
}

export function DealerBar({ dealerName, progressText, onPressDealer }: DealerBarProps): ReactNode {
  const { t } = useTranslator();
  const variant = useWindowLayout().isTablet ? 'title' : 'label';
  return (
    <Row gap="sm" style={styles.bar}>
      <Touchable
        label={t('board.changeDealer', { name: dealerName })}
        onPress={onPressDealer}
        style={styles.shrinking}
      >
        <Row gap="sm">
          <Icon name="cards-outline" color="accent" />
          <Text variant={variant} weight="regular" numberOfLines={2} style={styles.shrinking}>
            <Text variant={variant} testID="dealer-name">
              {dealerName}
            </Text>{' '}
            {t('board.deals')}
          </Text>
        </Row>
      </Touchable>
      <Text
        variant="small"
        color="secondaryText"
        align="right"
        numberOfLines={2}
        style={styles.progress}
      >
        {progressText}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xs,
    marginBottom: -spacing.sm,
  },
  shrinking: { flexShrink: 1 },
  progress: { maxWidth: '45%' },
});
