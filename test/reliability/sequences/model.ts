/**
 * A reference implementation of the scoring rules. It imports nothing from the app, so that a
 * fault in the domain cannot cancel out. Points are keyed by participant id.
 */

export type PointsById = Record<string, number>;
export type Announcement = { participantId: string; points: number };

export interface ModelItem {
  isDeal: boolean;
  points: PointsById;
  multiplier?: number;
  gameTypeId?: string;
  announcements?: Announcement[];
}

export function createModel(boardType: string, setup) {
  return {
    boardType,
    settings: setup.settings,
    teamIds: setup.teamIds as string[],
    playerIds: setup.playerIds as string[],
    firstDealerId: setup.firstDealerId as string,
    dealerId: setup.firstDealerId as string,
    multiplier: 1,
    items: [] as ModelItem[],
    pendingAnnouncements: [] as Announcement[],
    isManuallyFinished: false,
    isOver: false,
    winnerIds: [] as string[],
    strokesById: {} as PointsById,
    earlierGames: [] as { status: string; totals: number[]; winnerIds: string[] }[],
  };
}
export type Model = ReturnType<typeof createModel>;

export function listColumnIds(model: Model): string[] {
  return model.teamIds.length > 0 ? model.teamIds : model.playerIds;
}

export function countHistoryItems(model: Model): number {
  return model.items.length + model.pendingAnnouncements.length;
}

function roundToTen(points: number): number {
  return Math.sign(points) * Math.floor((Math.abs(points) + 5) / 10) * 10;
}

function calculateValue({ boardType, settings }: Model, item: ModelItem, id: string): number {
  const points = item.points[id];
  if (points === undefined) return 0;
  if (boardType === 'schieber') return points * item.multiplier;
  if (boardType === 'coiffeur') {
    return points * settings.types.find((type) => type.id === item.gameTypeId).factor;
  }
  if (boardType === 'differenzler') {
    const announced = item.announcements.find(({ participantId }) => participantId === id).points;
    if (settings.hasExactHitBonus && announced === points && announced !== 0) return -10;
    return Math.abs(announced - points);
  }
  return item.isDeal && settings.rounding === 'ten' ? roundToTen(points) : points;
}

export function calculateTotal(model: Model, id: string): number {
  return model.items.reduce((total, item) => total + calculateValue(model, item, id), 0);
}

export function listOpenTypes(model: Model, teamId: string) {
  return model.settings.types.filter(
    (type) => !model.items.some((item) => item.gameTypeId === type.id && teamId in item.points),
  );
}

function isUncatchable(model: Model, teamId: string): boolean {
  const rivalIds = model.teamIds.filter((id) => id !== teamId);
  return rivalIds.every((rivalId) => {
    const margin = calculateTotal(model, teamId) - calculateTotal(model, rivalId);
    return margin > listOpenTypes(model, rivalId).reduce((sum, type) => sum + 257 * type.factor, 0);
  });
}

export function allowsManualFinish(model: Model): boolean {
  if (model.boardType === 'schieber') return false;
  if (model.boardType === 'coiffeur') return model.teamIds.some((id) => isUncatchable(model, id));
  return !model.settings.target && !model.settings.rounds && model.items.length > 0;
}

function listIdsAtTarget(model: Model): string[] {
  const { target } = model.settings;
  return target ? listColumnIds(model).filter((id) => calculateTotal(model, id) >= target) : [];
}

function hasReachedLimit(model: Model): boolean {
  if (model.boardType === 'coiffeur') {
    return model.teamIds.every((id) => listOpenTypes(model, id).length === 0);
  }
  const dealCount = model.items.filter((item) => item.isDeal).length;
  return listIdsAtTarget(model).length > 0 || dealCount >= (model.settings.rounds ?? Infinity);
}

function findWinnerIds(model: Model, recordedWinnerIds: string[]): string[] {
  if (model.boardType === 'schieber') {
    const idsAtTarget = listIdsAtTarget(model);
    return idsAtTarget.length === 1 ? idsAtTarget : recordedWinnerIds;
  }
  const isLowestBest =
    ['molotow', 'differenzler'].includes(model.boardType) || model.settings.isLowestBest;
  const getScore = (id) => calculateTotal(model, id) * (isLowestBest ? -1 : 1);
  const columnIds = listColumnIds(model);
  return columnIds.filter((id) => columnIds.every((otherId) => getScore(id) >= getScore(otherId)));
}

