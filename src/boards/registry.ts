import type { BoardType } from '../domain/entities';
import { coiffeurDefinition } from './coiffeur/definition';
import { differenzlerDefinition } from './differenzler/definition';
import { molotowDefinition } from './molotow/definition';
import { pointsDefinition } from './points/definition';
import { schieberDefinition } from './schieber/definition';
import type { BoardDefinition } from './common/boardDefinition';

const DEFINITIONS_BY_BOARD_TYPE: Record<BoardType, BoardDefinition> = {
  schieber: schieberDefinition,
  coiffeur: coiffeurDefinition,
  molotow: molotowDefinition,
  differenzler: differenzlerDefinition,
  points: pointsDefinition,
};

export function getBoardDefinition(boardType: BoardType): BoardDefinition {
  return DEFINITIONS_BY_BOARD_TYPE[boardType];
}
