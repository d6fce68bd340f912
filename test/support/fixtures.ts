import type { Command, CommandContext } from '../../src/domain/command';
import type { BoardState, BoardType } from '../../src/domain/entities';
import { executeCommand } from '../../src/domain/executeCommand';
import { createStandardTypes } from '../../src/domain/rules/coiffeurSettings';
import { getBoardRules } from '../../src/domain/rules/registry';
import { createProfile } from '../../src/domain/setupCommands';

const TEAM_NAMES = ['Bären', 'Löwen', 'Adler'];
const PLAYER_NAMES = ['Anna', 'Beat', 'Reto', 'Vreni', 'Urs', 'Heidi', 'Sepp', 'Trudi'];
const START_TIME = Date.UTC(2025, 0, 10, 19);

let idCount = 0;
let minuteCount = 0;

/** Returns a context with unique ids and a clock that advances one minute per call. */
export function createContext(): CommandContext {
  return { now: START_TIME + 60_000 * minuteCount++, createId: () => `id-${++idCount}` };
}

export interface ProfileFixtureOptions {
  name?: string;
  /** Overrides of the board's default settings. */
  settings?: object;
  playerNames?: string[];
  teamNames?: string[];
}

/** Creates a profile whose first player deals. Coiffeur starts with the standard types. */
export function createProfileFixture(boardType: BoardType, options: ProfileFixtureOptions = {}) {
  const context = createContext();
  const rules = getBoardRules(boardType);
  const settings = {
    ...rules.createDefaultSettings('exact'),
    ...(boardType === 'coiffeur' && { types: createStandardTypes() }),
    ...options.settings,
  };
  const { teamCount } = rules.getLineup(settings);
  const createParticipant = (name) => ({ participantId: context.createId(), name });
  const teams = (options.teamNames ?? TEAM_NAMES.slice(0, teamCount)).map(createParticipant);
  const players = (options.playerNames ?? PLAYER_NAMES.slice(0, teamCount * 2 || 4)).map(
    createParticipant,
  );
  const setup = { teams, players, firstDealerId: players[0].participantId, settings };
  return createProfile({ boardType, name: options.name ?? 'Friday', setup }, context);
}

export function runCommands(state: BoardState, commands: Command<never>[]): BoardState {
  return commands.reduce(
    (previous, command) => executeCommand(previous, command, createContext()).state,
    state,
  );
}

/** Saves a profile and the changes of `commands` to `repository`, and returns the last state. */
export async function saveProfileFixture(
  repository,
  boardType: BoardType,
  { commands = [], ...options }: ProfileFixtureOptions & { commands?: Command<never>[] } = {},
): Promise<BoardState> {
  let result = createProfileFixture(boardType, options);
  await repository.saveGameChange(result.change);
  for (const command of commands) {
    result = executeCommand(result.state, command, createContext());
    await repository.saveGameChange(result.change);
  }
  return result.state;
}

/** Returns the state of a new profile after `commands`. */
export function createBoardFixture(
  boardType: BoardType,
  { commands = [], ...options }: ProfileFixtureOptions & { commands?: Command<never>[] } = {},
): BoardState {
  return runCommands(createProfileFixture(boardType, options).state, commands);
}
