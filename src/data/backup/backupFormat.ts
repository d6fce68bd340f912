import * as v from 'valibot';
import {
  BOARD_TYPES,
  ENTRY_KINDS,
  GAME_STATUSES,
  type BoardSettings,
  type Timestamp,
} from '../../domain/entities';
import { createIntegerSchema } from '../../domain/integers';
import { participantNameSchema, profileNameSchema } from '../../domain/names';
import { preferencesSchema } from '../../domain/preferences';

export const BACKUP_FORMAT = 'strichli-backup';
export const BACKUP_VERSION = 1;
export const MAX_PROFILE_COUNT = 1000;

const MAX_PARTICIPANT_COUNT = 10_000;
const MAX_STROKE_COUNT = 99_999;
const MAX_INTEGER = 1_000_000_000;
const MAX_TIMESTAMP = Date.UTC(10_000, 0, 1) - 1;

const timestampSchema = createIntegerSchema({ min: 0, max: MAX_TIMESTAMP });
const indexSchema = createIntegerSchema({ min: 0, max: MAX_INTEGER });
const ordinalSchema = createIntegerSchema({ min: 1, max: MAX_INTEGER });
const pointsSchema = createIntegerSchema({ min: -MAX_INTEGER, max: MAX_INTEGER });

// Objects are strict, so that a misspelt optional key is refused instead of read as absent.
const entrySchema = v.strictObject({
  /** Shared by the entries of one confirmation within a game. */
  group: indexSchema,
  /** Index into the profile's `participants`, like every participant reference. */
  participant: indexSchema,
  kind: v.picklist(ENTRY_KINDS),
  rawPoints: pointsSchema,
  multiplier: v.optional(ordinalSchema),
  value: pointsSchema,
  isMatch: v.optional(v.boolean()),
  isHidden: v.optional(v.boolean()),
  gameTypeId: v.optional(v.string()),
  roundNo: ordinalSchema,
  createdAt: timestampSchema,
  undone: v.optional(v.boolean()),
});

/** `settings` depends on the profile's `boardType` and is parsed separately. */
export const gameSchema = v.strictObject({
  number: ordinalSchema,
  status: v.picklist(GAME_STATUSES),
  winner: v.nullable(indexSchema),
  isManuallyFinished: v.boolean(),
  startedAt: timestampSchema,
  endedAt: v.nullable(timestampSchema),
  settings: v.unknown(),
  columns: v.array(
    v.strictObject({
      participant: indexSchema,
      name: participantNameSchema,
      memberNames: v.array(participantNameSchema),
    }),
  ),
  entries: v.array(entrySchema),
});

const participantSchema = v.strictObject({
  name: participantNameSchema,
  seat: indexSchema,
  isTeam: v.boolean(),
  isRemoved: v.boolean(),
  /** Null for a member of a team, who has no tally. */
  strokes: v.nullable(createIntegerSchema({ min: 0, max: MAX_STROKE_COUNT })),
});

const profileSchema = v.strictObject({
  boardType: v.picklist(BOARD_TYPES),
  name: profileNameSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  settings: v.unknown(),
  preferences: preferencesSchema,
  participants: v.pipe(v.array(participantSchema), v.maxLength(MAX_PARTICIPANT_COUNT)),
  dealer: v.strictObject({
    seatOrder: v.array(indexSchema),
    firstDealerSeat: indexSchema,
    currentDealerSeat: indexSchema,
  }),
  /** Oldest first; the last one is the current game. They are parsed in slices. */
  games: v.pipe(v.array(v.unknown()), v.minLength(1)),
});

/** The two keys that every version of the format has. */
export const signatureSchema = v.object({ format: v.literal(BACKUP_FORMAT) });
export const versionSchema = v.object({ version: ordinalSchema });

export const backupSchema = v.strictObject({
  ...signatureSchema.entries,
  ...versionSchema.entries,
  exportedAt: timestampSchema,
  profiles: v.pipe(v.array(profileSchema), v.maxLength(MAX_PROFILE_COUNT)),
});

export type UnparsedProfile = v.InferOutput<typeof profileSchema>;
export type BackupEntry = v.InferOutput<typeof entrySchema>;

export interface BackupGame extends v.InferOutput<typeof gameSchema> {
  settings: BoardSettings;
}

export interface BackupProfile extends UnparsedProfile {
  settings: BoardSettings;
  games: BackupGame[];
}

export interface Backup {
  format: typeof BACKUP_FORMAT;
  version: number;
  exportedAt: Timestamp;
  profiles: BackupProfile[];
}
