/** Each function changes `model` and returns the command that must have the same effect. */
import type { BoardState } from '../../../src/domain/entities';
import { listHistoryItems } from '../../../src/domain/history';
import { setCell } from '../../../src/domain/rules/coiffeur';
import { setAnnouncement } from '../../../src/domain/rules/differenzler';
import { addMeld, editMeld } from '../../../src/domain/rules/molotow';
import { addQuickPoints, addSchieberRound } from '../../../src/domain/rules/schieber';
import { addTableRound, editRoundCell } from '../../../src/domain/rules/table';
import type { Choices } from './choices';
import { addItem, listColumnIds, listOpenTypes, type Model } from './model';

const MELD_POINTS = [20, 50, 100, 150, 200, -20, -50, -100, -150, -200];

function pickCardPoints(choices: Choices): number | 'match' {
  return choices.pickIndex(8) === 7 ? 'match' : choices.pickPoints();
}

function pickTablePoints(model: Model, choices: Choices): number {
  const isNegative = model.settings.pointsPerRound === null && choices.pickIndex(4) === 3;
  return isNegative ? 0 - choices.pickPoints() : choices.pickPoints();
}

function addSchieberEntry(model: Model, choices: Choices) {
  const columnIndex = choices.pickIndex(2);
  const teamId = model.teamIds[columnIndex];
  if (choices.pickBoolean()) {
    const step = choices.pickItem([1, 20, 50, 100] as const);
    const multiplier = step === 1 ? 1 : model.multiplier;
    addItem(model, { isDeal: false, points: { [teamId]: step }, multiplier });
    return addQuickPoints(columnIndex, step);
  }
  const { pointsPerRound, matchBonus } = model.settings;
  const cardPoints = pickCardPoints(choices);
  const opponentPoints = choices.pickIndex(4) === 3 ? choices.pickPoints() : null;
  const multiplier = 1 + choices.pickIndex(7);
  const [ownPoints, rivalPoints] =
    cardPoints === 'match'
      ? [pointsPerRound + matchBonus, 0]
      : [cardPoints, opponentPoints ?? pointsPerRound - cardPoints];
  const points = { [teamId]: ownPoints, [model.teamIds[1 - columnIndex]]: rivalPoints };
  addItem(model, { isDeal: true, points, multiplier });
  return addSchieberRound({
    scoringColumnIndex: columnIndex,
    cardPoints,
    opponentPoints,
    multiplier,
  });
}

function addCoiffeurEntry(model: Model, choices: Choices) {
  const teamId = choices.pickItem(model.teamIds.filter((id) => listOpenTypes(model, id).length));
  const gameTypeId = choices.pickItem(listOpenTypes(model, teamId).map(({ id }) => id));
  const cardPoints = choices.pickIndex(40) === 39 ? 'match' : choices.pickPoints();
  const points = { [teamId]: cardPoints === 'match' ? 257 : cardPoints };
  addItem(model, { isDeal: true, points, gameTypeId });
  return setCell(gameTypeId, model.teamIds.indexOf(teamId), cardPoints);
}

function addRoundEntry(model: Model, choices: Choices) {
  const columnPoints = model.playerIds.map(() => pickTablePoints(model, choices));
  const points = Object.fromEntries(model.playerIds.map((id, index) => [id, columnPoints[index]]));
  addItem(model, { isDeal: true, points });
  return addTableRound(columnPoints);
}

function addMolotowEntry(model: Model, choices: Choices) {
  if (choices.pickIndex(3) < 2) return addRoundEntry(model, choices);
  const columnIndex = choices.pickIndex(model.playerIds.length);
  const meldPoints = choices.pickItem(MELD_POINTS);
  addItem(model, { isDeal: false, points: { [model.playerIds[columnIndex]]: meldPoints } });
  return addMeld(columnIndex, meldPoints);
}

function addDifferenzlerEntry(model: Model, choices: Choices) {
  const openIds = model.playerIds.filter(
    (id) => !model.pendingAnnouncements.some(({ participantId }) => participantId === id),
  );
  if (openIds.length === 0) return addRoundEntry(model, choices);
  const announcement = { participantId: choices.pickItem(openIds), points: choices.pickPoints() };
  model.pendingAnnouncements.push(announcement);
  return setAnnouncement(model.playerIds.indexOf(announcement.participantId), announcement.points);
}

const ENTRY_ACTIONS = {
  schieber: addSchieberEntry,
  coiffeur: addCoiffeurEntry,
  molotow: addMolotowEntry,
  differenzler: addDifferenzlerEntry,
  points: addRoundEntry,
};

export function addEntry(model: Model, choices: Choices) {
  return ENTRY_ACTIONS[model.boardType](model, choices);
}

/** Returns null if the game has nothing to edit. */
export function editEntry(model: Model, choices: Choices, state: BoardState) {
  if (model.pendingAnnouncements.length > 0 && choices.pickBoolean()) {
    const announcement = choices.pickItem(model.pendingAnnouncements);
    announcement.points = choices.pickPoints();
    const columnIndex = model.playerIds.indexOf(announcement.participantId);
    return setAnnouncement(columnIndex, announcement.points);
  }
  if (model.boardType === 'schieber' || model.items.length === 0) return null;

  const itemIndex = choices.pickIndex(model.items.length);
  const item = model.items[itemIndex];
  const id = choices.pickItem(Object.keys(item.points));
  if (model.boardType === 'coiffeur') {
    const cardPoints = pickCardPoints(choices);
    item.points[id] = cardPoints === 'match' ? 257 : cardPoints;
    return setCell(item.gameTypeId, listColumnIds(model).indexOf(id), cardPoints);
  }
  const { entries } = listHistoryItems(state, state.profile.boardType)[itemIndex];
  const entryId = entries.find(({ participantId }) => participantId === id).id;
  item.points[id] = item.isDeal ? pickTablePoints(model, choices) : choices.pickItem(MELD_POINTS);
  return (item.isDeal ? editRoundCell : editMeld)(entryId, item.points[id]);
}
