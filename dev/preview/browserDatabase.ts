import {openAsync} from '@op-engineering/op-sqlite';
import type {DatabaseService} from '../../mobile/src/platform/types.ts';

/** op-sqlite's WebAssembly build, stored in the origin's private file system. Only one tab can open it. */
export const browserDatabase: DatabaseService = {
  async openConnection(databaseName) {
    const database = await openAsync({name: databaseName});
    return {
      execute: async (sql, parameters = []) => (await database.execute(sql, [...parameters])).rows,
      close: () => database.closeAsync(),
    };
  },
};
