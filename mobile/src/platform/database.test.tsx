import {mkdir} from '@dr.pogodin/react-native-fs';
import {openAsync} from '@op-engineering/op-sqlite';
import {Platform} from 'react-native';

import {databaseService} from './database.ts';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/app/files',
  LibraryDirectoryPath: '/app/Library',
  mkdir: jest.fn(),
}));
jest.mock('@op-engineering/op-sqlite', () => ({openAsync: jest.fn()}));

afterEach(() => jest.restoreAllMocks());

test('opens the database in a directory that iOS does not back up', async () => {
  await databaseService.openConnection('company.db');

  expect(mkdir).toHaveBeenLastCalledWith('/app/Library/databases', {NSURLIsExcludedFromBackupKey: true});
  expect(openAsync).toHaveBeenLastCalledWith({name: 'company.db', location: '/app/Library/databases'});
});

test('opens the database in internal storage on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await databaseService.openConnection('company.db');

  expect(openAsync).toHaveBeenLastCalledWith({name: 'company.db', location: '/app/files/databases'});
});

test('returns the rows of a parameterized statement', async () => {
  openAsync.mockResolvedValue({execute: async (_sql, [sku]) => ({rowsAffected: 0, rows: [{sku}]})});
  const connection = await databaseService.openConnection('company.db');

  expect(await connection.execute('SELECT ? AS sku', ['P1'])).toEqual([{sku: 'P1'}]);
});
