import { calculateSum } from '../arrays';
import type { EntryGroup } from '../entryGroups';
import { getCellRange } from './table';

export interface RoundConstraints {
  pointsPerRound: number | null;
  /** Whether a sum above `pointsPerRound` can be saved as a flagged round. */
  allowsExcess: boolean;
}

export interface RoundEvaluation {
  /** The typed points, completed by the remainder. Null marks a field that is still open. */
  points: (number | null)[];
  /** Index of the field that the remainder fills. */
  remainderIndex: number | null;
  sum: number;
  /** Only 'valid' and 'mismatch' can be saved. */
  status: 'valid' | 'mismatch' | 'incomplete' | 'sumExceeded' | 'maxExceeded';
}

function sumPoints(points: (number | null)[]): number {
  return calculateSum(points.map((value) => value ?? 0));
}

/** Evaluates the round form. `typedPoints` has one item per column, null for an empty field. */
export function evaluateRound(
  typedPoints: (number | null)[],
  { pointsPerRound, allowsExcess }: RoundConstraints,
): RoundEvaluation {
  const typedSum = sumPoints(typedPoints);
  const emptyCount = typedPoints.filter((points) => points === null).length;
  const unfilledRound = { points: typedPoints, remainderIndex: null, sum: typedSum };

  if (pointsPerRound !== null && typedSum > pointsPerRound && !allowsExcess) {
    return { ...unfilledRound, status: 'sumExceeded' };
  }
  const { max } = getCellRange({ pointsPerRound });
  if (typedPoints.some((points) => Math.abs(points ?? 0) > max)) {
    return { ...unfilledRound, status: 'maxExceeded' };
  }
  if (pointsPerRound === null) {
    if (emptyCount === typedPoints.length) return { ...unfilledRound, status: 'incomplete' };
    return { ...unfilledRound, points: typedPoints.map((points) => points ?? 0), status: 'valid' };
  }
  // Several empty fields are determined only when no points remain for them.
  if (emptyCount > 1 && typedSum !== pointsPerRound)
    return { ...unfilledRound, status: 'incomplete' };

  const remainder = Math.max(0, pointsPerRound - typedSum);
  const points = typedPoints.map((value) => value ?? remainder);
  const sum = sumPoints(points);
  return {
    points,
    remainderIndex: emptyCount === 1 ? typedPoints.indexOf(null) : null,
    sum,
    status: sum === pointsPerRound ? 'valid' : 'mismatch',
  };
}

/** Returns the raw sum of a round that does not add up to `pointsPerRound`, else null. */
export function findMismatchedSum(group: EntryGroup, pointsPerRound: number | null): number | null {
  if (group.kind !== 'round' || pointsPerRound === null) return null;
  const sum = calculateSum(group.entries.map(({ rawPoints }) => rawPoints));
  return sum === pointsPerRound ? null : sum;
}
