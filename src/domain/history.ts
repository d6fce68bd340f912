import type { Command } from './command';
import { moveDealer } from './dealer';
import type { BoardType, GameRecord } from './entities';
import { groupEntries, isDeal, type EntryGroup } from './entryGroups';
import { getBoardRules } from './rules/registry';

/** Returns the history items, oldest first. Each of them can be undone. */
export function listHistoryItems({ entries }: GameRecord, boardType: BoardType): EntryGroup[] {
  const groups = groupEntries(entries);
  return getBoardRules(boardType).filterHistory?.(groups) ?? groups;
}

/** Undoes a history item. A `groupId` that is no longer in the history changes nothing. */
export function undoHistoryItem(groupId: string): Command {
  return (state) => {
    const { boardType } = state.profile;
    const group = listHistoryItems(state, boardType).find(({ id }) => id === groupId);
    if (!group) return state;

    const dependentEntries =
      getBoardRules(boardType).findDependentEntries?.(state.entries, group) ?? [];
    const undoneEntries = new Set([...group.entries, ...dependentEntries]);
    return {
      ...state,
      entries: state.entries.filter((entry) => !undoneEntries.has(entry)),
      dealer: isDeal(group) ? moveDealer(state.dealer, -1) : state.dealer,
    };
  };
}
