import { useState, type ReactNode } from 'react';
import { getBoardDefinition } from '../boards/registry';
import type { BoardProps, StatisticsProps } from '../boards/common/boardDefinition';
import { ChoiceGroup } from '../components/ChoiceGroup';
import { ScreenScrollView } from '../components/Screen';
import { StatusMessage } from '../components/StatusMessage';
import type { GameRecord } from '../domain/entities';
import { calculateStatistics } from '../domain/statistics';
import { useBoardState } from '../stores/appContext';
import { useAllGamesStatistics } from '../stores/useAllGamesStatistics';
import { useTranslator } from '../translations/translator';
import { LoadStateView } from './LoadStateView';
import { ProfileScreen } from './ProfileScreen';
import { ScoreChartCard } from './ScoreChartCard';

type Scope = StatisticsProps['scope'];

function StatisticsContent({
  chartRecord,
  ...props
}: Omit<StatisticsProps, 'scoreChart'> & { chartRecord: GameRecord }): ReactNode {
  const { t } = useTranslator();
  const definition = getBoardDefinition(props.board.profile.boardType);
  const participants = [...props.statistics.participantsById.values()];
  if (participants.every(({ dealCount, winCount }) => dealCount === 0 && winCount === 0)) {
    return (
      <StatusMessage
        icon="chart-bar"
        title={t('statistics.empty')}
        message={t('statistics.emptyHint')}
      />
    );
  }
  return (
    <definition.StatisticsCards {...props} scoreChart={<ScoreChartCard record={chartRecord} />} />
  );
}

function AllGamesContent({ board }: BoardProps): ReactNode {
  return (
    <LoadStateView
      asyncValue={useAllGamesStatistics(board)}
      renderValue={({ statistics, latestRecord }) => (
        <StatisticsContent
          board={board}
          scope="allGames"
          statistics={statistics}
          chartRecord={latestRecord}
        />
      )}
    />
  );
}

export function StatisticsScreen(): ReactNode {
  const { t } = useTranslator();
  const board = useBoardState();
  const [scope, setScope] = useState<Scope>('thisGame');
  return (
    <ProfileScreen title={t('statistics.title')}>
      <ScreenScrollView>
        <ChoiceGroup<Scope>
          variant="segmented"
          label={t('statistics.scope')}
          choices={[
            { value: 'thisGame', label: t('statistics.thisGame') },
            { value: 'allGames', label: t('statistics.allGames') },
          ]}
          value={scope}
          onChange={setScope}
        />
        {scope === 'allGames' ? (
          <AllGamesContent board={board} />
        ) : (
          <StatisticsContent
            board={board}
            scope={scope}
            statistics={calculateStatistics([board], board.profile.boardType)}
            chartRecord={board}
          />
        )}
      </ScreenScrollView>
    </ProfileScreen>
  );
}
