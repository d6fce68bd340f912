import type { ReactNode } from 'react';
import { PointsField } from '../../components/PointsField';
import { balanceColumns, Grid } from '../../components/Stack';
import { useWindowLayout } from '../../components/useLayout';
import { getItemAt } from '../../domain/arrays';
import { countDeals } from '../../domain/entryGroups';
import { addTableRound, getCellRange, type TableSettings } from '../../domain/rules/table';
import { evaluateRound, type RoundEvaluation } from '../../domain/rules/tableRound';
import { KeypadModal } from '../../modals/KeypadModal';
import { usePointsForm } from '../../modals/usePointsForm';
import { useBoardState } from '../../stores/appContext';
import {
  formatPoints,
  formatSignedPoints,
  useTranslator,
  type TranslationKey,
} from '../../translations/translator';
import { getColumnName } from '../common/descriptions';
import { useBoardCommands } from '../common/useBoardCommands';

const ERROR_KEYS: Partial<Record<RoundEvaluation['status'], TranslationKey>> = {
  sumExceeded: 'validation.sumExceeds',
  maxExceeded: 'validation.max',
};

interface TableRoundModalProps {
  /** Whether a sum above the points per round can be saved as a flagged round. */
  allowsExcess?: boolean;
  /** Returns the line below a field, which shows what its points will count. */
  getCaption?: (points: number | null, columnIndex: number) => string;
}

/** The round form of Molotow, Differenzler and Points. */
export function TableRoundModal({
  allowsExcess = false,
  getCaption,
}: TableRoundModalProps): ReactNode {
  const { t } = useTranslator();
  const board = useBoardState<TableSettings>();
  const { runCommand } = useBoardCommands();
  const { isShort } = useWindowLayout();
  const { columns, settings } = board.game;
  const { pointsPerRound } = settings;
  const range = getCellRange(settings);
  const constraints = { pointsPerRound, allowsExcess };
  const form = usePointsForm({
    initialValues: columns.map(() => null),
    validatePoints: (points) => {
      const errorKey = ERROR_KEYS[evaluateRound(points, constraints).status];
      return errorKey && t(errorKey, { max: range.max });
    },
  });
  const round = evaluateRound(form.points, constraints);
  const canSave = round.status === 'valid' || round.status === 'mismatch';

  function describeHint({ remainderIndex, points }: RoundEvaluation): string {
    if (pointsPerRound === null) return t('table.emptyIsZero');
    if (remainderIndex === null) {
      return canSave
        ? t('table.sum', { sum: round.sum, total: pointsPerRound })
        : t('table.remainderHint', { total: pointsPerRound });
    }
    return t('table.remainder', {
      name: getColumnName(board, remainderIndex),
      points: points[remainderIndex] ?? 0,
      total: pointsPerRound,
    });
  }

  function renderField(columnIndex: number): ReactNode {
    const points = getItemAt(round.points, columnIndex);
    const typedText = form.getText(columnIndex);
    return (
      <PointsField
        key={columnIndex}
        columnIndex={columnIndex}
        name={getColumnName(board, columnIndex)}
        text={typedText ?? (points === null ? null : formatPoints(points))}
        caption={getCaption?.(points, columnIndex)}
        fontSize={columns.length > 4 ? 22 : 30}
        isFocused={form.focusIndex === columnIndex}
        isCalculated={typedText === null && points !== null}
        isInvalid={Math.abs(points ?? 0) > range.max}
        onPress={() => form.focusField(columnIndex)}
      />
    );
  }

  return (
    <KeypadModal
      title={t('board.roundNumber', { number: countDeals(board.entries) + 1 })}
      form={form}
      hint={describeHint(round)}
      warning={
        round.status === 'mismatch'
          ? t('table.sumMismatch', {
              sum: round.sum,
              total: range.max,
              difference: formatSignedPoints(round.sum - range.max),
            })
          : undefined
      }
      cornerKey={{
        label: t('keypad.next'),
        onPress: () => form.focusField((form.focusIndex + 1) % columns.length),
      }}
      extraKeys={
        range.min < 0
          ? [{ label: t('keypad.sign'), icon: 'plus-minus-variant', onPress: form.toggleSign }]
          : []
      }
      saveLabel={t('board.saveRound')}
      onSave={
        canSave ? () => runCommand(addTableRound(round.points.map((points) => points ?? 0))) : null
      }
    >
      <Grid
        role="radiogroup"
        columnCount={balanceColumns(columns.length, isShort && columns.length <= 4 ? 2 : 4)}
        gap="xs"
      >
        {columns.map((_, columnIndex) => renderField(columnIndex))}
      </Grid>
    </KeypadModal>
  );
}
