import { BackupError } from '../../data/backup/backupError';
import type { ProfileHeader } from '../../domain/entities';
import { PromptModal } from '../../modals/PromptModal';
import { useOverlayActions } from '../../stores/appContext';
import { useBackupActions } from '../../stores/backup';
import { useTranslator } from '../../translations/translator';
import { useExclusiveTask } from './useExclusiveTask';

/** Returns a function that exports one profile, or all, and reports anything that went wrong. */
export function useExport(): (profile?: ProfileHeader) => void {
  const { t } = useTranslator();
  const { openDialog } = useOverlayActions();
  const { shareBackup } = useBackupActions();

  return useExclusiveTask(async (profile?: ProfileHeader) => {
    try {
      const { exportedCount, unreadableNames } = await shareBackup(profile);
      if (unreadableNames.length > 0) {
        openDialog(
          <PromptModal
            title={t('backup.incompleteTitle')}
            message={t('backup.incomplete', { names: unreadableNames.join(', ') })}
          />,
        );
      } else if (exportedCount === 0) {
        openDialog(
          <PromptModal
            title={t('backup.exportFailedTitle')}
            message={t('backup.nothingToExport')}
          />,
        );
      }
    } catch (error) {
      const messageKey =
        error instanceof BackupError ? 'backup.exportTooLarge' : 'backup.exportFailed';
      openDialog(<PromptModal title={t('backup.exportFailedTitle')} message={t(messageKey)} />);
    }
  });
}
