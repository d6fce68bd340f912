import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import type { RoundingMode } from '../../domain/rules/boardRules';
import { roundPoints } from '../../domain/rules/table';
import { useTranslator } from '../../translations/translator';
import type { BoardProps } from '../common/boardDefinition';
import { useBoardCommands } from '../common/useBoardCommands';
import { describeCountedValue } from './descriptions';
import { TableRoundModal } from './TableRoundModal';

/** Opens the round form on a board whose cells can be rounded. */
export function RoundButton({ board }: BoardProps<{ rounding: RoundingMode }>): ReactNode {
  const { t } = useTranslator();
  const { openEntryDialog } = useBoardCommands();
  const { rounding } = board.game.settings;

  function getCaption(points: number | null): string {
    return points === null ? '' : describeCountedValue(points, roundPoints(points, rounding), t);
  }

  return (
    <Button
      label={t('board.round')}
      icon="plus"
      onPress={() =>
        openEntryDialog(
          <TableRoundModal getCaption={rounding === 'exact' ? undefined : getCaption} />,
        )
      }
    />
  );
}
