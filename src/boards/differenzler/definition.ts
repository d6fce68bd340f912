import { getItemAt } from '../../domain/arrays';
import type { GameRecord } from '../../domain/entities';
import type { EntryGroup } from '../../domain/entryGroups';
import { createAnnouncementLookup } from '../../domain/rules/announcements';
import type { DifferenzlerSettings } from '../../domain/rules/differenzler';
import type { EntryDescription } from '../../listitems/HistoryItem';
import { joinParts, type Translate } from '../../translations/translator';
import type { BoardDefinition } from '../common/boardDefinition';
import { createEntryLine } from '../common/descriptions';
import { describeRound, describeTableProgress } from '../table/descriptions';
import { formatPendingAnnouncement, formatResult } from './descriptions';
import { DifferenzlerActions, DifferenzlerControls, DifferenzlerScores } from './DifferenzlerBoard';
import { DifferenzlerSettingsFields } from './DifferenzlerSettingsFields';
import { DifferenzlerStatistics } from './DifferenzlerStatistics';

function describeEntry(
  group: EntryGroup,
  record: GameRecord<DifferenzlerSettings>,
  t: Translate,
): EntryDescription {
  const firstEntry = getItemAt(group.entries, 0);
  if (group.kind === 'round') {
    const findAnnouncement = createAnnouncementLookup(
      record.entries.filter(({ roundNo }) => roundNo === firstEntry.roundNo),
    );
    return describeRound(group, record, t, (result) => formatResult(result, findAnnouncement));
  }
  const title = t('differenzler.announcement');
  const line = {
    ...createEntryLine(firstEntry, record),
    value: formatPendingAnnouncement(firstEntry, record.game.settings),
  };
  return { title, summary: joinParts(title, `${line.name} ${line.value}`), lines: [line] };
}

export const differenzlerDefinition: BoardDefinition<DifferenzlerSettings> = {
  icon: 'bullseye-arrow',
  isRotatable: false,
  Scores: DifferenzlerScores,
  Controls: DifferenzlerControls,
  Actions: DifferenzlerActions,
  SettingsFields: DifferenzlerSettingsFields,
  StatisticsCards: DifferenzlerStatistics,
  describeRules: ({ hidden }, t) => t(hidden ? 'differenzler.hiddenRule' : 'differenzler.openRule'),
  describeProgress: describeTableProgress,
  describeEntry,
};
