import { getItemAt } from '../../domain/arrays';
import { countCells } from '../../domain/rules/coiffeur';
import type { CoiffeurSettings } from '../../domain/rules/coiffeurSettings';
import type { BoardDefinition } from '../common/boardDefinition';
import { CoiffeurGrid } from './CoiffeurGrid';
import { CoiffeurSettingsFields, CoiffeurTeamFields } from './CoiffeurSettingsFields';
import { CoiffeurStatistics } from './CoiffeurStatistics';
import { describeCell } from './descriptions';

export const coiffeurDefinition: BoardDefinition<CoiffeurSettings> = {
  icon: 'table-large',
  isRotatable: false,
  Scores: CoiffeurGrid,
  TeamFields: CoiffeurTeamFields,
  SettingsFields: CoiffeurSettingsFields,
  StatisticsCards: CoiffeurStatistics,
  getSaveBlocker: ({ rounds, types }, t) =>
    types.length === rounds ? null : t('coiffeur.pickedCount', { picked: types.length, rounds }),
  describeRules: ({ rounds }, t) => t('coiffeur.roundCount', { rounds }),
  describeProgress: ({ game, entries }, t) =>
    t('coiffeur.playedCount', { played: entries.length, total: countCells(game.settings) }),
  describeEntry: (group, record, t) => describeCell(getItemAt(group.entries, 0), record, t),
};
