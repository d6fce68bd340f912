import type { ReactNode } from 'react';
import { describeOutcome, joinParts } from '../boards/shared/descriptions';
import { Pill } from '../components/Pill';
import { Row } from '../components/Stack';
import type { BoardType, Game, GameRecord } from '../domain/entities';
import { useTranslator, type Translator } from '../translations/translator';

/** Returns the game's date and duration. */
export function describeGameTime(
  { startedAt, endedAt }: Game,
  { formatDate, formatDuration }: Translator,
): string {
  return joinParts(formatDate(startedAt), formatDuration((endedAt ?? startedAt) - startedAt));
}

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
