import {DocumentDirectoryPath, LibraryDirectoryPath, mkdir} from '@dr.pogodin/react-native-fs';
import {openAsync} from '@op-engineering/op-sqlite';
import {Platform} from 'react-native';

import type {DatabaseService, SqliteConnection} from './types.ts';

async function openConnection(databaseName: string): Promise<SqliteConnection> {
  const databaseDirectory = `${Platform.OS === 'ios' ? LibraryDirectoryPath : DocumentDirectoryPath}/databases`;
  // A restored copy would reuse invoice numbers. On Android, the manifest excludes all app data from backups.
  await mkdir(databaseDirectory, {NSURLIsExcludedFromBackupKey: true});

  const database = await openAsync({name: databaseName, location: databaseDirectory});
  return {
    async execute(sql, parameters = []) {
      const {rows} = await database.execute(sql, [...parameters]);
      return rows;
    },
    close: () => database.closeAsync(),
  };
}

export const databaseService: DatabaseService = {openConnection};
