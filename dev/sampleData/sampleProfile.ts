import type { Repository } from '../../src/data/repository';
import { getItemAt } from '../../src/domain/arrays';
import type { BoardSettings, BoardType, Timestamp } from '../../src/domain/entities';
import { startNewGame } from '../../src/domain/gameCommands';
import { getBoardRules } from '../../src/domain/rules/registry';
import type { ParticipantSetup, ProfileSetup } from '../../src/domain/setup';
import { GameSimulator } from './gameSimulator';
import { createRandom, type Random } from './random';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
const ABANDONED_GAME_DEAL_COUNT = 3;
const GAMES_PER_WRITE = 50;
const TEAM_NAMES = ['Bären', 'Löwen', 'Adler'];
const PLAYER_NAMES = ['Anna', 'Beat', 'Reto', 'Vreni', 'Urs', 'Heidi'];

export interface SampleProfile {
  boardType: BoardType;
  /** Together with `boardType` it seeds the random games and ids. */
  name: string;
  /** Overrides of the board's default settings. Coiffeur needs `types`. */
  settings?: BoardSettings;
  teamNames?: string[];
  playerNames?: string[];
  /** The number of random games before the current one, one per day. */
  pastGameCount?: number;
  abandonedGameNumber?: number;
  /** Hours since the start of the current game. It must cover 4 minutes per deal. */
  ageHours: number;
  playCurrentGame(simulator: GameSimulator): void;
}

function createSetup(sample: SampleProfile, random: Random): ProfileSetup {
  const rules = getBoardRules(sample.boardType);
  const settings = { ...rules.createDefaultSettings('exact'), ...sample.settings };
  const { teamCount } = rules.getLineup(settings);
  const {
    teamNames = TEAM_NAMES.slice(0, teamCount),
    playerNames = PLAYER_NAMES.slice(0, Math.max(4, teamCount * 2)),
  } = sample;
  const createParticipant = (name: string): ParticipantSetup => ({
    participantId: random.drawUuid(),
    name,
  });
  const teams = teamNames.map(createParticipant);
  const players = playerNames.map(createParticipant);
  return { teams, players, firstDealerId: getItemAt(players, 0).participantId, settings };
}

/** Plays the games of `sample` and saves them in one transaction. Only times depend on `now`. */
export async function saveSampleProfile(
  repository: Repository,
  sample: SampleProfile,
  now: Timestamp,
): Promise<void> {
  const { boardType, name, pastGameCount = 0 } = sample;
  const random = createRandom(`${boardType}:${name}`);
  const createdAt = now - Math.round(sample.ageHours * HOUR_MS) - pastGameCount * DAY_MS;
  const setup = createSetup(sample, random);
  const simulator = new GameSimulator({ boardType, name, setup }, random, createdAt);

  await repository.saveGameChangeBatch(async (writeChange) => {
    for (let gameNumber = 1; gameNumber <= pastGameCount; gameNumber++) {
      if (gameNumber === sample.abandonedGameNumber) simulator.playDeals(ABANDONED_GAME_DEAL_COUNT);
      else simulator.playToEnd();
      simulator.setTime(createdAt + gameNumber * DAY_MS);
      simulator.runCommands(startNewGame);
      if (gameNumber % GAMES_PER_WRITE === 0) await writeChange(simulator.flushChanges());
    }
    sample.playCurrentGame(simulator);
    await writeChange(simulator.flushChanges());
  });
}
