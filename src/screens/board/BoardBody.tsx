import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { getBoardDefinition } from '../../boards/registry';
import type { BoardProps } from '../../boards/common/boardDefinition';
import { useBoardCommands } from '../../boards/common/useBoardCommands';
import { DealerBar } from '../../components/DealerBar';
import { LastEntryBar } from '../../components/LastEntryBar';
import { RotatedView } from '../../components/motion';
import { Column } from '../../components/Stack';
import { FIXED_LAYOUT_FONT_SCALE_LIMIT, FontScaleLimitContext } from '../../components/Text';
import { useWindowLayout } from '../../components/useLayout';
import { getCurrentDealer, listPlayers } from '../../domain/dealer';
import { setDealer } from '../../domain/gameCommands';
import { listHistoryItems } from '../../domain/history';
import { DealerModal } from '../../modals/DealerModal';
import { spacing } from '../../theme';
import { useTranslator } from '../../translations/translator';
import { ScoreChartCard } from '../ScoreChartCard';
import { OutcomeBanner } from './OutcomeBanner';

/** In a lower window, such as a split screen, the last-entry bar gives way to the totals. */
const MIN_STACKED_HEIGHT = 420;
const SIDE_PANE_WIDTHS = { phone: 304, tablet: 320 };

/** The parts that all boards share, around the board type's own. */
export function BoardBody({ board }: BoardProps): ReactNode {
  const { t } = useTranslator();
  const { isLandscape, isTablet } = useWindowLayout();
  const { runCommand, openBoardDialog, confirmUndo } = useBoardCommands();
  const { boardType, preferences } = board.profile;
  const definition = getBoardDefinition(boardType);
  const hasLastEntryBar = useWindowDimensions().height >= MIN_STACKED_HEIGHT || isLandscape;
  const lastItem = listHistoryItems(board, boardType).at(-1);
  const lastText = lastItem ? definition.describeEntry(lastItem, board, t).summary : '';

  function openDealerDialog(): void {
    openBoardDialog(
      <DealerModal
        players={listPlayers(board)}
        dealerSeat={board.dealer.currentDealerSeat}
        onSelect={(seat) => runCommand(setDealer(seat))}
      />,
    );
  }

  const status = (
    <>
      <DealerBar
        dealerName={getCurrentDealer(board).name}
        progressText={definition.describeProgress(board, t)}
        onPressDealer={openDealerDialog}
      />
      <OutcomeBanner board={board} />
    </>
  );
  const controls = (
    <Column gap="sm">
      {definition.Controls && <definition.Controls board={board} />}
      {hasLastEntryBar && (
        <LastEntryBar
          lastEntry={
            lastItem ? { text: lastText, onUndo: () => confirmUndo(lastItem.id, lastText) } : null
          }
        />
      )}
      {definition.Actions && <definition.Actions board={board} />}
    </Column>
  );
  const sidePaneWidth = definition.controlsWidth ?? SIDE_PANE_WIDTHS[isTablet ? 'tablet' : 'phone'];

  return (
    <FontScaleLimitContext value={FIXED_LAYOUT_FONT_SCALE_LIMIT}>
      <RotatedView
        isRotated={preferences.isBoardRotated}
        testID="board-rotation"
        style={[styles.body, isLandscape && styles.landscapeBody]}
      >
        {!isLandscape && status}
        <Column fill>
          <definition.Scores board={board} />
        </Column>
        {isLandscape ? (
          <Column gap="sm" style={{ width: sidePaneWidth }}>
            <ScrollView bounces={false} contentContainerStyle={styles.status}>
              {status}
              {isTablet && <ScoreChartCard record={board} />}
            </ScrollView>
            {controls}
          </Column>
        ) : (
          controls
        )}
      </RotatedView>
    </FontScaleLimitContext>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  landscapeBody: { flexDirection: 'row', gap: spacing.md, paddingTop: spacing.sm },
  status: { gap: spacing.sm },
});
