import * as v from 'valibot';
import {
  setDialogRotation,
  toggleBoardRotation,
  updatePreferences,
} from '../../src/domain/preferences';
import { createBoardFixture, runCommands } from '../support/fixtures';

it('toggles the board rotation without rotating a dialog', () => {
  const state = createBoardFixture('schieber', { commands: [toggleBoardRotation] });

  expect(state.profile.preferences).toMatchObject({
    isBoardRotated: true,
    rotatedDialogColumns: [],
  });
});

it('stores the dialog rotation per column', () => {
  const state = createBoardFixture('schieber', {
    commands: [setDialogRotation(0, true), setDialogRotation(1, true), setDialogRotation(0, false)],
  });

  expect(state.profile.preferences.rotatedDialogColumns).toEqual([1]);
});

it.each([0, 8])('rejects the multiplier %i', (multiplier) => {
  const state = createBoardFixture('schieber');

  expect(() => runCommands(state, [updatePreferences({ multiplier })])).toThrow(v.ValiError);
});
