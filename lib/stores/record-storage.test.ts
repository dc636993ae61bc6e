import AsyncStorage from '@react-native-async-storage/async-storage';

import { createRecordStorage } from './record-storage';

const saveFirstVersion = () => createRecordStorage<number>('counts', 1).save([['a', 5]]);

it('deletes a record of an older version without a migration', async () => {
  await saveFirstVersion();

  const records = await createRecordStorage<string>('counts', 2).load();

  expect(records.size).toBe(0);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

it('rewrites a record of an older version with the migration', async () => {
  await saveFirstVersion();
  const migrate = (value: unknown, version: number) => `${value} from version ${version}`;

  const records = await createRecordStorage<string>('counts', 2, { migrate }).load();

  expect(records).toEqual(new Map([['a', '5 from version 1']]));
  expect(await AsyncStorage.getAllKeys()).toEqual(['user/counts/v2/a']);
});

it('deletes an unreadable record and loads the others', async () => {
  await saveFirstVersion();
  await AsyncStorage.setItem('user/counts/v1/b', '{"trunc');

  const records = await createRecordStorage<number>('counts', 1).load();

  expect(records).toEqual(new Map([['a', 5]]));
});
