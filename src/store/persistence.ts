import { z } from 'zod';
import type { KeyValueStorage } from '../services/KeyValueStorage';

/** Each storage key holds the JSON text `{"version": <number>, "value": <value>}`. */
export interface StorageFormat<Value> {
  version: number;
  schema: z.ZodType<Value>;
}

export interface StoredValue<Value> {
  /** Returns undefined when the value is absent or damaged. */
  read(): Value | undefined;
  write(value: Value): void;
  remove(): void;
}

export interface StoredCollection<Value> {
  /** Returns the records by ID, without the damaged ones. */
  readAll(): Map<string, Value>;
  write(id: string, value: Value): void;
  remove(id: string): void;
}

const MAX_DATE_MS = 8.64e15;

/** Epoch milliseconds within the range that a date formatter accepts. */
export const timeSchema = z.number().min(-MAX_DATE_MS).max(MAX_DATE_MS);

const envelopeSchema = z.object({ version: z.number(), value: z.unknown() });

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function createStoredValue<Value>(
  storage: KeyValueStorage,
  key: string,
  { version, schema }: StorageFormat<Value>,
): StoredValue<Value> {
  return {
    read() {
      const text = storage.getString(key);
      if (text === undefined) {
        return undefined;
      }
      const envelope = envelopeSchema.safeParse(parseJson(text)).data;
      return envelope?.version === version ? schema.safeParse(envelope.value).data : undefined;
    },
    write: value => storage.setString(key, JSON.stringify({ version, value })),
    remove: () => storage.remove(key),
  };
}

/** Stores each record under the key `<name>/<id>`, so that writes and damage affect one record. */
export function createStoredCollection<Value>(
  storage: KeyValueStorage,
  name: string,
  format: StorageFormat<Value>,
): StoredCollection<Value> {
  const keyPrefix = `${name}/`;
  const getRecord = (id: string) => createStoredValue(storage, keyPrefix + id, format);
  return {
    readAll() {
      const records = new Map<string, Value>();
      for (const key of storage.listKeys().filter(candidate => candidate.startsWith(keyPrefix))) {
        const id = key.slice(keyPrefix.length);
        const value = getRecord(id).read();
        if (value !== undefined) {
          records.set(id, value);
        }
      }
      return records;
    },
    write: (id, value) => getRecord(id).write(value),
    remove: id => getRecord(id).remove(),
  };
}
