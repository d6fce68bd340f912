import type { Command } from './command';
import type { BoardState } from './entities';

export function getStrokeCount({ tallies }: BoardState, participantId: string): number {
  return tallies.find((tally) => tally.participantId === participantId)?.strokes ?? 0;
}

/** Adds `strokeDelta` strokes to a tally, which never goes below 0. */
export function addStrokes(
  state: BoardState,
  participantId: string,
  strokeDelta: number,
): BoardState {
  const tallies = state.tallies.map((tally) =>
    tally.participantId === participantId
      ? { ...tally, strokes: Math.max(0, tally.strokes + strokeDelta) }
      : tally,
  );
  return { ...state, tallies };
}

export function adjustTally(participantId: string, strokeDelta: 1 | -1): Command {
  return (state) => addStrokes(state, participantId, strokeDelta);
}

export const resetTally: Command = (state) => ({
  ...state,
  tallies: state.tallies.map((tally) => ({ ...tally, strokes: 0 })),
});
