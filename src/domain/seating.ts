import {
  getColumnIndexOfSeat,
  getCurrentDealer,
  getPlayerAtSeat,
  listPlayersFromForehand,
} from './dealer';
import type { BoardState, DealerState, Participant, ScoreColumn, Tally } from './entities';
import { getFirstDealer, type ProfileSetup } from './setup';

export function createColumns({ teams, players }: ProfileSetup): ScoreColumn[] {
  if (teams.length === 0) return players.map((player) => ({ ...player, memberNames: [] }));
  return teams.map((team, columnIndex) => ({
    ...team,
    memberNames: players
      .filter((_, seatIndex) => getColumnIndexOfSeat(seatIndex, teams.length) === columnIndex)
      .map(({ name }) => name),
  }));
}

/** Returns the `existing` rows updated from `setup`, followed by the new ones. */
export function mergeParticipants(
  profileId: string,
  existing: Participant[],
  { teams, players }: ProfileSetup,
): Participant[] {
  const participantsById = new Map(existing.map((row) => [row.id, { ...row, isRemoved: true }]));
  teams.forEach(({ participantId: id, name }, seat) => {
    participantsById.set(id, { id, profileId, name, seat, isTeam: true, isRemoved: false });
  });
  let nextFreeSeat =
    Math.max(-1, ...existing.filter((row) => !row.isTeam).map((row) => row.seat)) + 1;
  for (const { participantId: id, name } of players) {
    const seat = participantsById.get(id)?.seat ?? nextFreeSeat++;
    participantsById.set(id, { id, profileId, name, seat, isTeam: false, isRemoved: false });
  }
  return [...participantsById.values()];
}

/** Returns the `existing` tallies, followed by an empty one for each column that has none. */
export function mergeTallies(
  profileId: string,
  existing: Tally[],
  columns: ScoreColumn[],
): Tally[] {
  const newTallies = columns
    .filter((column) => !existing.some((tally) => tally.participantId === column.participantId))
    .map(({ participantId }) => ({ profileId, participantId, strokes: 0 }));
  return [...existing, ...newTallies];
}

/** Returns the player who deals after `setup` is applied to `state`. */
export function findNextDealerId(state: BoardState, setup: ProfileSetup): string {
  const isSeated = (id: string): boolean =>
    setup.players.some(({ participantId }) => participantId === id);
  const previousFirstDealer = getPlayerAtSeat(state.participants, state.dealer.firstDealerSeat);
  if (setup.firstDealerId !== previousFirstDealer.id && isSeated(setup.firstDealerId)) {
    return setup.firstDealerId;
  }
  const candidates = [getCurrentDealer(state), ...listPlayersFromForehand(state)];
  return candidates.find(({ id }) => isSeated(id))?.id ?? getFirstDealer(setup).participantId;
}

export function createDealerState(
  participants: Participant[],
  setup: ProfileSetup,
  currentDealerId: string,
): DealerState {
  const getParticipant = (participantId: string): Participant => {
    const participant = participants.find(({ id }) => id === participantId);
    if (!participant) throw new RangeError(`participantId ${participantId} is not in participants`);
    return participant;
  };
  const currentDealer = getParticipant(currentDealerId);
  return {
    profileId: currentDealer.profileId,
    seatOrder: setup.players.map(({ participantId }) => getParticipant(participantId).seat),
    firstDealerSeat: getParticipant(getFirstDealer(setup).participantId).seat,
    currentDealerSeat: currentDealer.seat,
  };
}
