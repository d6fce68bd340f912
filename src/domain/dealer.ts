import { getItemAt } from './arrays';
import type { BoardState, DealerState, Participant } from './entities';

type Seating = Pick<BoardState, 'participants' | 'dealer'>;

export function moveDealer(dealer: DealerState, seatOffset: 1 | -1): DealerState {
  const { seatOrder, currentDealerSeat } = dealer;
  const nextIndex =
    (seatOrder.indexOf(currentDealerSeat) + seatOffset + seatOrder.length) % seatOrder.length;
  return { ...dealer, currentDealerSeat: getItemAt(seatOrder, nextIndex) };
}

export function getPlayerAtSeat(participants: Participant[], seat: number): Participant {
  const player = participants.find(
    (participant) => !participant.isTeam && !participant.isRemoved && participant.seat === seat,
  );
  if (!player) throw new RangeError(`no player has seat ${seat}`);
  return player;
}

/** Returns the players in playing order. */
export function listPlayers({ participants, dealer }: Seating): Participant[] {
  return dealer.seatOrder.map((seat) => getPlayerAtSeat(participants, seat));
}

/** Returns the teams in column order. */
export function listTeams({ participants }: Seating): Participant[] {
  return participants
    .filter((participant) => participant.isTeam && !participant.isRemoved)
    .sort((first, second) => first.seat - second.seat);
}

export function getCurrentDealer({ participants, dealer }: Seating): Participant {
  return getPlayerAtSeat(participants, dealer.currentDealerSeat);
}

/** Returns the players in playing order, starting after the dealer and ending with the dealer. */
export function listPlayersFromForehand(seating: Seating): Participant[] {
  const players = listPlayers(seating);
  const forehandIndex = seating.dealer.seatOrder.indexOf(seating.dealer.currentDealerSeat) + 1;
  return [...players.slice(forehandIndex), ...players.slice(0, forehandIndex)];
}

/** Teams alternate around the table. With `teamCount` 0 every player has a column. */
export function getColumnIndexOfSeat(seatIndex: number, teamCount: number): number {
  return teamCount === 0 ? seatIndex : seatIndex % teamCount;
}
