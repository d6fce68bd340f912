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
  const { isTablet, isLandscape } = useWindowLayout();
  const variant = isTablet ? 'title' : 'label';
  return (
    <Row style={[styles.bar, isLandscape ? styles.wrappingBar : styles.singleLineBar]}>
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
        variant={isTablet ? 'body' : 'small'}
        color="secondaryText"
        numberOfLines={1}
        style={styles.progress}
      >
        {progressText}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { justifyContent: 'space-between', columnGap: spacing.sm, paddingHorizontal: spacing.xs },
  // The 44-point button brings its own space, which replaces the parent's gap.
  singleLineBar: { marginBottom: -spacing.sm },
  wrappingBar: { flexWrap: 'wrap' },
  shrinking: { flexShrink: 1 },
  progress: { flexShrink: 0 },
});
