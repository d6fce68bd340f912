import * as v from 'valibot';
import type { Command } from './command';
import type { BoardPreferences } from './entities';
import { createIntegerSchema } from './integers';

export const MULTIPLIER_RANGE = { min: 1, max: 7 };

export const DEFAULT_PREFERENCES: BoardPreferences = {
  multiplier: 1,
  isBoardRotated: false,
  rotatedDialogColumns: [],
};

export const preferencesSchema: v.GenericSchema<BoardPreferences> = v.object({
  multiplier: createIntegerSchema(MULTIPLIER_RANGE),
  isBoardRotated: v.boolean(),
  rotatedDialogColumns: v.array(createIntegerSchema({ min: 0, max: 7 })),
});

export function updatePreferences(fields: Partial<BoardPreferences>): Command {
  return (state) => {
    const preferences = v.parse(preferencesSchema, { ...state.profile.preferences, ...fields });
    return { ...state, profile: { ...state.profile, preferences } };
  };
}

export const toggleBoardRotation: Command = (state, context) =>
  updatePreferences({ isBoardRotated: !state.profile.preferences.isBoardRotated })(state, context);

export function setDialogRotation(columnIndex: number, isRotated: boolean): Command {
  return (state, context) => {
    const otherColumns = state.profile.preferences.rotatedDialogColumns.filter(
      (index) => index !== columnIndex,
    );
    const rotatedDialogColumns = isRotated ? [...otherColumns, columnIndex] : otherColumns;
    return updatePreferences({ rotatedDialogColumns })(state, context);
  };
}
