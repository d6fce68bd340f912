import type { ReactNode } from 'react';
import { ChoiceGroup } from '../components/ChoiceGroup';
import type { Participant } from '../domain/entities';
import { useTranslator } from '../translations/translator';
import { Dialog } from './Dialog';
import { useDialogSubmit } from './dialogContext';

interface DealerModalProps {
  players: Participant[];
  dealerSeat: number;
  onSelect: (seat: number) => Promise<boolean>;
}

export function DealerModal({ players, dealerSeat, onSelect }: DealerModalProps): ReactNode {
  const { t } = useTranslator();
  const submitAction = useDialogSubmit();
  return (
    <Dialog title={t('board.dealerTitle')}>
      <ChoiceGroup
        label={t('board.dealerTitle')}
        columnCount={2}
        choices={players.map(({ seat, name }) => ({ value: seat, label: name }))}
        value={dealerSeat}
        onChange={(seat) => submitAction(() => onSelect(seat))}
      />
    </Dialog>
  );
}
