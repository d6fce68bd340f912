import type { Entry, EntryKind, Timestamp } from './entities';

/** The entries of one confirmation. */
export interface EntryGroup {
  id: string;
  kind: EntryKind;
  /** 1-based and without gaps. A group that is not a deal has the number of the next deal. */
  roundNumber: number;
  createdAt: Timestamp;
  entries: Entry[];
}

/** A deal is a played hand. Only deals move the dealer and count as rounds. */
export function isDeal({ kind }: { kind: EntryKind }): boolean {
  return kind === 'round' || kind === 'cell';
}

/** Groups `entries`, in which the entries of one confirmation are adjacent. */
export function groupEntries(entries: Entry[]): EntryGroup[] {
  const groups: EntryGroup[] = [];
  let roundNumber = 1;
  for (const entry of entries) {
    const lastGroup = groups.at(-1);
    if (lastGroup?.id === entry.groupId) {
      lastGroup.entries.push(entry);
    } else {
      const { groupId, kind, createdAt } = entry;
      groups.push({ id: groupId, kind, roundNumber, createdAt, entries: [entry] });
      if (isDeal(entry)) roundNumber++;
    }
  }
  return groups;
}

export function countDeals(entries: Entry[]): number {
  return groupEntries(entries).filter(isDeal).length;
}
