import type { BoardState, GameChange, GameRecord, ProfileHeader } from '../domain/entities';

export interface GamePageQuery {
  /** Only games with a lower `number` are returned. */
  beforeNumber: number;
  limit: number;
  /** Adds the undone entries to `entries`. Such records are for backups, not for scoring. */
  includesUndone?: boolean;
}

export type GameChangeWriter = (change: GameChange) => Promise<void>;

/**
 * Storage without game rules. Calls complete in the order in which they are made. Every write is
 * one transaction and rejects with `SaveError` after a rollback.
 */
export interface Repository {
  /** Most recently used first. Reads no settings, so it also lists unreadable profiles. */
  listProfiles(): Promise<ProfileHeader[]>;
  /** Rejects with `UnreadableProfileError` if the stored JSON is invalid. */
  loadBoard(profileId: string): Promise<BoardState>;
  /** Newest first. Rejects with `UnreadableProfileError` if the stored JSON is invalid. */
  listGames(profileId: string, query: GamePageQuery): Promise<GameRecord[]>;
  /** Inserts or updates each row of `change`. Profile names are unique per board type. */
  saveGameChange(change: GameChange): Promise<void>;
  /**
   * Saves every change that `task` passes to `writeChange` in one transaction. Other calls wait
   * for that transaction, so `task` must not await the repository.
   */
  saveGameChangeBatch(task: (writeChange: GameChangeWriter) => Promise<void>): Promise<void>;
  renameProfile(profileId: string, name: string): Promise<void>;
  deleteProfile(profileId: string): Promise<void>;
  deleteGame(gameId: string): Promise<void>;
}
