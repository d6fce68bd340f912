import * as v from 'valibot';
import { moveItem } from '../../../src/domain/arrays';
import { coiffeurRules } from '../../../src/domain/rules/coiffeur';
import {
  coiffeurSettingsSchema,
  createGameType,
  createStandardTypes,
  PREDEFINED_TYPE_IDS,
  renumberTypes,
} from '../../../src/domain/rules/coiffeurSettings';
import { setFactor } from '../helpers';

const createTypes = (count) => PREDEFINED_TYPE_IDS.slice(0, count).map(createGameType);
const createCustomType = (name, order) => ({ ...createGameType('custom', order), name });
const listFactors = (types) => types.map(({ factor }) => factor);

function isValid(fields) {
  const settings = { teamCount: 2, rounds: 8, types: createTypes(8), ...fields };
  return v.safeParse(coiffeurSettingsSchema, settings).success;
}

describe('game types', () => {
  it('has 16 distinct predefined types', () => {
    expect(new Set(PREDEFINED_TYPE_IDS).size).toBe(16);
  });

  it('starts with 2 teams, 8 rounds and no type', () => {
    expect(coiffeurRules.createDefaultSettings('exact')).toEqual({
      teamCount: 2,
      rounds: 8,
      types: [],
    });
  });

  it('creates the standard types at factors 1 to 8', () => {
    const factorsById = Object.fromEntries(
      createStandardTypes().map(({ id, factor }) => [id, factor]),
    );

    expect(factorsById).toEqual({
      acorns: 1,
      roses: 2,
      shields: 3,
      bells: 4,
      obenabe: 5,
      undenufe: 6,
      joker1: 7,
      joker2: 8,
    });
  });
});

describe('coiffeurSettingsSchema', () => {
  it.each([
    [7, false],
    [8, true],
    [9, false],
  ])('validates %i types for 8 rounds as %s', (typeCount, expected) => {
    expect(isValid({ types: createTypes(typeCount) })).toBe(expected);
  });

  it.each([
    [5, false],
    [6, true],
    [13, true],
    [14, false],
  ])('validates %i rounds as %s', (rounds, expected) => {
    expect(isValid({ rounds, types: createTypes(rounds) })).toBe(expected);
  });

  it.each([
    [1, false],
    [3, true],
    [4, false],
  ])('validates %i teams as %s', (teamCount, expected) => {
    expect(isValid({ teamCount })).toBe(expected);
  });

  it.each([
    [0, false],
    [1, true],
    [20, true],
    [21, false],
  ])('validates the factor %i as %s', (factor, expected) => {
    expect(isValid({ types: setFactor(createTypes(8), 3, factor) })).toBe(expected);
  });

  it.each([
    ['Tutti', true],
    ['', false],
  ])('validates the custom type name %j as %s', (name, expected) => {
    expect(isValid({ types: [...createTypes(7), createCustomType(name, 7)] })).toBe(expected);
  });

  it('rejects a second custom type', () => {
    const types = [...createTypes(6), createCustomType('Tutti', 6), createCustomType('Trio', 7)];

    expect(isValid({ types })).toBe(false);
  });
});

describe('renumberTypes', () => {
  it('sets an unedited factor from the row position', () => {
    const types = renumberTypes(moveItem(createTypes(3), 2, 0), false);

    expect(types).toMatchObject([
      { id: 'shields', order: 0, factor: 1 },
      { id: 'acorns', order: 1, factor: 2 },
      { id: 'roses', order: 2, factor: 3 },
    ]);
  });

  it('keeps an edited factor', () => {
    const types = renumberTypes(moveItem(setFactor(createTypes(3), 2, 15), 2, 0), false);

    expect(listFactors(types)).toEqual([15, 2, 3]);
  });

  it('keeps every factor once the game has an entry', () => {
    const types = renumberTypes(moveItem(createTypes(3), 2, 0), true);

    expect(listFactors(types)).toEqual([3, 1, 2]);
  });
});
