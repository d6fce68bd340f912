import { findFreeProfileName } from '../domain/names';
import { MenuModal, type MenuItem } from '../modals/MenuModal';
import { ProfileNameModal } from '../modals/ProfileNameModal';
import { PromptModal } from '../modals/PromptModal';
import { useOverlayActions } from '../stores/appContext';
import { useProfileActions, type ProfileSummary } from '../stores/profiles';
import { useSave } from '../stores/useSave';
import { useTranslator } from '../translations/translator';
import { useExport } from './backup/useExport';

/** Returns a function that opens a profile's menu. `onChange` is called after every saved change. */
export function useProfileMenu(
  takenNames: string[],
  onChange: () => void,
): (summary: ProfileSummary) => void {
  const { t } = useTranslator();
  const { openDialog } = useOverlayActions();
  const { renameProfile, duplicateProfile, deleteProfile } = useProfileActions();
  const saveWrite = useSave();
  const exportProfiles = useExport();
  const saveChange = (write: () => Promise<unknown>): Promise<boolean> =>
    saveWrite(() => write().then(onChange));

  return ({ profile, board }) => {
    const renameDialog = (
      <ProfileNameModal
        title={t('profiles.rename')}
        submitLabel={t('common.save')}
        initialName={profile.name}
        takenNames={takenNames.filter((name) => name !== profile.name)}
        onSubmit={(name) => saveChange(() => renameProfile(profile.id, name))}
      />
    );
    const duplicateDialog = board && (
      <ProfileNameModal
        title={t('profiles.duplicate')}
        hint={t('profiles.duplicateHint')}
        submitLabel={t('common.save')}
        initialName={findFreeProfileName(profile.name, takenNames)}
        takenNames={takenNames}
        onSubmit={(name) => saveChange(() => duplicateProfile(board, name))}
      />
    );
    const deleteDialog = (
      <PromptModal
        title={t('profiles.deleteTitle', { name: profile.name })}
        message={t('profiles.deleteMessage')}
        choices={[
          {
            label: t('common.delete'),
            variant: 'danger',
            onPress: () => saveChange(() => deleteProfile(profile.id)),
          },
        ]}
      />
    );
    const readableItems: MenuItem[] = duplicateDialog
      ? [
          {
            label: t('profiles.duplicate'),
            icon: 'content-copy',
            onPress: () => openDialog(duplicateDialog),
          },
          {
            label: t('profiles.export'),
            icon: 'export-variant',
            onPress: () => exportProfiles(profile),
          },
        ]
      : [];
    const items: MenuItem[] = [
      {
        label: t('profiles.rename'),
        icon: 'pencil-outline',
        onPress: () => openDialog(renameDialog),
      },
      ...readableItems,
      {
        label: t('common.delete'),
        icon: 'trash-can-outline',
        isDestructive: true,
        onPress: () => openDialog(deleteDialog),
      },
    ];
    openDialog(<MenuModal title={profile.name} items={items} />);
  };
}
