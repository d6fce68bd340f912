import type { BoardSettings, BoardType } from '../../src/domain/entities';
import { createGameType, PREDEFINED_TYPE_IDS } from '../../src/domain/rules/coiffeurSettings';
import type { SampleProfile } from './sampleProfile';

export const BENCHMARK_PROFILE_NAME = 'Benchmark';
export const BENCHMARK_SIZES = ['empty', 'usual', 'large', 'longGame'] as const;
export type BenchmarkSize = (typeof BENCHMARK_SIZES)[number];

const COUNTS_BY_SIZE: Record<BenchmarkSize, { pastGameCount: number; dealCount: number }> = {
  empty: { pastGameCount: 0, dealCount: 0 },
  usual: { pastGameCount: 500, dealCount: 3 },
  large: { pastGameCount: 5000, dealCount: 3 },
  longGame: { pastGameCount: 0, dealCount: 500 },
};

/** With these settings a game has about 40 entries on every board. */
const SETTINGS_BY_BOARD: Record<BoardType, BoardSettings> = {
  schieber: { target: 3000 },
  coiffeur: {
    teamCount: 3,
    rounds: 13,
    types: PREDEFINED_TYPE_IDS.slice(0, 13).map(createGameType),
  },
  molotow: { rounds: 9 },
  differenzler: { rounds: 5 },
  points: { rounds: 10 },
};

/** The default settings of these boards let a game run without an end. */
const OPEN_ENDED_BOARD_TYPES: BoardType[] = ['molotow', 'differenzler', 'points'];

export function listBenchmarkSizes(boardType: BoardType): BenchmarkSize[] {
  return BENCHMARK_SIZES.filter(
    (size) => size !== 'longGame' || OPEN_ENDED_BOARD_TYPES.includes(boardType),
  );
}

/** Returns the value of the preview's `sample` query parameter. */
export function getBenchmarkSampleName(boardType: BoardType, size: BenchmarkSize): string {
  return `benchmark-${boardType}-${size}`;
}

export function createBenchmarkProfile(boardType: BoardType, size: BenchmarkSize): SampleProfile {
  const { pastGameCount, dealCount } = COUNTS_BY_SIZE[size];
  return {
    boardType,
    name: BENCHMARK_PROFILE_NAME,
    settings: size === 'longGame' ? {} : SETTINGS_BY_BOARD[boardType],
    pastGameCount,
    ageHours: 48,
    playCurrentGame: (simulator) => simulator.playDeals(dealCount),
  };
}
