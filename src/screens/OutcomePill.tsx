import type { ReactNode } from 'react';
import { describeOutcome } from '../boards/common/descriptions';
import { Pill } from '../components/Pill';
import { Row } from '../components/Stack';
import type { BoardType, GameRecord } from '../domain/entities';
import { useTranslator } from '../translations/translator';

export function OutcomePill({
  record,
  boardType,
}: {
  record: GameRecord;
  boardType: BoardType;
}): ReactNode {
  const { t } = useTranslator();
  const isFinished = record.game.status === 'finished';
  return (
    <Row>
      <Pill
        tone={isFinished ? 'success' : 'neutral'}
        icon={isFinished ? 'trophy' : 'flag-off-outline'}
        text={describeOutcome(record, boardType, t)}
      />
    </Row>
  );
}
