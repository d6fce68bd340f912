import { calculateSum } from '../../domain/arrays';
import type { ProgressListener } from './backupError';

/** Games processed between two repaints: about 2,000 entries. */
export const GAMES_PER_SLICE = 50;

/** Reports `fraction`, then yields to the event loop so that the screen can repaint. */
export async function reportProgress(
  onProgress: ProgressListener,
  fraction: number,
): Promise<void> {
  onProgress(fraction);
  await new Promise((resolve) => setTimeout(resolve, 0));
}

/** Calls `processSlice` for consecutive slices of a profile's `games`. */
export type SliceRunner = <Game>(
  games: Game[],
  processSlice: (slice: Game[]) => Promise<void> | void,
) => Promise<void>;

/** Creates a runner that reports its progress over the games of all `profiles`. */
export function createSliceRunner(
  profiles: { games: unknown[] }[],
  onProgress: ProgressListener,
): SliceRunner {
  const gameCount = calculateSum(profiles.map(({ games }) => games.length));
  let processedCount = 0;
  return async (games, processSlice) => {
    for (let offset = 0; offset < games.length; offset += GAMES_PER_SLICE) {
      await reportProgress(onProgress, processedCount / gameCount);
      const slice = games.slice(offset, offset + GAMES_PER_SLICE);
      await processSlice(slice);
      processedCount += slice.length;
    }
  };
}
