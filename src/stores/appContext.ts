import { createContext, useContext } from 'react';
import { useStore, type StoreApi } from 'zustand';
import type { Repository } from '../data/repository';
import type { BoardSettings, BoardState } from '../domain/entities';
import type { AppServices } from '../services/appServices';
import { createBoardStore, type BoardStore } from './boardStore';
import { createOverlayStore, type OverlayStore } from './overlayStore';
import { createPastGamesStore, type PastGamesStore } from './pastGamesStore';
import type { SettingsStore } from './settingsStore';

interface AppDependencies {
  services: AppServices;
  repository: Repository;
  boardStore: StoreApi<BoardStore>;
  overlayStore: StoreApi<OverlayStore>;
  pastGamesStore: StoreApi<PastGamesStore>;
  settingsStore: StoreApi<SettingsStore>;
}

export async function openAppDependencies(
  services: AppServices,
  settingsStore: StoreApi<SettingsStore>,
): Promise<AppDependencies> {
  const repository = await services.openRepository();
  return {
    services,
    repository,
    boardStore: createBoardStore(repository),
    overlayStore: createOverlayStore(),
    pastGamesStore: createPastGamesStore(repository),
    settingsStore,
  };
}

export const AppContext = createContext<AppDependencies | null>(null);

export function useAppContext(): AppDependencies {
  const dependencies = useContext(AppContext);
  if (!dependencies) throw new Error('useAppContext requires an AppContext provider');
  return dependencies;
}

type OverlayActions = Omit<OverlayStore, 'dialogs' | 'toast' | 'progress'>;

/** Does not subscribe: opening a dialog does not render the screen behind it. */
export function useOverlayActions(): OverlayActions {
  return useAppContext().overlayStore.getInitialState();
}

export function useAppSettings(): SettingsStore {
  return useStore(useAppContext().settingsStore);
}

export function usePastGames(): PastGamesStore {
  return useStore(useAppContext().pastGamesStore);
}

export function getOpenBoard({ board }: BoardStore): BoardState {
  if (!board) throw new Error('board is null: openProfile has not completed');
  return board;
}

/** `Settings` must be the settings type of the open profile's board type. */
export function useBoardState<Settings = BoardSettings>(): BoardState<Settings> {
  return useStore(useAppContext().boardStore, getOpenBoard) as BoardState<Settings>;
}
