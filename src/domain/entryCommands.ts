import { getItemAt } from './arrays';
import type { CommandContext } from './command';
import { moveDealer } from './dealer';
import type { BoardState, Entry, EntryKind } from './entities';
import { isDeal } from './entryGroups';

type OptionalDraftFields = 'multiplier' | 'isMatch' | 'isHidden' | 'gameTypeId';

export interface EntryDraft extends Partial<Pick<Entry, OptionalDraftFields>> {
  columnIndex: number;
  rawPoints: number;
}

/** Returns the `roundNo` of the deal in progress. */
function getOpenRoundNo(entries: Entry[]): number {
  const lastEntry = entries.at(-1);
  if (!lastEntry) return 1;
  return isDeal(lastEntry) ? lastEntry.roundNo + 1 : lastEntry.roundNo;
}

/** Appends `drafts` as one group, and advances the dealer if `kind` is a deal. */
export function appendEntries<Settings extends object>(
  state: BoardState<Settings>,
  kind: EntryKind,
  drafts: EntryDraft[],
  { now, createId }: CommandContext,
): BoardState<Settings> {
  const groupId = createId();
  const roundNo = getOpenRoundNo(state.entries);
  const newEntries = drafts.map((draft): Entry => ({
    id: createId(),
    gameId: state.game.id,
    groupId,
    participantId: getItemAt(state.game.columns, draft.columnIndex).participantId,
    kind,
    rawPoints: draft.rawPoints,
    multiplier: draft.multiplier ?? 1,
    value: draft.rawPoints * (draft.multiplier ?? 1),
    isMatch: draft.isMatch ?? false,
    isHidden: draft.isHidden ?? false,
    gameTypeId: draft.gameTypeId ?? null,
    roundNo,
    createdAt: now,
    undone: false,
  }));
  return {
    ...state,
    entries: [...state.entries, ...newEntries],
    dealer: isDeal({ kind }) ? moveDealer(state.dealer, 1) : state.dealer,
  };
}

export function updateEntry(
  state: BoardState,
  entryId: string,
  fields: Partial<Pick<Entry, 'rawPoints' | 'isMatch' | 'isHidden'>>,
): BoardState {
  const entries = state.entries.map((entry) =>
    entry.id === entryId ? { ...entry, ...fields } : entry,
  );
  return { ...state, entries };
}

/** Returns `entry` itself when the score is unchanged, so that it is not written again. */
export function setEntryScore(entry: Entry, value: number, multiplier = 1): Entry {
  const isUnchanged = entry.value === value && entry.multiplier === multiplier;
  return isUnchanged ? entry : { ...entry, value, multiplier };
}
