import { findLead } from '../../../src/domain/rules/coiffeur';

it.each([
  [[100, 340], { columnIndex: 1, margin: 240 }],
  [[10, 200, 500], { columnIndex: 2, margin: 300 }],
  [[500, 200, 200], { columnIndex: 0, margin: 300 }],
  [[500, 200, 500], null],
  [[0, 0], null],
])('findLead returns for the totals %j the lead %j', (totals, expectedLead) => {
  expect(findLead(totals.map((total) => ({ total })))).toEqual(expectedLead);
});
