import type { Entry } from '../../domain/entities';
import type { AnnouncementLookup } from '../../domain/rules/announcements';
import { getVisiblePoints, type DifferenzlerSettings } from '../../domain/rules/differenzler';

/** Returns the text of an announcement without results. All display of one goes through here. */
export function formatPendingAnnouncement(
  announcement: Entry,
  settings: DifferenzlerSettings,
): string {
  return String(getVisiblePoints(announcement, settings) ?? '•••');
}

/** Returns "40 → 55". */
export function formatResult(result: Entry, findAnnouncement: AnnouncementLookup): string {
  return `${findAnnouncement(result)?.rawPoints} → ${result.rawPoints}`;
}
