import type { ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { useCardStyles } from '../../components/Card';
import { FittedNumber, getLongestLength } from '../../components/FittedNumber';
import { Icon } from '../../components/Icon';
import { Pill } from '../../components/Pill';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useWindowLayout } from '../../components/useLayout';
import { getParticipantColors, useTheme } from '../../components/useTheme';
import { calculateOutlooks, findLead } from '../../domain/rules/coiffeur';
import type { CoiffeurSettings } from '../../domain/rules/coiffeurSettings';
import { spacing } from '../../theme';
import { useTranslator } from '../../translations/translator';
import type { BoardProps } from '../common/boardDefinition';
import { getColumnName } from '../common/descriptions';
import { GridRow } from './GridRow';

/** Centres the badge under its column, and lets it overlap the neighbours where that is too narrow. */
function getBadgeLayout(columnIndex: number, teamCount: number): ViewStyle {
  const isLast = columnIndex === teamCount - 1;
  const innerAlignment = isLast ? 'flex-end' : 'center';
  return {
    alignSelf: columnIndex === 0 ? 'flex-start' : innerAlignment,
    minWidth: `${100 / teamCount}%`,
  };
}

export function CoiffeurFooter({ board }: BoardProps<CoiffeurSettings>): ReactNode {
  const { t } = useTranslator();
  const theme = useTheme();
  const cardStyles = useCardStyles();
  const { isTablet, isShort } = useWindowLayout();
  const outlooks = calculateOutlooks(board);
  const lead = findLead(outlooks);
  const uncatchableIndex = outlooks.findIndex(({ status }) => status === 'uncatchable');
  const reservedLength = getLongestLength(outlooks.map(({ total }) => String(total)));
  const phoneFontSize = isShort ? 24 : 30;

  return (
    <Column gap="xs" style={[cardStyles.frame, styles.footer]}>
      <GridRow
        label={<Text variant="label">{t('coiffeur.total')}</Text>}
        cells={outlooks.map(({ total }, columnIndex) => (
          <Column key={columnIndex} style={styles.total}>
            <FittedNumber
              testID={`total-${columnIndex}`}
              text={String(total)}
              reservedLength={reservedLength}
              maxFontSize={isTablet ? 52 : phoneFontSize}
              color={getParticipantColors(theme, columnIndex).text}
            />
          </Column>
        ))}
      />
      <GridRow
        label={
          <Text variant="small" color="secondaryText">
            {t('coiffeur.reachable')}
          </Text>
        }
        cells={outlooks.map(({ reachablePoints }, columnIndex) => (
          <Text
            key={columnIndex}
            testID={`reachable-${columnIndex}`}
            variant="label"
            weight="semibold"
            align="center"
            numberOfLines={1}
          >
            {reachablePoints}
          </Text>
        ))}
      />
      {uncatchableIndex >= 0 && (
        <GridRow
          cells={[
            <Row
              key="badge"
              accessible
              role="group"
              aria-label={`${getColumnName(board, uncatchableIndex)}: ${t('coiffeur.uncatchable')}`}
              style={[styles.badge, getBadgeLayout(uncatchableIndex, outlooks.length)]}
            >
              <Pill tone="success" icon="trophy" text={t('coiffeur.uncatchable')} />
            </Row>,
          ]}
        />
      )}
      <Row gap="xs" style={styles.lead}>
        <Icon name={lead ? 'crown' : 'equal'} size={16} color={lead ? 'leader' : 'secondaryText'} />
        <Text variant="small" weight="semibold" numberOfLines={2} style={styles.leadText}>
          {lead
            ? t('coiffeur.margin', {
                name: getColumnName(board, lead.columnIndex),
                points: lead.margin,
              })
            : t('coiffeur.level')}
        </Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  footer: { paddingVertical: spacing.xs },
  total: { paddingHorizontal: 3 },
  badge: { justifyContent: 'center', paddingHorizontal: 2 },
  lead: { minHeight: 22, paddingHorizontal: spacing.sm },
  leadText: { flex: 1 },
});
