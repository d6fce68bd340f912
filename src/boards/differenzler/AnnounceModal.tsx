import { useState, type ReactNode } from 'react';
import { PointsField } from '../../components/PointsField';
import { Text } from '../../components/Text';
import {
  listOpenAnnouncerIndexes,
  setAnnouncement,
  type DifferenzlerSettings,
} from '../../domain/rules/differenzler';
import { KeypadModal } from '../../modals/KeypadModal';
import { usePointsForm } from '../../modals/usePointsForm';
import { useBoardState } from '../../stores/appContext';
import { useTranslator } from '../../translations/translator';
import { getColumnName } from '../common/descriptions';
import { useBoardCommands } from '../common/useBoardCommands';
import { createMaxValidator } from '../common/validation';

interface AnnounceTurnProps {
  columnIndex: number;
  onNextTurn: (columnIndex: number) => void;
}

function AnnounceTurn({ columnIndex, onNextTurn }: AnnounceTurnProps): ReactNode {
  const { t } = useTranslator();
  const board = useBoardState<DifferenzlerSettings>();
  const { runCommand } = useBoardCommands();
  const { hidden, pointsPerRound } = board.game.settings;
  // The field always starts empty, so that announcing again never reveals the earlier number.
  const form = usePointsForm({
    initialValues: [null],
    validatePoints: createMaxValidator(pointsPerRound, t),
  });
  const [points = null] = form.points;
  const nextColumnIndex = listOpenAnnouncerIndexes(board).find((index) => index !== columnIndex);

  async function confirmAnnouncement(rawPoints: number): Promise<boolean> {
    const isSaved = await runCommand(setAnnouncement(columnIndex, rawPoints));
    if (!isSaved || nextColumnIndex === undefined) return isSaved;
    onNextTurn(nextColumnIndex);
    return false;
  }

  return (
    <KeypadModal
      title={t('differenzler.announcement')}
      form={form}
      hint={
        hidden
          ? t('differenzler.hiddenPrompt')
          : t('differenzler.announceRange', { max: pointsPerRound })
      }
      saveLabel={t('differenzler.confirm')}
      onSave={points === null ? null : () => confirmAnnouncement(points)}
    >
      <Text variant="display" align="center" numberOfLines={2} testID="announcer-name">
        {getColumnName(board, columnIndex)}
      </Text>
      <PointsField
        columnIndex={columnIndex}
        name={t('differenzler.announcePrompt')}
        text={form.getText(0)}
        isFocused
        isInvalid={form.errorMessage !== undefined}
        onPress={() => form.focusField(0)}
      />
    </KeypadModal>
  );
}

/** Takes one announcement at a time, until every player has announced. */
export function AnnounceModal({ firstColumnIndex }: { firstColumnIndex?: number }): ReactNode {
  const board = useBoardState();
  const [columnIndex, setColumnIndex] = useState(
    firstColumnIndex ?? listOpenAnnouncerIndexes(board)[0] ?? 0,
  );
  return <AnnounceTurn key={columnIndex} columnIndex={columnIndex} onNextTurn={setColumnIndex} />;
}
