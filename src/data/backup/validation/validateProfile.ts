import { listTeams } from '../../../domain/dealer';
import type { BoardState } from '../../../domain/entities';
import { getBoardRules } from '../../../domain/rules/registry';
import { createColumns } from '../../../domain/seating';
import { extractSetup } from '../../../domain/setup';
import type { ProfileRows } from '../decodeRows';
import { assertReference, assertValue, findDuplicate } from './assertions';

function validateDealer({ participants, dealer }: ProfileRows, location: string): void {
  const { seatOrder, firstDealerSeat, currentDealerSeat } = dealer;
  const playerSeats = participants
    .filter(({ isTeam, isRemoved }) => !isTeam && !isRemoved)
    .map(({ seat }) => seat);
  assertReference(
    seatOrder.length === playerSeats.length &&
      playerSeats.every((seat) => seatOrder.includes(seat)),
    `${location}.seatOrder`,
  );
  assertReference(seatOrder.includes(firstDealerSeat), `${location}.firstDealerSeat`);
  assertReference(seatOrder.includes(currentDealerSeat), `${location}.currentDealerSeat`);
}

/** Validates seats, lineup, tallies and dealer of the profile at `location`. */
export function validateSeating(rows: ProfileRows, location: string): void {
  const { profile, participants, tallies } = rows;
  const { teamCount, playerCounts } = getBoardRules(profile.boardType).getLineup(profile.settings);
  const teams = listTeams(rows);
  const players = participants.filter(({ isTeam }) => !isTeam);
  const playerCount = players.filter(({ isRemoved }) => !isRemoved).length;
  assertValue(
    teams.length === teamCount && playerCounts.includes(playerCount),
    `${location}.participants`,
  );

  const duplicateSeatPlayer = findDuplicate(players, ({ seat }) => seat);
  const tallyOwnerIds = new Set(tallies.map(({ participantId }) => participantId));
  participants.forEach((participant, index) => {
    const { id, seat, isTeam, isRemoved } = participant;
    const participantLocation = `${location}.participants[${index}]`;
    const hasValidSeat = isTeam
      ? isRemoved || teams.indexOf(participant) === seat
      : participant !== duplicateSeatPlayer;
    assertValue(hasValidSeat, `${participantLocation}.seat`);
    const hasColumn = isTeam || teamCount === 0;
    assertValue(tallyOwnerIds.has(id) === hasColumn, `${participantLocation}.strokes`);
  });
  validateDealer(rows, `${location}.dealer`);
}

/** Validates that the current game, at `location`, has the profile's settings and lineup. */
export function validateCurrentGame(state: BoardState, location: string): void {
  const { settings, columns } = state.game;
  // Both sides of each comparison are built with the same key order.
  assertValue(
    JSON.stringify(settings) === JSON.stringify(state.profile.settings),
    `${location}.settings`,
  );
  assertValue(
    JSON.stringify(columns) === JSON.stringify(createColumns(extractSetup(state))),
    `${location}.columns`,
  );
}
