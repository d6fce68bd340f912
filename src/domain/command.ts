import type { BoardSettings, BoardState, Timestamp } from './entities';

export interface CommandContext {
  now: Timestamp;
  createId: () => string;
}

/**
 * A pure state transition. It keeps the object identity of every row that it does not change,
 * and leaves rescoring, the game status and win strokes to `executeCommand`.
 */
export type Command<Settings = BoardSettings> = (
  state: BoardState<Settings>,
  context: CommandContext,
) => BoardState;

export type EntryBlocker = 'gameFinished' | 'winnerUndecided';

/** Thrown when a command adds entries to a game that accepts none. */
export class EntryBlockedError extends Error {
  constructor(readonly blocker: EntryBlocker) {
    super(`the game accepts no entries: ${blocker}`);
    this.name = 'EntryBlockedError';
  }
}
