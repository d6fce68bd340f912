import type { ReactNode } from 'react';
import { calculateAverage, type ParticipantStatistics } from '../../domain/statistics';
import { useTranslator } from '../../translations/translator';
import type { StatisticsProps } from '../common/boardDefinition';
import { MetricCard } from '../common/MetricCard';
import { TableStatistics } from '../table/TableStatistics';

export function DifferenzlerStatistics(props: StatisticsProps): ReactNode {
  const { t } = useTranslator();
  const { statistics } = props;

  function describeTendency({
    announcementErrorSum,
    dealCount,
  }: ParticipantStatistics): string | null {
    if (dealCount === 0) return null;
    if (announcementErrorSum === 0) return t('differenzler.balanced');
    return t(announcementErrorSum > 0 ? 'differenzler.tooHigh' : 'differenzler.tooLow');
  }

  return (
    <TableStatistics {...props} averageTitle={t('differenzler.averagePenalty')}>
      <MetricCard
        title={t('differenzler.exactHits')}
        statistics={statistics}
        getValue={({ exactHitCount }) => exactHitCount}
      />
      <MetricCard
        title={t('differenzler.tendency')}
        statistics={statistics}
        getValue={({ announcementErrorSum, dealCount }) =>
          calculateAverage(Math.abs(announcementErrorSum), dealCount)
        }
        getNote={describeTendency}
      />
    </TableStatistics>
  );
}
