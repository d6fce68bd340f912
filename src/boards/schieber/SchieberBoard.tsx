import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { getLongestLength } from '../../components/FittedNumber';
import { getItemAt } from '../../domain/arrays';
import type { BoardState } from '../../domain/entities';
import { findLeaderIndexes, findWinnerIndexes, getEntryBlocker } from '../../domain/outcome';
import { updatePreferences } from '../../domain/preferences';
import { addQuickPoints, type SchieberSettings } from '../../domain/rules/schieber';
import { calculateTotals } from '../../domain/totals';
import { spacing } from '../../theme';
import { useTranslator } from '../../translations/translator';
import type { BoardProps } from '../common/boardDefinition';
import { useBoardCommands } from '../common/useBoardCommands';
import { MultiplierSelector } from './MultiplierSelector';
import { SchieberRoundModal } from './SchieberRoundModal';
import { TeamColumn } from './TeamColumn';

function useOpenRoundDialog({ profile }: BoardState): (columnIndex: number) => void {
  const { openEntryDialog } = useBoardCommands();
  return (columnIndex) =>
    openEntryDialog(<SchieberRoundModal initialColumnIndex={columnIndex} />, {
      isRotated: profile.preferences.rotatedDialogColumns.includes(columnIndex),
    });
}

export function SchieberScores({ board }: BoardProps<SchieberSettings>): ReactNode {
  const { runCommand } = useBoardCommands();
  const openRoundDialog = useOpenRoundDialog(board);
  const totals = calculateTotals(board);
  // Once the target is reached the higher total decides nothing, so only a winner is marked.
  const findMarkedIndexes = getEntryBlocker(board) === null ? findLeaderIndexes : findWinnerIndexes;
  const leaderIndexes = findMarkedIndexes(board, board.profile.boardType);
  return (
    <ScrollView bounces={false} contentContainerStyle={styles.columns}>
      {board.game.columns.map((column, columnIndex) => (
        <TeamColumn
          key={column.participantId}
          column={column}
          columnIndex={columnIndex}
          total={getItemAt(totals, columnIndex)}
          reservedLength={getLongestLength(totals.map(String))}
          isLeader={leaderIndexes.includes(columnIndex)}
          target={board.game.settings.target}
          multiplier={board.profile.preferences.multiplier}
          onAddPoints={(step) => runCommand(addQuickPoints(columnIndex, step))}
          onEnterRound={() => openRoundDialog(columnIndex)}
        />
      ))}
    </ScrollView>
  );
}

export function SchieberControls({ board }: BoardProps): ReactNode {
  const { runCommand } = useBoardCommands();
  return (
    <MultiplierSelector
      value={board.profile.preferences.multiplier}
      onChange={(multiplier) => runCommand(updatePreferences({ multiplier }))}
    />
  );
}

export function SchieberActions({ board }: BoardProps): ReactNode {
  const { t } = useTranslator();
  const openRoundDialog = useOpenRoundDialog(board);
  return <Button label={t('board.round')} icon="plus" onPress={() => openRoundDialog(0)} />;
}

const styles = StyleSheet.create({
  columns: { flexGrow: 1, flexDirection: 'row', gap: spacing.sm },
});
