import { createStore, type StoreApi } from 'zustand';
import type { Repository } from '../data/repository';
import { createTaskQueue } from '../data/taskQueue';
import type { Command } from '../domain/command';
import type { BoardState } from '../domain/entities';
import { executeCommand } from '../domain/executeCommand';
import { markProfileUsed } from '../domain/gameCommands';
import { createCommandContext } from './commandContext';

export interface BoardStore {
  /** The committed state of the profile that was opened last. */
  board: BoardState | null;
  openProfile: (profileId: string) => Promise<void>;
  /** Runs `command` on the state that all earlier commands committed, and saves its change. */
  runCommand: <Settings>(command: Command<Settings>) => Promise<void>;
}

export function createBoardStore(repository: Repository): StoreApi<BoardStore> {
  const enqueueTask = createTaskQueue();
  return createStore<BoardStore>((set, get) => ({
    board: null,
    openProfile: (profileId) =>
      enqueueTask(async () => {
        const board = await repository.loadBoard(profileId);
        set({ board });
        // Only the time of last use is written, so a failure must not keep the board closed.
        const { change } = executeCommand(board, markProfileUsed, createCommandContext());
        repository.saveGameChange(change).catch(() => undefined);
      }),
    runCommand: (command) =>
      enqueueTask(async () => {
        const { board } = get();
        if (!board) throw new Error('runCommand requires an earlier openProfile');
        const { state, change } = executeCommand(board, command, createCommandContext());
        await repository.saveGameChange(change);
        set({ board: state });
      }),
  }));
}
