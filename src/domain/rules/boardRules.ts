import * as v from 'valibot';
import type { BoardSettings, Entry, GameRecord } from '../entities';
import type { EntryGroup } from '../entryGroups';

export const ROUNDING_MODES = ['exact', 'ten'] as const;
export type RoundingMode = (typeof ROUNDING_MODES)[number];

/** Card points of one deal, with one deck and with two. */
export const DECK_POINTS = [157, 314] as const;
export const deckPointsSchema = v.picklist(DECK_POINTS);

export interface Lineup {
  /** 0 when every player scores alone. */
  teamCount: number;
  /** The allowed numbers of players at the table, ascending. */
  playerCounts: number[];
}

/**
 * What shared code needs to know about a board type. Members use method syntax, whose bivariant
 * parameters let the registry hold rules for different `Settings` types.
 */
export interface BoardRules<Settings = BoardSettings> {
  settingsSchema: v.GenericSchema<Settings>;
  createDefaultSettings(defaultRounding: RoundingMode): Settings;
  getLineup(settings: Settings): Lineup;
  isLowestBest(settings: Settings): boolean;
  /** Recalculates `value` from `rawPoints`. Unchanged entries keep their identity. */
  rescoreEntries(record: GameRecord<Settings>): Entry[];
  hasReachedEnd(record: GameRecord<Settings>): boolean;
  /** Whether the players may finish a game that has not reached its end. */
  canFinishManually(record: GameRecord<Settings>): boolean;
  /** Whether the entries of `record` are invalid under `nextSettings`. */
  requiresNewGame(record: GameRecord<Settings>, nextSettings: Settings): boolean;
  /** The total that progress bars fill towards. */
  getTarget?(settings: Settings): number | null;
  /**
   * For a race, which the first column at the target wins whatever the totals: the indexes of the
   * columns that reached it. Without this member the best total wins and equal totals tie.
   */
  findFinisherIndexes?(record: GameRecord<Settings>): number[];
  /** Removes the groups that History shows as part of another group. */
  filterHistory?(groups: EntryGroup[]): EntryGroup[];
  /** The entries outside `group` that are undone together with it. */
  findDependentEntries?(entries: Entry[], group: EntryGroup): Entry[];
}
