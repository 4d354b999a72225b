import {createId, parseInput, visitInputSchema, type Visit, type VisitInput} from '@trajin/domain';
import {recordTransaction} from '../recordTransaction.ts';
import {runWrite} from '../runWrite.ts';
import type {ServiceContext} from '../serviceContext.ts';

export function logVisit(context: ServiceContext, input: VisitInput): Promise<Visit> {
  return runWrite(context, async write => {
    const visit = {
      ...parseInput(visitInputSchema, input),
      id: createId(),
      userId: write.user.id,
      at: write.now.toISOString(),
      date: write.today,
    };
    await recordTransaction(write, 'visits', {visit});
    return visit;
  });
}
