import { BACKUP_V1_JSON, readBackupText } from '../../support/backups';

const SCHIEBER = 'profiles[0]';
const COIFFEUR = 'profiles[1]';
const MOLOTOW = 'profiles[2]';
const DIFFERENZLER = 'profiles[3]';
const POINTS = 'profiles[4]';

/** Reads the fixture with the value at the JSON path `path` replaced by `update(value)`. */
function readModifiedBackup(path: string, update) {
  const backup = JSON.parse(BACKUP_V1_JSON);
  const keys = path.match(/\w+/g);
  const lastKey = keys.pop();
  const parent = keys.reduce((node, key) => node[key], backup);
  parent[lastKey] = update(parent[lastKey]);
  return readBackupText(JSON.stringify(backup));
}

it.each([
  ['exportedAt', '2025-01-11'],
  [`${SCHIEBER}.boardType`, 'poker'],
  [`${SCHIEBER}.name`, ' '],
  [`${SCHIEBER}.updatedAt`, 9e15],
  [`${SCHIEBER}.settings.target`, 499],
  [`${SCHIEBER}.preferences.multiplier`, 8],
  [`${SCHIEBER}.participants[0].name`, 'x'.repeat(21)],
  [`${SCHIEBER}.participants[0].strokes`, -1],
  [`${SCHIEBER}.participants[0].strokes`, null],
  [`${SCHIEBER}.participants[1].seat`, 2],
  [`${SCHIEBER}.participants[3].seat`, 0],
  [`${SCHIEBER}.games`, []],
  [`${SCHIEBER}.games[0].settings.pointsPerRound`, 100],
  [`${SCHIEBER}.games[0].columns[0].memberNames`, []],
  [`${SCHIEBER}.games[0].status`, 'abandoned'],
  [`${SCHIEBER}.games[0].endedAt`, null],
  [`${SCHIEBER}.games[0].entries[0].undon`, true],
  [`${SCHIEBER}.games[0].entries[0].kind`, 'cell'],
  [`${SCHIEBER}.games[0].entries[0].rawPoints`, 158],
  [`${SCHIEBER}.games[0].entries[0].rawPoints`, 1.5],
  [`${SCHIEBER}.games[0].entries[0].multiplier`, 8],
  [`${SCHIEBER}.games[0].entries[0].value`, 301],
  [`${SCHIEBER}.games[0].entries[0].isHidden`, true],
  [`${SCHIEBER}.games[0].entries[0].gameTypeId`, 'roses'],
  [`${SCHIEBER}.games[0].entries[2].rawPoints`, 258],
  [`${SCHIEBER}.games[1].number`, 1],
  [`${SCHIEBER}.games[1].status`, 'active'],
  [`${SCHIEBER}.games[1].entries`, []],
  [`${SCHIEBER}.games[1].entries[0].rawPoints`, 30],
  [`${SCHIEBER}.games[1].entries[0].isMatch`, true],
  [`${SCHIEBER}.games[2].status`, 'abandoned'],
  [`${SCHIEBER}.games[2].winner`, 0],
  [`${SCHIEBER}.games[2].isManuallyFinished`, true],
  [`${SCHIEBER}.games[2].entries[4].roundNo`, 1],
  [`${SCHIEBER}.games[2].entries[5].multiplier`, 2],
  [`${COIFFEUR}.games[0].winner`, 1],
  [`${COIFFEUR}.games[1].entries[0].rawPoints`, 157],
  [`${COIFFEUR}.games[1].entries[1].rawPoints`, 158],
  [`${COIFFEUR}.games[1].entries[1].multiplier`, 5],
  [`${COIFFEUR}.games[1].entries[2].gameTypeId`, 'acorns'],
  [`${COIFFEUR}.games[1].entries[2].gameTypeId`, undefined],
  [`${MOLOTOW}.games[0].entries[3].value`, 37],
  [`${MOLOTOW}.games[0].entries[4].rawPoints`, -60],
  [`${MOLOTOW}.games[1].entries[0].rawPoints`, -1],
  [`${MOLOTOW}.games[1].entries[0].isMatch`, true],
  [`${DIFFERENZLER}.games[0].entries[0].value`, 60],
  [`${DIFFERENZLER}.games[0].entries[1].participant`, 1],
  [`${DIFFERENZLER}.games[0].entries[3].value`, 14],
  [`${POINTS}.games[0].columns`, []],
  [`${POINTS}.games[0].winner`, 0],
  [`${POINTS}.games[1].entries[0].kind`, 'meld'],
  [`${POINTS}.games[1].entries[0].rawPoints`, -10_000],
])('reports invalidValue at %s for the value %j', async (location, value) => {
  await expect(readModifiedBackup(location, () => value)).rejects.toMatchObject({
    problem: 'invalidValue',
    location,
  });
});

