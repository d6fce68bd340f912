import { UnreadableProfileError } from '../../src/data/errors';
import { addQuickPoints } from '../../src/domain/rules/schieber';
import { exportAllProfiles, readBackupText } from '../support/backups';
import { saveProfileFixture } from '../support/fixtures';
import { dumpDatabase, openTestRepository } from '../support/sqliteConnection';

describe.each([
  ['malformed settings', "UPDATE profiles SET settingsJson = '{' WHERE id = ?"],
  ['incomplete settings', `UPDATE profiles SET settingsJson = '{"target":1}' WHERE id = ?`],
  ['invalid preferences', "UPDATE profiles SET preferencesJson = 'null' WHERE id = ?"],
  ['invalid game settings', "UPDATE games SET settingsJson = '[]' WHERE profileId = ?"],
  ['invalid columns', "UPDATE games SET columnsJson = '[1]' WHERE profileId = ?"],
  ['an invalid seat order', "UPDATE dealerStates SET seatOrderJson = '' WHERE profileId = ?"],
])('a profile with %s', (_, corruptionSql) => {
  let repository, database, profileId, otherState;
  beforeEach(async () => {
    ({ repository, database } = await openTestRepository());
    const commands = [addQuickPoints(0, 20)];
    profileId = (await saveProfileFixture(repository, 'schieber', { commands })).profile.id;
    otherState = await saveProfileFixture(repository, 'schieber', { name: 'Sunday' });
    database.run(corruptionSql, [profileId]);
  });
  afterEach(() => database.close());

  it('rejects loadBoard and keeps its rows', async () => {
    const expectedDump = dumpDatabase(database);

    await expect(repository.loadBoard(profileId)).rejects.toThrow(UnreadableProfileError);
    expect(dumpDatabase(database)).toEqual(expectedDump);
  });

  it('is still listed', async () => {
    expect(await repository.listProfiles()).toMatchObject([{ name: 'Sunday' }, { name: 'Friday' }]);
  });

  it('does not affect another profile', async () => {
    expect(await repository.loadBoard(otherState.profile.id)).toEqual(otherState);
  });

  it('can be deleted with its entries', async () => {
    await repository.deleteProfile(profileId);

    expect(dumpDatabase(database)).toMatchObject({ profiles: [{ name: 'Sunday' }], entries: [] });
  });

  it('is reported by an export and left out of it', async () => {
    const { json, unreadableProfileIds } = await exportAllProfiles(repository);

    expect(unreadableProfileIds).toEqual([profileId]);
    expect((await readBackupText(json)).profiles).toMatchObject([{ name: 'Sunday' }]);
  });
});
