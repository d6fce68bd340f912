import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { useCardStyles } from '../components/Card';
import { ChalkStrokes } from '../components/ChalkStrokes';
import { Icon } from '../components/Icon';
import { Column, Row } from '../components/Stack';
import { layOutStrokes } from '../components/strokeLayout';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useElementSize, useWindowLayout } from '../components/useLayout';
import { createStylesHook, useParticipantColors } from '../components/useTheme';
import { radii, spacing } from '../theme';
import { useTranslator } from '../translations/translator';

const SLATE_MARGIN = spacing.lg;

function TallySlate({ strokeCount }: { strokeCount: number }): ReactNode {
  const { t } = useTranslator();
  const styles = useStyles();
  const { isTablet, isCompact } = useWindowLayout();
  const [size, handleLayout] = useElementSize();
  const phoneHeight = isCompact ? 96 : 170;
  const height = isTablet ? 300 : phoneHeight;
  const area = size && { width: size.width - 2 * SLATE_MARGIN, height: height - 2 * SLATE_MARGIN };
  return (
    <View
      accessible
      role="img"
      aria-label={t('backSide.strokeCount', { count: strokeCount })}
      style={[styles.slate, { height }]}
      onLayout={handleLayout}
    >
      {strokeCount === 0 && (
        <Text variant="small" color="onFillSecondary" align="center" style={styles.hint}>
          {t('backSide.empty')}
        </Text>
      )}
      {strokeCount > 0 && area && (
        <Svg width="100%" height={height}>
          <ChalkStrokes
            layout={layOutStrokes(strokeCount, area, isTablet ? 72 : 48)}
            left={SLATE_MARGIN}
            top={SLATE_MARGIN}
          />
        </Svg>
      )}
    </View>
  );
}

interface TallyCardProps {
  columnIndex: number;
  name: string;
  strokeCount: number;
  onAdjust: (strokeDelta: 1 | -1) => void;
}

export function TallyCard({ columnIndex, name, strokeCount, onAdjust }: TallyCardProps): ReactNode {
  const { t } = useTranslator();
  const styles = useStyles();
  const cardStyles = useCardStyles();
  const { fill } = useParticipantColors(columnIndex);
  return (
    <View style={cardStyles.frame}>
      <Row gap="sm" style={[styles.header, { backgroundColor: fill }]}>
        <Text variant="label" color="onFill" role="heading" numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        <Text variant="title" color="onFill" testID={`strokes-${columnIndex}`}>
          {strokeCount}
        </Text>
      </Row>
      <Column gap="sm" style={styles.body}>
        <TallySlate strokeCount={strokeCount} />
        <Row gap="sm">
          <Touchable
            label={t('backSide.remove', { name })}
            disabled={strokeCount === 0}
            onPress={() => onAdjust(-1)}
            style={styles.button}
          >
            <Icon name="minus" />
          </Touchable>
          <Touchable
            label={t('backSide.add', { name })}
            onPress={() => onAdjust(1)}
            style={styles.button}
          >
            <Icon name="plus" />
          </Touchable>
        </Row>
      </Column>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  name: { flex: 1 },
  hint: { paddingHorizontal: spacing.md },
  body: { padding: spacing.sm },
  slate: { justifyContent: 'center', borderRadius: radii.button, backgroundColor: colors.slate },
  button: {
    flex: 1,
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.tintBorder,
    borderRadius: radii.button,
  },
}));
