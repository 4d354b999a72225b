// Only one original of an invoice may exist on paper; any further print says that it is a duplicate (ROF art. 14).
import type {Installation, SalesDocument} from '@trajin/domain';
import type {Repositories} from '../../database/repositories/index.ts';
import type {PrintTarget} from './printout.ts';

/** The original belongs to the installation that issued the invoice, because an offline device knows only its own prints. */
export async function isDuplicatePrint(
  {localState}: Repositories,
  document: SalesDocument,
  installation: Installation,
): Promise<boolean> {
  if (document.type !== 'invoice') {
    return false;
  }
  return document.installationId !== installation.id || (await localState.getCounter(getCounterId(document.id))) > 0;
}

export async function recordPrint({localState}: Repositories, target: PrintTarget): Promise<void> {
  if (target.kind === 'document') {
    await localState.incrementCounter(getCounterId(target.id));
  }
}

function getCounterId(documentId: string): string {
  return `prints:${documentId}`;
}
