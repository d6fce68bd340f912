import * as v from 'valibot';
import type { Command, CommandContext } from './command';
import type { BoardState, BoardType, Profile } from './entities';
import { executeCommand, type CommandResult } from './executeCommand';
import { createGame } from './gameCommands';
import { profileNameSchema } from './names';
import { getEntryBlocker, listWinnerIds } from './outcome';
import { DEFAULT_PREFERENCES } from './preferences';
import { getBoardRules } from './rules/registry';
import {
  createColumns,
  createDealerState,
  findNextDealerId,
  mergeParticipants,
  mergeTallies,
} from './seating';
import { createSetupSchema, extractSetup, getFirstDealer, type ProfileSetup } from './setup';
import { calculateTotals, getColumnIndex } from './totals';

export interface NewProfile {
  boardType: BoardType;
  name: string;
  setup: ProfileSetup;
}

export function createProfile(input: NewProfile, context: CommandContext): CommandResult {
  const setup = v.parse(createSetupSchema(input.boardType), input.setup);
  const { settings } = setup;
  const profile: Profile = {
    id: context.createId(),
    boardType: input.boardType,
    name: v.parse(profileNameSchema, input.name),
    createdAt: context.now,
    updatedAt: context.now,
    settings,
    preferences: DEFAULT_PREFERENCES,
  };
  const columns = createColumns(setup);
  const participants = mergeParticipants(profile.id, [], setup);
  const dealer = createDealerState(participants, setup, getFirstDealer(setup).participantId);
  const tallies = mergeTallies(profile.id, [], columns);
  const game = createGame({ profileId: profile.id, number: 1, settings, columns }, context);
  const rows = { profile, participants, dealer, tallies, entries: [] };
  return { state: { ...rows, game }, change: { ...rows, games: [game] } };
}

function listParticipantIds({ teams, players }: ProfileSetup): string[] {
  return [...teams, ...players].map(({ participantId }) => participantId).sort();
}

function requiresNewGame(state: BoardState, setup: ProfileSetup): boolean {
  if (state.entries.length === 0) return false;
  const hasSameParticipants =
    listParticipantIds(setup).join() === listParticipantIds(extractSetup(state)).join();
  return (
    !hasSameParticipants ||
    getBoardRules(state.profile.boardType).requiresNewGame(state, setup.settings)
  );
}

/** Applies `input` to the profile and its current game. Use `assessSetup` first. */
export function applySetup(input: ProfileSetup): Command {
  return (state) => {
    const setup = v.parse(createSetupSchema(state.profile.boardType), input);
    if (requiresNewGame(state, setup)) {
      throw new RangeError(`setup is incompatible with the entries of game ${state.game.id}`);
    }
    const { settings } = setup;
    const columns = createColumns(setup);
    const participants = mergeParticipants(state.profile.id, state.participants, setup);
    return {
      ...state,
      profile: { ...state.profile, settings },
      participants,
      dealer: createDealerState(participants, setup, findNextDealerId(state, setup)),
      tallies: mergeTallies(state.profile.id, state.tallies, columns),
      game: { ...state.game, settings, columns },
    };
  };
}

export type SetupImpact = 'none' | 'requiresNewGame' | 'endsGame' | 'reopensGame' | 'changesResult';

/** Returns what applying `setup` would do to the current game, so the user can be asked first. */
export function assessSetup(
  state: BoardState,
  setup: ProfileSetup,
  context: CommandContext,
): SetupImpact {
  if (requiresNewGame(state, setup)) return 'requiresNewGame';

  const nextState = executeCommand(state, applySetup(setup), context).state;
  const wasOver = getEntryBlocker(state) !== null;
  const isOver = getEntryBlocker(nextState) !== null;
  if (wasOver !== isOver) return isOver ? 'endsGame' : 'reopensGame';
  if (!isOver) return 'none';

  const totals = calculateTotals(state);
  const nextTotals = calculateTotals(nextState);
  const hasSameTotals = state.game.columns.every(
    ({ participantId }, columnIndex) =>
      totals[columnIndex] === nextTotals[getColumnIndex(nextState, participantId)],
  );
  const hasSameWinners =
    listWinnerIds(state).sort().join() === listWinnerIds(nextState).sort().join();
  return hasSameTotals && hasSameWinners ? 'none' : 'changesResult';
}
