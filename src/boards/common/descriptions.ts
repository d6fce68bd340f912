import { getItemAt } from '../../domain/arrays';
import type { BoardType, Entry, Game, GameRecord } from '../../domain/entities';
import { countDeals } from '../../domain/entryGroups';
import { findWinnerIndexes } from '../../domain/outcome';
import { getColumnIndex } from '../../domain/totals';
import type { EntryDescription, EntryLine } from '../../listitems/HistoryItem';
import {
  formatPoints,
  formatSignedPoints,
  joinParts,
  type Translate,
  type Translator,
} from '../../translations/translator';

export function getColumnName({ game }: Pick<GameRecord, 'game'>, columnIndex: number): string {
  return getItemAt(game.columns, columnIndex).name;
}

export function createEntryLine(entry: Entry, record: GameRecord, detail?: string): EntryLine {
  const columnIndex = getColumnIndex(record, entry.participantId);
  return {
    columnIndex,
    name: getColumnName(record, columnIndex),
    detail,
    value: formatPoints(entry.value),
  };
}

/** Returns "100 × 3", or "Match × 3". */
export function describeProduct({ isMatch, rawPoints, multiplier }: Entry, t: Translate): string {
  return `${isMatch ? t('board.match') : rawPoints} × ${multiplier}`;
}

/** Describes a history item that gives points to one participant. */
export function describeSingleEntry(
  title: string,
  entry: Entry,
  record: GameRecord,
  detail?: string,
): EntryDescription {
  const line = createEntryLine(entry, record, detail);
  return {
    title,
    summary: joinParts(title, `${line.name} ${formatSignedPoints(entry.value)}`),
    lines: [line],
  };
}

/** The number of the round in progress, or of the last round once the game is over. */
export function getDisplayedRoundNumber({ game, entries }: GameRecord): number {
  return Math.max(1, countDeals(entries) + (game.status === 'active' ? 1 : 0));
}

export function listWinnerNames(record: GameRecord, boardType: BoardType): string[] {
  return findWinnerIndexes(record, boardType).map((columnIndex) =>
    getColumnName(record, columnIndex),
  );
}

/** For a game that is finished or abandoned. */
export function describeOutcome(record: GameRecord, boardType: BoardType, t: Translate): string {
  const winnerNames = listWinnerNames(record, boardType);
  if (winnerNames.length === 0) return t('board.abandoned');
  return t(winnerNames.length === 1 ? 'board.winnerIs' : 'board.tieBetween', {
    names: winnerNames.join(', '),
  });
}

/** Returns the game's date and duration. */
export function describeGameTime(
  { startedAt, endedAt }: Game,
  { formatDate, formatDuration }: Translator,
): string {
  return joinParts(formatDate(startedAt), formatDuration((endedAt ?? startedAt) - startedAt));
}
