import { SaveError, UnreadableProfileError } from '../src/data/errors';
import type { Repository } from '../src/data/repository';

const CAUSE = new Error('simulated by the query parameter fault');

/** The methods that each value of the `fault` query parameter replaces. */
const FAULTS: Record<string, (repository: Repository) => Partial<Repository>> = {
  open: () => {
    throw CAUSE;
  },
  read: () => ({ listGames: () => Promise.reject(CAUSE) }),
  stall: () => ({ listGames: () => new Promise(() => undefined) }),
  write: () => ({ saveGameChange: () => Promise.reject(new SaveError(CAUSE)) }),
  unreadable: () => ({
    loadBoard: (profileId) => Promise.reject(new UnreadableProfileError(profileId, CAUSE)),
  }),
  // A dealer without a seat makes the board throw while it renders.
  render: (repository) => ({
    loadBoard: async (profileId) => {
      const board = await repository.loadBoard(profileId);
      return { ...board, dealer: { ...board.dealer, currentDealerSeat: -1 } };
    },
  }),
};

export function injectFault(repository: Repository, fault: string | null): Repository {
  if (fault === null) return repository;
  const createOverrides = FAULTS[fault];
  if (!createOverrides) {
    throw new RangeError(
      `fault must be one of ${Object.keys(FAULTS).join(', ')}, received "${fault}"`,
    );
  }
  return { ...repository, ...createOverrides(repository) };
}
