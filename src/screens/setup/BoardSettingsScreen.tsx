import { useEffect, useState, type ReactNode } from 'react';
import { useBoardCommands } from '../../boards/common/useBoardCommands';
import type { Command } from '../../domain/command';
import { runInNewGame } from '../../domain/gameCommands';
import { extractSetup, type ProfileSetup } from '../../domain/setup';
import { applySetup, assessSetup } from '../../domain/setupCommands';
import { PromptModal, type PromptChoice } from '../../modals/PromptModal';
import type { ScreenProps } from '../../navigation/routes';
import { useBoardState } from '../../stores/appContext';
import { createCommandContext } from '../../stores/commandContext';
import { useTranslator } from '../../translations/translator';
import { SetupForm } from './SetupForm';

export function BoardSettingsScreen({ navigation }: ScreenProps<'BoardSettings'>): ReactNode {
  const { t } = useTranslator();
  const board = useBoardState();
  const { runCommand, openBoardDialog } = useBoardCommands();
  const [isSaved, setIsSaved] = useState(false);

  // Navigating in an effect lets the form lift its unsaved-changes guard first.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [navigation, isSaved]);

  async function saveSetup(command: Command): Promise<boolean> {
    const isCommitted = await runCommand(command);
    if (isCommitted) setIsSaved(true);
    return isCommitted;
  }

  async function submitSetup(setup: ProfileSetup): Promise<unknown> {
    const command = applySetup(setup);
    const impact = assessSetup(board, setup, createCommandContext());
    if (impact === 'none') return saveSetup(command);

    const applyChoice: PromptChoice = {
      label: t('setup.applyToGame'),
      onPress: () => saveSetup(command),
    };
    const newGameChoice: PromptChoice = {
      label: t('setup.startNewGame'),
      onPress: () => saveSetup(runInNewGame(command)),
    };
    openBoardDialog(
      <PromptModal
        title={t('setup.impactTitle')}
        message={t(`setup.impact.${impact}`)}
        choices={
          impact === 'requiresNewGame'
            ? [newGameChoice]
            : [applyChoice, { ...newGameChoice, variant: 'secondary' }]
        }
      />,
    );
  }

  return (
    <SetupForm
      boardType={board.profile.boardType}
      profileName={board.profile.name}
      initialSetup={extractSetup(board)}
      hasEntries={board.entries.length > 0}
      isSaved={isSaved}
      onSubmit={submitSetup}
    />
  );
}
