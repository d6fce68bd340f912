import { getItemAt } from '../../src/domain/arrays';
import type { Command } from '../../src/domain/command';
import { updatePreferences } from '../../src/domain/preferences';
import { setAnnouncement } from '../../src/domain/rules/differenzler';
import { addQuickPoints, addSchieberRound, type QuickStep } from '../../src/domain/rules/schieber';
import { addTableRound } from '../../src/domain/rules/table';
import { addStrokes, resetTally } from '../../src/domain/tally';
import type { BoardCommand } from './dealGenerators';

export function buildSchieberDeal(
  scoringColumnIndex: number,
  cardPoints: number | 'match',
  multiplier: number,
  melds: [columnIndex: number, step: QuickStep][] = [],
): BoardCommand[] {
  return [
    updatePreferences({ multiplier }),
    ...melds.map(([columnIndex, step]) => addQuickPoints(columnIndex, step)),
    addSchieberRound({ scoringColumnIndex, cardPoints, multiplier }),
  ];
}

export function buildAnnouncements(announcedPoints: number[]): BoardCommand[] {
  return announcedPoints.map((points, columnIndex) => setAnnouncement(columnIndex, points));
}

export function buildDifferenzlerDeal(
  announcedPoints: number[],
  actualPoints: number[],
): BoardCommand[] {
  return [...buildAnnouncements(announcedPoints), addTableRound(actualPoints)];
}

/** `strokeCounts` holds the tally of each column. */
export function setTally(strokeCounts: number[]): Command {
  return (state, context) =>
    state.game.columns.reduce(
      (nextState, { participantId }, columnIndex) =>
        addStrokes(nextState, participantId, getItemAt(strokeCounts, columnIndex)),
      resetTally(state, context),
    );
}
