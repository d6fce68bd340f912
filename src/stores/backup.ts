import { format } from 'date-fns/format';
import type { ProgressListener } from '../data/backup/backupError';
import { exportBackup } from '../data/backup/exportBackup';
import { importBackup, planImport, type ImportItem } from '../data/backup/importBackup';
import { readBackup, type Backup } from '../data/backup/readBackup';
import type { ProfileHeader } from '../domain/entities';
import { useTranslator, type TranslationKey } from '../translations/translator';
import { useAppContext, useOverlayActions } from './appContext';
import { createId } from './commandContext';

interface ExportOutcome {
  exportedCount: number;
  unreadableNames: string[];
}

export interface ImportPlan {
  backup: Backup;
  items: ImportItem[];
}

interface BackupActions {
  /** Shares a backup of `profile`, or of all profiles. An empty backup is not shared. */
  shareBackup: (profile?: ProfileHeader) => Promise<ExportOutcome>;
  /** Resolves to null when the user cancels the picker. */
  pickBackup: () => Promise<ImportPlan | null>;
  saveBackup: (backup: Backup) => Promise<void>;
}

function createFileName(profile: ProfileHeader | undefined, now: number): string {
  const nameWords = profile?.name.match(/[\p{L}\p{N}]+/gu) ?? [];
  return `${['Strichli', ...nameWords, format(now, 'yyyy-MM-dd')].join('-')}.json`;
}

export function useBackupActions(): BackupActions {
  const { t } = useTranslator();
  const { repository, services } = useAppContext();
  const { setProgress } = useOverlayActions();

  async function runWithProgress<Result>(
    titleKey: TranslationKey,
    task: (onProgress: ProgressListener) => Promise<Result>,
  ): Promise<Result> {
    const onProgress: ProgressListener = (fraction) =>
      setProgress({ title: t(titleKey), fraction });
    onProgress(0);
    try {
      return await task(onProgress);
    } finally {
      setProgress(null);
    }
  }

  return {
    shareBackup: async (profile) => {
      const profiles = profile ? [profile] : await repository.listProfiles();
      const now = Date.now();
      const { json, unreadableProfileIds } = await runWithProgress(
        'backup.exporting',
        (onProgress) =>
          exportBackup(
            repository,
            profiles.map(({ id }) => id),
            { now, onProgress },
          ),
      );
      const unreadableNames = profiles
        .filter(({ id }) => unreadableProfileIds.includes(id))
        .map(({ name }) => name);
      const exportedCount = profiles.length - unreadableNames.length;
      if (exportedCount > 0) await services.shareJsonFile(createFileName(profile, now), json);
      return { exportedCount, unreadableNames };
    },
    pickBackup: async () => {
      const file = await services.pickFile();
      if (!file) return null;
      const backup = await runWithProgress('backup.reading', (onProgress) =>
        readBackup(file, onProgress),
      );
      return { backup, items: planImport(backup, await repository.listProfiles()) };
    },
    saveBackup: (backup) =>
      runWithProgress('backup.importing', (onProgress) =>
        importBackup(repository, backup, { createId, onProgress }),
      ),
  };
}
