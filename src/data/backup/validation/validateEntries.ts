import { getItemAt } from '../../../domain/arrays';
import type { BoardType, Entry, Game, GameRecord } from '../../../domain/entities';
import { groupEntries, isDeal } from '../../../domain/entryGroups';
import { getBoardRules } from '../../../domain/rules/registry';
import { BackupError } from '../backupError';
import { findDuplicate } from './assertions';
import { ENTRY_RULES, type EntryViolation, type FieldChecks } from './entryRules';

function findFailedField(entry: Entry, checks: FieldChecks): EntryViolation | undefined {
  const failedCheck = Object.entries(checks).find(([, isValid]) => !isValid);
  return failedCheck && { entry, field: failedCheck[0] };
}

function findInvalidField(
  { game, entries }: GameRecord,
  boardType: BoardType,
): EntryViolation | undefined {
  const { kinds, checkFields } = ENTRY_RULES[boardType];
  for (const entry of entries) {
    if (!game.columns.some(({ participantId }) => participantId === entry.participantId)) {
      return { entry, field: 'participant', problem: 'brokenReference' };
    }
    const violation = findFailedField(entry, {
      kind: kinds.includes(entry.kind),
      isMatch: !entry.isMatch,
      isHidden: !entry.isHidden || entry.kind === 'announce',
      gameTypeId: (entry.gameTypeId !== null) === (entry.kind === 'cell'),
      ...checkFields(entry, game.settings),
    });
    if (violation) return violation;
  }
  return undefined;
}

/** A round has one entry per column; every other confirmation has one entry. */
function isCompleteGroup(entries: Entry[], { columns }: Game): boolean {
  const { kind, roundNo, multiplier } = getItemAt(entries, 0);
  return (
    entries.length === (kind === 'round' ? columns.length : 1) &&
    !findDuplicate(entries, ({ participantId }) => participantId) &&
    entries.every(
      (entry) =>
        entry.kind === kind && entry.roundNo === roundNo && entry.multiplier === multiplier,
    )
  );
}

function findInvalidGroup({ game, entries }: GameRecord): EntryViolation | undefined {
  const groups = groupEntries(entries);
  const invalidGroup =
    groups.find((group) => !isCompleteGroup(group.entries, game)) ??
    findDuplicate(groups, ({ id }) => id);
  return invalidGroup && { entry: getItemAt(invalidGroup.entries, 0), field: 'group' };
}

/** `roundNo` never decreases, and increases after a deal. */
function findInvalidRoundNo({ entries }: GameRecord): EntryViolation | undefined {
  let minRoundNo = 1;
  for (const group of groupEntries(entries)) {
    const entry = getItemAt(group.entries, 0);
    if (entry.roundNo < minRoundNo) return { entry, field: 'roundNo' };
    minRoundNo = isDeal(group) ? entry.roundNo + 1 : entry.roundNo;
  }
  return undefined;
}

function findInvalidScore(record: GameRecord, boardType: BoardType): EntryViolation | undefined {
  const rescoredEntries = getBoardRules(boardType).rescoreEntries(record);
  const index = record.entries.findIndex(
    (entry, entryIndex) => entry !== rescoredEntries[entryIndex],
  );
  if (index === -1) return undefined;
  const entry = getItemAt(record.entries, index);
  const hasValidMultiplier = entry.multiplier === getItemAt(rescoredEntries, index).multiplier;
  return { entry, field: hasValidMultiplier ? 'value' : 'multiplier' };
}

/** Validates the entries of `record`. Each step relies on the steps before it. */
export function validateEntries(
  record: GameRecord,
  boardType: BoardType,
  getLocation: (entry: Entry) => string,
): void {
  const violation =
    findInvalidField(record, boardType) ??
    findInvalidGroup(record) ??
    ENTRY_RULES[boardType].findViolation?.(record) ??
    findInvalidRoundNo(record) ??
    findInvalidScore(record, boardType);
  if (!violation) return;
  const { entry, field, problem = 'invalidValue' } = violation;
  throw new BackupError(problem, `${getLocation(entry)}.${field}`);
}
