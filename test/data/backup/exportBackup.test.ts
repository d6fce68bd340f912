import { exportBackup } from '../../../src/data/backup/exportBackup';
import { startNewGame } from '../../../src/domain/gameCommands';
import { addQuickPoints } from '../../../src/domain/rules/schieber';
import {
  BACKUP_V1_JSON,
  exportAllProfiles,
  importBackupText,
  readBackupText,
} from '../../support/backups';
import { saveProfileFixture } from '../../support/fixtures';
import { createInMemoryRepository } from '../../support/inMemoryRepository';

const OPTIONS = { now: 0, onProgress: jest.fn() };

it('writes every field that the version 1 fixture holds', async () => {
  const repository = createInMemoryRepository();
  await importBackupText(repository, BACKUP_V1_JSON);

  const backup = JSON.parse((await exportAllProfiles(repository)).json);

  expect({ ...backup, profiles: backup.profiles.reverse() }).toEqual(JSON.parse(BACKUP_V1_JSON));
});

it('exports only the profiles in profileIds', async () => {
  const repository = createInMemoryRepository();
  const { profile } = await saveProfileFixture(repository, 'schieber', { name: 'Friday' });
  await saveProfileFixture(repository, 'schieber', { name: 'Sunday' });

  const { json } = await exportBackup(repository, [profile.id], OPTIONS);

  expect(JSON.parse(json).profiles).toMatchObject([{ name: 'Friday' }]);
});

it('rejects when a read fails for another reason than unreadable JSON', async () => {
  const repository = createInMemoryRepository();
  await saveProfileFixture(repository, 'schieber');
  jest.spyOn(repository, 'listGames').mockRejectedValue(new Error('read failed'));

  await expect(exportAllProfiles(repository)).rejects.toThrow('read failed');
});

it('rejects with tooLarge when the UTF-8 size exceeds MAX_BACKUP_BYTES', async () => {
  const repository = createInMemoryRepository();
  const state = await saveProfileFixture(repository, 'schieber');
  // 34 million characters of 3 bytes each: below the limit in characters, above it in bytes.
  const profile = { ...state.profile, name: '€'.repeat(34_000_000) };
  jest.spyOn(repository, 'loadBoard').mockResolvedValue({ ...state, profile });

  await expect(exportAllProfiles(repository)).rejects.toMatchObject({ problem: 'tooLarge' });
});

it('rejects with tooLarge for more than 1,000 profiles', async () => {
  const profileIds = Array.from({ length: 1001 }, (_, index) => `id-${index}`);

  await expect(exportBackup(createInMemoryRepository(), profileIds, OPTIONS)).rejects.toMatchObject(
    { problem: 'tooLarge' },
  );
});

describe('a profile with 200 games', () => {
  const repository = createInMemoryRepository();
  let json: string;
  beforeAll(async () => {
    const commands = Array.from({ length: 200 }, () => [
      startNewGame,
      addQuickPoints(0, 20),
    ]).flat();
    await saveProfileFixture(repository, 'schieber', { commands });
    ({ json } = await exportAllProfiles(repository));
  });

  const TASKS = [
    ['exportBackup', (onProgress) => exportAllProfiles(repository, onProgress)],
    ['readBackup', (onProgress) => readBackupText(json, onProgress)],
    [
      'importBackup',
      (onProgress) => importBackupText(createInMemoryRepository(), json, onProgress),
    ],
  ] as const;

  it('is exported with each game once, oldest first', () => {
    const gameNumbers = JSON.parse(json).profiles[0].games.map(({ number }) => number);

    expect(gameNumbers).toEqual(Array.from({ length: 200 }, (_, index) => index + 1));
  });

  it.each(TASKS)('makes %s report its progress per slice', async (_, runTask) => {
    const onProgress = jest.fn();

    await runTask(onProgress);

    expect(onProgress.mock.calls.flat()).toEqual([0, 0.25, 0.5, 0.75, 1]);
  });

  it.each(TASKS)('makes %s yield to the event loop between slices', async (_, runTask) => {
    const events = [];

    await runTask((fraction) => {
      events.push(fraction);
      setTimeout(() => events.push('timer'), 0);
    });

    expect(events.slice(0, 5)).toEqual([0, 'timer', 0.25, 'timer', 0.5]);
  });
});
