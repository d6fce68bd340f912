import * as v from 'valibot';
import { createIntegerSchema } from '../integers';
import { participantNameSchema } from '../names';

export const PREDEFINED_TYPE_IDS = [
  'acorns',
  'roses',
  'shields',
  'bells',
  'spades',
  'clubs',
  'diamonds',
  'hearts',
  'obenabe',
  'undenufe',
  'slalom',
  'guschti',
  'mary',
  'misere',
  'joker1',
  'joker2',
] as const;
export type GameTypeId = (typeof PREDEFINED_TYPE_IDS)[number] | 'custom';

const STANDARD_TYPE_IDS: GameTypeId[] = [
  'acorns',
  'roses',
  'shields',
  'bells',
  'obenabe',
  'undenufe',
  'joker1',
  'joker2',
];

export const TEAM_COUNTS = [2, 3] as const;
export const ROW_COUNT_RANGE = { min: 6, max: 13 };
export const FACTOR_RANGE = { min: 1, max: 20 };

const commonTypeFields = {
  factor: createIntegerSchema(FACTOR_RANGE),
  /** False while the factor follows the row's position. */
  isFactorEdited: v.boolean(),
  order: createIntegerSchema({ min: 0, max: PREDEFINED_TYPE_IDS.length }),
};

const gameTypeSchema = v.variant('custom', [
  // A predefined type is named by the translation of its id.
  v.object({
    custom: v.literal(false),
    id: v.picklist(PREDEFINED_TYPE_IDS),
    name: v.literal(''),
    ...commonTypeFields,
  }),
  v.object({
    custom: v.literal(true),
    id: v.literal('custom'),
    name: participantNameSchema,
    ...commonTypeFields,
  }),
]);
export type GameType = v.InferOutput<typeof gameTypeSchema>;

export const coiffeurSettingsSchema = v.pipe(
  v.object({
    teamCount: v.picklist(TEAM_COUNTS),
    rounds: createIntegerSchema(ROW_COUNT_RANGE),
    types: v.pipe(
      v.array(gameTypeSchema),
      v.check(
        (types) => new Set(types.map(({ id }) => id)).size === types.length,
        'types must have distinct ids',
      ),
      v.everyItem((type, index) => type.order === index, 'types must be sorted by order, from 0'),
    ),
  }),
  v.check(({ rounds, types }) => types.length === rounds, 'types.length must equal rounds'),
);
export type CoiffeurSettings = v.InferOutput<typeof coiffeurSettingsSchema>;

export function createGameType(id: GameTypeId, order: number): GameType {
  const commonFields = { factor: order + 1, isFactorEdited: false, order };
  return id === 'custom'
    ? { id, custom: true, name: '', ...commonFields }
    : { id, custom: false, name: '', ...commonFields };
}

export function createStandardTypes(): GameType[] {
  return STANDARD_TYPE_IDS.map(createGameType);
}

/**
 * Sets each `order` to the array index. An unedited factor follows the index unless `hasEntries`,
 * so that reordering never rescores a cell.
 */
export function renumberTypes(types: GameType[], hasEntries: boolean): GameType[] {
  return types.map((type, order) => ({
    ...type,
    order,
    factor: type.isFactorEdited || hasEntries ? type.factor : order + 1,
  }));
}
