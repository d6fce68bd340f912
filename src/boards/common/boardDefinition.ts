import type { ReactNode } from 'react';
import type { IconName } from '../../components/Icon';
import type { BoardSettings, BoardState, GameRecord } from '../../domain/entities';
import type { EntryGroup } from '../../domain/entryGroups';
import type { Statistics } from '../../domain/statistics';
import type { EntryDescription } from '../../listitems/HistoryItem';
import type { Translate } from '../../translations/translator';

export interface BoardProps<Settings = BoardSettings> {
  board: BoardState<Settings>;
}

export interface StatisticsProps<Settings = BoardSettings> extends BoardProps<Settings> {
  scope: 'thisGame' | 'allGames';
  statistics: Statistics;
  /** The "Score over time" card, for the board to position. */
  scoreChart: ReactNode;
}

/**
 * What the shared screens need to show a board type. Members use method syntax, whose bivariant
 * parameters let the registry hold definitions for different `Settings` types.
 */
export interface BoardDefinition<Settings = BoardSettings> {
  icon: IconName;
  /** Whether the header has the control that turns the board by 180°. */
  isRotatable: boolean;
  /** Fills the board's free space. */
  Scores(props: BoardProps<Settings>): ReactNode;
  /** Sits above the last-entry bar. */
  Controls?(props: BoardProps<Settings>): ReactNode;
  /** The width that `Controls` needs in the side pane of a landscape board. */
  controlsWidth?: number;
  /** The main buttons, below the last-entry bar. */
  Actions?(props: BoardProps<Settings>): ReactNode;
  /** Setup fields that change the number of teams. */
  TeamFields?(): ReactNode;
  SettingsFields(props: { hasEntries: boolean }): ReactNode;
  StatisticsCards(props: StatisticsProps<Settings>): ReactNode;
  /** Returns the reason why setup cannot be saved yet, or null. */
  getSaveBlocker?(settings: Settings, t: Translate): string | null;
  /** The main rule in a few words, for the header. */
  describeRules(settings: Settings, t: Translate): string;
  describeProgress(record: GameRecord<Settings>, t: Translate): string;
  describeEntry(group: EntryGroup, record: GameRecord<Settings>, t: Translate): EntryDescription;
}
