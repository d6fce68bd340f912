import type { BoardType, Game, GameRecord } from '../../../domain/entities';
import { getEndTime, judgeGame } from '../../../domain/outcome';
import { getBoardRules } from '../../../domain/rules/registry';
import type { BackupGame } from '../backupFormat';
import type { ProfileRows } from '../decodeRows';
import { assertReference, assertValue, findDuplicate } from './assertions';
import { validateEntries } from './validateEntries';

/** Validates the references that `decodeGame` resolves. */
export function validateParticipantIndexes(
  game: BackupGame,
  participantCount: number,
  location: string,
): void {
  for (const key of ['columns', 'entries'] as const) {
    const index = game[key].findIndex(({ participant }) => participant >= participantCount);
    assertReference(index === -1, `${location}.${key}[${index}].participant`);
  }
  assertReference(
    game.winner === null || game.columns.some(({ participant }) => participant === game.winner),
    `${location}.winner`,
  );
}

function validateColumns(
  { settings, columns }: Game,
  { profile, participants }: ProfileRows,
  location: string,
): void {
  const { teamCount, playerCounts } = getBoardRules(profile.boardType).getLineup(settings);
  const hasTeams = teamCount > 0;
  assertValue(
    hasTeams ? columns.length === teamCount : playerCounts.includes(columns.length),
    location,
  );

  const duplicateColumn = findDuplicate(columns, ({ participantId }) => participantId);
  columns.forEach((column, index) => {
    const participant = participants.find(({ id }) => id === column.participantId);
    assertReference(
      participant?.isTeam === hasTeams && column !== duplicateColumn,
      `${location}[${index}].participant`,
    );
    const memberCount = column.memberNames.length;
    assertValue(
      hasTeams ? playerCounts.includes(memberCount * teamCount) : memberCount === 0,
      `${location}[${index}].memberNames`,
    );
  });
}

/** An earlier game that the rules do not judge as finished was abandoned. */
function judgeEarlierGame(record: GameRecord, boardType: BoardType): Game {
  const game = judgeGame(record, boardType);
  return game.status === 'finished'
    ? game
    : { ...game, status: 'abandoned', endedAt: getEndTime(record) };
}

/** Validates columns, entries and outcome of `storedRecord`, which includes undone entries. */
export function validateGame(
  storedRecord: GameRecord,
  rows: ProfileRows,
  { isCurrent, location }: { isCurrent: boolean; location: string },
): void {
  const { game } = storedRecord;
  const { boardType } = rows.profile;
  validateColumns(game, rows, `${location}.columns`);

  // Undone entries may date from other settings and columns. Nothing scores them.
  const record = { game, entries: storedRecord.entries.filter(({ undone }) => !undone) };
  assertValue(isCurrent || record.entries.length > 0, `${location}.entries`);
  validateEntries(
    record,
    boardType,
    (entry) => `${location}.entries[${storedRecord.entries.indexOf(entry)}]`,
  );

  const expectedGame = (isCurrent ? judgeGame : judgeEarlierGame)(record, boardType);
  for (const key of ['status', 'isManuallyFinished', 'startedAt', 'endedAt'] as const) {
    assertValue(game[key] === expectedGame[key], `${location}.${key}`);
  }
  assertValue(game.winnerParticipantId === expectedGame.winnerParticipantId, `${location}.winner`);
}
