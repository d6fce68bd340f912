import { openDatabaseAsync } from 'expo-sqlite';
import type { Repository } from '../src/data/repository';
import { openSqliteRepository } from '../src/data/sqlite/sqliteRepository';
import { BOARD_TYPES } from '../src/domain/entities';
import {
  createBenchmarkProfile,
  getBenchmarkSampleName,
  listBenchmarkSizes,
} from './sampleData/benchmarkProfiles';
import { EDGE_PROFILES } from './sampleData/edgeProfiles';
import { REALISTIC_PROFILES } from './sampleData/realisticProfiles';
import { saveSampleProfile, type SampleProfile } from './sampleData/sampleProfile';

interface SampleSet {
  databaseName: string;
  profiles: SampleProfile[];
}

const BENCHMARK_SETS = BOARD_TYPES.flatMap((boardType) =>
  listBenchmarkSizes(boardType).map((size): [string, SampleSet] => {
    const name = getBenchmarkSampleName(boardType, size);
    return [
      name,
      { databaseName: `${name}.db`, profiles: [createBenchmarkProfile(boardType, size)] },
    ];
  }),
);

/** Keyed by the value of the `sample` query parameter. */
const SAMPLE_SETS: Record<string, SampleSet> = {
  '': { databaseName: 'sample.db', profiles: REALISTIC_PROFILES },
  edge: { databaseName: 'sample-edge.db', profiles: EDGE_PROFILES },
  ...Object.fromEntries(BENCHMARK_SETS),
};

async function seedOnce(repository: Repository, sampleSet: SampleSet): Promise<void> {
  const storageKey = `isSeeded:${sampleSet.databaseName}`;
  if (localStorage.getItem(storageKey)) return;

  // A reload during an earlier seeding leaves some of the profiles behind.
  for (const { id } of await repository.listProfiles()) await repository.deleteProfile(id);
  const now = Date.now();
  for (const profile of sampleSet.profiles) await saveSampleProfile(repository, profile, now);
  localStorage.setItem(storageKey, 'true');
}

/** Opens the database of `sampleName`, or the one without sample data if it is null. */
export async function openPreviewRepository(sampleName: string | null): Promise<Repository> {
  if (sampleName === null) return openSqliteRepository(await openDatabaseAsync('preview.db'));

  const sampleSet = SAMPLE_SETS[sampleName];
  if (!sampleSet) {
    const names = JSON.stringify(Object.keys(SAMPLE_SETS));
    throw new RangeError(`sample must be one of ${names}, received "${sampleName}"`);
  }
  const repository = await openSqliteRepository(await openDatabaseAsync(sampleSet.databaseName));
  await seedOnce(repository, sampleSet);
  return repository;
}
