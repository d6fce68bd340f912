import * as v from 'valibot';
import { getItemAt } from '../arrays';
import type { Command } from '../command';
import { listPlayersFromForehand } from '../dealer';
import type { BoardState, Entry, GameRecord } from '../entities';
import { appendEntries, setEntryScore, updateEntry } from '../entryCommands';
import { assertInRange } from '../integers';
import { getColumnIndex } from '../totals';
import { createAnnouncementLookup, listPendingAnnouncements } from './announcements';
import { deckPointsSchema, type BoardRules } from './boardRules';
import { getCellRange, roundLimitSchema, tableRules } from './table';

export const EXACT_HIT_BONUS = 10;

const settingsSchema = v.object({
  hidden: v.boolean(),
  pointsPerRound: deckPointsSchema,
  rounds: roundLimitSchema,
  hasExactHitBonus: v.boolean(),
});
export type DifferenzlerSettings = v.InferOutput<typeof settingsSchema>;

export function calculatePenalty(
  announcedPoints: number,
  actualPoints: number,
  { hasExactHitBonus }: DifferenzlerSettings,
): number {
  const earnsBonus = hasExactHitBonus && announcedPoints === actualPoints && announcedPoints > 0;
  return earnsBonus ? -EXACT_HIT_BONUS : Math.abs(announcedPoints - actualPoints);
}

export function findPendingAnnouncement(
  { game, entries }: GameRecord,
  columnIndex: number,
): Entry | undefined {
  const { participantId } = getItemAt(game.columns, columnIndex);
  return listPendingAnnouncements(entries).find((entry) => entry.participantId === participantId);
}

/** Returns the column indexes that still have to announce, in turn order. */
export function listOpenAnnouncerIndexes(state: BoardState): number[] {
  return listPlayersFromForehand(state)
    .map((player) => getColumnIndex(state, player.id))
    .filter((columnIndex) => !findPendingAnnouncement(state, columnIndex));
}

/** Returns the points of a pending announcement, or null while they must stay masked. */
export function getVisiblePoints(
  announcement: Entry,
  { hidden }: DifferenzlerSettings,
): number | null {
  return hidden || announcement.isHidden ? null : announcement.rawPoints;
}

/** Adds the column's announcement for the open round, or replaces it in place. */
export function setAnnouncement(
  columnIndex: number,
  rawPoints: number,
): Command<DifferenzlerSettings> {
  return (state, context) => {
    assertInRange('rawPoints', rawPoints, getCellRange(state.game.settings));
    const fields = { rawPoints, isHidden: state.game.settings.hidden };
    const announcement = findPendingAnnouncement(state, columnIndex);
    return announcement
      ? updateEntry(state, announcement.id, fields)
      : appendEntries(state, 'announce', [{ ...fields, columnIndex }], context);
  };
}

function rescoreEntries({ game, entries }: GameRecord<DifferenzlerSettings>): Entry[] {
  const findAnnouncement = createAnnouncementLookup(entries);
  return entries.map((entry) => {
    if (entry.kind === 'announce') return setEntryScore(entry, 0);
    const announcement = findAnnouncement(entry);
    if (!announcement) {
      throw new RangeError(
        `participantId ${entry.participantId} has no announcement for roundNo ${entry.roundNo}`,
      );
    }
    return setEntryScore(
      entry,
      calculatePenalty(announcement.rawPoints, entry.rawPoints, game.settings),
    );
  });
}

export const differenzlerRules: BoardRules<DifferenzlerSettings> = {
  ...tableRules,
  settingsSchema,
  createDefaultSettings: () => ({
    hidden: true,
    pointsPerRound: 157,
    rounds: null,
    hasExactHitBonus: false,
  }),
  isLowestBest: () => true,
  rescoreEntries,
  filterHistory: (groups) => {
    const lastRoundIndex = groups.findLastIndex(({ kind }) => kind === 'round');
    return groups.filter(({ kind }, index) => kind === 'round' || index > lastRoundIndex);
  },
  findDependentEntries: (entries, group) => {
    // Undoing the newest group keeps the announcements, which reopens the results phase.
    if (group.kind !== 'round' || entries.at(-1)?.groupId === group.id) return [];
    const { roundNo } = getItemAt(group.entries, 0);
    return entries.filter((entry) => entry.kind === 'announce' && entry.roundNo === roundNo);
  },
};
