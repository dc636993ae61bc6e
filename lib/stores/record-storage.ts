import AsyncStorage from '@react-native-async-storage/async-storage';

import { USER_STORAGE_PREFIX } from './user-store';

/** JSON records under one AsyncStorage key each, so that a write touches only what changed. */
export interface RecordStorage<Value> {
  /** Returns the records by id. Deletes those of another format version and unreadable ones. */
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

export function createRecordStorage<Value>(name: string, version: number): RecordStorage<Value> {
  const namePrefix = `${USER_STORAGE_PREFIX}${name}/`;
  const versionPrefix = `${namePrefix}v${version}/`;

  async function removeKeys(keys: string[]): Promise<void> {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  }

  return {
    async load() {
      const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(namePrefix));
      const records = new Map<string, Value>();
      const obsoleteKeys: string[] = [];
      for (const [key, text] of await AsyncStorage.multiGet(keys)) {
        const value = key.startsWith(versionPrefix) ? parseRecord<Value>(text) : null;
        if (value === null) obsoleteKeys.push(key);
        else records.set(key.slice(versionPrefix.length), value);
      }
      await removeKeys(obsoleteKeys);
      return records;
    },
    async save(records) {
      if (records.length === 0) return;
      await AsyncStorage.multiSet(
        records.map(([id, value]) => [versionPrefix + id, JSON.stringify(value)]),
      );
    },
    remove: (ids) => removeKeys(ids.map((id) => versionPrefix + id)),
  };
}
