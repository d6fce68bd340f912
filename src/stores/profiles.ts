import { useCallback } from 'react';
import { UnreadableProfileError } from '../data/errors';
import type { Repository } from '../data/repository';
import type { BoardState, BoardType, ProfileHeader } from '../domain/entities';
import { copySetup } from '../domain/setup';
import { createProfile, type NewProfile } from '../domain/setupCommands';
import { useAppContext } from './appContext';
import { createCommandContext, createId } from './commandContext';
import { useAsyncValue, type AsyncValue } from './useAsyncValue';

export interface ProfileSummary {
  profile: ProfileHeader;
  /** Null when the profile is unreadable. */
  board: BoardState | null;
}

export interface HomeOverview {
  profiles: ProfileHeader[];
  lastUsedBoard: BoardState | null;
}

async function loadSummary(
  repository: Repository,
  profile: ProfileHeader,
): Promise<ProfileSummary> {
  try {
    return { profile, board: await repository.loadBoard(profile.id) };
  } catch (error) {
    if (error instanceof UnreadableProfileError) return { profile, board: null };
    throw error;
  }
}

export function useHomeOverview(): AsyncValue<HomeOverview> {
  const { repository } = useAppContext();
  return useAsyncValue(
    useCallback(async () => {
      const profiles = await repository.listProfiles();
      const summary = profiles[0] && (await loadSummary(repository, profiles[0]));
      return { profiles, lastUsedBoard: summary?.board ?? null };
    }, [repository]),
  );
}

export function useProfileSummaries(boardType: BoardType): AsyncValue<ProfileSummary[]> {
  const { repository } = useAppContext();
  return useAsyncValue(
    useCallback(async () => {
      const profiles = (await repository.listProfiles()).filter(
        (profile) => profile.boardType === boardType,
      );
      return Promise.all(profiles.map((profile) => loadSummary(repository, profile)));
    }, [repository, boardType]),
  );
}

interface ProfileActions extends Pick<Repository, 'renameProfile' | 'deleteProfile'> {
  /** Resolves to the id of the new profile. */
  addProfile(input: NewProfile): Promise<string>;
  duplicateProfile(board: BoardState, name: string): Promise<string>;
}

export function useProfileActions(): ProfileActions {
  const { repository } = useAppContext();

  async function addProfile(input: NewProfile): Promise<string> {
    const { change } = createProfile(input, createCommandContext());
    await repository.saveGameChange(change);
    return change.profile.id;
  }

  return {
    addProfile,
    duplicateProfile: (board, name) =>
      addProfile({ boardType: board.profile.boardType, name, setup: copySetup(board, createId) }),
    renameProfile: (profileId, name) => repository.renameProfile(profileId, name),
    deleteProfile: (profileId) => repository.deleteProfile(profileId),
  };
}
