import { setDealer } from '../../src/domain/gameCommands';
import { setCell } from '../../src/domain/rules/coiffeur';
import { createGameType, type GameTypeId } from '../../src/domain/rules/coiffeurSettings';
import { addMeld } from '../../src/domain/rules/molotow';
import { addTableRound } from '../../src/domain/rules/table';
import {
  buildAnnouncements,
  buildDifferenzlerDeal,
  buildSchieberDeal,
  setTally,
} from './commandBuilders';
import type { SampleProfile } from './sampleProfile';

const STAMMTISCH_TYPE_IDS: GameTypeId[] = [
  'acorns',
  'roses',
  'shields',
  'bells',
  'obenabe',
  'undenufe',
  'slalom',
  'joker1',
];

export const REALISTIC_PROFILES: SampleProfile[] = [
  {
    boardType: 'schieber',
    name: 'Friday',
    pastGameCount: 3,
    abandonedGameNumber: 2,
    ageHours: 0.5,
    playCurrentGame: (simulator) =>
      simulator.runCommands(
        setTally([12, 7]),
        setDealer(0),
        ...buildSchieberDeal(0, 100, 1, [[0, 20]]),
        ...buildSchieberDeal(1, 112, 2, [
          [1, 100],
          [1, 20],
        ]),
        ...buildSchieberDeal(0, 'match', 2, [[0, 50]]),
        ...buildSchieberDeal(1, 95, 1, [[1, 100]]),
        ...buildSchieberDeal(0, 96, 1, [
          [0, 50],
          [0, 20],
          [0, 20],
        ]),
        ...buildSchieberDeal(0, 100, 3),
      ),
  },
  {
    boardType: 'schieber',
    name: 'Family',
    teamNames: ['Parents', 'Kids'],
    playerNames: ['Mami', 'Lena', 'Papi', 'Noah'],
    pastGameCount: 11,
    ageHours: 16 * 24,
    playCurrentGame: (simulator) => simulator.playDeals(8),
  },
  {
    boardType: 'coiffeur',
    name: 'Stammtisch',
    settings: { types: STAMMTISCH_TYPE_IDS.map(createGameType) },
    pastGameCount: 3,
    ageHours: 26,
    playCurrentGame: (simulator) =>
      simulator.runCommands(
        setDealer(0),
        setCell('roses', 0, 112),
        setCell('obenabe', 1, 91),
        setCell('slalom', 0, 'match'),
        setCell('acorns', 1, 88),
        setCell('bells', 0, 121),
        setCell('slalom', 1, 102),
        setCell('acorns', 0, 96),
        setCell('shields', 1, 74),
        setCell('undenufe', 0, 134),
        setCell('roses', 1, 0),
        setCell('shields', 0, 'match'),
        setCell('undenufe', 1, 80),
        setCell('joker1', 0, 140),
        setCell('joker1', 1, 66),
      ),
  },
  {
    boardType: 'molotow',
    name: 'Ski week',
    pastGameCount: 4,
    ageHours: 5 * 24,
    playCurrentGame: (simulator) =>
      simulator.runCommands(
        setDealer(0),
        addTableRound([40, 50, 30, 37]),
        addMeld(1, 20),
        addTableRound([12, 71, 0, 74]),
        addTableRound([66, 9, 44, 38]),
        addMeld(2, -50),
        addTableRound([23, 31, 58, 45]),
      ),
  },
  {
    boardType: 'differenzler',
    name: 'Donnschtig',
    settings: { rounds: 12 },
    pastGameCount: 3,
    ageHours: 3 * 24,
    playCurrentGame: (simulator) =>
      simulator.runCommands(
        setDealer(0),
        ...buildDifferenzlerDeal([40, 30, 60, 15], [55, 30, 52, 20]),
        ...buildDifferenzlerDeal([0, 85, 44, 25], [4, 78, 50, 25]),
        ...buildDifferenzlerDeal([62, 20, 10, 70], [60, 33, 0, 64]),
        ...buildAnnouncements([35, 48, 21, 57]),
      ),
  },
  {
    boardType: 'points',
    name: 'Samschtig',
    settings: { pointsPerRound: 157, target: 1000 },
    playerNames: ['Urs', 'Heidi', 'Sepp'],
    pastGameCount: 3,
    ageHours: 8 * 24,
    playCurrentGame: (simulator) => simulator.playDeals(7),
  },
];
