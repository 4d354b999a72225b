// Runs before `npm test`, so that an unreachable PostgreSQL is reported once instead of by every server test.
import {assertDatabaseReachable} from './testDatabase.ts';

await assertDatabaseReachable().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
