export const BOARD_TYPES = ['schieber', 'coiffeur', 'molotow', 'differenzler', 'points'] as const;
export type BoardType = (typeof BOARD_TYPES)[number];

export const GAME_STATUSES = ['active', 'finished', 'abandoned'] as const;
export type GameStatus = (typeof GAME_STATUSES)[number];

export const ENTRY_KINDS = ['single', 'round', 'meld', 'announce', 'cell'] as const;
export type EntryKind = (typeof ENTRY_KINDS)[number];

/** Opaque to shared code: only a board's own rules and screens read the fields. */
export type BoardSettings = object;

/** Milliseconds since the Unix epoch. Entries and games are never ordered by it. */
export type Timestamp = number;

export interface ProfileHeader {
  id: string;
  boardType: BoardType;
  name: string;
  createdAt: Timestamp;
  /** Time of the last use. */
  updatedAt: Timestamp;
}

/** State of the board's controls that survives a restart. */
export interface BoardPreferences {
  multiplier: number;
  isBoardRotated: boolean;
  /** Indexes of the columns whose entry dialog opens rotated by 180°. */
  rotatedDialogColumns: number[];
}

export interface Profile<Settings = BoardSettings> extends ProfileHeader {
  settings: Settings;
  preferences: BoardPreferences;
}

export interface Participant {
  id: string;
  profileId: string;
  name: string;
  /** For a team, its column index. For a player, a stable number that `seatOrder` refers to. */
  seat: number;
  isTeam: boolean;
  /** A removed participant keeps its row because entries of earlier games reference it. */
  isRemoved: boolean;
}

export interface DealerState {
  profileId: string;
  /** The players' `seat` numbers in playing order. */
  seatOrder: number[];
  firstDealerSeat: number;
  currentDealerSeat: number;
}

/** A scoring participant under the names that it had in one game. */
export interface ScoreColumn {
  participantId: string;
  name: string;
  /** Names of a team's players; empty for a player's column. */
  memberNames: string[];
}

export interface Game<Settings = BoardSettings> {
  id: string;
  profileId: string;
  number: number;
  status: GameStatus;
  /** Null unless `status` is 'finished' with exactly one winner. */
  winnerParticipantId: string | null;
  isManuallyFinished: boolean;
  startedAt: Timestamp;
  endedAt: Timestamp | null;
  settings: Settings;
  columns: ScoreColumn[];
}

export interface Entry {
  id: string;
  gameId: string;
  /** Shared by the entries of one confirmation. */
  groupId: string;
  participantId: string;
  kind: EntryKind;
  /** Points before multiplier and rounding. For a match they include the match bonus. */
  rawPoints: number;
  multiplier: number;
  /** The amount added to the participant's total. */
  value: number;
  isMatch: boolean;
  /** True for an announcement that was entered in hidden mode. */
  isHidden: boolean;
  gameTypeId: string | null;
  /** Links announcements to their results. It can have gaps, so it is never displayed. */
  roundNo: number;
  createdAt: Timestamp;
  undone: boolean;
}

export interface Tally {
  profileId: string;
  participantId: string;
  strokes: number;
}

export interface GameRecord<Settings = BoardSettings> {
  game: Game<Settings>;
  /** The entries that are not undone, in insertion order. */
  entries: Entry[];
}

/** A profile with its current game, which is the game with the highest `number`. */
export interface BoardState<Settings = BoardSettings> extends GameRecord<Settings> {
  profile: Profile<Settings>;
  participants: Participant[];
  dealer: DealerState;
  tallies: Tally[];
}

/** The rows that one command inserts or updates. It is saved in one transaction. */
export interface GameChange {
  profile: Profile;
  participants: Participant[];
  dealer: DealerState | null;
  games: Game[];
  entries: Entry[];
  tallies: Tally[];
}
