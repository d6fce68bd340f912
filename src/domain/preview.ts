import type { BoardState, Entry } from './entities';
import { updateEntry } from './entryCommands';
import { groupEntries, type EntryGroup } from './entryGroups';
import { getBoardRules } from './rules/registry';

/** Returns the group of `entry` as it would be scored with `rawPoints`, without saving it. */
export function previewRoundEdit(state: BoardState, entry: Entry, rawPoints: number): EntryGroup {
  const entries = getBoardRules(state.profile.boardType).rescoreEntries(
    updateEntry(state, entry.id, { rawPoints }),
  );
  const group = groupEntries(entries).find(({ id }) => id === entry.groupId);
  if (!group) throw new RangeError(`groupId ${entry.groupId} is not in the current game`);
  return group;
}
