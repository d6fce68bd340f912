import type { GameRecord } from './entities';

/** Returns one total per column of the game. */
export function calculateTotals({ game, entries }: GameRecord): number[] {
  const totalByParticipantId = new Map<string, number>();
  for (const { participantId, value } of entries) {
    totalByParticipantId.set(participantId, (totalByParticipantId.get(participantId) ?? 0) + value);
  }
  return game.columns.map((column) => totalByParticipantId.get(column.participantId) ?? 0);
}

/** Returns the indexes of all columns that have the best total. */
export function findBestIndexes(totals: number[], isLowestBest: boolean): number[] {
  const bestTotal = isLowestBest ? Math.min(...totals) : Math.max(...totals);
  return totals.flatMap((total, columnIndex) => (total === bestTotal ? [columnIndex] : []));
}

export function getColumnIndex({ game }: Pick<GameRecord, 'game'>, participantId: string): number {
  return game.columns.findIndex((column) => column.participantId === participantId);
}
