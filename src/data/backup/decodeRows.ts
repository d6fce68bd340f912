import { getItemAt } from '../../domain/arrays';
import type { BoardState, Entry, GameRecord, Participant, Tally } from '../../domain/entities';
import type { BackupGame, BackupProfile } from './backupFormat';

/** The rows of a profile without its games. */
export type ProfileRows = Omit<BoardState, keyof GameRecord>;

export function decodeProfile(
  backupProfile: Omit<BackupProfile, 'games'>,
  createId: () => string,
): ProfileRows {
  const { boardType, name, createdAt, updatedAt, settings, preferences, dealer } = backupProfile;
  const profileId = createId();
  const participants: Participant[] = [];
  const tallies: Tally[] = [];
  for (const { strokes, ...participant } of backupProfile.participants) {
    const participantId = createId();
    participants.push({ id: participantId, profileId, ...participant });
    if (strokes !== null) tallies.push({ profileId, participantId, strokes });
  }
  return {
    profile: { id: profileId, boardType, name, createdAt, updatedAt, settings, preferences },
    participants,
    dealer: { profileId, ...dealer },
    tallies,
  };
}

/** The returned `entries` include the undone ones and have the indexes of the file. */
export function decodeGame(
  { winner, columns, entries, ...gameFields }: BackupGame,
  { profile, participants }: ProfileRows,
  createId: () => string,
): GameRecord {
  const getParticipantId = (index: number): string => getItemAt(participants, index).id;
  const gameId = createId();
  const groupIdByIndex = new Map<number, string>();

  return {
    game: {
      ...gameFields,
      id: gameId,
      profileId: profile.id,
      winnerParticipantId: winner === null ? null : getParticipantId(winner),
      columns: columns.map(({ participant, name, memberNames }) => ({
        participantId: getParticipantId(participant),
        name,
        memberNames,
      })),
    },
    entries: entries.map((entry): Entry => {
      const groupId = groupIdByIndex.get(entry.group) ?? createId();
      groupIdByIndex.set(entry.group, groupId);
      return {
        id: createId(),
        gameId,
        groupId,
        participantId: getParticipantId(entry.participant),
        kind: entry.kind,
        rawPoints: entry.rawPoints,
        multiplier: entry.multiplier ?? 1,
        value: entry.value,
        isMatch: entry.isMatch ?? false,
        isHidden: entry.isHidden ?? false,
        gameTypeId: entry.gameTypeId ?? null,
        roundNo: entry.roundNo,
        createdAt: entry.createdAt,
        undone: entry.undone ?? false,
      };
    }),
  };
}
