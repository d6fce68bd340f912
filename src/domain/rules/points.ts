import * as v from 'valibot';
import { createIntegerSchema } from '../integers';
import { ROUNDING_MODES, type BoardRules } from './boardRules';
import {
  applyRounding,
  MAX_ROUND_POINTS,
  pointsLimitSchema,
  roundLimitSchema,
  tableRules,
} from './table';

export const POINTS_PER_ROUND_RANGE = { min: 1, max: MAX_ROUND_POINTS };

const settingsSchema = v.object({
  pointsPerRound: v.nullable(createIntegerSchema(POINTS_PER_ROUND_RANGE)),
  target: pointsLimitSchema,
  rounds: roundLimitSchema,
  rounding: v.picklist(ROUNDING_MODES),
  isLowestBest: v.boolean(),
});
export type PointsSettings = v.InferOutput<typeof settingsSchema>;

export const pointsRules: BoardRules<PointsSettings> = {
  ...tableRules,
  settingsSchema,
  createDefaultSettings: (rounding) => ({
    pointsPerRound: null,
    target: null,
    rounds: null,
    rounding,
    isLowestBest: false,
  }),
  isLowestBest: (settings) => settings.isLowestBest,
  rescoreEntries: applyRounding,
};
