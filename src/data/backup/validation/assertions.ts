import * as v from 'valibot';
import { BackupError } from '../backupError';

export function assertValue(isValid: boolean, location: string): void {
  if (!isValid) throw new BackupError('invalidValue', location);
}

export function assertReference(isResolved: boolean, location: string): void {
  if (!isResolved) throw new BackupError('brokenReference', location);
}

/** Parses `input`, which is at `location`, and reports the path of the first issue. */
export function parseValue<Value>(
  schema: v.GenericSchema<unknown, Value>,
  input: unknown,
  location: string,
): Value {
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (result.success) return result.output;
  const segments = (result.issues[0].path ?? []).map(({ key }) =>
    typeof key === 'number' ? `[${key}]` : `.${String(key)}`,
  );
  throw new BackupError('invalidValue', (location + segments.join('')).replace(/^\./, ''));
}

/** Returns the first item whose key an earlier item has. */
export function findDuplicate<Item>(
  items: Item[],
  getKey: (item: Item) => string | number,
): Item | undefined {
  const keys = new Set<string | number>();
  for (const item of items) {
    if (keys.has(getKey(item))) return item;
    keys.add(getKey(item));
  }
  return undefined;
}
