import * as v from 'valibot';

/** Both bounds are included. */
export interface IntegerRange {
  min: number;
  max: number;
}

export function createIntegerSchema({ min, max }: IntegerRange): v.GenericSchema<number> {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

export function assertInRange(name: string, value: number, { min, max }: IntegerRange): void {
  if (!Number.isInteger(value) || value < min || value > max) {
    throw new RangeError(`${name} must be an integer in ${min}..${max}, received ${value}`);
  }
}

/**
 * Parses a typed integer, ignoring whitespace and the Swiss thousands separator ("2'500").
 * Returns NaN for any other text.
 */
export function parseInteger(text: string): number {
  const digits = text.replace(/[\s'’]/g, '');
  return /^[+-]?\d+$/.test(digits) ? Number(digits) : NaN;
}
