import * as v from 'valibot';
import type { Command } from '../command';
import type { GameRecord } from '../entities';
import { appendEntries } from '../entryCommands';
import { assertInRange, createIntegerSchema } from '../integers';
import { MULTIPLIER_RANGE, updatePreferences } from '../preferences';
import { calculateTotals } from '../totals';
import { deckPointsSchema, type BoardRules } from './boardRules';

export const TARGET_RANGE = { min: 500, max: 10000 };
export const MATCH_BONUSES = [0, 100, 200] as const;
export const QUICK_STEPS = [1, 20, 50, 100] as const;
export type QuickStep = (typeof QUICK_STEPS)[number];

const settingsSchema = v.object({
  target: createIntegerSchema(TARGET_RANGE),
  pointsPerRound: deckPointsSchema,
  matchBonus: v.picklist(MATCH_BONUSES),
});
export type SchieberSettings = v.InferOutput<typeof settingsSchema>;

export interface SchieberRoundInput {
  scoringColumnIndex: number;
  cardPoints: number | 'match';
  /** Overwrites the remainder. It is ignored for a match. */
  opponentPoints?: number | null;
  multiplier: number;
}

export function calculateRawPoints(
  { cardPoints, opponentPoints }: Pick<SchieberRoundInput, 'cardPoints' | 'opponentPoints'>,
  { pointsPerRound, matchBonus }: SchieberSettings,
): { scoring: number; opponent: number } {
  if (cardPoints === 'match') return { scoring: pointsPerRound + matchBonus, opponent: 0 };
  return {
    scoring: cardPoints,
    opponent: opponentPoints ?? Math.max(0, pointsPerRound - cardPoints),
  };
}

export function addSchieberRound(input: SchieberRoundInput): Command<SchieberSettings> {
  return (state, context) => {
    const { scoringColumnIndex, cardPoints, multiplier } = input;
    const pointsRange = { min: 0, max: state.game.settings.pointsPerRound };
    const { scoring, opponent } = calculateRawPoints(input, state.game.settings);
    const isMatch = cardPoints === 'match';
    if (!isMatch) assertInRange('cardPoints', scoring, pointsRange);
    assertInRange('opponentPoints', opponent, pointsRange);
    assertInRange('multiplier', multiplier, MULTIPLIER_RANGE);

    const drafts = [
      { columnIndex: scoringColumnIndex, rawPoints: scoring, multiplier, isMatch },
      { columnIndex: 1 - scoringColumnIndex, rawPoints: opponent, multiplier },
    ];
    const nextState = appendEntries(state, 'round', drafts, context);
    return updatePreferences({ multiplier: 1 })(nextState, context);
  };
}

/** Melds count times the board's multiplier; the single point does not. */
export function getStepMultiplier(step: QuickStep, boardMultiplier: number): number {
  return step === 1 ? 1 : boardMultiplier;
}

export function addQuickPoints(columnIndex: number, step: QuickStep): Command {
  return (state, context) => {
    const multiplier = getStepMultiplier(step, state.profile.preferences.multiplier);
    const draft = { columnIndex, rawPoints: step, multiplier };
    return appendEntries(state, step === 1 ? 'single' : 'meld', [draft], context);
  };
}

export interface SlateMarks {
  hundreds: number;
  fifties: number;
  twenties: number;
  remainder: number;
}

export function calculateSlateMarks(total: number): SlateMarks {
  return {
    hundreds: Math.floor(total / 100),
    fifties: Math.floor((total % 100) / 50),
    twenties: Math.floor((total % 50) / 20),
    remainder: (total % 50) % 20,
  };
}

function findFinisherIndexes(record: GameRecord<SchieberSettings>): number[] {
  return calculateTotals(record).flatMap((total, columnIndex) =>
    total >= record.game.settings.target ? [columnIndex] : [],
  );
}

export const schieberRules: BoardRules<SchieberSettings> = {
  settingsSchema,
  createDefaultSettings: () => ({ target: 2500, pointsPerRound: 157, matchBonus: 100 }),
  getLineup: () => ({ teamCount: 2, playerCounts: [2, 4, 6] }),
  isLowestBest: () => false,
  // No setting changes a written value: a new matchBonus applies to later matches only.
  rescoreEntries: ({ entries }) => entries,
  hasReachedEnd: (record) => findFinisherIndexes(record).length > 0,
  canFinishManually: () => false,
  requiresNewGame: ({ game }, { pointsPerRound }) =>
    pointsPerRound !== game.settings.pointsPerRound,
  getTarget: ({ target }) => target,
  findFinisherIndexes,
};
