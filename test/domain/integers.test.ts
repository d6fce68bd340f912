import { assertInRange, parseInteger } from '../../src/domain/integers';

describe('parseInteger', () => {
  it.each([
    ['0', 0],
    [' 600 ', 600],
    ['-500', -500],
    ["2'500", 2500],
    ['2’500', 2500],
    ['2 500', 2500],
  ])('parses %j as %i', (text, expected) => {
    expect(parseInteger(text)).toBe(expected);
  });

  it.each(['', ' ', '-', '12abc', '1.5', '1e3', '0x10'])('returns NaN for %j', (text) => {
    expect(parseInteger(text)).toBeNaN();
  });
});

describe('assertInRange', () => {
  it.each([1, 7])('accepts the bound %i', (value) => {
    expect(() => assertInRange('multiplier', value, { min: 1, max: 7 })).not.toThrow();
  });

  it.each([0, 8, 1.5, NaN])('names the parameter and the range when it rejects %d', (value) => {
    expect(() => assertInRange('multiplier', value, { min: 1, max: 7 })).toThrow(
      `multiplier must be an integer in 1..7, received ${value}`,
    );
  });
});
