import { Database } from 'node-sqlite3-wasm';
import type { SqlConnection } from '../../src/data/sqlite/connection';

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
