import { EntryBlockedError, type Command, type CommandContext } from './command';
import type { BoardState, Entry, Game, GameChange } from './entities';
import { getEndTime, getEntryBlocker, judgeGame, listWinnerIds } from './outcome';
import { getBoardRules } from './rules/registry';
import { addStrokes } from './tally';

export interface CommandResult {
  state: BoardState;
  change: GameChange;
}

/** Gives a stroke for each win gained and takes one back for each win lost. */
function updateWinStrokes(state: BoardState, previousWinnerIds: string[]): BoardState {
  const winnerIds = listWinnerIds(state);
  let nextState = state;
  for (const { participantId } of state.game.columns) {
    const strokeDelta =
      Number(winnerIds.includes(participantId)) - Number(previousWinnerIds.includes(participantId));
    if (strokeDelta !== 0) nextState = addStrokes(nextState, participantId, strokeDelta);
  }
  return nextState;
}

function listChangedRows<Row>(previousRows: Row[], nextRows: Row[]): Row[] {
  const unchangedRows = new Set(previousRows);
  return nextRows.filter((row) => !unchangedRows.has(row));
}

function listUndoneEntries(previous: BoardState, next: BoardState): Entry[] {
  const remainingIds = new Set(next.entries.map(({ id }) => id));
  return previous.entries
    .filter(({ id }) => !remainingIds.has(id))
    .map((entry) => ({ ...entry, undone: true }));
}

/** Returns the replaced game if it was unfinished, marked as abandoned. */
function listAbandonedGames(previous: BoardState): Game[] {
  if (previous.game.status === 'finished') return [];
  return [{ ...previous.game, status: 'abandoned', endedAt: getEndTime(previous) }];
}

function createGameChange(previous: BoardState, next: BoardState): GameChange {
  const isSameGame = next.game.id === previous.game.id;
  return {
    profile: next.profile,
    participants: listChangedRows(previous.participants, next.participants),
    dealer: next.dealer === previous.dealer ? null : next.dealer,
    games: [
      ...(isSameGame ? [] : listAbandonedGames(previous)),
      ...listChangedRows([previous.game], [next.game]),
    ],
    entries: [
      ...(isSameGame ? listUndoneEntries(previous, next) : []),
      ...listChangedRows(previous.entries, next.entries),
    ],
    tallies: listChangedRows(previous.tallies, next.tallies),
  };
}

/**
 * Runs `command`, then rescores the entries, judges the game and updates the tally.
 * `Settings` must be the settings type of `previous.profile.boardType`.
 */
export function executeCommand<Settings>(
  previous: BoardState,
  command: Command<Settings>,
  context: CommandContext,
): CommandResult {
  const { boardType } = previous.profile;
  const draft = command(previous as BoardState<Settings>, context);
  const isSameGame = draft.game.id === previous.game.id;

  if (isSameGame && draft.entries.length > previous.entries.length) {
    const blocker = getEntryBlocker(previous);
    if (blocker) throw new EntryBlockedError(blocker);
  }

  const entries = getBoardRules(boardType).rescoreEntries(draft);
  const game = judgeGame({ game: draft.game, entries }, boardType);
  const profile = { ...draft.profile, updatedAt: context.now };
  const state = updateWinStrokes(
    { ...draft, profile, game, entries },
    isSameGame ? listWinnerIds(previous) : [],
  );
  return { state, change: createGameChange(previous, state) };
}
