import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { getItemAt } from '../../domain/arrays';
import type { MolotowSettings } from '../../domain/rules/molotow';
import { POINTS_LIMIT_RANGE } from '../../domain/rules/table';
import { useTranslator } from '../../translations/translator';
import type { BoardDefinition, StatisticsProps } from '../common/boardDefinition';
import { describeSingleEntry } from '../common/descriptions';
import { MetricCard } from '../common/MetricCard';
import { TableStatistics } from '../table/TableStatistics';
import { DeckPointsSetting, NumberSetting } from '../common/settingsFields';
import { describeRound, describeTableProgress, describeWinningRule } from '../table/descriptions';
import { RoundingSetting, RoundLimitSetting } from '../table/settingsFields';
import { MolotowActions, MolotowScores } from './MolotowBoard';

function MolotowSettingsFields(): ReactNode {
  const { t } = useTranslator();
  return (
    <Card>
      <RoundingSetting />
      <DeckPointsSetting />
      <RoundLimitSetting />
      <NumberSetting
        name="target"
        label={t('molotow.pointsLimit')}
        hint={t('molotow.pointsLimitHint')}
        presets={[null, 500, 1000]}
        range={POINTS_LIMIT_RANGE}
      />
    </Card>
  );
}

function MolotowStatistics(props: StatisticsProps): ReactNode {
  const { t } = useTranslator();
  const { statistics } = props;
  return (
    <TableStatistics {...props} averageTitle={t('statistics.average')}>
      <MetricCard
        title={t('statistics.melds')}
        statistics={statistics}
        getValue={({ meldSum }) => meldSum}
        getNote={({ meldCount }) => t('molotow.meldCount', { count: meldCount })}
      />
    </TableStatistics>
  );
}

export const molotowDefinition: BoardDefinition<MolotowSettings> = {
  icon: 'fire',
  isRotatable: false,
  Scores: MolotowScores,
  Actions: MolotowActions,
  SettingsFields: MolotowSettingsFields,
  StatisticsCards: MolotowStatistics,
  describeRules: (settings, t) => describeWinningRule(true, settings, t),
  describeProgress: describeTableProgress,
  describeEntry: (group, record, t) => {
    if (group.kind === 'round') return describeRound(group, record, t);
    const meld = getItemAt(group.entries, 0);
    return describeSingleEntry(
      t(meld.value > 0 ? 'molotow.tableMeld' : 'molotow.handMeld'),
      meld,
      record,
    );
  },
};
