import { planImport } from '../../../src/data/backup/importBackup';
import { SaveError } from '../../../src/data/errors';
import { BACKUP_V1_JSON, importBackupText, readBackupText } from '../../support/backups';
import { createProfileFixture, saveProfileFixture } from '../../support/fixtures';
import { createInMemoryRepository } from '../../support/inMemoryRepository';
import { dumpDatabase, openTestRepository } from '../../support/sqliteConnection';

describe('planImport', () => {
  it('lists each profile with its game count', async () => {
    const existingProfiles = [createProfileFixture('schieber').state.profile];

    expect(planImport(await readBackupText(BACKUP_V1_JSON), existingProfiles)).toEqual([
      { boardType: 'schieber', name: 'Friday', importName: 'Friday (2)', gameCount: 3 },
      { boardType: 'coiffeur', name: 'Sunday', importName: 'Sunday', gameCount: 2 },
      { boardType: 'molotow', name: 'Stammtisch', importName: 'Stammtisch', gameCount: 2 },
      { boardType: 'differenzler', name: 'Zürich', importName: 'Zürich', gameCount: 2 },
      { boardType: 'points', name: 'Family', importName: 'Family', gameCount: 2 },
    ]);
  });

  it('ignores a name that is taken on another board type', async () => {
    const existingProfiles = [createProfileFixture('points', { name: 'Friday' }).state.profile];

    const [item] = planImport(await readBackupText(BACKUP_V1_JSON), existingProfiles);

    expect(item.importName).toBe('Friday');
  });

  it.each([
    { existingName: 'friday', names: ['Friday'], expectedNames: ['Friday (2)'] },
    { existingName: 'Other', names: ['A', 'A', 'a'], expectedNames: ['A', 'A (2)', 'a (3)'] },
    { existingName: 'A', names: ['A', 'A (2)'], expectedNames: ['A (3)', 'A (2)'] },
  ])('imports $names beside $existingName as $expectedNames', async (testCase) => {
    const backup = await readBackupText(BACKUP_V1_JSON);
    const profiles = testCase.names.map((name) => ({ ...backup.profiles[0], name }));
    const { profile } = createProfileFixture('schieber', { name: testCase.existingName }).state;

    const items = planImport({ ...backup, profiles }, [profile]);

    expect(items.map(({ importName }) => importName)).toEqual(testCase.expectedNames);
  });
});

describe('importBackup', () => {
  it('adds a profile with a taken name beside the existing one', async () => {
    const { repository } = await openTestRepository();
    const state = await saveProfileFixture(repository, 'schieber', { name: 'Friday' });

    await importBackupText(repository, BACKUP_V1_JSON);

    expect((await repository.listProfiles()).map(({ name }) => name)).toContain('Friday (2)');
    expect(await repository.loadBoard(state.profile.id)).toEqual(state);
  });

  it('adds new rows when the same file is imported twice', async () => {
    const { repository, database } = await openTestRepository();
    await importBackupText(repository, BACKUP_V1_JSON);
    const { entries } = dumpDatabase(database);

    await importBackupText(repository, BACKUP_V1_JSON);

    expect(dumpDatabase(database).entries).toHaveLength(2 * entries.length);
    expect(dumpDatabase(database).entries.slice(0, entries.length)).toEqual(entries);
  });

  it('rejects with SaveError and adds no profile when the write fails', async () => {
    const repository = createInMemoryRepository();
    repository.failNextWrite();

    await expect(importBackupText(repository, BACKUP_V1_JSON)).rejects.toThrow(SaveError);
    expect(await repository.listProfiles()).toEqual([]);
  });
});
