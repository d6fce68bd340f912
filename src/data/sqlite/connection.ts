export type SqlValue = string | number | null;

/** The part of expo-sqlite's `SQLiteDatabase` that the repository uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
}

/**
 * Runs `task` in a transaction. The caller must serialise access to `connection`.
 *
 * expo-sqlite's helpers do not fit: overlapping `withTransactionAsync` calls share a transaction,
 * and `withExclusiveTransactionAsync` opens a second connection with foreign keys off.
 */
export async function runInTransaction(
  connection: SqlConnection,
  task: () => Promise<unknown>,
): Promise<void> {
  try {
    await connection.execAsync('BEGIN IMMEDIATE');
    await task();
    await connection.execAsync('COMMIT');
  } catch (error) {
    // ROLLBACK throws when SQLite has already rolled back; `error` is the cause to report.
    await connection.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
