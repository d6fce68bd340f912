import { getCurrentDealer } from '../../../src/domain/dealer';
import type { BoardState, BoardType, GameRecord } from '../../../src/domain/entities';
import { listHistoryItems } from '../../../src/domain/history';
import { canFinishGame, findWinnerIndexes, getEntryBlocker } from '../../../src/domain/outcome';
import { getStrokeCount } from '../../../src/domain/tally';
import { calculateTotals } from '../../../src/domain/totals';
import {
  allowsManualFinish,
  calculateTotal,
  countHistoryItems,
  listColumnIds,
  type Model,
} from './model';

export function summarizeGame(record: GameRecord, boardType: BoardType) {
  const { status, columns } = record.game;
  const winnerIds = findWinnerIndexes(record, boardType).map(
    (columnIndex) => columns[columnIndex].participantId,
  );
  return { status, totals: calculateTotals(record), winnerIds };
}

export function summarizeBoard(state: BoardState) {
  const { boardType, preferences } = state.profile;
  const columnIds = state.game.columns.map(({ participantId }) => participantId);
  return {
    ...summarizeGame(state, boardType),
    columnIds,
    gameNumber: state.game.number,
    winnerParticipantId: state.game.winnerParticipantId,
    isOver: getEntryBlocker(state) !== null,
    canFinish: canFinishGame(state),
    dealerId: getCurrentDealer(state).id,
    strokes: columnIds.map((id) => getStrokeCount(state, id)),
    historyItemCount: listHistoryItems(state, boardType).length,
    multiplier: preferences.multiplier,
  };
}

/** Returns the value that `summarizeBoard` must return for the board that `model` mirrors. */
export function summarizeModel(model: Model) {
  const { winnerIds, isOver, dealerId, multiplier } = model;
  const columnIds = listColumnIds(model);
  return {
    status: winnerIds.length > 0 ? 'finished' : 'active',
    totals: columnIds.map((id) => calculateTotal(model, id)),
    winnerIds,
    columnIds,
    gameNumber: model.earlierGames.length + 1,
    winnerParticipantId: winnerIds.length === 1 ? winnerIds[0] : null,
    isOver,
    canFinish: !isOver && allowsManualFinish(model),
    dealerId,
    strokes: columnIds.map((id) => model.strokesById[id] ?? 0),
    historyItemCount: countHistoryItems(model),
    multiplier,
  };
}
