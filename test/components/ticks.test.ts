import { calculateTicks } from '../../src/components/charts/ticks';

it.each([
  ['covers the range with round steps', 0, 2480, [0, 1000, 2000, 3000]],
  ['ends at a maximum that is a tick', 0, 200, [0, 50, 100, 150, 200]],
  ['extends below 0 for negative values', -30, 45, [-40, -20, 0, 20, 40, 60]],
  ['uses no fractional step', 0, 2, [0, 1, 2]],
  ['returns two ticks when min equals max', 0, 0, [0, 1]],
])('%s', (_, min, max, expectedTicks) => {
  expect(calculateTicks(min, max, 4)).toEqual(expectedTicks);
});
