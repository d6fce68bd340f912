import { useCallback, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Pill';
import type { TableCellModel } from '../../components/table/TableRow';
import type { BoardState, Entry } from '../../domain/entities';
import { groupEntries, isDeal, type EntryGroup } from '../../domain/entryGroups';
import {
  createAnnouncementLookup,
  listPendingAnnouncements,
} from '../../domain/rules/announcements';
import {
  calculatePenalty,
  findPendingAnnouncement,
  getVisiblePoints,
  listOpenAnnouncerIndexes,
  type DifferenzlerSettings,
} from '../../domain/rules/differenzler';
import { formatPoints, useTranslator } from '../../translations/translator';
import type { BoardProps } from '../common/boardDefinition';
import { getColumnName } from '../common/descriptions';
import { useBoardCommands } from '../common/useBoardCommands';
import { TableRoundModal } from '../table/TableRoundModal';
import { TableScores } from '../table/TableScores';
import { AnnounceModal } from './AnnounceModal';
import { formatPendingAnnouncement, formatResult } from './descriptions';

/** Returns one group per played round, and one that joins the open round's announcements. */
function listRowGroups({ entries }: BoardState): EntryGroup[] {
  const rounds = groupEntries(entries).filter(isDeal);
  const announcements = listPendingAnnouncements(entries);
  const [firstGroup] = groupEntries(announcements);
  if (!firstGroup) return rounds;
  return [...rounds, { ...firstGroup, roundNumber: rounds.length + 1, entries: announcements }];
}

export function DifferenzlerScores({ board }: BoardProps<DifferenzlerSettings>): ReactNode {
  const { t } = useTranslator();
  const { openBoardDialog, openEntryDialog } = useBoardCommands();
  const { settings } = board.game;
  const findAnnouncement = createAnnouncementLookup(board.entries);

  function createCell(entry: Entry | undefined): TableCellModel {
    if (!entry) return { entry, text: '–', label: t('differenzler.notAnnounced') };
    if (entry.kind === 'announce') {
      const points = getVisiblePoints(entry, settings);
      const label =
        points === null ? t('differenzler.masked') : t('differenzler.announced', { points });
      return {
        entry,
        label,
        text: formatPendingAnnouncement(entry, settings),
        detail: points === null ? undefined : '→\u00A0?',
      };
    }
    const announced = findAnnouncement(entry)?.rawPoints ?? 0;
    const penalty = formatPoints(entry.value);
    return {
      entry,
      text: penalty,
      detail: formatResult(entry, findAnnouncement),
      isHighlighted: announced === entry.rawPoints,
      label: t('differenzler.result', { announced, actual: entry.rawPoints, penalty }),
    };
  }

  const announceForCell = useCallback(
    (entry: Entry | undefined, columnIndex: number) =>
      entry
        ? openBoardDialog(<AnnounceModal firstColumnIndex={columnIndex} />)
        : openEntryDialog(<AnnounceModal firstColumnIndex={columnIndex} />),
    [openBoardDialog, openEntryDialog],
  );

  return (
    <TableScores
      board={board}
      groups={listRowGroups(board)}
      createCell={createCell}
      onEditOtherCell={announceForCell}
    />
  );
}

export function DifferenzlerControls({ board }: BoardProps<DifferenzlerSettings>): ReactNode {
  const { t } = useTranslator();
  if (board.game.status !== 'active') return null;
  const [nextColumnIndex] = listOpenAnnouncerIndexes(board);
  const text =
    nextColumnIndex === undefined
      ? t('differenzler.allAnnounced')
      : t('differenzler.nextToAnnounce', { name: getColumnName(board, nextColumnIndex) });
  return (
    <Notice icon={board.game.settings.hidden ? 'eye-off-outline' : 'eye-outline'} text={text} />
  );
}

export function DifferenzlerActions({ board }: BoardProps<DifferenzlerSettings>): ReactNode {
  const { t } = useTranslator();
  const { openEntryDialog } = useBoardCommands();
  const { settings, status } = board.game;

  // A penalty would reveal a hidden announcement, so it is previewed for open ones only.
  function getCaption(points: number | null, columnIndex: number): string {
    const announcement = findPendingAnnouncement(board, columnIndex);
    if (!announcement) return '';
    const announced = getVisiblePoints(announcement, settings);
    if (announced === null || points === null)
      return formatPendingAnnouncement(announcement, settings);
    return t('table.counts', {
      points: formatPoints(calculatePenalty(announced, points, settings)),
    });
  }

  if (status !== 'active' || listOpenAnnouncerIndexes(board).length > 0) {
    return (
      <Button
        label={t('differenzler.announce')}
        icon="bullhorn-outline"
        onPress={() => openEntryDialog(<AnnounceModal />)}
      />
    );
  }
  return (
    <Button
      label={t('differenzler.enterResults')}
      onPress={() => openEntryDialog(<TableRoundModal allowsExcess getCaption={getCaption} />)}
    />
  );
}
