import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Section } from '../../components/Card';
import { Bar } from '../../components/charts/Bar';
import { BarChart } from '../../components/charts/BarChart';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useParticipantColors } from '../../components/useTheme';
import { getItemAt } from '../../domain/arrays';
import {
  calculateAverage,
  type ParticipantStatistics,
  type Statistics,
} from '../../domain/statistics';
import { useTranslator, type TranslationKey } from '../../translations/translator';
import type { StatisticsProps } from '../common/boardDefinition';

const METRICS: {
  titleKey: TranslationKey;
  getValue: (team: ParticipantStatistics) => number | null;
}[] = [
  { titleKey: 'statistics.gamesWon', getValue: (team) => team.winCount },
  {
    titleKey: 'statistics.average',
    getValue: (team) => calculateAverage(team.rawPointsSum, team.dealCount),
  },
  { titleKey: 'statistics.matches', getValue: (team) => team.matchCount },
  { titleKey: 'statistics.melds', getValue: (team) => team.meldSum },
];

function ComparisonCard({ statistics }: { statistics: Statistics }): ReactNode {
  const { t, formatAverage } = useTranslator();
  const teams = [...statistics.participantsById.values()];
  const leftTeam = getItemAt(teams, 0);
  const rightTeam = getItemAt(teams, 1);
  const leftColor = useParticipantColors(0).text;
  const rightColor = useParticipantColors(1).text;
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <Text variant="heading" style={[styles.fill, { color: leftColor }]}>
          {leftTeam.column.name}
        </Text>
        <Text variant="heading" align="right" style={[styles.fill, { color: rightColor }]}>
          {rightTeam.column.name}
        </Text>
      </Row>
      {METRICS.map(({ titleKey, getValue }) => {
        const values = [leftTeam, rightTeam].map(
          (team) => `${team.column.name} ${formatAverage(getValue(team))}`,
        );
        return (
          <Column
            key={titleKey}
            gap="xs"
            accessible
            role="group"
            aria-label={`${t(titleKey)}: ${values.join(', ')}`}
          >
            <Row gap="sm">
              <Text variant="title" style={styles.value}>
                {formatAverage(getValue(leftTeam))}
              </Text>
              <Text variant="small" color="secondaryText" align="center" style={styles.fill}>
                {t(titleKey)}
              </Text>
              <Text variant="title" align="right" style={styles.value}>
                {formatAverage(getValue(rightTeam))}
              </Text>
            </Row>
            <Bar
              segments={[
                { size: getValue(leftTeam) ?? 0, color: leftColor },
                { size: getValue(rightTeam) ?? 0, color: rightColor },
              ]}
            />
          </Column>
        );
      })}
    </Card>
  );
}

export function SchieberStatistics({ statistics, scoreChart }: StatisticsProps): ReactNode {
  const { t } = useTranslator();
  const bars = statistics.roundCountsByMultiplier.map((value, index) => ({
    label: `${index + 1}×`,
    value,
  }));
  return (
    <>
      <ComparisonCard statistics={statistics} />
      {scoreChart}
      <Card>
        <Section title={t('schieber.multipliers')}>
          <BarChart title={t('schieber.multipliers')} bars={bars} />
        </Section>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, value: { minWidth: 64 } });
