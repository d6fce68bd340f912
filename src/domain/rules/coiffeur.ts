import { calculateSum, getItemAt } from '../arrays';
import type { Command } from '../command';
import type { Entry, GameRecord } from '../entities';
import { appendEntries, setEntryScore, updateEntry } from '../entryCommands';
import { assertInRange } from '../integers';
import { calculateTotals } from '../totals';
import type { BoardRules } from './boardRules';
import {
  coiffeurSettingsSchema,
  type CoiffeurSettings,
  type GameType,
  type GameTypeId,
} from './coiffeurSettings';

export const MAX_CELL_POINTS = 157;
export const MATCH_POINTS = 257;

type CoiffeurRecord = GameRecord<CoiffeurSettings>;

export function getGameType({ types }: CoiffeurSettings, gameTypeId: string | null): GameType {
  const gameType = types.find(({ id }) => id === gameTypeId);
  if (!gameType) throw new RangeError(`gameTypeId ${gameTypeId} is not among the game's types`);
  return gameType;
}

export function findCellEntry(
  { game, entries }: CoiffeurRecord,
  gameTypeId: GameTypeId,
  columnIndex: number,
): Entry | undefined {
  const { participantId } = getItemAt(game.columns, columnIndex);
  return entries.find(
    (entry) => entry.gameTypeId === gameTypeId && entry.participantId === participantId,
  );
}

/** Fills an empty cell, or edits a filled one in place. */
export function setCell(
  gameTypeId: GameTypeId,
  columnIndex: number,
  cardPoints: number | 'match',
): Command<CoiffeurSettings> {
  return (state, context) => {
    const isMatch = cardPoints === 'match';
    if (!isMatch) assertInRange('cardPoints', cardPoints, { min: 0, max: MAX_CELL_POINTS });
    const fields = { rawPoints: isMatch ? MATCH_POINTS : cardPoints, isMatch };
    const cellEntry = findCellEntry(state, gameTypeId, columnIndex);
    return cellEntry
      ? updateEntry(state, cellEntry.id, fields)
      : appendEntries(state, 'cell', [{ ...fields, columnIndex, gameTypeId }], context);
  };
}

export interface TeamOutlook {
  total: number;
  openRowCount: number;
  openFactorSum: number;
  reachablePoints: number;
  maximum: number;
  /** Further points that make the team uncatchable; 0 when it already is. */
  neededPoints: number;
  /** 'dependent' cannot become uncatchable on its own; 'eliminated' cannot even tie. */
  status: 'uncatchable' | 'achievable' | 'dependent' | 'eliminated';
}

/** Further points with which `total` exceeds everything that a rival can still reach. */
export function calculateNeededPoints(total: number, rivalMaximum: number): number {
  return Math.max(0, rivalMaximum - total + 1);
}

export function calculateOutlooks(record: CoiffeurRecord): TeamOutlook[] {
  const teams = calculateTotals(record).map((total, columnIndex) => {
    const openTypes = record.game.settings.types.filter(
      ({ id }) => !findCellEntry(record, id, columnIndex),
    );
    const openFactorSum = calculateSum(openTypes.map(({ factor }) => factor));
    const reachablePoints = MATCH_POINTS * openFactorSum;
    const maximum = total + reachablePoints;
    return { total, openRowCount: openTypes.length, openFactorSum, reachablePoints, maximum };
  });

  return teams.map((team): TeamOutlook => {
    const rivals = teams.filter((rival) => rival !== team);
    const highestRivalMaximum = Math.max(...rivals.map(({ maximum }) => maximum));
    const neededPoints = calculateNeededPoints(team.total, highestRivalMaximum);
    if (neededPoints === 0) return { ...team, neededPoints, status: 'uncatchable' };
    if (neededPoints <= team.reachablePoints)
      return { ...team, neededPoints, status: 'achievable' };
    const isEliminated = rivals.some(({ total }) => total > team.maximum);
    return { ...team, neededPoints, status: isEliminated ? 'eliminated' : 'dependent' };
  });
}

/** Card points, before the factor, that an 'achievable' team needs in each of its open rows. */
export function calculateNeededAverage({ neededPoints, openFactorSum }: TeamOutlook): number {
  return Math.ceil(neededPoints / openFactorSum);
}

/** Returns the leading team and its margin over the second, or null if the top is level. */
export function findLead(outlooks: TeamOutlook[]): { columnIndex: number; margin: number } | null {
  const totals = outlooks.map(({ total }) => total);
  const [bestTotal = 0, secondTotal = 0] = [...totals].sort((first, second) => second - first);
  const margin = bestTotal - secondTotal;
  return margin === 0 ? null : { columnIndex: totals.indexOf(bestTotal), margin };
}

export function countCells({ rounds, teamCount }: CoiffeurSettings): number {
  return rounds * teamCount;
}

export const coiffeurRules: BoardRules<CoiffeurSettings> = {
  settingsSchema: coiffeurSettingsSchema,
  createDefaultSettings: () => ({ teamCount: 2, rounds: 8, types: [] }),
  getLineup: ({ teamCount }) => ({ teamCount, playerCounts: [teamCount, teamCount * 2] }),
  isLowestBest: () => false,
  rescoreEntries: ({ game, entries }) =>
    entries.map((entry) => {
      const { factor } = getGameType(game.settings, entry.gameTypeId);
      return setEntryScore(entry, entry.rawPoints * factor, factor);
    }),
  hasReachedEnd: ({ game, entries }) => entries.length === countCells(game.settings),
  canFinishManually: (record) =>
    calculateOutlooks(record).some(({ status }) => status === 'uncatchable'),
  requiresNewGame: ({ entries }, { types }) =>
    entries.some(({ gameTypeId }) => !types.some(({ id }) => id === gameTypeId)),
};
