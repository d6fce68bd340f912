import type { Entry, GameRecord } from '../../domain/entities';
import type { EntryGroup } from '../../domain/entryGroups';
import type { TableSettings } from '../../domain/rules/table';
import { findMismatchedSum } from '../../domain/rules/tableRound';
import type { EntryDescription } from '../../listitems/HistoryItem';
import { formatPoints, joinParts, type Translate } from '../../translations/translator';
import { createEntryLine, getDisplayedRoundNumber } from '../common/descriptions';

/** Returns "167 of 157" for a round that does not add up, else null. */
export function describeMismatch(
  group: EntryGroup,
  { pointsPerRound }: TableSettings,
  t: Translate,
): string | null {
  const sum = findMismatchedSum(group, pointsPerRound);
  return sum === null || pointsPerRound === null
    ? null
    : t('table.sum', { sum, total: pointsPerRound });
}

/** Returns the raw points of a cell that was rounded to another value. */
function describeRawPoints({ rawPoints, value }: Entry): string | undefined {
  return rawPoints === value ? undefined : `(${formatPoints(rawPoints)})`;
}

export function describeRound(
  group: EntryGroup,
  record: GameRecord<TableSettings>,
  t: Translate,
  describeDetail: (entry: Entry) => string | undefined = describeRawPoints,
): EntryDescription {
  const title = t('board.roundNumber', { number: group.roundNumber });
  const lines = group.entries
    .map((entry) => createEntryLine(entry, record, describeDetail(entry)))
    .sort((first, second) => first.columnIndex - second.columnIndex);
  return {
    title,
    summary: joinParts(title, ...lines.map(({ value }) => value)),
    lines,
    warning: describeMismatch(group, record.game.settings, t),
  };
}

export function describeTableProgress(record: GameRecord<TableSettings>, t: Translate): string {
  const number = getDisplayedRoundNumber(record);
  const limit = record.game.settings.rounds;
  return limit === null
    ? t('board.roundNumber', { number })
    : t('board.roundOfLimit', { number, limit });
}

/** Returns who wins, followed by the target if there is one. */
export function describeWinningRule(
  isLowestBest: boolean,
  { target = null }: TableSettings,
  t: Translate,
): string {
  const rule = t(isLowestBest ? 'table.lowestWins' : 'table.highestWins');
  return target === null ? rule : joinParts(rule, t('table.upTo', { target }));
}

/** Returns "counts 40" when typed points count as another value, else an empty string. */
export function describeCountedValue(rawPoints: number, value: number, t: Translate): string {
  return rawPoints === value ? '' : t('table.counts', { points: formatPoints(value) });
}
