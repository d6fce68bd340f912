import type { ReactNode } from 'react';
import { PointsField } from '../../components/PointsField';
import { findCellEntry, MATCH_POINTS, MAX_CELL_POINTS, setCell } from '../../domain/rules/coiffeur';
import type { CoiffeurSettings, GameType } from '../../domain/rules/coiffeurSettings';
import { KeypadModal } from '../../modals/KeypadModal';
import { usePointsForm } from '../../modals/usePointsForm';
import { useBoardState } from '../../stores/appContext';
import { joinParts, useTranslator } from '../../translations/translator';
import { getColumnName } from '../common/descriptions';
import { useBoardCommands } from '../common/useBoardCommands';
import { createMaxValidator } from '../common/validation';
import { describeCell, getGameTypeName } from './descriptions';

interface CellModalProps {
  gameType: GameType;
  columnIndex: number;
}

export function CellModal({ gameType, columnIndex }: CellModalProps): ReactNode {
  const { t } = useTranslator();
  const board = useBoardState<CoiffeurSettings>();
  const { runCommand, confirmUndo } = useBoardCommands();
  const entry = findCellEntry(board, gameType.id, columnIndex);
  const form = usePointsForm({
    initialValues: [entry?.isMatch ? 'match' : (entry?.rawPoints ?? null)],
    validatePoints: createMaxValidator(MAX_CELL_POINTS, t),
  });
  const [typedPoints = null] = form.points;
  const cardPoints = form.isMatch ? 'match' : typedPoints;
  const rawPoints = form.isMatch ? MATCH_POINTS : typedPoints;
  const isInvalid = form.errorMessage !== undefined;

  return (
    <KeypadModal
      title={joinParts(getGameTypeName(gameType, t), `${gameType.factor}×`)}
      headerAction={
        entry && {
          label: t('coiffeur.clearCell'),
          icon: 'eraser',
          onPress: () => confirmUndo(entry.groupId, describeCell(entry, board, t).summary),
        }
      }
      form={form}
      hint={form.isMatch ? t('board.match') : t('coiffeur.complementHint')}
      cornerKey={{ label: t('board.match'), onPress: () => form.setField(0, 'match') }}
      extraKeys={[
        { label: t('coiffeur.playedZero'), onPress: () => form.setField(0, 0) },
        {
          label: `${MAX_CELL_POINTS} − x`,
          disabled: typedPoints === null || isInvalid,
          onPress: () => form.setField(0, MAX_CELL_POINTS - (typedPoints ?? 0)),
        },
      ]}
      saveLabel={t('common.save')}
      onSave={
        cardPoints === null ? null : () => runCommand(setCell(gameType.id, columnIndex, cardPoints))
      }
    >
      <PointsField
        columnIndex={columnIndex}
        name={getColumnName(board, columnIndex)}
        text={rawPoints === null ? null : String(rawPoints)}
        caption={
          rawPoints === null || isInvalid
            ? ''
            : `× ${gameType.factor} = ${rawPoints * gameType.factor}`
        }
        isFocused
        isInvalid={isInvalid}
        onPress={() => form.focusField(0)}
      />
    </KeypadModal>
  );
}
