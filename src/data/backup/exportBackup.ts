import { getItemAt } from '../../domain/arrays';
import type { Timestamp } from '../../domain/entities';
import { UnreadableProfileError } from '../errors';
import type { Repository } from '../repository';
import { BackupError, MAX_BACKUP_BYTES, type ProgressListener } from './backupError';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  MAX_PROFILE_COUNT,
  type Backup,
  type BackupGame,
  type BackupProfile,
} from './backupFormat';
import { encodeGame, encodeProfile } from './encodeRows';
import { GAMES_PER_SLICE, reportProgress } from './progress';

export interface ExportResult {
  json: string;
  /** The profiles that were left out because their stored JSON is invalid. */
  unreadableProfileIds: string[];
}

async function exportProfile(
  repository: Repository,
  profileId: string,
  onProgress: ProgressListener,
): Promise<BackupProfile> {
  const board = await repository.loadBoard(profileId);
  const games: BackupGame[] = [];
  let beforeNumber = board.game.number + 1;
  while (beforeNumber > 1) {
    await reportProgress(onProgress, 1 - (beforeNumber - 1) / board.game.number);
    const query = { beforeNumber, limit: GAMES_PER_SLICE, includesUndone: true };
    const records = await repository.listGames(profileId, query);
    games.push(...records.map((record) => encodeGame(record, board.participants)));
    if (records.length < GAMES_PER_SLICE) break;
    beforeNumber = getItemAt(records, records.length - 1).game.number;
  }
  return encodeProfile(board, games.reverse());
}

/** Rejects with `BackupError` 'tooLarge' if `readBackup` would refuse the result for its size. */
export async function exportBackup(
  repository: Repository,
  profileIds: string[],
  { now, onProgress }: { now: Timestamp; onProgress: ProgressListener },
): Promise<ExportResult> {
  if (profileIds.length > MAX_PROFILE_COUNT) throw new BackupError('tooLarge');

  const profiles: BackupProfile[] = [];
  const unreadableProfileIds: string[] = [];
  for (const [profileIndex, profileId] of profileIds.entries()) {
    const onProfileProgress: ProgressListener = (fraction) =>
      onProgress((profileIndex + fraction) / profileIds.length);
    try {
      profiles.push(await exportProfile(repository, profileId, onProfileProgress));
    } catch (error) {
      if (!(error instanceof UnreadableProfileError)) throw error;
      unreadableProfileIds.push(profileId);
    }
  }

  const backup: Backup = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: now,
    profiles,
  };
  const json = JSON.stringify(backup);
  if (new TextEncoder().encode(json).length > MAX_BACKUP_BYTES) throw new BackupError('tooLarge');
  onProgress(1);
  return { json, unreadableProfileIds };
}
