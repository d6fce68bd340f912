/** Returns evenly spaced round integers that cover `min`..`max` in about `maxStepCount` steps. */
export function calculateTicks(min: number, max: number, maxStepCount: number): number[] {
  const smallestStep = Math.max(1, (max - min) / maxStepCount);
  const magnitude = 10 ** Math.floor(Math.log10(smallestStep));
  const step = ([1, 2, 5].find((factor) => factor * magnitude >= smallestStep) ?? 10) * magnitude;
  const firstStep = Math.floor(min / step);
  const stepCount = Math.max(1, Math.ceil(max / step) - firstStep);
  return Array.from({ length: stepCount + 1 }, (_, index) => (firstStep + index) * step);
}
