import type { ReactNode } from 'react';
import type { BoardProps } from '../../boards/common/boardDefinition';
import { listWinnerNames } from '../../boards/common/descriptions';
import { useBoardCommands } from '../../boards/common/useBoardCommands';
import { Button } from '../../components/Button';
import { Grid } from '../../components/Stack';
import { SlideInView } from '../../components/motion';
import { Text } from '../../components/Text';
import { createStylesHook } from '../../components/useTheme';
import { WinBanner } from '../../components/WinBanner';
import { chooseWinner, startNewGame } from '../../domain/gameCommands';
import { getEntryBlocker } from '../../domain/outcome';
import { radii, spacing } from '../../theme';
import { useTranslator } from '../../translations/translator';
import { useShareResult } from '../useShareResult';

/** The win banner, or the question that decides the win; nothing while the game goes on. */
export function OutcomeBanner({ board }: BoardProps): ReactNode {
  const { t } = useTranslator();
  const styles = useStyles();
  const { runCommand } = useBoardCommands();
  const shareResult = useShareResult(board.profile);
  const blocker = getEntryBlocker(board);

  if (blocker === null) return null;
  if (blocker === 'gameFinished') {
    return (
      <WinBanner
        winnerNames={listWinnerNames(board, board.profile.boardType)}
        onNewGame={() => runCommand(startNewGame)}
        onShare={() => shareResult(board)}
      />
    );
  }
  return (
    <SlideInView style={styles.question}>
      <Text variant="label" color="warning" align="center" role="heading">
        {t('board.whoWasFirst')}
      </Text>
      <Grid columnCount={board.game.columns.length}>
        {board.game.columns.map(({ participantId, name }, columnIndex) => (
          <Button
            key={participantId}
            variant="secondary"
            isCompact
            label={name}
            onPress={() => runCommand(chooseWinner(columnIndex))}
          />
        ))}
      </Grid>
    </SlideInView>
  );
}

const useStyles = createStylesHook((colors) => ({
  question: {
    gap: spacing.xs,
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: colors.warningBorder,
    borderRadius: radii.card,
    backgroundColor: colors.warningTint,
  },
}));
