import { BackupError, MAX_BACKUP_BYTES } from '../../../src/data/backup/backupError';
import { readBackup } from '../../../src/data/backup/readBackup';
import { BACKUP_V1_JSON, importBackupText, readBackupText } from '../../support/backups';
import { saveProfileFixture } from '../../support/fixtures';
import { dumpDatabase, openTestRepository } from '../../support/sqliteConnection';

const INDENTED_JSON = JSON.stringify(JSON.parse(BACKUP_V1_JSON), null, 2);

it.each([
  ['a byte order mark', `\uFEFF${BACKUP_V1_JSON}`],
  ['indentation', INDENTED_JSON],
  ['CRLF line endings', `${INDENTED_JSON}\n`.replaceAll('\n', '\r\n')],
])('reads the same backup from a file with %s', async (_, text) => {
  expect(await readBackupText(text)).toEqual(await readBackupText(BACKUP_V1_JSON));
});

it.each([
  ['an empty file', '', 'notABackup'],
  ['plain text', 'Bären;Löwen\n100;57\n', 'notABackup'],
  ['the JSON value null', 'null', 'notABackup'],
  ['the JSON of another app', '{"format":"other","version":1}', 'notABackup'],
  ['the truncated JSON of another app', '{"format":"other","vers', 'notABackup'],
  ['a backup without its last character', BACKUP_V1_JSON.slice(0, -1), 'truncated'],
  ['the first 50 characters of a backup', BACKUP_V1_JSON.slice(0, 50), 'truncated'],
  [
    'a truncated backup with a byte order mark',
    `\uFEFF${INDENTED_JSON.slice(0, 900)}`,
    'truncated',
  ],
  ['version 2 with unknown keys', '{"format":"strichli-backup","version":2,"a":1}', 'newerVersion'],
  ['version 0', BACKUP_V1_JSON.replace('"version":1', '"version":0'), 'invalidValue'],
  [
    'an invalid value in the last profile',
    BACKUP_V1_JSON.replace('"value":-25', '"value":25'),
    'invalidValue',
  ],
  ['an unknown winner', BACKUP_V1_JSON.replace('"winner":0', '"winner":9'), 'brokenReference'],
])('refuses %s and changes nothing', async (_, text, problem) => {
  const { repository, database } = await openTestRepository();
  await saveProfileFixture(repository, 'schieber');
  const expectedDump = dumpDatabase(database);

  const error = await importBackupText(repository, text).catch((reason) => reason);

  expect(error).toBeInstanceOf(BackupError);
  expect(error.problem).toBe(problem);
  expect(dumpDatabase(database)).toEqual(expectedDump);
  database.close();
});

it('refuses a file above MAX_BACKUP_BYTES without reading it', async () => {
  const file = { byteCount: MAX_BACKUP_BYTES + 1, readText: jest.fn() };

  await expect(readBackup(file, jest.fn())).rejects.toMatchObject({ problem: 'tooLarge' });
  expect(file.readText).not.toHaveBeenCalled();
});

it('reads a file of exactly MAX_BACKUP_BYTES', async () => {
  const file = { byteCount: MAX_BACKUP_BYTES, readText: async () => BACKUP_V1_JSON };

  expect((await readBackup(file, jest.fn())).profiles).toHaveLength(5);
});
