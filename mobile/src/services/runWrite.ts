import {DomainError, getLocalDate} from '@trajin/domain';
import type {Repositories} from '../database/repositories/index.ts';
import type {ServiceContext} from './serviceContext.ts';
import {getWorkspace, type Workspace} from './workspace.ts';

export interface WriteContext extends Workspace {
  /** Bound to the open transaction. */
  repositories: Repositories;
  appVersion: string;
  now: Date;
  /** The date of `now` in the company's time zone. */
  today: string;
}

/** Runs one user action in one database transaction. Throws DomainError `readOnly` while the user must sign in again. */
export async function runWrite<Result>(
  context: ServiceContext,
  action: (write: WriteContext) => Promise<Result>,
): Promise<Result> {
  if (context.isReadOnly()) {
    throw new DomainError('readOnly', `The session of userId ${context.userId} is read-only until the next sign-in`);
  }
  const result = await context.database.runTransaction(async repositories => {
    const workspace = await getWorkspace(repositories, context.userId);
    const now = context.clock.getCurrentTime();
    return action({
      ...workspace,
      repositories,
      appVersion: context.appVersion,
      now,
      today: getLocalDate(now, workspace.company.timeZone),
    });
  });
  await context.notifyLocalWrite();
  return result;
}
