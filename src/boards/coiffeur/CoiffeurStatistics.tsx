import type { ReactNode } from 'react';
import { useCardStyles } from '../../components/Card';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { createStylesHook } from '../../components/useTheme';
import {
  PREDEFINED_TYPE_IDS,
  type CoiffeurSettings,
  type GameTypeId,
} from '../../domain/rules/coiffeurSettings';
import { calculateAverage, type DealStatistics } from '../../domain/statistics';
import { useTranslator } from '../../translations/translator';
import type { StatisticsProps } from '../common/boardDefinition';
import { GamesWonCard } from '../common/MetricCard';
import { getGameTypeName } from './descriptions';
import { GameTypeLabel } from './GameTypeLabel';
import { TeamHeaderRow } from './TeamHeaderRow';
import { GridRow } from './GridRow';
import { OutlookCard } from './OutlookCard';

function GameTypeFigures({ deals }: { deals: DealStatistics | undefined }): ReactNode {
  const { t, formatAverage } = useTranslator();
  return (
    <Column accessible>
      <Text variant="label" align="center">
        {formatAverage(deals ? calculateAverage(deals.rawPointsSum, deals.dealCount) : null)}
      </Text>
      {deals && deals.matchCount > 0 && (
        <Text variant="caption" weight="semibold" color="warning" align="center">
          {t('coiffeur.matchCount', { count: deals.matchCount })}
        </Text>
      )}
    </Column>
  );
}

function GameTypeTable({ board, statistics }: StatisticsProps<CoiffeurSettings>): ReactNode {
  const { t } = useTranslator();
  const styles = useStyles();
  const cardStyles = useCardStyles();
  const teams = [...statistics.participantsById.values()];
  const { types } = board.game.settings;
  // The current rows come first, then the types that only earlier games used.
  const playedIds = [
    ...new Set<GameTypeId>([...types.map(({ id }) => id), ...PREDEFINED_TYPE_IDS, 'custom']),
  ].filter((id) => teams.some(({ dealsByGameType }) => dealsByGameType.has(id)));

  return (
    <Column style={cardStyles.frame}>
      <Text variant="label" role="heading" style={cardStyles.padded}>
        {t('coiffeur.perType')}
      </Text>
      <TeamHeaderRow names={teams.map(({ column }) => column.name)} />
      {playedIds.map((id) => (
        <GridRow
          key={id}
          style={styles.row}
          label={
            <GameTypeLabel
              id={id}
              name={getGameTypeName(
                types.find((type) => type.id === id) ?? { id, custom: false, name: '' },
                t,
              )}
            />
          }
          cells={teams.map(({ column, dealsByGameType }) => (
            <GameTypeFigures key={column.participantId} deals={dealsByGameType.get(id)} />
          ))}
        />
      ))}
    </Column>
  );
}

export function CoiffeurStatistics(props: StatisticsProps<CoiffeurSettings>): ReactNode {
  const { board, scope, statistics, scoreChart } = props;
  return (
    <>
      {scope === 'thisGame' &&
        board.game.columns.map(({ participantId }, columnIndex) => (
          <OutlookCard key={participantId} board={board} columnIndex={columnIndex} />
        ))}
      {scoreChart}
      <GamesWonCard statistics={statistics} />
      <GameTypeTable {...props} />
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { minHeight: 44, borderTopWidth: 1, borderTopColor: colors.key },
}));
