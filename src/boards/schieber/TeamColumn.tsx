import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCardStyles } from '../../components/Card';
import { FittedNumber } from '../../components/FittedNumber';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Column, Grid, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useWindowLayout } from '../../components/useLayout';
import { useParticipantColors } from '../../components/useTheme';
import type { ScoreColumn } from '../../domain/entities';
import {
  calculateSlateMarks,
  getStepMultiplier,
  QUICK_STEPS,
  type QuickStep,
} from '../../domain/rules/schieber';
import { radii, spacing } from '../../theme';
import { joinParts, useTranslator } from '../../translations/translator';
import { Slate } from './Slate';

interface TeamColumnProps {
  column: ScoreColumn;
  columnIndex: number;
  total: number;
  reservedLength: number;
  isLeader: boolean;
  target: number;
  multiplier: number;
  onAddPoints: (step: QuickStep) => void;
  onEnterRound: () => void;
}

function QuickButtons({
  column,
  columnIndex,
  multiplier,
  onAddPoints,
}: TeamColumnProps): ReactNode {
  const { t } = useTranslator();
  const { isTablet } = useWindowLayout();
  const colors = useParticipantColors(columnIndex);
  return (
    <Grid columnCount={2} gap="xs">
      {QUICK_STEPS.map((step) => {
        const stepMultiplier = getStepMultiplier(step, multiplier);
        const points = step * stepMultiplier;
        return (
          <Touchable
            key={step}
            label={t('schieber.addPoints', { points, name: column.name })}
            testID={`add-points-${columnIndex}-${step}`}
            onPress={() => onAddPoints(step)}
            style={[
              styles.quickButton,
              isTablet && styles.largeQuickButton,
              { backgroundColor: colors.tint },
            ]}
          >
            <Text
              variant={isTablet ? 'title' : 'heading'}
              align="center"
              style={{ color: colors.text }}
            >{`+${step}`}</Text>
            {stepMultiplier > 1 && (
              <Text
                variant="caption"
                align="center"
                numberOfLines={1}
                adjustsFontSizeToFit
                style={{ color: colors.text }}
              >
                {`×${stepMultiplier} = ${points}`}
              </Text>
            )}
          </Touchable>
        );
      })}
    </Grid>
  );
}

export function TeamColumn(props: TeamColumnProps): ReactNode {
  const { column, columnIndex, total, reservedLength, isLeader, target, onEnterRound } = props;
  const { t } = useTranslator();
  const cardStyles = useCardStyles();
  const colors = useParticipantColors(columnIndex);
  const { isTablet, isCompact } = useWindowLayout();
  const phoneFontSize = isCompact ? 40 : 52;
  const nameVariant = column.name.length > 14 ? 'caption' : 'label';
  const remainingText =
    total >= target ? t('schieber.targetReached') : t('schieber.toGo', { points: target - total });

  return (
    <View style={[cardStyles.frame, styles.column]}>
      <Column style={[styles.header, { backgroundColor: colors.fill }]}>
        <Row gap="xs" style={styles.nameRow}>
          {isLeader && <Icon name="crown" size={16} color="onFill" />}
          <Text
            variant={isTablet ? 'title' : nameVariant}
            weight="bold"
            color="onFill"
            align="center"
            numberOfLines={1}

            style={styles.name}
          >
            {column.name}
          </Text>
        </Row>
        <Text
          variant={isTablet ? 'body' : 'caption'}
          color="onFill"
          align="center"
          numberOfLines={1}
        >
          {joinParts(...column.memberNames)}
        </Text>
      </Column>
      <Column gap="sm" style={styles.body}>
        <Touchable
          label={t('schieber.enterRoundFor', { name: column.name, total })}
          accessibilityHint={`${remainingText}. ${t('schieber.slate', { ...calculateSlateMarks(total) })}`}
          onPress={onEnterRound}
          style={styles.score}
        >
          <FittedNumber
            testID={`total-${columnIndex}`}
            text={String(total)}
            reservedLength={reservedLength}
            maxFontSize={isTablet ? 104 : phoneFontSize}
          />
          <ProgressBar fraction={total / target} color={colors.text} hasHalfwayMark />
          <Text
            variant={isTablet ? 'body' : 'small'}
            color="secondaryText"
            align="center"
            numberOfLines={1}
            style={styles.remaining}
          >
            {remainingText}
          </Text>
          <Slate total={total} />
        </Touchable>
        <QuickButtons {...props} />
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  header: { paddingHorizontal: spacing.xs, paddingVertical: spacing.xs },
  nameRow: { justifyContent: 'center', minHeight: 21 },
  name: { flexShrink: 1 },
  body: { flexGrow: 1, padding: 6, paddingTop: spacing.xs },
  score: { flexGrow: 1 },
  remaining: { paddingVertical: spacing.xs },
  quickButton: { flexGrow: 1, borderRadius: radii.button },
  largeQuickButton: { minHeight: 64 },
});
