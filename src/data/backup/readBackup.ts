import * as v from 'valibot';
import { getBoardRules } from '../../domain/rules/registry';
import { BackupError, MAX_BACKUP_BYTES, type ProgressListener } from './backupError';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  backupSchema,
  gameSchema,
  signatureSchema,
  versionSchema,
  type Backup,
  type BackupGame,
  type BackupProfile,
  type UnparsedProfile,
} from './backupFormat';
import { decodeGame, decodeProfile } from './decodeRows';
import { createSliceRunner, type SliceRunner } from './progress';
import { assertValue, parseValue } from './validation/assertions';
import { validateGame, validateParticipantIndexes } from './validation/validateGame';
import { validateCurrentGame, validateSeating } from './validation/validateProfile';

export type { Backup };

const BYTE_ORDER_MARK = /^\uFEFF/;
/** An export starts with its `format` key, so a truncated backup still matches. */
const BACKUP_PREFIX = new RegExp(`^\\s*\\{\\s*"format"\\s*:\\s*"${BACKUP_FORMAT}"`);

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text.replace(BYTE_ORDER_MARK, ''));
  } catch {
    throw new BackupError(BACKUP_PREFIX.test(text) ? 'truncated' : 'notABackup');
  }
}

/** The rules work on rows with ids. These ids are discarded after the validation. */
function createTemporaryIdGenerator(): () => string {
  let idCount = 0;
  return () => String(idCount++);
}

async function parseProfile(
  input: UnparsedProfile,
  location: string,
  runInSlices: SliceRunner,
): Promise<BackupProfile> {
  const { settingsSchema } = getBoardRules(input.boardType);
  const createId = createTemporaryIdGenerator();
  const settings = parseValue(settingsSchema, input.settings, `${location}.settings`);
  const rows = decodeProfile({ ...input, settings }, createId);
  validateSeating(rows, location);

  const games: BackupGame[] = [];
  await runInSlices(input.games, (gameInputs) => {
    for (const gameInput of gameInputs) {
      const gameLocation = `${location}.games[${games.length}]`;
      const isCurrent = games.length === input.games.length - 1;
      const fields = parseValue(gameSchema, gameInput, gameLocation);
      const game: BackupGame = {
        ...fields,
        settings: parseValue(settingsSchema, fields.settings, `${gameLocation}.settings`),
      };
      assertValue(game.number > (games.at(-1)?.number ?? 0), `${gameLocation}.number`);
      validateParticipantIndexes(game, rows.participants.length, gameLocation);
      const record = decodeGame(game, rows, createId);
      validateGame(record, rows, { isCurrent, location: gameLocation });
      if (isCurrent) validateCurrentGame({ ...rows, ...record }, gameLocation);
      games.push(game);
    }
  });
  return { ...input, settings, games };
}

/** Parses and validates `file`. Rejects with `BackupError` at the first problem. */
export async function readBackup(
  file: { byteCount: number; readText(): Promise<string> },
  onProgress: ProgressListener,
): Promise<Backup> {
  if (file.byteCount > MAX_BACKUP_BYTES) throw new BackupError('tooLarge');

  const json = parseJson(await file.readText());
  if (!v.is(signatureSchema, json)) throw new BackupError('notABackup');
  const { version } = parseValue(versionSchema, json, '');
  if (version > BACKUP_VERSION) throw new BackupError('newerVersion');

  const input = parseValue(backupSchema, json, '');
  const runInSlices = createSliceRunner(input.profiles, onProgress);
  const profiles: BackupProfile[] = [];
  for (const [profileIndex, profile] of input.profiles.entries()) {
    profiles.push(await parseProfile(profile, `profiles[${profileIndex}]`, runInSlices));
  }
  onProgress(1);
  return { ...input, profiles };
}
