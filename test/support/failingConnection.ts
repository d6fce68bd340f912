import type { SqlConnection } from '../../src/data/sqlite/connection';
import { openTestConnection } from './sqliteConnection';

/** Opens a real SQLite database on which a chosen statement throws instead of running. */
export function openFailingConnection() {
  const { connection: realConnection, database } = openTestConnection();
  const statements: string[] = [];
  let failureIndex = -1;

  function startStatement(sql: string): void {
    const statementIndex = statements.push(sql) - 1;
    if (statementIndex === failureIndex) throw new Error(`injected failure in: ${sql}`);
  }

  const connection: SqlConnection = {
    // A script is split so that each of its statements can fail.
    execAsync: async (script) => {
      for (const sql of script.split(';').filter((text) => text.trim() !== '')) {
        startStatement(sql.trim());
        await realConnection.execAsync(sql);
      }
    },
    runAsync: async (sql, parameters) => {
      startStatement(sql);
      return realConnection.runAsync(sql, parameters);
    },
    getAllAsync: async (sql, parameters) => {
      startStatement(sql);
      return realConnection.getAllAsync(sql, parameters);
    },
  };

  return {
    connection,
    database,
    /** Fails one statement; `statementIndex` 0 is the next one. */
    failStatement: (statementIndex: number) => {
      failureIndex = statements.length + statementIndex;
    },
    /** Returns the statements that `task` runs. */
    recordStatements: async (task: () => Promise<unknown>) => {
      const startIndex = statements.length;
      await task();
      return statements.slice(startIndex);
    },
  };
}
