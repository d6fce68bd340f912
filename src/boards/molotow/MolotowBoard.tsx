import { useCallback, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Column, Row } from '../../components/Stack';
import type { Entry } from '../../domain/entities';
import type { MolotowSettings } from '../../domain/rules/molotow';
import { useTranslator } from '../../translations/translator';
import type { BoardProps } from '../common/boardDefinition';
import { useBoardCommands } from '../common/useBoardCommands';
import { RoundButton } from '../table/RoundButton';
import { TableScores } from '../table/TableScores';
import { MeldModal } from './MeldModal';

export function MolotowScores({ board }: BoardProps<MolotowSettings>): ReactNode {
  const { openBoardDialog } = useBoardCommands();
  const editMeldCell = useCallback(
    (entry: Entry | undefined) => openBoardDialog(<MeldModal editedEntry={entry} />),
    [openBoardDialog],
  );
  return <TableScores board={board} onEditOtherCell={editMeldCell} />;
}

export function MolotowActions({ board }: BoardProps<MolotowSettings>): ReactNode {
  const { t } = useTranslator();
  const { openEntryDialog } = useBoardCommands();
  return (
    <Row gap="sm" style={styles.actions}>
      <Column style={styles.action}>
        <Button
          variant="secondary"
          label={t('board.meld')}
          icon="cards-playing-outline"
          onPress={() => openEntryDialog(<MeldModal />)}
        />
      </Column>
      <Column style={styles.action}>
        <RoundButton board={board} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  // The buttons stack where their labels do not fit side by side.
  actions: { flexWrap: 'wrap' },
  action: { flexGrow: 1, minWidth: '45%' },
});
