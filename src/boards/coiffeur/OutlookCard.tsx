import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Bar } from '../../components/charts/Bar';
import { Notice } from '../../components/Pill';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useParticipantColors, useTheme } from '../../components/useTheme';
import { getItemAt } from '../../domain/arrays';
import {
  calculateNeededAverage,
  calculateNeededPoints,
  calculateOutlooks,
  findLead,
  MAX_CELL_POINTS,
  type TeamOutlook,
} from '../../domain/rules/coiffeur';
import type { CoiffeurSettings } from '../../domain/rules/coiffeurSettings';
import { useTranslator, type Translate } from '../../translations/translator';
import type { BoardProps } from '../common/boardDefinition';
import { getColumnName } from '../common/descriptions';

const STATUS_TONES = {
  uncatchable: 'success',
  achievable: 'accent',
  dependent: 'warning',
  eliminated: 'neutral',
} as const;

function describeOutlook(outlook: TeamOutlook, isGameOver: boolean, t: Translate): string {
  if (outlook.status === 'dependent' && isGameOver) return t('coiffeur.outlook.tied');
  if (outlook.status !== 'achievable') return t(`coiffeur.outlook.${outlook.status}`);
  const average = calculateNeededAverage(outlook);
  const sentence = t('coiffeur.outlook.achievable', { average, count: outlook.openRowCount });
  return average > MAX_CELL_POINTS ? `${sentence} ${t('coiffeur.outlook.needsMatch')}` : sentence;
}

function Figure({ label, value }: { label: string; value: number }): ReactNode {
  return (
    <Row gap="sm" accessible>
      <Text color="secondaryText" style={styles.fill}>
        {label}
      </Text>
      <Text variant="label">{value}</Text>
    </Row>
  );
}

/** Where one team stands, and what it and the leader still need. */
export function OutlookCard({
  board,
  columnIndex,
}: BoardProps<CoiffeurSettings> & { columnIndex: number }): ReactNode {
  const { t } = useTranslator();
  const { colors } = useTheme();
  const teamColor = useParticipantColors(columnIndex).text;
  const outlooks = calculateOutlooks(board);
  const outlook = getItemAt(outlooks, columnIndex);
  const name = getColumnName(board, columnIndex);
  const highestMaximum = Math.max(...outlooks.map(({ maximum }) => maximum));

  function describeLeaderNeed(): string | null {
    const lead = findLead(outlooks);
    if (!lead || lead.columnIndex === columnIndex) return null;
    const count = calculateNeededPoints(
      getItemAt(outlooks, lead.columnIndex).total,
      outlook.maximum,
    );
    const values = { leader: getColumnName(board, lead.columnIndex), name, count };
    return t(count === 0 ? 'coiffeur.leaderIsSafe' : 'coiffeur.leaderNeeds', values);
  }
  const leaderNeed = describeLeaderNeed();

  return (
    <Card>
      <Row gap="sm">
        <Text variant="heading" role="heading" style={[styles.fill, { color: teamColor }]}>
          {name}
        </Text>
        <Text variant="display">{outlook.total}</Text>
      </Row>
      <Bar
        height={10}
        segments={[
          { size: outlook.total, color: teamColor },
          { size: outlook.reachablePoints, color: `${teamColor}55` },
          { size: highestMaximum - outlook.maximum, color: colors.key },
        ]}
      />
      <Column gap="xs">
        <Figure label={t('coiffeur.reachable')} value={outlook.reachablePoints} />
        <Figure label={t('coiffeur.maximum')} value={outlook.maximum} />
        <Figure label={t('coiffeur.needed')} value={outlook.neededPoints} />
      </Column>
      <Notice
        tone={STATUS_TONES[outlook.status]}
        icon={outlook.status === 'uncatchable' ? 'trophy' : 'information-outline'}
        text={describeOutlook(outlook, board.game.status === 'finished', t)}
      />
      {leaderNeed !== null && (
        <Text variant="small" color="secondaryText">
          {leaderNeed}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
