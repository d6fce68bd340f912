import { SaveError } from '../src/data/errors';
import type { Repository } from '../src/data/repository';

/** Opens the repository with the failure that the `fault` query parameter names, if any. */
export async function openWithFault(
  openRepository: () => Promise<Repository>,
  fault: string | null,
): Promise<Repository> {
  const cause = new Error(`the query parameter fault is "${fault}"`);
  if (fault === 'open') throw cause;
  const repository = await openRepository();
  if (fault === 'read') return { ...repository, listGames: () => Promise.reject(cause) };
  if (fault === 'write')
    return { ...repository, saveGameChange: () => Promise.reject(new SaveError(cause)) };
  return repository;
}
