import type { GameChange } from '../../domain/entities';
import { createNameKey } from '../../domain/names';
import type { SqlConnection, SqlValue } from './connection';

/** Keeps a statement below SQLite's limit of 32,766 bound parameters. */
const ROWS_PER_STATEMENT = 500;

type Row = Record<string, SqlValue | boolean>;

interface Table {
  name: string;
  keyColumn: string;
}

/** Inserts or updates `rows`, whose keys are the column names. */
async function upsertRows(connection: SqlConnection, table: Table, rows: Row[]): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  const rowPlaceholder = `(${columns.map(() => '?').join(', ')})`;
  // Assigning the key column would make SQLite scan the tables that reference it.
  const assignments = columns
    .filter((column) => column !== table.keyColumn)
    .map((column) => `${column} = excluded.${column}`);

  for (let offset = 0; offset < rows.length; offset += ROWS_PER_STATEMENT) {
    const batch = rows.slice(offset, offset + ROWS_PER_STATEMENT);
    const parameters = batch.flatMap((row) =>
      columns.map((column) => {
        const value = row[column] ?? null;
        return typeof value === 'boolean' ? Number(value) : value;
      }),
    );
    await connection.runAsync(
      `INSERT INTO ${table.name} (${columns.join(', ')})
       VALUES ${batch.map(() => rowPlaceholder).join(', ')}
       ON CONFLICT (${table.keyColumn}) DO UPDATE SET ${assignments.join(', ')}`,
      parameters,
    );
  }
}

/** Writes the rows of `change`, referenced tables first. The caller opens the transaction. */
export async function writeGameChange(
  connection: SqlConnection,
  change: GameChange,
): Promise<void> {
  const { settings, preferences, ...profileHeader } = change.profile;
  await upsertRows(connection, { name: 'profiles', keyColumn: 'id' }, [
    {
      ...profileHeader,
      nameKey: createNameKey(profileHeader.name),
      settingsJson: JSON.stringify(settings),
      preferencesJson: JSON.stringify(preferences),
    },
  ]);
  await upsertRows(
    connection,
    { name: 'participants', keyColumn: 'id' },
    change.participants.map((participant) => ({ ...participant })),
  );
  if (change.dealer) {
    const { seatOrder, ...dealer } = change.dealer;
    await upsertRows(connection, { name: 'dealerStates', keyColumn: 'profileId' }, [
      { ...dealer, seatOrderJson: JSON.stringify(seatOrder) },
    ]);
  }
  await upsertRows(
    connection,
    { name: 'games', keyColumn: 'id' },
    change.games.map(({ settings: gameSettings, columns, ...game }) => ({
      ...game,
      settingsJson: JSON.stringify(gameSettings),
      columnsJson: JSON.stringify(columns),
    })),
  );
  await upsertRows(
    connection,
    { name: 'entries', keyColumn: 'id' },
    change.entries.map((entry) => ({ ...entry })),
  );
  await upsertRows(
    connection,
    { name: 'tallies', keyColumn: 'participantId' },
    change.tallies.map((tally) => ({ ...tally })),
  );
}
