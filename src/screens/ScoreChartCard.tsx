import type { ReactNode } from 'react';
import { getColumnName } from '../boards/common/descriptions';
import { Card, Section } from '../components/Card';
import { LineChart } from '../components/charts/LineChart';
import { describeTotals } from '../components/ScoreSummary';
import { getItemAt } from '../domain/arrays';
import type { GameRecord } from '../domain/entities';
import { calculateScoreSeries } from '../domain/statistics';
import { useTranslator } from '../translations/translator';

export function ScoreChartCard({ record }: { record: GameRecord }): ReactNode {
  const { t } = useTranslator();
  const series = calculateScoreSeries(record).map((values, columnIndex) => ({
    name: getColumnName(record, columnIndex),
    values,
  }));
  const stepCount = getItemAt(series, 0).values.length - 1;
  if (stepCount === 0) return null;
  return (
    <Card>
      <Section
        title={t('statistics.scoreOverTime')}
        hint={t('board.game', { number: record.game.number })}
      >
        <LineChart
          label={t('statistics.scoreChart', {
            count: stepCount,
            totals: describeTotals(record).join(', '),
          })}
          series={series}
        />
      </Section>
    </Card>
  );
}
