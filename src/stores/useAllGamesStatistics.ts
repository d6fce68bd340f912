import { useCallback } from 'react';
import type { BoardState, GameRecord } from '../domain/entities';
import { calculateStatistics, type Statistics } from '../domain/statistics';
import { useAppContext } from './appContext';
import { useLoadedValue, type AsyncValue } from './useAsyncValue';

/** Small enough that adding one page does not freeze the screen. */
const PAGE_SIZE = 100;

interface AllGamesStatistics {
  statistics: Statistics;
  /** The newest game that has entries, else the current game. */
  latestRecord: GameRecord;
}

export function useAllGamesStatistics(board: BoardState): AsyncValue<AllGamesStatistics> {
  const { repository } = useAppContext();
  return useLoadedValue(
    useCallback(
      async (signal) => {
        const { id: profileId, boardType } = board.profile;
        let statistics = calculateStatistics([board], boardType);
        let latestRecord: GameRecord = board;
        let oldestRecord: GameRecord | undefined = board;
        while (oldestRecord && !signal.aborted) {
          const page: GameRecord[] = await repository.listGames(profileId, {
            beforeNumber: oldestRecord.game.number,
            limit: PAGE_SIZE,
          });
          statistics = calculateStatistics(page, boardType, statistics);
          if (latestRecord.entries.length === 0) latestRecord = page[0] ?? board;
          oldestRecord = page.at(-1);
        }
        return { statistics, latestRecord };
      },
      [repository, board],
    ),
  );
}
