import { useBoardCommands } from '../../boards/common/useBoardCommands';
import type { BoardState } from '../../domain/entities';
import { finishGame, resumeGame, startNewGame } from '../../domain/gameCommands';
import { canFinishGame } from '../../domain/outcome';
import { MenuModal, type MenuItem } from '../../modals/MenuModal';
import { PromptModal } from '../../modals/PromptModal';
import type { ScreenProps } from '../../navigation/routes';
import { useTranslator } from '../../translations/translator';

/** Returns a function that opens the board's menu. */
export function useBoardMenu(
  board: BoardState,
  { navigate }: ScreenProps<'Board'>['navigation'],
): () => void {
  const { t } = useTranslator();
  const { runCommand, openBoardDialog } = useBoardCommands();

  function requestNewGame(): void {
    if (board.game.status === 'finished' || board.entries.length === 0) {
      runCommand(startNewGame);
      return;
    }
    openBoardDialog(
      <PromptModal
        title={t('board.newGameTitle')}
        message={t('board.abandonMessage')}
        choices={[{ label: t('board.newGame'), onPress: () => runCommand(startNewGame) }]}
      />,
    );
  }

  return () => {
    const finishItem: MenuItem = {
      label: t('board.finishGame'),
      icon: 'flag-checkered',
      onPress: () => runCommand(finishGame),
    };
    const resumeItem: MenuItem = {
      label: t('board.resumeGame'),
      icon: 'play-outline',
      onPress: () => runCommand(resumeGame),
    };
    const items: MenuItem[] = [
      { label: t('history.title'), icon: 'history', onPress: () => navigate('History') },
      { label: t('statistics.title'), icon: 'chart-bar', onPress: () => navigate('Statistics') },
      { label: t('backSide.title'), icon: 'tally-mark-5', onPress: () => navigate('BackSide') },
      {
        label: t('pastGames.title'),
        icon: 'archive-outline',
        onPress: () => navigate('PastGames'),
      },
      { label: t('settings.title'), icon: 'cog-outline', onPress: () => navigate('BoardSettings') },
      { label: t('help.title'), icon: 'help-circle-outline', onPress: () => navigate('Help') },
      ...(canFinishGame(board) ? [finishItem] : []),
      ...(board.game.isManuallyFinished ? [resumeItem] : []),
      { label: t('board.newGame'), icon: 'restart', onPress: requestNewGame },
    ];
    openBoardDialog(<MenuModal title={board.profile.name} items={items} />);
  };
}
