import { getItemAt, listIntegers } from '../../src/domain/arrays';
import type { Command } from '../../src/domain/command';
import type { BoardState, BoardType } from '../../src/domain/entities';
import { updatePreferences } from '../../src/domain/preferences';
import { findCellEntry, setCell } from '../../src/domain/rules/coiffeur';
import type { CoiffeurSettings } from '../../src/domain/rules/coiffeurSettings';
import { setAnnouncement, type DifferenzlerSettings } from '../../src/domain/rules/differenzler';
import { addMeld, type MolotowSettings } from '../../src/domain/rules/molotow';
import type { PointsSettings } from '../../src/domain/rules/points';
import { addQuickPoints, addSchieberRound } from '../../src/domain/rules/schieber';
import { addTableRound } from '../../src/domain/rules/table';
import type { Random } from './random';

/** A command of any board. The caller must run it on the board that it was created for. */
export type BoardCommand = Command<never>;

// Repeated items are drawn more often.
const MULTIPLIERS = [1, 1, 1, 1, 2, 2, 2, 2, 3, 3, 4];
const MELD_POINTS = [20, 20, 20, 20, 50, 50, 100] as const;
const MATCH_PROBABILITY = 0.08;
const MELD_PROBABILITY = 0.4;

/** Returns `columnCount` non-negative integers whose sum is `totalPoints`. */
function splitPoints(totalPoints: number, columnCount: number, random: Random): number[] {
  const cuts = listIntegers(2, columnCount).map(() => random.drawInteger(0, totalPoints));
  const bounds = [0, ...cuts.sort((first, second) => first - second), totalPoints];
  return bounds.slice(1).map((bound, index) => bound - getItemAt(bounds, index));
}

function drawCardPoints(random: Random): number | 'match' {
  return random.drawBoolean(MATCH_PROBABILITY) ? 'match' : random.drawInteger(55, 140);
}

function generateSchieberDeal(_state: BoardState, random: Random): BoardCommand[] {
  const multiplier = random.drawItem(MULTIPLIERS);
  const melds = random.drawBoolean(MELD_PROBABILITY)
    ? [addQuickPoints(random.drawInteger(0, 1), random.drawItem(MELD_POINTS))]
    : [];
  const scoringColumnIndex = random.drawInteger(0, 1);
  return [
    updatePreferences({ multiplier }),
    ...melds,
    addSchieberRound({ scoringColumnIndex, cardPoints: drawCardPoints(random), multiplier }),
  ];
}

function generateCoiffeurDeal(state: BoardState<CoiffeurSettings>, random: Random): BoardCommand[] {
  const { columns, settings } = state.game;
  const columnIndex = state.entries.length % columns.length;
  const openTypes = settings.types.filter(({ id }) => !findCellEntry(state, id, columnIndex));
  return [setCell(random.drawItem(openTypes).id, columnIndex, drawCardPoints(random))];
}

function generateMolotowDeal(
  { game }: BoardState<MolotowSettings>,
  random: Random,
): BoardCommand[] {
  const columnCount = game.columns.length;
  const meldPoints = random.drawItem(MELD_POINTS) * random.drawItem([1, -1]);
  const melds = random.drawBoolean(MELD_PROBABILITY)
    ? [addMeld(random.drawInteger(0, columnCount - 1), meldPoints)]
    : [];
  return [...melds, addTableRound(splitPoints(game.settings.pointsPerRound, columnCount, random))];
}

function generateDifferenzlerDeal(
  { game }: BoardState<DifferenzlerSettings>,
  random: Random,
): BoardCommand[] {
  const { pointsPerRound } = game.settings;
  const columnPoints = splitPoints(pointsPerRound, game.columns.length, random);
  const announcements = columnPoints.map((points, columnIndex) => {
    const estimate = points + random.drawInteger(-16, 16);
    return setAnnouncement(columnIndex, Math.min(pointsPerRound, Math.max(0, estimate)));
  });
  return [...announcements, addTableRound(columnPoints)];
}

function generatePointsDeal({ game }: BoardState<PointsSettings>, random: Random): BoardCommand[] {
  const { pointsPerRound } = game.settings;
  const columnPoints =
    pointsPerRound === null
      ? game.columns.map(() => random.drawInteger(-20, 120))
      : splitPoints(pointsPerRound, game.columns.length, random);
  return [addTableRound(columnPoints)];
}

const DEAL_GENERATORS: Record<
  BoardType,
  (state: BoardState<never>, random: Random) => BoardCommand[]
> = {
  schieber: generateSchieberDeal,
  coiffeur: generateCoiffeurDeal,
  molotow: generateMolotowDeal,
  differenzler: generateDifferenzlerDeal,
  points: generatePointsDeal,
};

/** Returns the commands of one plausible deal on the board of `state`. */
export function generateDeal(state: BoardState, random: Random): BoardCommand[] {
  return DEAL_GENERATORS[state.profile.boardType](state as BoardState<never>, random);
}
