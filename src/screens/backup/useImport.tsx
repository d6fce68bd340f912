import type { ReactNode } from 'react';
import { getBoardDefinition } from '../../boards/registry';
import { IconDisc } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { BackupError } from '../../data/backup/backupError';
import type { ImportItem } from '../../data/backup/importBackup';
import { PromptModal } from '../../modals/PromptModal';
import { useOverlayActions } from '../../stores/appContext';
import { useBackupActions, type ImportPlan } from '../../stores/backup';
import { useSave } from '../../stores/useSave';
import { joinParts, useTranslator, type Translate } from '../../translations/translator';
import { useExclusiveTask } from './useExclusiveTask';

function ImportItemRow({ boardType, name, importName, gameCount }: ImportItem): ReactNode {
  const { t } = useTranslator();
  return (
    <Row gap="md" accessible>
      <IconDisc name={getBoardDefinition(boardType).icon} />
      <Column fill>
        <Text variant="label">{importName}</Text>
        <Text variant="small" color="secondaryText">
          {joinParts(t(`boards.${boardType}.name`), t('backup.gameCount', { count: gameCount }))}
        </Text>
        {importName !== name && (
          <Text variant="small" color="warning">
            {t('backup.renamed', { name })}
          </Text>
        )}
      </Column>
    </Row>
  );
}

function describeImportError(error: unknown, t: Translate): string {
  if (!(error instanceof BackupError))
    return `${t('backup.problems.unreadable')} ${t('backup.unchanged')}`;
  const message = `${t(`backup.problems.${error.problem}`)} ${t('backup.unchanged')}`;
  return error.location === ''
    ? message
    : `${message}\n\n${t('backup.location', { location: error.location })}`;
}

/** Returns a function that picks a backup file, shows what it holds and imports it on request. */
export function useImport(): () => void {
  const { t } = useTranslator();
  const { openDialog, setToast } = useOverlayActions();
  const { pickBackup, saveBackup } = useBackupActions();
  const saveWrite = useSave();

  async function importPlan({ backup, items }: ImportPlan): Promise<boolean> {
    const isSaved = await saveWrite(() => saveBackup(backup));
    if (isSaved)
      setToast({ message: t('backup.imported', { count: items.length }), tone: 'success' });
    return isSaved;
  }

  return useExclusiveTask(async () => {
    try {
      const plan = await pickBackup();
      if (!plan) return;
      openDialog(
        <PromptModal
          title={t('backup.previewTitle')}
          message={t('backup.previewHint')}
          choices={[{ label: t('backup.import'), onPress: () => importPlan(plan) }]}
        >
          {plan.items.map((item, index) => (
            <ImportItemRow key={index} {...item} />
          ))}
        </PromptModal>,
      );
    } catch (error) {
      openDialog(
        <PromptModal
          title={t('backup.importFailedTitle')}
          message={describeImportError(error, t)}
        />,
      );
    }
  });
}
