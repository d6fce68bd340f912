import { getItemAt } from './arrays';
import type { EntryBlocker } from './command';
import type { BoardState, BoardType, Game, GameRecord, Timestamp } from './entities';
import type { BoardRules } from './rules/boardRules';
import { getBoardRules } from './rules/registry';
import { calculateTotals, findBestIndexes, getColumnIndex } from './totals';

const JUDGED_FIELDS = [
  'status',
  'winnerParticipantId',
  'isManuallyFinished',
  'startedAt',
  'endedAt',
] as const;

function findBestColumnIndexes(record: GameRecord, rules: BoardRules): number[] {
  return findBestIndexes(calculateTotals(record), rules.isLowestBest(record.game.settings));
}

/** Returns the columns in the lead; none while all totals are equal. */
export function findLeaderIndexes(record: GameRecord, boardType: BoardType): number[] {
  const bestIndexes = findBestColumnIndexes(record, getBoardRules(boardType));
  return bestIndexes.length === record.game.columns.length ? [] : bestIndexes;
}

/** Returns the winning columns: several for a tie, none unless the game is finished. */
export function findWinnerIndexes(record: GameRecord, boardType: BoardType): number[] {
  const { status, winnerParticipantId } = record.game;
  if (status !== 'finished') return [];
  return winnerParticipantId === null
    ? findBestColumnIndexes(record, getBoardRules(boardType))
    : [getColumnIndex(record, winnerParticipantId)];
}

export function listWinnerIds(state: BoardState): string[] {
  return findWinnerIndexes(state, state.profile.boardType).map(
    (columnIndex) => getItemAt(state.game.columns, columnIndex).participantId,
  );
}

/** Returns the winners of a game that is over; none if the players must name the winner. */
function determineWinnerIndexes(record: GameRecord, rules: BoardRules): number[] {
  if (!rules.findFinisherIndexes) return findBestColumnIndexes(record, rules);
  const finisherIndexes = rules.findFinisherIndexes(record);
  if (finisherIndexes.length === 1) return finisherIndexes;
  const { columns, winnerParticipantId } = record.game;
  return finisherIndexes.filter(
    (columnIndex) => getItemAt(columns, columnIndex).participantId === winnerParticipantId,
  );
}

/** A game can stay empty for days, so it starts with its first entry that is not undone. */
function getStartTime({ game, entries }: GameRecord): Timestamp {
  return entries[0]?.createdAt ?? game.startedAt;
}

/** A game ends with its last entry, however much later the players finish or abandon it. */
export function getEndTime({ game, entries }: GameRecord): Timestamp {
  return entries.at(-1)?.createdAt ?? game.startedAt;
}

/** Derives status, winner and times from the entries. An unchanged game keeps its identity. */
export function judgeGame(record: GameRecord, boardType: BoardType): Game {
  const { game } = record;
  const rules = getBoardRules(boardType);
  const isManuallyFinished = game.isManuallyFinished && rules.canFinishManually(record);
  const isOver = isManuallyFinished || rules.hasReachedEnd(record);
  const winners = (isOver ? determineWinnerIndexes(record, rules) : []).map((columnIndex) =>
    getItemAt(game.columns, columnIndex),
  );
  const isFinished = winners.length > 0;
  const judgedGame: Game = {
    ...game,
    status: isFinished ? 'finished' : 'active',
    winnerParticipantId: winners.length === 1 ? getItemAt(winners, 0).participantId : null,
    isManuallyFinished,
    startedAt: getStartTime(record),
    endedAt: isFinished ? getEndTime(record) : null,
  };
  return JUDGED_FIELDS.every((field) => judgedGame[field] === game[field]) ? game : judgedGame;
}

export function getEntryBlocker(state: BoardState): EntryBlocker | null {
  if (state.game.status === 'finished') return 'gameFinished';
  return getBoardRules(state.profile.boardType).hasReachedEnd(state) ? 'winnerUndecided' : null;
}

export function canFinishGame(state: BoardState): boolean {
  const rules = getBoardRules(state.profile.boardType);
  return state.game.status === 'active' && rules.canFinishManually(state);
}
