import { describeOutcome, getColumnName } from '../boards/common/descriptions';
import type { GameRecord, ProfileHeader } from '../domain/entities';
import { calculateTotals } from '../domain/totals';
import { useAppContext, useOverlayActions } from '../stores/appContext';
import { formatPoints, joinParts, useTranslator } from '../translations/translator';

/** Returns a function that shares a game's result as plain text. */
export function useShareResult({ name, boardType }: ProfileHeader): (record: GameRecord) => void {
  const { t, formatDay } = useTranslator();
  const { services } = useAppContext();
  const { setToast } = useOverlayActions();
  return (record) => {
    const lines = [
      joinParts(name, t(`boards.${boardType}.name`)),
      joinParts(t('board.game', { number: record.game.number }), formatDay(record.game.startedAt)),
      ...calculateTotals(record).map(
        (total, columnIndex) => `${getColumnName(record, columnIndex)}: ${formatPoints(total)}`,
      ),
      describeOutcome(record, boardType, t),
    ];
    services
      .shareText(lines.join('\n'))
      .catch(() => setToast({ message: t('errors.share'), tone: 'error' }));
  };
}
