// Confirms one document, and sends itself SIGKILL once `writeCount` SQL statements other than SELECT have run.
import type {DatabaseService} from '../../mobile/src/platform/types.ts';
import {confirmDocument} from '../../mobile/src/services/documents/confirmDocument.ts';
import {createFileDatabaseService} from '../fakes/nodeDatabase.ts';
import {createMemoryKeyValueStore, TestDevice} from '../testing/testDevice.ts';

const {directory, storedValues, content, writeCount} = JSON.parse(process.argv[2]);
let remainingWriteCount = Infinity;

const database: DatabaseService = {
  async openConnection(databaseName) {
    const connection = await createFileDatabaseService(directory).openConnection(databaseName);
    return {
      close: connection.close,
      async execute(sql, parameters) {
        const rows = await connection.execute(sql, parameters);
        if (!/^\s*select/i.test(sql) && --remainingWriteCount === 0) {
          process.kill(process.pid, 'SIGKILL');
        }
        return rows;
      },
    };
  },
};

const device = new TestDevice({database, keyValueStore: createMemoryKeyValueStore(new Map(storedValues))});
device.setConnected(false);
await device.runtime.restoreSession();
remainingWriteCount = writeCount;
await confirmDocument(device.context, content);
