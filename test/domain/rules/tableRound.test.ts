import { addMeld } from '../../../src/domain/rules/molotow';
import { addTableRound } from '../../../src/domain/rules/table';
import { evaluateRound, findMismatchedSum } from '../../../src/domain/rules/tableRound';
import { createBoardFixture } from '../../support/fixtures';
import { listHistory } from '../helpers';

describe('evaluateRound with 157 points per round', () => {
  const constraints = { pointsPerRound: 157, allowsExcess: false };

  it('fills the last field with the remainder', () => {
    expect(evaluateRound([40, 50, 30, null], constraints)).toEqual({
      points: [40, 50, 30, 37],
      remainderIndex: 3,
      sum: 157,
      status: 'valid',
    });
  });

  it('fills whichever single field is empty', () => {
    expect(evaluateRound([40, null, 30, 37], constraints)).toMatchObject({
      points: [40, 50, 30, 37],
      remainderIndex: 1,
    });
  });

  it('accepts a remainder of 0', () => {
    expect(evaluateRound([157, null], constraints)).toMatchObject({
      points: [157, 0],
      status: 'valid',
    });
  });

  it('blocks a negative remainder', () => {
    expect(evaluateRound([100, 58, null], constraints)).toEqual({
      points: [100, 58, null],
      remainderIndex: null,
      sum: 158,
      status: 'sumExceeded',
    });
  });

  it('is incomplete while two fields could share the remainder', () => {
    expect(evaluateRound([40, null, null], constraints).status).toBe('incomplete');
  });

  it('fills several empty fields with 0 when no points remain', () => {
    expect(evaluateRound([157, null, null], constraints)).toMatchObject({
      points: [157, 0, 0],
      status: 'valid',
    });
  });

  it('flags a complete round with a lower sum', () => {
    expect(evaluateRound([100, 50], constraints)).toMatchObject({ sum: 150, status: 'mismatch' });
  });
});

describe('evaluateRound with allowsExcess', () => {
  const constraints = { pointsPerRound: 157, allowsExcess: true };

  it('flags a higher sum', () => {
    expect(evaluateRound([100, 67], constraints)).toMatchObject({ sum: 167, status: 'mismatch' });
  });

  it('never fills in a negative remainder', () => {
    expect(evaluateRound([100, 67, null], constraints).points).toEqual([100, 67, 0]);
  });

  it('blocks a single field above the points per round', () => {
    expect(evaluateRound([158, 0], constraints).status).toBe('maxExceeded');
  });
});

describe('evaluateRound with other points per round', () => {
  it('takes the remainder from that number', () => {
    expect(evaluateRound([180, null], { pointsPerRound: 200, allowsExcess: false }).points).toEqual(
      [180, 20],
    );
  });
});

describe('evaluateRound without points per round', () => {
  const constraints = { pointsPerRound: null, allowsExcess: false };

  it('counts an empty field as 0 and accepts negative points', () => {
    expect(evaluateRound([-25, null, 300], constraints)).toEqual({
      points: [-25, 0, 300],
      remainderIndex: null,
      sum: 275,
      status: 'valid',
    });
  });

  it('refuses a round in which every field is empty', () => {
    expect(evaluateRound([null, null], constraints).status).toBe('incomplete');
  });

  it('accepts a round with one typed 0', () => {
    expect(evaluateRound([0, null], constraints).status).toBe('valid');
  });
});

describe('findMismatchedSum', () => {
  function createGroup(command) {
    return listHistory(
      createBoardFixture('molotow', { settings: { rounding: 'ten' }, commands: [command] }),
    )[0];
  }

  it('returns the raw sum of a round that differs from the points per round', () => {
    expect(findMismatchedSum(createGroup(addTableRound([40, 60, 30, 37])), 157)).toBe(167);
  });

  it('returns null when only the rounded values differ', () => {
    expect(findMismatchedSum(createGroup(addTableRound([40, 50, 30, 37])), 157)).toBeNull();
  });

  it('returns null without points per round', () => {
    expect(findMismatchedSum(createGroup(addTableRound([1, 2, 3, 4])), null)).toBeNull();
  });

  it('returns null for a meld', () => {
    expect(findMismatchedSum(createGroup(addMeld(0, 50)), 157)).toBeNull();
  });
});

it.each([10000, -10000])('returns maxExceeded for %d when pointsPerRound is null', (points) => {
  const round = evaluateRound([points, null], { pointsPerRound: null, allowsExcess: false });

  expect(round.status).toBe('maxExceeded');
});
