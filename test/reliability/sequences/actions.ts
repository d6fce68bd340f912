import type { BoardState } from '../../../src/domain/entities';
import {
  chooseWinner,
  finishGame,
  resumeGame,
  runInNewGame,
  setDealer,
  startNewGame,
} from '../../../src/domain/gameCommands';
import { listHistoryItems, undoHistoryItem } from '../../../src/domain/history';
import { updatePreferences } from '../../../src/domain/preferences';
import { applySetup, assessSetup } from '../../../src/domain/setupCommands';
import { adjustTally, resetTally } from '../../../src/domain/tally';
import { createContext } from '../../support/fixtures';
import type { Choices } from './choices';
import { addEntry, editEntry } from './entryActions';
import {
  allowsManualFinish,
  applyModelSetup,
  changeStrokes,
  countHistoryItems,
  judgeModel,
  listColumnIds,
  predictImpact,
  startModelGame,
  undoItem,
  type Model,
} from './model';
import { changeSeating, changeSetting, createProfileSetup } from './setups';

/** Changes `model` and returns the equivalent command, or null if the action does not apply. */
type Action = (model: Model, choices: Choices, state: BoardState) => unknown;

function createSetupAction(changeSetup): Action {
  return (model, choices, state) => {
    const setup = changeSetup(model, choices);
    const profileSetup = createProfileSetup(setup);
    const impact = predictImpact(model, setup);
    expect(assessSetup(state, profileSetup, createContext())).toBe(impact);

    const isNewGame =
      impact === 'requiresNewGame' || (impact !== 'none' && choices.pickIndex(3) === 2);
    if (isNewGame) startModelGame(model);
    applyModelSetup(model, setup);
    return isNewGame ? runInNewGame(applySetup(profileSetup)) : applySetup(profileSetup);
  };
}

export const ACTIONS: Record<string, Action> = {
  addEntry: (model, choices) => {
    if (!model.isOver) return addEntry(model, choices);
    // Most finished games stay on the board, so that later steps can reopen them.
    if (choices.pickIndex(10) < 9) return null;
    startModelGame(model);
    return runInNewGame(addEntry(model, choices));
  },
  editEntry,
  undoItem: (model, choices, state) => {
    const itemCount = countHistoryItems(model);
    if (itemCount === 0) return null;
    const historyIndex = choices.pickBoolean() ? itemCount - 1 : choices.pickIndex(itemCount);
    undoItem(model, historyIndex);
    return undoHistoryItem(listHistoryItems(state, state.profile.boardType)[historyIndex].id);
  },
  changeSetting: createSetupAction(changeSetting),
  changeSeating: createSetupAction(changeSeating),
  setDealer: (model, choices, state) => {
    model.dealerId = choices.pickItem(model.playerIds);
    return setDealer(state.participants.find(({ id }) => id === model.dealerId).seat);
  },
  setMultiplier: (model, choices) => {
    if (model.boardType !== 'schieber') return null;
    model.multiplier = 1 + choices.pickIndex(7);
    return updatePreferences({ multiplier: model.multiplier });
  },
  chooseWinner: (model, choices) => {
    if (!model.isOver || model.winnerIds.length > 0) return null;
    const columnIndex = choices.pickIndex(2);
    judgeModel(model, [model.teamIds[columnIndex]]);
    return chooseWinner(columnIndex);
  },
  toggleManualFinish: (model) => {
    if (!model.isManuallyFinished && (model.isOver || !allowsManualFinish(model))) return null;
    model.isManuallyFinished = !model.isManuallyFinished;
    return model.isManuallyFinished ? finishGame : resumeGame;
  },
  changeTally: (model, choices) => {
    if (choices.pickIndex(4) === 3) {
      model.strokesById = {};
      return resetTally;
    }
    const participantId = choices.pickItem(listColumnIds(model));
    const strokeDelta = choices.pickItem([1, -1] as const);
    changeStrokes(model, participantId, strokeDelta);
    return adjustTally(participantId, strokeDelta);
  },
  startNewGame: (model) => {
    startModelGame(model);
    return startNewGame;
  },
};
