import { getItemAt, listIntegers, moveItem } from '../../src/domain/arrays';

it('throws for an index that is out of bounds', () => {
  expect(() => getItemAt(['a', 'b'], 2)).toThrow('index must be in 0..1, received 2');
});

it('lists integers including both bounds', () => {
  expect(listIntegers(2, 4)).toEqual([2, 3, 4]);
});

it.each([
  [0, 2, ['b', 'c', 'a']],
  [2, 0, ['c', 'a', 'b']],
])('moves an item from index %i to index %i', (fromIndex, toIndex, expected) => {
  expect(moveItem(['a', 'b', 'c'], fromIndex, toIndex)).toEqual(expected);
});
