import type { Entry, EntryKind, Timestamp } from '../../domain/entities';

/**
 * Aggregates rows of `entries` into one JSON array of `EntryTuple`, in insertion order. Reading a
 * game's entries as one text takes about half the time of reading each of their values separately.
 */
export const ENTRIES_JSON_SQL = `json_group_array(
  json_array(id, groupId, participantId, kind, rawPoints, multiplier, value, isMatch, isHidden,
             gameTypeId, roundNo, createdAt, undone)
  ORDER BY sequence)`;

type EntryTuple = [
  id: string,
  groupId: string,
  participantId: string,
  kind: EntryKind,
  rawPoints: number,
  multiplier: number,
  value: number,
  isMatch: 0 | 1,
  isHidden: 0 | 1,
  gameTypeId: string | null,
  roundNo: number,
  createdAt: Timestamp,
  undone: 0 | 1,
];

/** `entriesJson` is a result of `ENTRIES_JSON_SQL`. The table is STRICT, so its types hold. */
export function parseEntriesJson(entriesJson: string, gameId: string): Entry[] {
  const tuples: EntryTuple[] = JSON.parse(entriesJson);
  return tuples.map((tuple) => ({
    id: tuple[0],
    gameId,
    groupId: tuple[1],
    participantId: tuple[2],
    kind: tuple[3],
    rawPoints: tuple[4],
    multiplier: tuple[5],
    value: tuple[6],
    isMatch: tuple[7] === 1,
    isHidden: tuple[8] === 1,
    gameTypeId: tuple[9],
    roundNo: tuple[10],
    createdAt: tuple[11],
    undone: tuple[12] === 1,
  }));
}
