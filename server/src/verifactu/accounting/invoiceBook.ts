import {on} from 'node:events';
import {mkdtemp, open, rm, stat} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {Worker} from 'node:worker_threads';
import type {InvoiceBookQuery} from '@trajin/domain';
import pLimit from 'p-limit';
import {Transaction} from 'sequelize';
import type {CompanyScope} from '../../database/companyScope.ts';
import {findRows} from '../../database/syncedRows.ts';
import type {ServerContext} from '../../dependencies.ts';
import type {SizedStream} from '../../http/route.ts';
import {assertBookRowCount, readInvoicePages, type BookFilter} from './bookInvoices.ts';

/** A sheet holds 1,048,576 rows. The margin is for the invoices that arrive while a book waits in the queue. */
const MAX_ROWS_PER_BOOK = 1_000_000;
/** Each takes a core and a database connection. */
const MAX_CONCURRENT_BOOKS = 2;
/** A worker holds one page. With V8's default limits, it would keep far more garbage than that. */
const WORKER_RESOURCE_LIMITS = {maxYoungGenerationSizeMb: 24, maxOldGenerationSizeMb: 128};

const limitConcurrency = pLimit(MAX_CONCURRENT_BOOKS);

export interface InvoiceBook extends InvoiceBookQuery {
  company: {name: string; taxId: string};
  outputPath: string;
}

/** Returns the issued-invoice book as the bytes of an xlsx file. Throws DomainError `periodTooLarge`. */
export async function exportInvoiceBook(
  {database, environment}: ServerContext,
  companyId: string,
  query: InvoiceBookQuery,
): Promise<SizedStream> {
  const scope = {database, companyId};
  const filter = {startDate: query.startDate, endDate: query.endDate, environment};
  await assertBookRowCount(scope, filter, MAX_ROWS_PER_BOOK);
  const [company] = await findRows(scope, 'companies');
  // Through a file, so that a slow download holds neither the worker nor the transaction.
  return limitConcurrency(() =>
    streamTemporaryFile(outputPath =>
      database.sequelize.transaction({isolationLevel: Transaction.ISOLATION_LEVELS.REPEATABLE_READ}, transaction =>
        writeBookFile({...scope, transaction}, filter, {...query, company, outputPath}),
      ),
    ),
  );
}

async function streamTemporaryFile(writeFile: (outputPath: string) => Promise<void>): Promise<SizedStream> {
  const directory = await mkdtemp(join(tmpdir(), 'trajin-book-'));
  try {
    const outputPath = join(directory, 'book.xlsx');
    await writeFile(outputPath);
    const {size: byteCount} = await stat(outputPath);
    // An open file stays readable after its removal.
    return {body: (await open(outputPath)).createReadStream(), byteCount};
  } finally {
    await rm(directory, {recursive: true});
  }
}

/** The worker requests each page with a message, and exits when the file is complete. */
async function writeBookFile(scope: Required<CompanyScope>, filter: BookFilter, book: InvoiceBook): Promise<void> {
  const worker = new Worker(new URL('./invoiceBookWorker.ts', import.meta.url), {
    workerData: book,
    resourceLimits: WORKER_RESOURCE_LIMITS,
  });
  const requestsAndExit = on(worker, 'message', {close: ['exit']});
  try {
    for (const isExcluded of [false, true]) {
      for await (const page of readInvoicePages(scope, {...filter, isExcluded})) {
        await requestsAndExit.next();
        worker.postMessage(page);
      }
    }
    await requestsAndExit.next();
  } finally {
    await worker.terminate();
  }
}
