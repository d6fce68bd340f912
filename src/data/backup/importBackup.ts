import { getItemAt } from '../../domain/arrays';
import type { BoardType, ProfileHeader } from '../../domain/entities';
import { findFreeProfileName, isNameTaken } from '../../domain/names';
import { SaveError } from '../errors';
import type { Repository } from '../repository';
import type { ProgressListener } from './backupError';
import type { Backup } from './backupFormat';
import { decodeGame, decodeProfile } from './decodeRows';
import { createSliceRunner } from './progress';

export interface ImportItem {
  boardType: BoardType;
  /** The name in the file. */
  name: string;
  /** The name under which the profile is added. */
  importName: string;
  gameCount: number;
}

type NamedProfile = Pick<ProfileHeader, 'boardType' | 'name'>;

function listNames(profiles: NamedProfile[], boardType: BoardType): string[] {
  return profiles.filter((profile) => profile.boardType === boardType).map(({ name }) => name);
}

/** Returns one item per profile of `backup`, in file order. */
export function planImport(backup: Backup, existingProfiles: ProfileHeader[]): ImportItem[] {
  const addedProfiles: NamedProfile[] = [...existingProfiles];
  return backup.profiles.map(({ boardType, name, games }) => {
    const takenNames = listNames(addedProfiles, boardType);
    // A generated name also avoids the file's names, so that a profile with a free name keeps it.
    const importName = isNameTaken(name, takenNames)
      ? findFreeProfileName(name, [...takenNames, ...listNames(backup.profiles, boardType)])
      : name;
    addedProfiles.push({ boardType, name: importName });
    return { boardType, name, importName, gameCount: games.length };
  });
}

/** Adds the profiles of `backup` with new ids in one transaction, or rejects with `SaveError`. */
export async function importBackup(
  repository: Repository,
  backup: Backup,
  { createId, onProgress }: { createId: () => string; onProgress: ProgressListener },
): Promise<void> {
  const existingProfiles = await repository.listProfiles().catch((error: unknown) => {
    throw new SaveError(error);
  });
  const importItems = planImport(backup, existingProfiles);
  const runInSlices = createSliceRunner(backup.profiles, onProgress);

  await repository.saveGameChangeBatch(async (writeChange) => {
    for (const [profileIndex, backupProfile] of backup.profiles.entries()) {
      const { importName } = getItemAt(importItems, profileIndex);
      const rows = decodeProfile({ ...backupProfile, name: importName }, createId);
      await writeChange({ ...rows, games: [], entries: [] });
      await runInSlices(backupProfile.games, (backupGames) => {
        const records = backupGames.map((backupGame) => decodeGame(backupGame, rows, createId));
        return writeChange({
          profile: rows.profile,
          participants: [],
          dealer: null,
          tallies: [],
          games: records.map(({ game }) => game),
          entries: records.flatMap(({ entries }) => entries),
        });
      });
    }
  });
  onProgress(1);
}