it.each([
  [`${SCHIEBER}.dealer.seatOrder`, [0, 1, 2, 2]],
  [`${SCHIEBER}.dealer.firstDealerSeat`, 4],
  [`${SCHIEBER}.games[0].winner`, 2],
  [`${SCHIEBER}.games[0].columns[0].participant`, 6],
  [`${SCHIEBER}.games[0].columns[1].participant`, 0],
  [`${SCHIEBER}.games[0].columns[1].participant`, 2],
  [`${SCHIEBER}.games[2].entries[0].participant`, 6],
  [`${SCHIEBER}.games[2].entries[4].participant`, 2],
  [`${COIFFEUR}.games[1].entries[0].gameTypeId`, 'slalom'],
  [`${MOLOTOW}.dealer.currentDealerSeat`, 3],
  [`${MOLOTOW}.games[1].entries[3].participant`, 3],
  [`${DIFFERENZLER}.games[0].entries[1].roundNo`, 2],
])('reports brokenReference at %s for the value %j', async (location, value) => {
  await expect(readModifiedBackup(location, () => value)).rejects.toMatchObject({
    problem: 'brokenReference',
    location,
  });
});

it.each([
  {
    title: 'a lineup that the board does not allow',
    path: `${SCHIEBER}.participants[5].isRemoved`,
    update: () => true,
    location: `${SCHIEBER}.participants`,
  },
  {
    title: 'a current game with other settings than its profile',
    path: `${SCHIEBER}.settings.target`,
    update: () => 600,
    location: `${SCHIEBER}.games[2].settings`,
  },
  {
    title: 'a current game with another column order than its profile',
    path: `${MOLOTOW}.dealer.seatOrder`,
    update: () => [2, 1, 0],
    location: `${MOLOTOW}.games[1].columns`,
  },
  {
    title: 'a partly undone round',
    path: `${POINTS}.games[1].entries[1].undone`,
    update: () => true,
    location: `${POINTS}.games[1].entries[0].group`,
  },
  {
    title: 'a round with two entries in one column',
    path: `${POINTS}.games[1].entries[1].participant`,
    update: () => 0,
    location: `${POINTS}.games[1].entries[0].group`,
  },
  {
    title: 'a group whose entries are not adjacent',
    path: `${COIFFEUR}.games[1].entries[2].group`,
    update: () => 0,
    location: `${COIFFEUR}.games[1].entries[2].group`,
  },
  {
    title: 'opponent points in a match',
    path: `${SCHIEBER}.games[0].entries[3]`,
    update: (entry) => ({ ...entry, rawPoints: 5, value: 5 }),
    location: `${SCHIEBER}.games[0].entries[3].rawPoints`,
  },
  {
    title: 'an entry after the largest Schieber target',
    path: `${SCHIEBER}.games[1].entries`,
    update: ([meld]) => Array.from({ length: 201 }, (_, group) => ({ ...meld, group })),
    location: `${SCHIEBER}.games[1].entries[200].value`,
  },
  {
    title: 'a result without an announcement',
    path: `${DIFFERENZLER}.games[0].entries`,
    update: (entries) => entries.slice(1),
    location: `${DIFFERENZLER}.games[0].entries[2].roundNo`,
  },
])('refuses $title', async ({ path, update, location }) => {
  await expect(readModifiedBackup(path, update)).rejects.toMatchObject({ location });
});
