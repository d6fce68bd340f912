import type { ReactNode } from 'react';
import { calculateAverage } from '../../domain/statistics';
import type { StatisticsProps } from '../common/boardDefinition';
import { GamesWonCard, MetricCard } from '../common/MetricCard';

interface TableStatisticsProps extends StatisticsProps {
  averageTitle: string;
  /** The board's own cards. */
  children: ReactNode;
}

export function TableStatistics({
  statistics,
  scoreChart,
  averageTitle,
  children,
}: TableStatisticsProps): ReactNode {
  return (
    <>
      {scoreChart}
      <GamesWonCard statistics={statistics} />
      <MetricCard
        title={averageTitle}
        statistics={statistics}
        getValue={({ valueSum, dealCount }) => calculateAverage(valueSum, dealCount)}
      />
      {children}
    </>
  );
}
