import { listIntegers } from '../../src/domain/arrays';
import { BOARD_TYPES, type BoardType } from '../../src/domain/entities';
import { finishGame } from '../../src/domain/gameCommands';
import { setCell } from '../../src/domain/rules/coiffeur';
import {
  createGameType,
  createStandardTypes,
  PREDEFINED_TYPE_IDS,
} from '../../src/domain/rules/coiffeurSettings';
import { setAnnouncement } from '../../src/domain/rules/differenzler';
import { addMeld } from '../../src/domain/rules/molotow';
import { addTableRound } from '../../src/domain/rules/table';
import {
  buildAnnouncements,
  buildDifferenzlerDeal,
  buildSchieberDeal,
  setTally,
} from './commandBuilders';
import type { BoardCommand } from './dealGenerators';
import type { SampleProfile } from './sampleProfile';

type EdgeProfile = Omit<SampleProfile, 'ageHours'>;

// Every name has the maximum length of 20 characters.
const LONG_TEAM_NAMES = ['Wädenswiler Wildsäue', 'Schaffhauser Böcklis', 'Oberwalliser Murmeli'];
export const LONG_PLAYER_NAMES = [
  'Maximiliane Wyssmann',
  'Hans-Ruedi Zimmerlin',
  'Annemarie Zimmermann',
  'Jean-Baptiste Favrod',
  'Gian-Andrea Caviezel',
  'Rosmarie Aeschlimann',
  'Wolfgang Winkelmayer',
  'Maddalena Bernasconi',
];

const THIRTEEN_TYPES = [
  ...PREDEFINED_TYPE_IDS.slice(4).map(createGameType),
  { ...createGameType('custom', 12), name: 'Grossmutters Spezial' },
].map((type) => ({ ...type, factor: type.order + 8, isFactorEdited: true }));

function repeatCommands(count: number, commands: BoardCommand[]): BoardCommand[] {
  return listIntegers(1, count).flatMap(() => commands);
}

/** Creates a profile whose current game is `dealCount` random deals followed by `commands`. */
function createEdgeProfile(
  boardType: BoardType,
  name: string,
  options: Partial<EdgeProfile> & { dealCount?: number; commands?: BoardCommand[] },
): EdgeProfile {
  const { dealCount = 0, commands = [], ...fields } = options;
  return {
    boardType,
    name,
    settings: boardType === 'coiffeur' ? { types: createStandardTypes() } : {},
    playCurrentGame: (simulator) => {
      simulator.playDeals(dealCount);
      simulator.runCommands(...commands);
    },
    ...fields,
  };
}

const SCHIEBER_PROFILES = [
  createEdgeProfile('schieber', 'Longest names, thirty letters!', {
    teamNames: LONG_TEAM_NAMES.slice(0, 2),
    playerNames: LONG_PLAYER_NAMES.slice(0, 6),
    pastGameCount: 2,
    dealCount: 7,
  }),
  createEdgeProfile('schieber', 'Both over target', {
    settings: { target: 1000 },
    commands: repeatCommands(2, buildSchieberDeal(0, 80, 7)),
  }),
  createEdgeProfile('schieber', 'Near 10000, tally over 100', {
    settings: { target: 10000 },
    commands: [
      setTally([137, 104]),
      ...repeatCommands(9, [...buildSchieberDeal(0, 99, 7), ...buildSchieberDeal(1, 98, 7)]),
    ],
  }),
  createEdgeProfile('schieber', '45 past games', {
    pastGameCount: 45,
    abandonedGameNumber: 43,
    dealCount: 4,
  }),
];

const COIFFEUR_PROFILES = [
  createEdgeProfile('coiffeur', 'Tie', {
    commands: createStandardTypes().flatMap(({ id, order }) =>
      [0, 1].map((columnIndex) => setCell(id, columnIndex, 80 + order * 7)),
    ),
  }),
  createEdgeProfile('coiffeur', '13 rows, 3 teams, long names', {
    settings: { teamCount: 3, rounds: 13, types: THIRTEEN_TYPES },
    teamNames: LONG_TEAM_NAMES,
    playerNames: LONG_PLAYER_NAMES.slice(0, 6),
    pastGameCount: 1,
    dealCount: 31,
  }),
];

