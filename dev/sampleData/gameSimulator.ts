import type { CommandContext } from '../../src/domain/command';
import type { BoardState, GameChange, Timestamp } from '../../src/domain/entities';
import { executeCommand } from '../../src/domain/executeCommand';
import { chooseWinner, finishGame } from '../../src/domain/gameCommands';
import { canFinishGame, getEntryBlocker } from '../../src/domain/outcome';
import { createProfile, type NewProfile } from '../../src/domain/setupCommands';
import { generateDeal, type BoardCommand } from './dealGenerators';
import type { Random } from './random';

const DEAL_DURATION_MS = 4 * 60_000;
const COMMAND_DURATION_MS = 10_000;
/** The number of deals after which `playToEnd` finishes a game that may be finished manually. */
const OPEN_ENDED_DEAL_COUNT = 10;

/** Keeps the last version of each row, in the order of first appearance. */
function deduplicateRows<Row extends { id: string }>(rows: Row[]): Row[] {
  return [...new Map(rows.map((row) => [row.id, row])).values()];
}

/** Plays games of one profile in memory, through the domain's commands and on its own clock. */
export class GameSimulator {
  private state: BoardState;
  private pendingChanges: GameChange[];

  constructor(
    newProfile: NewProfile,
    private readonly random: Random,
    private now: Timestamp,
  ) {
    const { state, change } = createProfile(newProfile, this.createContext());
    this.state = state;
    this.pendingChanges = [change];
  }

  getState(): BoardState {
    return this.state;
  }

  setTime(now: Timestamp): void {
    this.now = now;
  }

  runCommands(...commands: BoardCommand[]): void {
    for (const command of commands) {
      const { state, change } = executeCommand(this.state, command, this.createContext());
      this.state = state;
      this.pendingChanges.push(change);
      this.now += change.dealer ? DEAL_DURATION_MS : COMMAND_DURATION_MS;
    }
  }

  /** Plays `dealCount` random deals, or fewer if the game ends first. */
  playDeals(dealCount: number): void {
    for (let dealIndex = 0; dealIndex < dealCount && !this.isGameOver(); dealIndex++) {
      for (const command of generateDeal(this.state, this.random)) {
        if (!this.isGameOver()) this.runCommands(command);
      }
    }
  }

  /** Plays random deals until the game has the status 'finished'. */
  playToEnd(): void {
    while (!this.isGameOver()) {
      this.playDeals(OPEN_ENDED_DEAL_COUNT);
      if (canFinishGame(this.state)) this.runCommands(finishGame);
    }
    if (getEntryBlocker(this.state) === 'winnerUndecided') {
      this.runCommands(chooseWinner(this.random.drawInteger(0, 1)));
    }
  }

  /** Returns all changes since the previous call as one, so that they take one write. */
  flushChanges(): GameChange {
    const { profile, participants, dealer, tallies } = this.state;
    const games = deduplicateRows(this.pendingChanges.flatMap((change) => change.games));
    const entries = deduplicateRows(this.pendingChanges.flatMap((change) => change.entries));
    this.pendingChanges = [];
    return { profile, participants, dealer, tallies, games, entries };
  }

  private isGameOver(): boolean {
    return getEntryBlocker(this.state) !== null;
  }

  private createContext(): CommandContext {
    return { now: this.now, createId: this.random.drawUuid };
  }
}
