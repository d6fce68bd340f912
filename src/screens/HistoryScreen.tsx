import type { ReactNode } from 'react';
import { useBoardCommands } from '../boards/common/useBoardCommands';
import { useBoardState } from '../stores/appContext';
import { useTranslator } from '../translations/translator';
import { HistoryList } from './HistoryList';
import { ProfileScreen } from './ProfileScreen';

export function HistoryScreen(): ReactNode {
  const { t } = useTranslator();
  const board = useBoardState();
  const { confirmUndo } = useBoardCommands();
  return (
    <ProfileScreen title={t('history.title')}>
      <HistoryList record={board} boardType={board.profile.boardType} onUndo={confirmUndo} />
    </ProfileScreen>
  );
}
