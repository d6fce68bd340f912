import * as v from 'valibot';
import {
  abbreviateName,
  findFreeProfileName,
  isNameTaken,
  participantNameSchema,
  profileNameSchema,
} from '../../src/domain/names';

describe('profileNameSchema', () => {
  it('trims the name', () => {
    expect(v.parse(profileNameSchema, '  Friday ')).toBe('Friday');
  });

  it.each([
    ['an empty name', '', false],
    ['only spaces', '   ', false],
    ['1 character', 'a', true],
    ['30 characters', 'a'.repeat(30), true],
    ['31 characters', 'a'.repeat(31), false],
    ['30 emoji', '🃏'.repeat(30), true],
    ['30 decomposed umlauts', 'u\u0308'.repeat(30), true],
  ])('validates %s', (_, name, isValid) => {
    expect(v.safeParse(profileNameSchema, name).success).toBe(isValid);
  });
});

describe('participantNameSchema', () => {
  it.each([
    [0, false],
    [20, true],
    [21, false],
  ])('validates a length of %i as %s', (length, isValid) => {
    expect(v.safeParse(participantNameSchema, 'a'.repeat(length)).success).toBe(isValid);
  });
});

describe('isNameTaken', () => {
  it('ignores case and surrounding spaces', () => {
    expect(isNameTaken(' zürich ', ['Zürich'])).toBe(true);
  });

  it('ignores the Unicode normalization form', () => {
    expect(isNameTaken('Zu\u0308rich', ['Zürich'])).toBe(true);
  });

  it('distinguishes diacritics', () => {
    expect(isNameTaken('Zurich', ['Zürich'])).toBe(false);
  });
});

describe('findFreeProfileName', () => {
  it('keeps a free name', () => {
    expect(findFreeProfileName('Friday', ['Sunday'])).toBe('Friday');
  });

  it('appends the first free number', () => {
    expect(findFreeProfileName('Friday', ['friday', 'FRIDAY (2)'])).toBe('Friday (3)');
  });

  it('replaces an existing number suffix', () => {
    expect(findFreeProfileName('Friday (2)', ['Friday (2)'])).toBe('Friday (3)');
  });

  it('truncates the name by characters to fit the suffix', () => {
    const name = '🃏'.repeat(30);

    expect(findFreeProfileName(name, [name])).toBe(`${'🃏'.repeat(26)} (2)`);
  });
});

describe('abbreviateName', () => {
  it.each([
    ['Vreni', 'Vre'],
    ['Al', 'Al'],
    ['Hans-Ueli Meier', 'HUM'],
    ['Player 1', 'P1'],
    ['🃏🃏🃏🃏', '🃏🃏🃏'],
    ['-', '-'],
  ])('abbreviates %s to %s', (name, expected) => {
    expect(abbreviateName(name)).toBe(expected);
  });
});
