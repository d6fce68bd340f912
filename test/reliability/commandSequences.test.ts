import fc from 'fast-check';
import { openSqliteRepository } from '../../src/data/sqlite/sqliteRepository';
import { BOARD_TYPES } from '../../src/domain/entities';
import { executeCommand } from '../../src/domain/executeCommand';
import { createProfile } from '../../src/domain/setupCommands';
import { createContext } from '../support/fixtures';
import { openTestConnection } from '../support/sqliteConnection';
import { ACTIONS } from './sequences/actions';
import { createChoices } from './sequences/choices';
import { createModel, judgeModel } from './sequences/model';
import { createInitialSetup, createProfileSetup } from './sequences/setups';
import { summarizeBoard, summarizeGame, summarizeModel } from './sequences/summaries';

const SEED = 157;
/** The number of sequences for all board types together. */
const SEQUENCE_COUNT = Number(process.env.SEQUENCE_COUNT ?? 200);
const TIMEOUT_MS = Math.max(120_000, SEQUENCE_COUNT * 200);
const ALL_GAMES = { beforeNumber: Number.MAX_SAFE_INTEGER, limit: 100 };

const DEFAULT_WEIGHTS = {
  addEntry: 30,
  editEntry: 5,
  undoItem: 6,
  changeSetting: 7,
  changeSeating: 3,
  setDealer: 1,
  toggleManualFinish: 5,
  changeTally: 2,
  startNewGame: 1,
};

/** Coiffeur and Differenzler need many entries before a game can end. */
const WEIGHTS_BY_BOARD_TYPE = {
  schieber: { ...DEFAULT_WEIGHTS, setMultiplier: 3, chooseWinner: 12 },
  coiffeur: { ...DEFAULT_WEIGHTS, addEntry: 90, toggleManualFinish: 25 },
  molotow: DEFAULT_WEIGHTS,
  differenzler: { ...DEFAULT_WEIGHTS, addEntry: 55 },
  points: DEFAULT_WEIGHTS,
};

const numbersArbitrary = fc.noBias(fc.array(fc.nat(9999), { minLength: 11, maxLength: 11 }));

function createSequenceArbitrary(boardType: string, maxLength: number) {
  const weightedNames = Object.entries<number>(WEIGHTS_BY_BOARD_TYPE[boardType]).map(
    ([name, weight]) => ({ arbitrary: fc.constant(name), weight }),
  );
  const stepArbitrary = fc.record({
    actionName: fc.oneof(...weightedNames),
    numbers: numbersArbitrary,
    // The clock jumps in both directions, since no order may depend on it.
    now: fc.nat(),
    reloadsBoard: fc.boolean(),
  });
  return fc.record({
    setupNumbers: numbersArbitrary,
    pointValues: fc.array(fc.nat(157), { minLength: 1, maxLength: 4 }),
    steps: fc.noBias(fc.array(stepArbitrary, { maxLength, size: 'max' })),
  });
}

/** Runs `sequence` on a new profile, compares it with the model and returns the profile's id. */
async function runSequence(repository, { boardType, name, sequence, afterStep = async () => {} }) {
  const { setupNumbers, pointValues, steps } = sequence;
  const setup = createInitialSetup(boardType, createChoices(setupNumbers, pointValues));
  const model = createModel(boardType, setup);
  const newProfile = { boardType, name, setup: createProfileSetup(setup) };
  const creation = createProfile(newProfile, createContext());
  await repository.saveGameChange(creation.change);
  const profileId = creation.state.profile.id;

  let { state } = creation;
  for (const { actionName, numbers, now, reloadsBoard } of steps) {
    const command = ACTIONS[actionName](model, createChoices(numbers, pointValues), state);
    if (!command) continue;
    judgeModel(model);
    const result = executeCommand(state, command, { ...createContext(), now });
    await repository.saveGameChange(result.change);
    const loadedState = await repository.loadBoard(profileId);

    expect(summarizeBoard(result.state)).toEqual(summarizeModel(model));
    expect(loadedState).toEqual(result.state);
    await afterStep();
    state = reloadsBoard ? loadedState : result.state;
  }

  const [, ...earlierGames] = await repository.listGames(profileId, ALL_GAMES);
  expect(earlierGames.map((game) => summarizeGame(game, boardType))).toEqual(model.earlierGames);
  return profileId;
}

async function runBesideOtherProfile(boardType, sequence, otherSequence) {
  const { connection, database } = openTestConnection();
  try {
    const repository = await openSqliteRepository(connection);
    const otherId = await runSequence(repository, {
      boardType,
      name: 'Sunday',
      sequence: otherSequence,
    });
    const otherBoard = await repository.loadBoard(otherId);
    const otherGames = await repository.listGames(otherId, ALL_GAMES);

    await runSequence(repository, {
      boardType,
      name: 'Friday',
      sequence,
      afterStep: async () => expect(await repository.loadBoard(otherId)).toEqual(otherBoard),
    });

    expect(await repository.listGames(otherId, ALL_GAMES)).toEqual(otherGames);
  } finally {
    database.close();
  }
}

it.each(BOARD_TYPES)(
  'matches the reference model after every command on a %s board',
  async (boardType) => {
    const property = fc.asyncProperty(
      createSequenceArbitrary(boardType, 70),
      createSequenceArbitrary(boardType, 4),
      (sequence, otherSequence) => runBesideOtherProfile(boardType, sequence, otherSequence),
    );

    await fc.assert(property, {
      seed: SEED,
      numRuns: Math.ceil(SEQUENCE_COUNT / BOARD_TYPES.length),
    });
  },
  TIMEOUT_MS,
);
