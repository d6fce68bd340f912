import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { getBoardDefinition } from '../../boards/registry';
import { describeOutcome } from '../../boards/common/descriptions';
import type { BoardState } from '../../domain/entities';
import { listHistoryItems } from '../../domain/history';
import { getEntryBlocker } from '../../domain/outcome';
import { useAppContext } from '../../stores/appContext';
import { useTranslator, type Translate } from '../../translations/translator';

/** Describes the newest history item that has an added or edited entry, if there is one. */
function describeSavedEntry(previous: BoardState, board: BoardState, t: Translate): string | null {
  const { boardType } = board.profile;
  const previousEntries = new Set(previous.entries);
  const savedItem = listHistoryItems(board, boardType).findLast(({ entries }) =>
    entries.some((entry) => !previousEntries.has(entry)),
  );
  if (!savedItem) return null;
  return t('board.saved', {
    entry: getBoardDefinition(boardType).describeEntry(savedItem, board, t).summary,
  });
}

function describeNewOutcome(previous: BoardState, board: BoardState, t: Translate): string | null {
  const blocker = getEntryBlocker(board);
  if (blocker === null || blocker === getEntryBlocker(previous)) return null;
  return blocker === 'winnerUndecided'
    ? t('board.whoWasFirst')
    : describeOutcome(board, board.profile.boardType, t);
}

/** Gives a haptic tick for each saved entry, and announces it and a win to screen readers. */
export function useBoardFeedback(): void {
  const { t } = useTranslator();
  const { boardStore, services } = useAppContext();
  useEffect(
    () =>
      boardStore.subscribe(({ board }, { board: previous }) => {
        if (!board || !previous || board.profile.id !== previous.profile.id) return;
        const savedEntry = describeSavedEntry(previous, board, t);
        if (savedEntry !== null) services.playHapticTick();
        // One announcement, because a second one would interrupt the first.
        const announcement = [savedEntry, describeNewOutcome(previous, board, t)]
          .filter(Boolean)
          .join('. ');
        if (announcement !== '') AccessibilityInfo.announceForAccessibility(announcement);
      }),
    [boardStore, services, t],
  );
}
