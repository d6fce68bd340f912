import type { ReactNode } from 'react';
import { PointsField } from '../../components/PointsField';
import type { Entry } from '../../domain/entities';
import { previewRoundEdit } from '../../domain/preview';
import { editRoundCell, getCellRange, type TableSettings } from '../../domain/rules/table';
import { getColumnIndex } from '../../domain/totals';
import { KeypadModal } from '../../modals/KeypadModal';
import { usePointsForm } from '../../modals/usePointsForm';
import { useBoardState } from '../../stores/appContext';
import { useTranslator } from '../../translations/translator';
import { getColumnName } from '../common/descriptions';
import { useBoardCommands } from '../common/useBoardCommands';
import { createMaxValidator } from '../common/validation';
import { describeCountedValue, describeMismatch } from './descriptions';

/** Edits one cell of a round, and leaves the other cells alone. */
export function EditCellModal({ entry }: { entry: Entry }): ReactNode {
  const { t } = useTranslator();
  const board = useBoardState<TableSettings>();
  const { runCommand } = useBoardCommands();
  const { settings } = board.game;
  const range = getCellRange(settings);
  const form = usePointsForm({
    initialValues: [entry.rawPoints],
    validatePoints: createMaxValidator(range.max, t),
  });
  const [points = null] = form.points;
  const columnIndex = getColumnIndex(board, entry.participantId);
  const isInvalid = form.errorMessage !== undefined;
  const group = previewRoundEdit(board, entry, points ?? 0);
  const editedEntry = group.entries.find(({ id }) => id === entry.id);

  return (
    <KeypadModal
      title={t('board.roundNumber', { number: group.roundNumber })}
      form={form}
      hint={t('table.editOneCell')}
      warning={describeMismatch(group, settings, t) ?? undefined}
      cornerKey={
        range.min < 0
          ? { label: t('keypad.sign'), icon: 'plus-minus-variant', onPress: form.toggleSign }
          : undefined
      }
      saveLabel={t('common.save')}
      onSave={points === null ? null : () => runCommand(editRoundCell(entry.id, points))}
    >
      <PointsField
        columnIndex={columnIndex}
        name={getColumnName(board, columnIndex)}
        text={form.getText(0)}
        caption={
          editedEntry && points !== null && !isInvalid
            ? describeCountedValue(points, editedEntry.value, t)
            : ''
        }
        isFocused
        isInvalid={isInvalid}
        onPress={() => form.focusField(0)}
      />
    </KeypadModal>
  );
}
