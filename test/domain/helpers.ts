import { getCurrentDealer } from '../../src/domain/dealer';
import { listHistoryItems, undoHistoryItem } from '../../src/domain/history';
import { findWinnerIndexes } from '../../src/domain/outcome';
import { setCell } from '../../src/domain/rules/coiffeur';
import { setAnnouncement } from '../../src/domain/rules/differenzler';
import { addSchieberRound } from '../../src/domain/rules/schieber';
import { addTableRound } from '../../src/domain/rules/table';
import { extractSetup } from '../../src/domain/setup';
import { applySetup } from '../../src/domain/setupCommands';
import { getStrokeCount } from '../../src/domain/tally';

export const TWO_PLAYERS = ['Anna', 'Beat'];

export const getDealerName = (state) => getCurrentDealer(state).name;

export const listWinnerIndexes = (state) => findWinnerIndexes(state, state.profile.boardType);

export const listHistory = (state) => listHistoryItems(state, state.profile.boardType);

export const listStrokes = (state) =>
  state.game.columns.map(({ participantId }) => getStrokeCount(state, participantId));

export function addRound(scoringColumnIndex, cardPoints, multiplier = 1) {
  return addSchieberRound({ scoringColumnIndex, cardPoints, multiplier });
}

/** Returns the commands of one Differenzler round. */
export function playRound(announcedPoints, actualPoints) {
  const announcements = announcedPoints.map((points, index) => setAnnouncement(index, points));
  return [...announcements, addTableRound(actualPoints)];
}

/** Returns the commands that fill a column's standard rows, one row per item of `rowPoints`. */
export function fillColumn(columnIndex, rowPoints) {
  return rowPoints.map(
    (points, rowIndex) => (state, context) =>
      setCell(state.game.settings.types[rowIndex].id, columnIndex, points)(state, context),
  );
}

/** A negative `historyIndex` counts from the newest item. */
export function undoAt(historyIndex) {
  return (state, context) =>
    undoHistoryItem(listHistory(state).at(historyIndex).id)(state, context);
}

export function createSetupWithSettings(state, settings) {
  return { ...extractSetup(state), settings: { ...state.profile.settings, ...settings } };
}

export function changeSettings(settings) {
  return (state, context) => applySetup(createSetupWithSettings(state, settings))(state, context);
}

/** `selectFields` receives the current setup and returns the fields to replace. */
export function changeSetup(selectFields) {
  return (state, context) => {
    const setup = extractSetup(state);
    return applySetup({ ...setup, ...selectFields(setup) })(state, context);
  };
}

export function setFactor(types, rowIndex, factor) {
  return types.with(rowIndex, { ...types[rowIndex], factor, isFactorEdited: true });
}
