import { useState, type ReactNode } from 'react';
import { Section } from '../../components/Card';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { Key } from '../../components/NumberKeypad';
import { balanceColumns, Grid } from '../../components/Stack';
import type { Entry } from '../../domain/entities';
import { addMeld, editMeld, MELD_VALUES } from '../../domain/rules/molotow';
import { getColumnIndex } from '../../domain/totals';
import { Dialog } from '../../modals/Dialog';
import { useDialogSubmit } from '../../modals/dialogContext';
import { useBoardState } from '../../stores/appContext';
import { formatSignedPoints, joinParts, useTranslator } from '../../translations/translator';
import { getColumnName } from '../common/descriptions';
import { useBoardCommands } from '../common/useBoardCommands';

/** Adds a meld, or changes the value of `editedEntry`. The tap on a value saves. */
export function MeldModal({ editedEntry }: { editedEntry?: Entry }): ReactNode {
  const { t } = useTranslator();
  const board = useBoardState();
  const { runCommand } = useBoardCommands();
  const submitAction = useDialogSubmit();
  const [columnIndex, setColumnIndex] = useState(
    editedEntry && getColumnIndex(board, editedEntry.participantId),
  );
  const playerChoices = board.game.columns.map(({ name }, value) => ({ value, label: name }));
  const hasLongNames = playerChoices.some(({ label }) => label.length > 6);

  function saveMeld(meldPoints: number): void {
    if (columnIndex === undefined) return;
    submitAction(() =>
      runCommand(
        editedEntry ? editMeld(editedEntry.id, meldPoints) : addMeld(columnIndex, meldPoints),
      ),
    );
  }

  function renderValues(title: string, sign: 1 | -1): ReactNode {
    return (
      <Section title={title}>
        <Grid columnCount={MELD_VALUES.length} gap="xs">
          {MELD_VALUES.map((value) => (
            <Key
              key={value}
              label={formatSignedPoints(sign * value)}
              disabled={columnIndex === undefined}
              onPress={() => saveMeld(sign * value)}
            />
          ))}
        </Grid>
      </Section>
    );
  }

  const editedTitle =
    editedEntry &&
    `${getColumnName(board, getColumnIndex(board, editedEntry.participantId))} ${formatSignedPoints(editedEntry.value)}`;
  return (
    <Dialog
      title={editedTitle ? joinParts(t('board.meld'), editedTitle) : t('board.meld')}
      keypad={
        <>
          {renderValues(t('molotow.tableMeld'), 1)}
          {renderValues(t('molotow.handMeld'), -1)}
        </>
      }
    >
      {!editedEntry && (
        <ChoiceGroup
          label={t('molotow.meldPlayer')}
          choices={playerChoices}
          columnCount={balanceColumns(playerChoices.length, hasLongNames ? 2 : 4)}
          value={columnIndex}
          onChange={setColumnIndex}
        />
      )}
    </Dialog>
  );
}
