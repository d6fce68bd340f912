import { createStore, type StoreApi } from 'zustand';
import type { Repository } from '../data/repository';
import { createTaskQueue } from '../data/taskQueue';
import type { Game, GameRecord } from '../domain/entities';

const PAGE_SIZE = 20;

export interface PastGamesStore {
  /** The loaded pages, newest game first. */
  records: GameRecord[];
  hasMore: boolean;
  /** Replaces `records` with the newest games before `currentGame`. */
  loadFirstPage: (currentGame: Game) => Promise<void>;
  loadNextPage: (currentGame: Game) => Promise<void>;
  deleteGame: (gameId: string) => Promise<void>;
}

export function createPastGamesStore(repository: Repository): StoreApi<PastGamesStore> {
  const enqueueTask = createTaskQueue();
  return createStore<PastGamesStore>((set, get) => {
    async function appendPage(currentGame: Game, records: GameRecord[]): Promise<void> {
      const beforeNumber = (records.at(-1)?.game ?? currentGame).number;
      // The surplus game shows whether another page exists.
      const page = await repository.listGames(currentGame.profileId, {
        beforeNumber,
        limit: PAGE_SIZE + 1,
      });
      set({ records: [...records, ...page.slice(0, PAGE_SIZE)], hasMore: page.length > PAGE_SIZE });
    }

    return {
      records: [],
      hasMore: false,
      loadFirstPage: (currentGame) => enqueueTask(() => appendPage(currentGame, [])),
      loadNextPage: (currentGame) => enqueueTask(() => appendPage(currentGame, get().records)),
      deleteGame: (gameId) =>
        enqueueTask(async () => {
          await repository.deleteGame(gameId);
          set({ records: get().records.filter(({ game }) => game.id !== gameId) });
        }),
    };
  });
}
