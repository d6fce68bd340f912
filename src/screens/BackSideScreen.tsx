import type { ReactNode } from 'react';
import { useBoardCommands } from '../boards/common/useBoardCommands';
import { Button } from '../components/Button';
import { ScreenScrollView } from '../components/Screen';
import { Grid } from '../components/Stack';
import { useWindowLayout } from '../components/useLayout';
import { adjustTally, getStrokeCount, resetTally } from '../domain/tally';
import { TallyCard } from '../listitems/TallyCard';
import { PromptModal } from '../modals/PromptModal';
import { useBoardState } from '../stores/appContext';
import { useTranslator } from '../translations/translator';
import { ProfileScreen } from './ProfileScreen';

export function BackSideScreen(): ReactNode {
  const { t } = useTranslator();
  const board = useBoardState();
  const { isLandscape } = useWindowLayout();
  const { runCommand, openBoardDialog } = useBoardCommands();
  const { columns } = board.game;

  function confirmReset(): void {
    openBoardDialog(
      <PromptModal
        title={t('backSide.resetTitle')}
        message={t('backSide.resetMessage')}
        choices={[
          { label: t('backSide.reset'), variant: 'danger', onPress: () => runCommand(resetTally) },
        ]}
      />,
    );
  }

  return (
    <ProfileScreen
      title={t('backSide.title')}
      footer={<Button variant="danger" label={t('backSide.reset')} onPress={confirmReset} />}
    >
      <ScreenScrollView maxWidth={isLandscape ? 1040 : undefined}>
        <Grid columnCount={isLandscape || columns.length > 3 ? 2 : 1} gap="md">
          {columns.map(({ participantId, name }, columnIndex) => (
            <TallyCard
              key={participantId}
              columnIndex={columnIndex}
              name={name}
              strokeCount={getStrokeCount(board, participantId)}
              onAdjust={(strokeDelta) => runCommand(adjustTally(participantId, strokeDelta))}
            />
          ))}
        </Grid>
      </ScreenScrollView>
    </ProfileScreen>
  );
}