const MOLOTOW_PROFILES = [
  createEdgeProfile('molotow', 'Tie', {
    commands: [addTableRound([20, 40, 50, 47]), addTableRound([40, 20, 47, 50]), finishGame],
  }),
  createEdgeProfile('molotow', '2 players', { playerNames: ['Anna', 'Beat'], dealCount: 5 }),
  createEdgeProfile('molotow', '8 players, long names', {
    settings: { pointsPerRound: 314 },
    playerNames: LONG_PLAYER_NAMES,
    dealCount: 45,
    commands: [addMeld(7, -200)],
  }),
  createEdgeProfile('molotow', 'Flagged round', {
    dealCount: 2,
    commands: [addTableRound([40, 50, 30, 27])],
  }),
  createEdgeProfile('molotow', '500 rounds', { dealCount: 500 }),
];

const DIFFERENZLER_PROFILES = [
  createEdgeProfile('differenzler', 'Tie', {
    settings: { rounds: 1 },
    commands: buildDifferenzlerDeal([50, 35, 60, 5], [55, 30, 52, 20]),
  }),
  createEdgeProfile('differenzler', '2 players', { playerNames: ['Anna', 'Beat'], dealCount: 5 }),
  createEdgeProfile('differenzler', '8 players, long names', {
    playerNames: LONG_PLAYER_NAMES,
    dealCount: 3,
    commands: repeatCommands(
      10,
      buildDifferenzlerDeal([157, 120, 0, 135, 142, 150, 128, 111], [9, 4, 112, 0, 14, 11, 7, 0]),
    ),
  }),
  createEdgeProfile('differenzler', 'Flagged round', {
    dealCount: 2,
    commands: buildDifferenzlerDeal([40, 30, 60, 15], [55, 30, 52, 30]),
  }),
  createEdgeProfile('differenzler', 'Open announcements', {
    settings: { hidden: false, hasExactHitBonus: true },
    commands: [
      ...buildDifferenzlerDeal([40, 30, 60, 15], [55, 30, 52, 20]),
      ...buildAnnouncements([35, 48, 21, 57]),
    ],
  }),
  createEdgeProfile('differenzler', 'Mid-announcement', {
    dealCount: 3,
    commands: [setAnnouncement(0, 35), setAnnouncement(1, 48)],
  }),
];

const POINTS_PROFILES = [
  createEdgeProfile('points', 'Tie', {
    settings: { rounds: 2 },
    commands: [addTableRound([90, 60, 35, 10]), addTableRound([60, 90, 20, 75])],
  }),
  createEdgeProfile('points', '2 players', { playerNames: ['Anna', 'Beat'], dealCount: 5 }),
  createEdgeProfile('points', '8 players, negative values', {
    playerNames: LONG_PLAYER_NAMES,
    dealCount: 4,
    commands: [addTableRound([8450, -9999, 1200, -2480, 3075, -1560, 5120, 999])],
  }),
];

const FINISHED_PROFILES = BOARD_TYPES.map((boardType) =>
  createEdgeProfile(boardType, 'Finished', {
    pastGameCount: 1,
    playCurrentGame: (simulator) => simulator.playToEnd(),
  }),
);

/** States that are hard to reach by hand. The first profile is the one last used. */
export const EDGE_PROFILES: SampleProfile[] = [
  ...SCHIEBER_PROFILES,
  ...COIFFEUR_PROFILES,
  ...MOLOTOW_PROFILES,
  ...DIFFERENZLER_PROFILES,
  ...POINTS_PROFILES,
  ...FINISHED_PROFILES,
].map((profile, index) => ({ ...profile, ageHours: 1 + index * 24 }));
