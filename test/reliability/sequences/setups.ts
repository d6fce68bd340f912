import { createGameType, PREDEFINED_TYPE_IDS } from '../../../src/domain/rules/coiffeurSettings';
import { createContext } from '../../support/fixtures';
import type { Choices } from './choices';
import type { Model } from './model';

const DECK_POINTS = [157, 314];
const ROUNDINGS = ['exact', 'ten'];
const ROUND_LIMITS = [null, null, 1, 2, 4];
const TARGETS = [null, null, 100, 300];

/** The limits are low, so that a short sequence reaches them. */
const SETTING_VALUES = {
  schieber: { target: [500, 600, 1000], pointsPerRound: DECK_POINTS, matchBonus: [0, 100, 200] },
  coiffeur: { teamCount: [2, 2, 3], rounds: [6, 6, 7] },
  molotow: {
    rounding: ROUNDINGS,
    pointsPerRound: DECK_POINTS,
    rounds: ROUND_LIMITS,
    target: TARGETS,
  },
  differenzler: {
    hidden: [true, false],
    pointsPerRound: DECK_POINTS,
    rounds: ROUND_LIMITS,
    hasExactHitBonus: [true, false],
  },
  points: {
    pointsPerRound: [null, null, 200],
    target: TARGETS,
    rounds: ROUND_LIMITS,
    rounding: ROUNDINGS,
    isLowestBest: [true, false],
  },
};

function resizeIds(ids: string[], length: number, choices: Choices): string[] {
  const resizedIds = [...ids];
  while (resizedIds.length > length) resizedIds.splice(choices.pickIndex(resizedIds.length), 1);
  while (resizedIds.length < length) {
    resizedIds.splice(choices.pickIndex(resizedIds.length + 1), 0, createContext().createId());
  }
  return resizedIds;
}

function pickPlayerCount(boardType: string, teamCount: number, choices: Choices): number {
  if (boardType === 'schieber') return choices.pickItem([2, 4, 6]);
  if (boardType === 'coiffeur') return teamCount * choices.pickItem([1, 2]);
  return choices.pickItem([2, 2, 2, 3, 3, 4, 5, 8]);
}

/** Makes the Coiffeur types and the lineup agree with the counts in `setup.settings`. */
function completeSetup(boardType: string, setup, choices: Choices) {
  const settings = { ...setup.settings };
  if (boardType === 'coiffeur') {
    settings.types = PREDEFINED_TYPE_IDS.slice(0, settings.rounds).map(
      (id, order) => settings.types?.[order] ?? createGameType(id, order),
    );
  }
  const teamCount = boardType === 'schieber' ? 2 : (settings.teamCount ?? 0);
  if (setup.playerIds.length > 0 && teamCount === setup.teamIds.length) {
    return { ...setup, settings };
  }
  const playerCount = pickPlayerCount(boardType, teamCount, choices);
  return {
    ...setup,
    settings,
    teamIds: resizeIds(setup.teamIds, teamCount, choices),
    playerIds: resizeIds(setup.playerIds, playerCount, choices),
  };
}

export function createInitialSetup(boardType: string, choices: Choices) {
  const settings = Object.fromEntries(
    Object.entries<unknown[]>(SETTING_VALUES[boardType]).map(([key, values]) => [
      key,
      choices.pickItem(values),
    ]),
  );
  const setup = completeSetup(boardType, { settings, teamIds: [], playerIds: [] }, choices);
  return { ...setup, firstDealerId: choices.pickItem(setup.playerIds) };
}

function getSetup({ settings, teamIds, playerIds, firstDealerId }: Model) {
  return { settings, teamIds, playerIds, firstDealerId };
}

export function changeSetting(model: Model, choices: Choices) {
  const { boardType } = model;
  const settings = { ...model.settings };
  if (boardType === 'coiffeur' && choices.pickBoolean()) {
    const rowIndex = choices.pickIndex(settings.rounds);
    const factor = choices.pickItem([1, 5, 20]);
    settings.types = settings.types.with(rowIndex, { ...settings.types[rowIndex], factor });
  } else {
    const key = choices.pickItem(Object.keys(SETTING_VALUES[boardType]));
    settings[key] = choices.pickItem(SETTING_VALUES[boardType][key]);
  }
  return completeSetup(boardType, { ...getSetup(model), settings }, choices);
}

export function changeSeating(model: Model, choices: Choices) {
  const setup = getSetup(model);
  const change = choices.pickItem(['order', 'firstDealer', 'playerCount', 'dealerReplacement']);
  if (change === 'firstDealer') {
    return { ...setup, firstDealerId: choices.pickItem(model.playerIds) };
  }
  if (change === 'playerCount') {
    const playerCount = pickPlayerCount(model.boardType, model.teamIds.length, choices);
    return { ...setup, playerIds: resizeIds(model.playerIds, playerCount, choices) };
  }
  if (change === 'dealerReplacement') {
    const otherIds = model.playerIds.filter((id) => id !== model.dealerId);
    return { ...setup, playerIds: resizeIds(otherIds, model.playerIds.length, choices) };
  }
  const movedId = choices.pickItem(model.playerIds);
  const playerIds = model.playerIds.filter((id) => id !== movedId);
  playerIds.splice(choices.pickIndex(model.playerIds.length), 0, movedId);
  return { ...setup, playerIds };
}

/** Converts a model setup to the values of the setup form. */
export function createProfileSetup({ settings, teamIds, playerIds, firstDealerId }) {
  const createParticipant = (participantId) => ({ participantId, name: participantId });
  return {
    teams: teamIds.map(createParticipant),
    players: playerIds.map(createParticipant),
    firstDealerId,
    settings,
  };
}
