import type { BoardState, Entry, GameRecord, Participant } from '../../domain/entities';
import type { BackupEntry, BackupGame, BackupProfile } from './backupFormat';

/** Optional fields with their default value are undefined, which `JSON.stringify` omits. */
function encodeEntry(entry: Entry, group: number, participant: number): BackupEntry {
  return {
    group,
    participant,
    kind: entry.kind,
    rawPoints: entry.rawPoints,
    multiplier: entry.multiplier === 1 ? undefined : entry.multiplier,
    value: entry.value,
    isMatch: entry.isMatch || undefined,
    isHidden: entry.isHidden || undefined,
    gameTypeId: entry.gameTypeId ?? undefined,
    roundNo: entry.roundNo,
    createdAt: entry.createdAt,
    undone: entry.undone || undefined,
  };
}

export function encodeGame({ game, entries }: GameRecord, participants: Participant[]): BackupGame {
  const getParticipantIndex = (participantId: string): number =>
    participants.findIndex(({ id }) => id === participantId);
  const groupIndexById = new Map<string, number>();

  return {
    number: game.number,
    status: game.status,
    winner:
      game.winnerParticipantId === null ? null : getParticipantIndex(game.winnerParticipantId),
    isManuallyFinished: game.isManuallyFinished,
    startedAt: game.startedAt,
    endedAt: game.endedAt,
    settings: game.settings,
    columns: game.columns.map(({ participantId, name, memberNames }) => ({
      participant: getParticipantIndex(participantId),
      name,
      memberNames,
    })),
    entries: entries.map((entry) => {
      const groupIndex = groupIndexById.get(entry.groupId) ?? groupIndexById.size;
      groupIndexById.set(entry.groupId, groupIndex);
      return encodeEntry(entry, groupIndex, getParticipantIndex(entry.participantId));
    }),
  };
}

export function encodeProfile(board: BoardState, games: BackupGame[]): BackupProfile {
  const { boardType, name, createdAt, updatedAt, settings, preferences } = board.profile;
  const { seatOrder, firstDealerSeat, currentDealerSeat } = board.dealer;
  return {
    boardType,
    name,
    createdAt,
    updatedAt,
    settings,
    preferences,
    participants: board.participants.map((participant) => ({
      name: participant.name,
      seat: participant.seat,
      isTeam: participant.isTeam,
      isRemoved: participant.isRemoved,
      strokes:
        board.tallies.find((tally) => tally.participantId === participant.id)?.strokes ?? null,
    })),
    dealer: { seatOrder, firstDealerSeat, currentDealerSeat },
    games,
  };
}
