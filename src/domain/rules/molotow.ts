import * as v from 'valibot';
import type { Command } from '../command';
import { appendEntries, updateEntry } from '../entryCommands';
import { deckPointsSchema, ROUNDING_MODES, type BoardRules } from './boardRules';
import { applyRounding, pointsLimitSchema, roundLimitSchema, tableRules } from './table';

export const MELD_VALUES = [20, 50, 100, 150, 200];

const settingsSchema = v.object({
  rounding: v.picklist(ROUNDING_MODES),
  pointsPerRound: deckPointsSchema,
  rounds: roundLimitSchema,
  target: pointsLimitSchema,
});
export type MolotowSettings = v.InferOutput<typeof settingsSchema>;

function assertMeldPoints(meldPoints: number): void {
  if (!MELD_VALUES.includes(Math.abs(meldPoints))) {
    throw new RangeError(
      `|meldPoints| must be one of ${MELD_VALUES.join(', ')}, received ${meldPoints}`,
    );
  }
}

/** `meldPoints` is positive for a table meld and negative for a hand meld. */
export function addMeld(columnIndex: number, meldPoints: number): Command {
  return (state, context) => {
    assertMeldPoints(meldPoints);
    return appendEntries(state, 'meld', [{ columnIndex, rawPoints: meldPoints }], context);
  };
}

export function editMeld(entryId: string, meldPoints: number): Command {
  return (state) => {
    assertMeldPoints(meldPoints);
    return updateEntry(state, entryId, { rawPoints: meldPoints });
  };
}

export const molotowRules: BoardRules<MolotowSettings> = {
  ...tableRules,
  settingsSchema,
  createDefaultSettings: (rounding) => ({
    rounding,
    pointsPerRound: 157,
    rounds: null,
    target: null,
  }),
  isLowestBest: () => true,
  rescoreEntries: applyRounding,
};
