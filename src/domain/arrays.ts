/** Returns `items[index]`, and throws where an out-of-bounds index is a programming error. */
export function getItemAt<Item>(items: readonly Item[], index: number): Item {
  const item = items[index];
  if (item === undefined) {
    throw new RangeError(`index must be in 0..${items.length - 1}, received ${index}`);
  }
  return item;
}

export function calculateSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns the integers from `first` to `last`, both included. */
export function listIntegers(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

export function moveItem<Item>(items: readonly Item[], fromIndex: number, toIndex: number): Item[] {
  const reorderedItems = items.filter((_, index) => index !== fromIndex);
  reorderedItems.splice(toIndex, 0, getItemAt(items, fromIndex));
  return reorderedItems;
}
