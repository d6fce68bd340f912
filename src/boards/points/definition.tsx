import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { ChoiceField } from '../../components/ChoiceGroup';
import { POINTS_PER_ROUND_RANGE, type PointsSettings } from '../../domain/rules/points';
import { POINTS_LIMIT_RANGE } from '../../domain/rules/table';
import { useTranslator } from '../../translations/translator';
import type { BoardDefinition, StatisticsProps } from '../common/boardDefinition';
import { MetricCard } from '../common/MetricCard';
import { TableStatistics } from '../table/TableStatistics';
import { NumberSetting } from '../common/settingsFields';
import { useSetupForm } from '../common/useSetupForm';
import { describeRound, describeTableProgress, describeWinningRule } from '../table/descriptions';
import { RoundButton } from '../table/RoundButton';
import { RoundingSetting, RoundLimitSetting } from '../table/settingsFields';
import { TableScores } from '../table/TableScores';

function PointsSettingsFields(): ReactNode {
  const { t } = useTranslator();
  const { settings, updateSettings } = useSetupForm<PointsSettings>();
  return (
    <Card>
      <ChoiceField
        label={t('points.winner')}
        choices={[
          { value: false, label: t('points.highest') },
          { value: true, label: t('points.lowest') },
        ]}
        value={settings.isLowestBest}
        onChange={(isLowestBest) => updateSettings({ isLowestBest })}
      />
      <NumberSetting
        name="pointsPerRound"
        label={t('setup.pointsPerRound')}
        hint={t('points.pointsPerRoundHint')}
        presets={[null, 157, 314]}
        range={POINTS_PER_ROUND_RANGE}
      />
      <NumberSetting
        name="target"
        label={t('setup.target')}
        presets={[null, 500, 1000]}
        range={POINTS_LIMIT_RANGE}
      />
      <RoundLimitSetting />
      <RoundingSetting />
    </Card>
  );
}

function PointsStatistics(props: StatisticsProps): ReactNode {
  const { t } = useTranslator();
  const { statistics } = props;
  return (
    <TableStatistics {...props} averageTitle={t('statistics.average')}>
      <MetricCard
        title={t('points.bestRound')}
        statistics={statistics}
        getValue={({ bestDealValue }) => bestDealValue}
      />
    </TableStatistics>
  );
}

export const pointsDefinition: BoardDefinition<PointsSettings> = {
  icon: 'format-list-numbered',
  isRotatable: false,
  Scores: TableScores,
  Actions: RoundButton,
  SettingsFields: PointsSettingsFields,
  StatisticsCards: PointsStatistics,
  describeRules: (settings, t) => describeWinningRule(settings.isLowestBest, settings, t),
  describeProgress: describeTableProgress,
  describeEntry: describeRound,
};
