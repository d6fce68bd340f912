import { getItemAt } from '../../../domain/arrays';
import type {
  BoardSettings,
  BoardType,
  Entry,
  EntryKind,
  GameRecord,
} from '../../../domain/entities';
import { groupEntries } from '../../../domain/entryGroups';
import type { IntegerRange } from '../../../domain/integers';
import { MULTIPLIER_RANGE } from '../../../domain/preferences';
import { MATCH_POINTS, MAX_CELL_POINTS } from '../../../domain/rules/coiffeur';
import type { CoiffeurSettings } from '../../../domain/rules/coiffeurSettings';
import { MELD_VALUES } from '../../../domain/rules/molotow';
import {
  MATCH_BONUSES,
  QUICK_STEPS,
  TARGET_RANGE,
  type SchieberSettings,
} from '../../../domain/rules/schieber';
import { getCellRange, type TableSettings } from '../../../domain/rules/table';
import { calculateTotals } from '../../../domain/totals';
import type { BackupProblem } from '../backupError';
import type { BackupEntry } from '../backupFormat';
import { findDuplicate } from './assertions';

/** Whether each listed field of an entry is valid. */
export type FieldChecks = Partial<Record<keyof BackupEntry, boolean>>;

export interface EntryViolation {
  entry: Entry;
  /** The key in the backup file. */
  field: string;
  /** Defaults to 'invalidValue'. */
  problem?: BackupProblem;
}

/** The entries that a board's commands can write, apart from what `rescoreEntries` determines. */
interface EntryRules<Settings = BoardSettings> {
  kinds: EntryKind[];
  /** A board that has matches returns a check for `isMatch`. */
  checkFields(entry: Entry, settings: Settings): FieldChecks;
  /** Checks what spans several entries. Their fields and groups are valid. */
  findViolation?(record: GameRecord<Settings>): EntryViolation | undefined;
}

function isInRange(value: number, { min, max }: IntegerRange): boolean {
  return value >= min && value <= max;
}

function hasValidSchieberPoints(
  { kind, rawPoints, isMatch }: Entry,
  { pointsPerRound }: SchieberSettings,
): boolean {
  if (kind === 'single') return rawPoints === 1;
  if (kind === 'meld') return rawPoints !== 1 && QUICK_STEPS.some((step) => step === rawPoints);
  // A match keeps the bonus that was set when it was played.
  if (isMatch) return MATCH_BONUSES.some((bonus) => pointsPerRound + bonus === rawPoints);
  return isInRange(rawPoints, { min: 0, max: pointsPerRound });
}

const schieberEntryRules: EntryRules<SchieberSettings> = {
  kinds: ['single', 'meld', 'round'],
  checkFields: (entry, settings) => ({
    isMatch: !entry.isMatch || entry.kind === 'round',
    rawPoints: hasValidSchieberPoints(entry, settings),
    multiplier: entry.multiplier <= (entry.kind === 'single' ? 1 : MULTIPLIER_RANGE.max),
    value: entry.value === entry.rawPoints * entry.multiplier,
  }),
  findViolation: ({ game, entries }) => {
    const groups = groupEntries(entries);
    for (const group of groups.filter(({ kind }) => kind === 'round')) {
      const scoringEntry = getItemAt(group.entries, 0);
      const entry = getItemAt(group.entries, 1);
      if (entry.isMatch) return { entry, field: 'isMatch' };
      if (scoringEntry.isMatch && entry.rawPoints !== 0) return { entry, field: 'rawPoints' };
    }
    // No entry can follow the largest target, which bounds the totals that the slate draws.
    const lastEntries = groups.at(-1)?.entries ?? [];
    const earlierTotals = calculateTotals({ game, entries: entries.slice(0, -lastEntries.length) });
    return earlierTotals.some((total) => total >= TARGET_RANGE.max)
      ? { entry: getItemAt(lastEntries, 0), field: 'value' }
      : undefined;
  },
};

const coiffeurEntryRules: EntryRules<CoiffeurSettings> = {
  kinds: ['cell'],
  checkFields: ({ rawPoints, isMatch }) => ({
    isMatch: true,
    rawPoints: isMatch
      ? rawPoints === MATCH_POINTS
      : isInRange(rawPoints, { min: 0, max: MAX_CELL_POINTS }),
  }),
  findViolation: ({ game, entries }) => {
    const orphanedEntry = entries.find(
      ({ gameTypeId }) => !game.settings.types.some(({ id }) => id === gameTypeId),
    );
    if (orphanedEntry) {
      return { entry: orphanedEntry, field: 'gameTypeId', problem: 'brokenReference' };
    }
    const duplicateEntry = findDuplicate(
      entries,
      ({ gameTypeId, participantId }) => `${gameTypeId}:${participantId}`,
    );
    return duplicateEntry && { entry: duplicateEntry, field: 'gameTypeId' };
  },
};

function checkTableFields({ kind, rawPoints }: Entry, settings: TableSettings): FieldChecks {
  return {
    rawPoints:
      kind === 'meld'
        ? MELD_VALUES.includes(Math.abs(rawPoints))
        : isInRange(rawPoints, getCellRange(settings)),
  };
}

/** Each round is one announcement per column and then the results, all with one `roundNo`. */
function findAnnouncementViolation({ game, entries }: GameRecord): EntryViolation | undefined {
  let announcements: Entry[] = [];
  for (const group of groupEntries(entries)) {
    const entry = getItemAt(group.entries, 0);
    if (announcements.some(({ roundNo }) => roundNo !== entry.roundNo)) {
      return { entry, field: 'roundNo', problem: 'brokenReference' };
    }
    if (group.kind === 'round') {
      if (announcements.length < game.columns.length) {
        return { entry, field: 'roundNo', problem: 'brokenReference' };
      }
      announcements = [];
    } else {
      if (announcements.some(({ participantId }) => participantId === entry.participantId)) {
        return { entry, field: 'participant' };
      }
      announcements.push(entry);
    }
  }
  return undefined;
}

export const ENTRY_RULES: Record<BoardType, EntryRules> = {
  schieber: schieberEntryRules,
  coiffeur: coiffeurEntryRules,
  molotow: { kinds: ['round', 'meld'], checkFields: checkTableFields },
  differenzler: {
    kinds: ['announce', 'round'],
    checkFields: checkTableFields,
    findViolation: findAnnouncementViolation,
  },
  points: { kinds: ['round'], checkFields: checkTableFields },
};
