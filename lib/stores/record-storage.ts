import AsyncStorage from '@react-native-async-storage/async-storage';

import { USER_STORAGE_PREFIX } from './user-store';

/** JSON records under one AsyncStorage key each, so that a write touches only what changed. */
export interface RecordStorage<Value> {
  /** Returns the records by id. Migrates those of another format version and deletes unreadable ones. */
  load(): Promise<Map<string, Value>>;
  save(records: readonly (readonly [id: string, value: Value])[]): Promise<void>;
  remove(ids: readonly string[]): Promise<void>;
}

function parseRecord<Value>(text: string | null): Value | null {
  try {
    return text === null ? null : (JSON.parse(text) as Value);
  } catch (error) {
    if (error instanceof SyntaxError) return null;
    throw error;
  }
}

interface RecordStorageOptions<Value> {
  /** Sign-out deletes the records under the default, `USER_STORAGE_PREFIX`. */
  keyPrefix?: string;
  /** Converts a record of another format version. Null, or no `migrate`, deletes the record. */
  migrate?: (value: unknown, version: number) => Value | null;
}

export function createRecordStorage<Value>(
  name: string,
  version: number,
  { keyPrefix = USER_STORAGE_PREFIX, migrate }: RecordStorageOptions<Value> = {},
): RecordStorage<Value> {
  const namePrefix = `${keyPrefix}${name}/v`;
  const getKey = (id: string) => `${namePrefix}${version}/${id}`;

  function parseKey(key: string): { id: string; storedVersion: number } {
    const [storedVersion, ...idParts] = key.slice(namePrefix.length).split('/');
    return { id: idParts.join('/'), storedVersion: Number(storedVersion) };
  }

  async function removeKeys(keys: string[]): Promise<void> {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  }

  const save: RecordStorage<Value>['save'] = async (records) => {
    if (records.length === 0) return;
    await AsyncStorage.multiSet(records.map(([id, value]) => [getKey(id), JSON.stringify(value)]));
  };

  async function load(): Promise<Map<string, Value>> {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(namePrefix));
    const currentRecords: [string, Value][] = [];
    const migratedRecords: [string, Value][] = [];
    const obsoleteKeys: string[] = [];
    for (const [key, text] of await AsyncStorage.multiGet(keys)) {
      const { id, storedVersion } = parseKey(key);
      const value = parseRecord<Value>(text);
      if (value !== null && storedVersion === version) {
        currentRecords.push([id, value]);
        continue;
      }
      obsoleteKeys.push(key);
      const migratedValue = value !== null && migrate ? migrate(value, storedVersion) : null;
      if (migratedValue !== null) migratedRecords.push([id, migratedValue]);
    }
    await save(migratedRecords);
    await removeKeys(obsoleteKeys);
    return new Map([...currentRecords, ...migratedRecords]);
  }

  return { load, save, remove: (ids) => removeKeys(ids.map(getKey)) };
}
