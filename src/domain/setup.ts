import * as v from 'valibot';
import { getPlayerAtSeat, listPlayers, listTeams } from './dealer';
import { getItemAt } from './arrays';
import type { BoardSettings, BoardState, BoardType } from './entities';
import { participantNameSchema } from './names';
import { getBoardRules } from './rules/registry';

export interface ParticipantSetup {
  participantId: string;
  name: string;
}

/** The values of the setup form. */
export interface ProfileSetup<Settings = BoardSettings> {
  /** In column order; empty on boards without teams. */
  teams: ParticipantSetup[];
  /** In playing order. */
  players: ParticipantSetup[];
  /** May name a removed player; see `getFirstDealer`. */
  firstDealerId: string;
  settings: Settings;
}

export function createSetupSchema(boardType: BoardType): v.GenericSchema<ProfileSetup> {
  const rules = getBoardRules(boardType);
  const participantsSchema = v.array(
    v.object({ participantId: v.string(), name: participantNameSchema }),
  );
  return v.pipe(
    v.object({
      teams: participantsSchema,
      players: participantsSchema,
      firstDealerId: v.string(),
      settings: rules.settingsSchema,
    }),
    v.check(({ teams, players, settings }) => {
      const { teamCount, playerCounts } = rules.getLineup(settings);
      return teams.length === teamCount && playerCounts.includes(players.length);
    }, `teams.length and players.length must match the lineup of boardType ${boardType}`),
  );
}

/** Returns the chosen first dealer, or the first player if that one was removed. */
export function getFirstDealer({
  players,
  firstDealerId,
}: Pick<ProfileSetup, 'players' | 'firstDealerId'>): ParticipantSetup {
  return (
    players.find(({ participantId }) => participantId === firstDealerId) ?? getItemAt(players, 0)
  );
}

export function extractSetup<Settings>(state: BoardState<Settings>): ProfileSetup<Settings> {
  return {
    teams: listTeams(state).map(({ id, name }) => ({ participantId: id, name })),
    players: listPlayers(state).map(({ id, name }) => ({ participantId: id, name })),
    firstDealerId: getPlayerAtSeat(state.participants, state.dealer.firstDealerSeat).id,
    settings: state.profile.settings,
  };
}

/** Returns the profile's setup with new participant ids, for use in another profile. */
export function copySetup(state: BoardState, createId: () => string): ProfileSetup {
  const setup = extractSetup(state);
  const copyParticipant = ({ name }: ParticipantSetup): ParticipantSetup => ({
    participantId: createId(),
    name,
  });
  const players = setup.players.map(copyParticipant);
  const firstDealerIndex = setup.players.indexOf(getFirstDealer(setup));
  return {
    teams: setup.teams.map(copyParticipant),
    players,
    firstDealerId: getItemAt(players, firstDealerIndex).participantId,
    settings: setup.settings,
  };
}