export function changeStrokes(model: Model, id: string, strokeDelta: number): void {
  model.strokesById[id] = Math.max(0, (model.strokesById[id] ?? 0) + strokeDelta);
}

/** Updates the result and the tally. `recordedWinnerIds` decides a Schieber double finish. */
export function judgeModel(model: Model, recordedWinnerIds = model.winnerIds): void {
  model.isManuallyFinished &&= allowsManualFinish(model);
  model.isOver = model.isManuallyFinished || hasReachedLimit(model);
  const winnerIds = model.isOver ? findWinnerIds(model, recordedWinnerIds) : [];
  for (const id of model.winnerIds) if (!winnerIds.includes(id)) changeStrokes(model, id, -1);
  for (const id of winnerIds) if (!model.winnerIds.includes(id)) changeStrokes(model, id, 1);
  model.winnerIds = winnerIds;
}

function shiftDealer(model: Model, seatOffset: number): void {
  const dealerIndex = model.playerIds.indexOf(model.dealerId);
  model.dealerId = model.playerIds.at((dealerIndex + seatOffset) % model.playerIds.length);
}

export function addItem(model: Model, item: ModelItem): void {
  model.items.push({ ...item, announcements: model.pendingAnnouncements });
  model.pendingAnnouncements = [];
  if (item.isDeal) {
    shiftDealer(model, 1);
    model.multiplier = 1;
  }
}

/** `historyIndex` counts the items first, then the pending announcements. */
export function undoItem(model: Model, historyIndex: number): void {
  if (historyIndex >= model.items.length) {
    model.pendingAnnouncements.splice(historyIndex - model.items.length, 1);
    return;
  }
  const isNewest = historyIndex === countHistoryItems(model) - 1;
  const [item] = model.items.splice(historyIndex, 1);
  if (isNewest) model.pendingAnnouncements = item.announcements;
  if (item.isDeal) shiftDealer(model, -1);
}

export function startModelGame(model: Model): void {
  if (countHistoryItems(model) === 0) return;
  model.earlierGames.unshift({
    status: model.winnerIds.length > 0 ? 'finished' : 'abandoned',
    totals: listColumnIds(model).map((id) => calculateTotal(model, id)),
    winnerIds: model.winnerIds,
  });
  model.items = [];
  model.pendingAnnouncements = [];
  model.isManuallyFinished = false;
  model.isOver = false;
  model.winnerIds = [];
}

export function applyModelSetup(model: Model, setup): void {
  const isSeated = (id) => setup.playerIds.includes(id);
  if (setup.firstDealerId !== model.firstDealerId) model.dealerId = setup.firstDealerId;
  while (!isSeated(model.dealerId)) shiftDealer(model, 1);
  Object.assign(model, setup);
  if (!isSeated(model.firstDealerId)) model.firstDealerId = model.playerIds[0];
}

function isIncompatible(model: Model, setup): boolean {
  const createLineupKey = ({ teamIds, playerIds }) => [...teamIds, ...playerIds].sort().join();
  const isTypeRemoved = ({ gameTypeId }: ModelItem) =>
    gameTypeId && !setup.settings.types.some(({ id }) => id === gameTypeId);
  return (
    createLineupKey(model) !== createLineupKey(setup) ||
    model.settings.pointsPerRound !== setup.settings.pointsPerRound ||
    model.items.some(isTypeRemoved)
  );
}

export function predictImpact(model: Model, setup): string {
  if (countHistoryItems(model) > 0 && isIncompatible(model, setup)) return 'requiresNewGame';
  const nextModel = { ...model, strokesById: {} };
  applyModelSetup(nextModel, setup);
  judgeModel(nextModel);
  if (!model.isOver) return nextModel.isOver ? 'endsGame' : 'none';
  if (!nextModel.isOver) return 'reopensGame';
  const isResultChanged = listColumnIds(model).some(
    (id) =>
      calculateTotal(model, id) !== calculateTotal(nextModel, id) ||
      model.winnerIds.includes(id) !== nextModel.winnerIds.includes(id),
  );
  return isResultChanged ? 'changesResult' : 'none';
}
