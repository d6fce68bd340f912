export const MAX_BACKUP_BYTES = 100_000_000;

export type BackupProblem =
  'notABackup' | 'truncated' | 'newerVersion' | 'brokenReference' | 'invalidValue' | 'tooLarge';

/** Receives the completed share of a long task, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** A backup was refused. Nothing was written. */
export class BackupError extends Error {
  constructor(
    readonly problem: BackupProblem,
    /** A JSON path such as `profiles[0].games[3].number`, or '' for the whole file. */
    readonly location = '',
  ) {
    super(`the backup has the problem ${problem} at location '${location}'`);
    this.name = 'BackupError';
  }
}
