import type { BoardType } from '../entities';
import type { BoardRules } from './boardRules';
import { coiffeurRules } from './coiffeur';
import { differenzlerRules } from './differenzler';
import { molotowRules } from './molotow';
import { pointsRules } from './points';
import { schieberRules } from './schieber';

const RULES_BY_BOARD_TYPE: Record<BoardType, BoardRules> = {
  schieber: schieberRules,
  coiffeur: coiffeurRules,
  molotow: molotowRules,
  differenzler: differenzlerRules,
  points: pointsRules,
};

export function getBoardRules(boardType: BoardType): BoardRules {
  return RULES_BY_BOARD_TYPE[boardType];
}
