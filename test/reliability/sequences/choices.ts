/**
 * Turns generated `numbers` into choices among options that depend on the current state.
 * `pointValues` is a small pool per sequence, so that equal totals and exact hits occur.
 */
export function createChoices(numbers: number[], pointValues: number[]) {
  let readCount = 0;
  const pickIndex = (length: number): number => numbers[readCount++ % numbers.length] % length;
  const pickItem = <Item>(items: readonly Item[]): Item => items[pickIndex(items.length)];
  return {
    pickIndex,
    pickItem,
    pickBoolean: () => pickIndex(2) === 1,
    pickPoints: () => pickItem(pointValues),
  };
}
export type Choices = ReturnType<typeof createChoices>;
