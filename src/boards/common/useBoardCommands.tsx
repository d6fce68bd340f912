import { useMemo, type ReactElement } from 'react';
import { EntryBlockedError, type Command, type EntryBlocker } from '../../domain/command';
import type { BoardSettings } from '../../domain/entities';
import { chooseWinner, runInNewGame, startNewGame } from '../../domain/gameCommands';
import { undoHistoryItem } from '../../domain/history';
import { getEntryBlocker } from '../../domain/outcome';
import type { DialogAction } from '../../modals/dialogContext';
import { PromptModal } from '../../modals/PromptModal';
import { getOpenBoard, useAppContext, useOverlayActions } from '../../stores/appContext';
import { useSave } from '../../stores/useSave';
import { useTranslator } from '../../translations/translator';
import { useIsViewRotated } from './boardRotation';

interface BoardCommands {
  /** Resolves to whether the command was saved. If the game accepts no entry, it asks the user. */
  runCommand: <Settings extends BoardSettings>(command: Command<Settings>) => Promise<boolean>;
  /** Opens a dialog that faces the same way as the view that calls it. */
  openBoardDialog: (content: ReactElement) => void;
  /** Opens a dialog that adds an entry, after asking for a new game if this one is over. */
  openEntryDialog: (content: ReactElement, options?: { isRotated: boolean }) => void;
  confirmUndo: (groupId: string, entrySummary: string) => void;
}

/** The returned functions are stable, and read the board state when they are called. */
export function useBoardCommands(): BoardCommands {
  const { t } = useTranslator();
  const { boardStore } = useAppContext();
  const { openDialog, closeAllDialogs } = useOverlayActions();
  const saveWrite = useSave();
  const isRotated = useIsViewRotated();

  return useMemo(() => {
    const openBoardDialog = (content: ReactElement): void => openDialog(content, { isRotated });

    /** Closes a prompt together with the dialog that raised it. */
    async function runAndCloseDialogs<Settings extends BoardSettings>(
      command: Command<Settings>,
    ): Promise<boolean> {
      const isSaved = await runCommand(command);
      if (isSaved) closeAllDialogs();
      return isSaved;
    }

    function promptForBlocker(blocker: EntryBlocker, continueInNewGame: DialogAction): void {
      const winnerChoices = getOpenBoard(boardStore.getState()).game.columns.map(
        ({ name }, columnIndex) => ({
          label: name,
          onPress: () => runCommand(chooseWinner(columnIndex)),
        }),
      );
      openBoardDialog(
        blocker === 'winnerUndecided' ? (
          <PromptModal
            title={t('board.whoWasFirst')}
            message={t('board.whoWasFirstHint')}
            choices={winnerChoices}
          />
        ) : (
          <PromptModal
            title={t('board.newGameTitle')}
            message={t('board.finishedMessage')}
            choices={[{ label: t('board.newGame'), onPress: continueInNewGame }]}
          />
        ),
      );
    }

    async function runCommand<Settings extends BoardSettings>(
      command: Command<Settings>,
    ): Promise<boolean> {
      let isBlocked = false;
      const isSaved = await saveWrite(() =>
        boardStore
          .getState()
          .runCommand(command)
          .catch((error: unknown) => {
            if (!(error instanceof EntryBlockedError)) throw error;
            isBlocked = true;
            promptForBlocker(error.blocker, () => runAndCloseDialogs(runInNewGame(command)));
          }),
      );
      return isSaved && !isBlocked;
    }

    return {
      runCommand,
      openBoardDialog,
      openEntryDialog: (content, options = { isRotated }) => {
        const blocker = getEntryBlocker(getOpenBoard(boardStore.getState()));
        if (!blocker) return openDialog(content, options);
        promptForBlocker(blocker, async () => {
          const isSaved = await runCommand(startNewGame);
          if (isSaved) openDialog(content, options);
          return isSaved;
        });
      },
      confirmUndo: (groupId, entrySummary) =>
        openBoardDialog(
          <PromptModal
            title={t('board.undoTitle')}
            message={entrySummary}
            cancelLabel={t('board.keepEntry')}
            choices={[
              {
                label: t('board.undo'),
                variant: 'danger',
                onPress: () => runAndCloseDialogs(undoHistoryItem(groupId)),
              },
            ]}
          />,
        ),
    };
  }, [boardStore, closeAllDialogs, isRotated, openDialog, saveWrite, t]);
}
