import type { Entry } from '../entities';

export type AnnouncementLookup = (result: Entry) => Entry | undefined;

function createCellKey({ roundNo, participantId }: Entry): string {
  return `${roundNo}:${participantId}`;
}

/** Returns a constant-time lookup from a result to the announcement made for it. */
export function createAnnouncementLookup(entries: Entry[]): AnnouncementLookup {
  const announcements = new Map<string, Entry>();
  for (const entry of entries) {
    if (entry.kind === 'announce') announcements.set(createCellKey(entry), entry);
  }
  return (result) =>
    announcements.size === 0 ? undefined : announcements.get(createCellKey(result));
}

/** Returns the announcements that have no results yet. They always end the entry list. */
export function listPendingAnnouncements(entries: Entry[]): Entry[] {
  return entries.slice(entries.findLastIndex(({ kind }) => kind === 'round') + 1);
}
