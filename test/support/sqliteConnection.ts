import { Database } from 'node-sqlite3-wasm';
import type { SqlConnection } from '../../src/data/sqlite/connection';
import { openSqliteRepository } from '../../src/data/sqlite/sqliteRepository';

/** Opens a real SQLite database behind the interface that expo-sqlite has on the phone. */
export function openTestConnection(path = ':memory:') {
  const database = new Database(path);
  // The driver enables foreign keys by default, which would hide a missing pragma in the app.
  database.exec('PRAGMA foreign_keys = OFF');
  // The driver has no shared memory, and without it WAL needs an exclusive lock.
  database.exec('PRAGMA locking_mode = EXCLUSIVE');

  const connection: SqlConnection = {
    execAsync: async (sql) => database.exec(sql),
    runAsync: async (sql, parameters) => database.run(sql, parameters),
    getAllAsync: async <Row>(sql, parameters) => database.all(sql, parameters) as Row[],
  };
  return { connection, database };
}

/** Opens the SQLite repository on a new database, or on the file at `path`. */
export async function openTestRepository(path?: string) {
  const { connection, database } = openTestConnection(path);
  return { repository: await openSqliteRepository(connection), database };
}

/** Returns the schema version and the rows of every table, by table name. */
export function dumpDatabase(database: Database): Record<string, unknown[]> {
  const tables = database.all("SELECT name FROM sqlite_schema WHERE type = 'table'");
  return Object.fromEntries([
    ['user_version', database.all('PRAGMA user_version')],
    ...tables.map(({ name }) => [name, database.all(`SELECT * FROM ${name} ORDER BY rowid`)]),
  ]);
}
