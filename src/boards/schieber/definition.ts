import { getItemAt } from '../../domain/arrays';
import type { GameRecord } from '../../domain/entities';
import type { EntryGroup } from '../../domain/entryGroups';
import type { SchieberSettings } from '../../domain/rules/schieber';
import { calculateTotals } from '../../domain/totals';
import type { EntryDescription } from '../../listitems/HistoryItem';
import { joinParts, type Translate } from '../../translations/translator';
import type { BoardDefinition } from '../common/boardDefinition';
import {
  createEntryLine,
  describeProduct,
  describeSingleEntry,
  getDisplayedRoundNumber,
} from '../common/descriptions';
import { SchieberActions, SchieberControls, SchieberScores } from './SchieberBoard';
import { SchieberSettingsFields } from './SchieberSettingsFields';
import { SchieberStatistics } from './SchieberStatistics';

function describeEntry(
  { kind, entries, roundNumber }: EntryGroup,
  record: GameRecord,
  t: Translate,
): EntryDescription {
  const firstEntry = getItemAt(entries, 0);
  if (kind !== 'round') {
    const title = t(kind === 'meld' ? 'board.meld' : 'schieber.singlePoint');
    return describeSingleEntry(title, firstEntry, record, describeProduct(firstEntry, t));
  }
  const title = t('board.roundNumber', { number: roundNumber });
  return {
    title,
    summary: joinParts(
      title,
      `${firstEntry.multiplier}×`,
      calculateTotals({ game: record.game, entries }).join(' : '),
    ),
    lines: entries.map((entry) => createEntryLine(entry, record, describeProduct(entry, t))),
  };
}

export const schieberDefinition: BoardDefinition<SchieberSettings> = {
  icon: 'tally-mark-5',
  isRotatable: true,
  Scores: SchieberScores,
  Controls: SchieberControls,
  // Seven 44-point multiplier buttons with 4-point gaps.
  controlsWidth: 332,
  Actions: SchieberActions,
  SettingsFields: SchieberSettingsFields,
  StatisticsCards: SchieberStatistics,
  describeRules: ({ target }, t) => t('schieber.target', { target }),
  describeProgress: (record, t) =>
    t('schieber.progress', { game: record.game.number, round: getDisplayedRoundNumber(record) }),
  describeEntry,
};
