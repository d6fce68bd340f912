import * as v from 'valibot';
import { listIntegers } from '../arrays';
import type { Command } from '../command';
import type { Entry, GameRecord } from '../entities';
import { appendEntries, setEntryScore, updateEntry } from '../entryCommands';
import { countDeals } from '../entryGroups';
import { assertInRange, createIntegerSchema, type IntegerRange } from '../integers';
import { calculateTotals } from '../totals';
import type { BoardRules, RoundingMode } from './boardRules';

const PLAYER_COUNT_RANGE = { min: 2, max: 8 };
export const ROUND_LIMIT_RANGE = { min: 1, max: 999 };
export const POINTS_LIMIT_RANGE = { min: 1, max: 99999 };
export const MAX_ROUND_POINTS = 9999;

export const roundLimitSchema = v.nullable(createIntegerSchema(ROUND_LIMIT_RANGE));
export const pointsLimitSchema = v.nullable(createIntegerSchema(POINTS_LIMIT_RANGE));

/** The settings common to the boards that write one row per round. */
export interface TableSettings {
  pointsPerRound: number | null;
  rounds: number | null;
  /** The game ends when any total reaches it. */
  target?: number | null;
}

export function getCellRange({
  pointsPerRound,
}: Pick<TableSettings, 'pointsPerRound'>): IntegerRange {
  return pointsPerRound === null
    ? { min: -MAX_ROUND_POINTS, max: MAX_ROUND_POINTS }
    : { min: 0, max: pointsPerRound };
}

/** `columnPoints` holds the raw points of each column. */
export function addTableRound(columnPoints: number[]): Command<TableSettings> {
  return (state, context) => {
    const columnCount = state.game.columns.length;
    assertInRange('columnPoints.length', columnPoints.length, {
      min: columnCount,
      max: columnCount,
    });
    const drafts = columnPoints.map((rawPoints, columnIndex) => {
      assertInRange('rawPoints', rawPoints, getCellRange(state.game.settings));
      return { columnIndex, rawPoints };
    });
    return appendEntries(state, 'round', drafts, context);
  };
}

export function editRoundCell(entryId: string, rawPoints: number): Command<TableSettings> {
  return (state) => {
    assertInRange('rawPoints', rawPoints, getCellRange(state.game.settings));
    return updateEntry(state, entryId, { rawPoints });
  };
}

/** In mode 'ten' a half rounds away from zero: 25 gives 30 and -25 gives -30. */
export function roundPoints(points: number, rounding: RoundingMode): number {
  if (rounding === 'exact') return points;
  const magnitude = Math.round(Math.abs(points) / 10) * 10;
  // The subtraction avoids the negative zero that unary minus would produce.
  return points < 0 ? 0 - magnitude : magnitude;
}

/** Rounds the round cells. Melds keep their raw points. */
export function applyRounding({ game, entries }: GameRecord<{ rounding: RoundingMode }>): Entry[] {
  return entries.map((entry) => {
    const rounding = entry.kind === 'round' ? game.settings.rounding : 'exact';
    return setEntryScore(entry, roundPoints(entry.rawPoints, rounding));
  });
}

type SharedRuleName =
  'getLineup' | 'hasReachedEnd' | 'canFinishManually' | 'requiresNewGame' | 'getTarget';

export const tableRules: Pick<BoardRules<TableSettings>, SharedRuleName> = {
  getLineup: () => ({
    teamCount: 0,
    playerCounts: listIntegers(PLAYER_COUNT_RANGE.min, PLAYER_COUNT_RANGE.max),
  }),
  hasReachedEnd: (record) => {
    const { rounds, target = null } = record.game.settings;
    const hasReachedRounds = rounds !== null && countDeals(record.entries) >= rounds;
    const hasReachedTarget = target !== null && Math.max(...calculateTotals(record)) >= target;
    return hasReachedRounds || hasReachedTarget;
  },
  canFinishManually: ({ game, entries }) => {
    const { rounds, target = null } = game.settings;
    return rounds === null && target === null && entries.some(({ kind }) => kind !== 'announce');
  },
  requiresNewGame: ({ game }, { pointsPerRound }) =>
    pointsPerRound !== game.settings.pointsPerRound,
  getTarget: ({ target = null }) => target,
};
