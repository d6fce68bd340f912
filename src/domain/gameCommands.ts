import { getItemAt } from './arrays';
import type { Command, CommandContext } from './command';
import { getPlayerAtSeat } from './dealer';
import type { BoardSettings, BoardState, Game } from './entities';

export function createGame<Settings>(
  fields: Pick<Game<Settings>, 'profileId' | 'number' | 'settings' | 'columns'>,
  { now, createId }: CommandContext,
): Game<Settings> {
  return {
    ...fields,
    id: createId(),
    status: 'active',
    winnerParticipantId: null,
    isManuallyFinished: false,
    startedAt: now,
    endedAt: null,
  };
}

/** Starts the next game. A game without entries is reused. */
export function startNewGame<Settings>(
  state: BoardState<Settings>,
  context: CommandContext,
): BoardState<Settings> {
  if (state.entries.length === 0) return state;
  const { profileId, number, settings, columns } = state.game;
  const game = createGame({ profileId, number: number + 1, settings, columns }, context);
  return { ...state, game, entries: [] };
}

export function runInNewGame<Settings = BoardSettings>(
  command: Command<Settings>,
): Command<Settings> {
  return (state, context) => command(startNewGame(state, context), context);
}

export const finishGame: Command = (state) => ({
  ...state,
  game: { ...state.game, isManuallyFinished: true },
});

export const resumeGame: Command = (state) => ({
  ...state,
  game: { ...state.game, isManuallyFinished: false },
});

/** Names the column that reached the target first, when several have reached it. */
export function chooseWinner(columnIndex: number): Command {
  return (state) => {
    const { participantId } = getItemAt(state.game.columns, columnIndex);
    return { ...state, game: { ...state.game, winnerParticipantId: participantId } };
  };
}

export function setDealer(seat: number): Command {
  return (state) => {
    const player = getPlayerAtSeat(state.participants, seat);
    return { ...state, dealer: { ...state.dealer, currentDealerSeat: player.seat } };
  };
}

/** Changes nothing itself; `executeCommand` sets `profile.updatedAt` for every command. */
export const markProfileUsed: Command = (state) => state;
