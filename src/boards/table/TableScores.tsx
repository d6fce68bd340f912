import { useCallback, type ReactNode } from 'react';
import { RoundTable } from '../../components/table/RoundTable';
import type { TableCellModel, TableRowModel } from '../../components/table/TableRow';
import type { Entry } from '../../domain/entities';
import { groupEntries, type EntryGroup } from '../../domain/entryGroups';
import { findLeaderIndexes } from '../../domain/outcome';
import type { TableSettings } from '../../domain/rules/table';
import { calculateTotals } from '../../domain/totals';
import { formatPoints, useTranslator } from '../../translations/translator';
import type { BoardProps } from '../common/boardDefinition';
import { getColumnName } from '../common/descriptions';
import { useBoardCommands } from '../common/useBoardCommands';
import { describeMismatch } from './descriptions';
import { EditCellModal } from './EditCellModal';

function createValueCell(entry: Entry | undefined): TableCellModel | null {
  if (!entry) return null;
  const text = formatPoints(entry.value);
  return { text, label: text, entry };
}

interface TableScoresProps extends BoardProps<TableSettings> {
  /** One per row. By default, one per confirmation. */
  groups?: EntryGroup[];
  /** The cell's label is prefixed with its row and column. */
  createCell?: (entry: Entry | undefined) => TableCellModel | null;
  /** Handles a press on a cell outside a round. It must be stable, or every row renders again. */
  onEditOtherCell?: (entry: Entry | undefined, columnIndex: number) => void;
}

/** The table of Molotow, Differenzler and Points. */
export function TableScores({
  board,
  groups = groupEntries(board.entries),
  createCell = createValueCell,
  onEditOtherCell,
}: TableScoresProps): ReactNode {
  const { t } = useTranslator();
  const { openBoardDialog } = useBoardCommands();
  const { columns, settings } = board.game;
  const leaderIndexes = findLeaderIndexes(board, board.profile.boardType);
  const standings = calculateTotals(board).map((total, columnIndex) => ({
    name: getColumnName(board, columnIndex),
    total: formatPoints(total),
    isLeader: leaderIndexes.includes(columnIndex),
  }));

  function createRow(group: EntryGroup): TableRowModel {
    const isMeld = group.kind === 'meld';
    const title = isMeld ? t('board.meld') : t('board.roundNumber', { number: group.roundNumber });
    return {
      label: isMeld ? t('table.meldRow') : String(group.roundNumber),
      isTinted: isMeld,
      warning: describeMismatch(group, settings, t),
      cells: columns.map(({ participantId, name }) => {
        const cell = createCell(
          group.entries.find((entry) => entry.participantId === participantId),
        );
        return cell && { ...cell, label: `${title}, ${name}: ${cell.label}` };
      }),
    };
  }

  const editCell = useCallback(
    (entry: Entry | undefined, columnIndex: number) => {
      if (entry?.kind === 'round') openBoardDialog(<EditCellModal entry={entry} />);
      else onEditOtherCell?.(entry, columnIndex);
    },
    [onEditOtherCell, openBoardDialog],
  );

  return (
    <RoundTable standings={standings} items={groups} createRow={createRow} onEditCell={editCell} />
  );
}
