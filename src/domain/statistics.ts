import { getItemAt, listIntegers } from './arrays';
import type { BoardType, Entry, GameRecord, ScoreColumn } from './entities';
import { groupEntries, isDeal } from './entryGroups';
import { findWinnerIndexes } from './outcome';
import { MULTIPLIER_RANGE } from './preferences';
import { createAnnouncementLookup } from './rules/announcements';
import { getBoardRules } from './rules/registry';
import { calculateTotals } from './totals';

export interface DealStatistics {
  dealCount: number;
  rawPointsSum: number;
  valueSum: number;
  matchCount: number;
}

export interface ParticipantStatistics extends DealStatistics {
  column: ScoreColumn;
  /** A shared win counts for each of the tied participants. */
  winCount: number;
  meldCount: number;
  /** After the multiplier. */
  meldSum: number;
  bestDealValue: number | null;
  /** The rule of the first game counted, by which `bestDealValue` compares all games. */
  isLowestBest: boolean;
  exactHitCount: number;
  /** Sum of announced minus actual points: positive when the player announces too high. */
  announcementErrorSum: number;
  dealsByGameType: Map<string, DealStatistics>;
}

/** The figures of every board type; each board displays the ones that apply to it. */
export interface Statistics {
  /** In order of first appearance. */
  participantsById: Map<string, ParticipantStatistics>;
  /** Rounds per multiplier; index 0 is 1×. */
  roundCountsByMultiplier: number[];
}

const EMPTY_DEALS: DealStatistics = { dealCount: 0, rawPointsSum: 0, valueSum: 0, matchCount: 0 };

function createParticipantStatistics(
  column: ScoreColumn,
  isLowestBest: boolean,
): ParticipantStatistics {
  return {
    ...EMPTY_DEALS,
    column,
    winCount: 0,
    meldCount: 0,
    meldSum: 0,
    bestDealValue: null,
    isLowestBest,
    exactHitCount: 0,
    announcementErrorSum: 0,
    dealsByGameType: new Map(),
  };
}

function countDeal(deals: DealStatistics, entry: Entry): void {
  deals.dealCount++;
  deals.rawPointsSum += entry.rawPoints;
  deals.valueSum += entry.value;
  if (entry.isMatch) deals.matchCount++;
}

function countGameTypeDeal({ dealsByGameType }: ParticipantStatistics, entry: Entry): void {
  if (entry.gameTypeId === null) return;
  const deals = dealsByGameType.get(entry.gameTypeId) ?? { ...EMPTY_DEALS };
  countDeal(deals, entry);
  dealsByGameType.set(entry.gameTypeId, deals);
}

function countAnnouncement(
  participant: ParticipantStatistics,
  announcement: Entry,
  result: Entry,
): void {
  participant.announcementErrorSum += announcement.rawPoints - result.rawPoints;
  if (announcement.rawPoints === result.rawPoints) participant.exactHitCount++;
}

function countGame(statistics: Statistics, record: GameRecord, boardType: BoardType): void {
  const { participantsById, roundCountsByMultiplier } = statistics;
  const winnerIndexes = findWinnerIndexes(record, boardType);
  const isLowestBest = getBoardRules(boardType).isLowestBest(record.game.settings);
  const findAnnouncement = createAnnouncementLookup(record.entries);

  record.game.columns.forEach((column, columnIndex) => {
    const participant =
      participantsById.get(column.participantId) ??
      createParticipantStatistics(column, isLowestBest);
    participantsById.set(column.participantId, participant);
    if (winnerIndexes.includes(columnIndex)) participant.winCount++;
    const selectBest = participant.isLowestBest ? Math.min : Math.max;

    for (const entry of record.entries) {
      if (entry.participantId !== column.participantId || entry.kind === 'announce') continue;
      if (entry.kind === 'meld') {
        participant.meldCount++;
        participant.meldSum += entry.value;
      }
      if (!isDeal(entry)) continue;
      countDeal(participant, entry);
      countGameTypeDeal(participant, entry);
      participant.bestDealValue = selectBest(participant.bestDealValue ?? entry.value, entry.value);
      const announcement = findAnnouncement(entry);
      if (announcement) countAnnouncement(participant, announcement, entry);
      // A round has one entry per column, so the first column counts it once.
      if (entry.kind === 'round' && columnIndex === 0) {
        const multiplierIndex = entry.multiplier - MULTIPLIER_RANGE.min;
        roundCountsByMultiplier[multiplierIndex] =
          getItemAt(roundCountsByMultiplier, multiplierIndex) + 1;
      }
    }
  });
}

function copyStatistics(statistics: Statistics): Statistics {
  const participants = [...statistics.participantsById].map(([id, participant]) => {
    const deals = [...participant.dealsByGameType].map(
      ([typeId, sums]) => [typeId, { ...sums }] as const,
    );
    return [id, { ...participant, dealsByGameType: new Map(deals) }] as const;
  });
  return {
    participantsById: new Map(participants),
    roundCountsByMultiplier: [...statistics.roundCountsByMultiplier],
  };
}

const EMPTY_STATISTICS: Statistics = {
  participantsById: new Map(),
  roundCountsByMultiplier: listIntegers(MULTIPLIER_RANGE.min, MULTIPLIER_RANGE.max).map(() => 0),
};

/**
 * Returns `initial` plus the figures of `records`, so that a long history can be added page by
 * page. Pass the newest game first: a participant keeps the name of its first appearance.
 */
export function calculateStatistics(
  records: GameRecord[],
  boardType: BoardType,
  initial: Statistics = EMPTY_STATISTICS,
): Statistics {
  const statistics = copyStatistics(initial);
  for (const record of records) countGame(statistics, record, boardType);
  return statistics;
}

/** Returns null instead of NaN when `count` is 0. */
export function calculateAverage(sum: number, count: number): number | null {
  return count === 0 ? null : sum / count;
}

/**
 * Returns each column's total at the start and after every deal. Points written since the last
 * deal add one more step, so that every series ends at the current total.
 */
export function calculateScoreSeries({ game, entries }: GameRecord): number[][] {
  const entriesByRound: Entry[][] = [];
  for (const group of groupEntries(entries)) {
    if (group.kind !== 'announce')
      (entriesByRound[group.roundNumber - 1] ??= []).push(...group.entries);
  }
  const series = game.columns.map(() => [0]);
  entriesByRound.forEach((roundEntries, roundIndex) => {
    const roundTotals = calculateTotals({ game, entries: roundEntries });
    series.forEach((totals, columnIndex) => {
      totals.push(getItemAt(totals, roundIndex) + getItemAt(roundTotals, columnIndex));
    });
  });
  return series;
}
