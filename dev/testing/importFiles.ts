import {setTimeout as delay} from 'node:timers/promises';
import {
  DEFAULT_IMPORT_OPTIONS,
  isImportRunning,
  type ImportKind,
  type ImportOptions,
  type ImportPreview,
  type ImportRun,
} from '@trajin/domain';
import xlsx from 'xlsx';
import type {TestResponse} from './sendRequest.ts';
import type {TestMember} from './testServer.ts';

const POLL_INTERVAL_MS = 50;

/** A cell is a value, or a SheetJS cell object such as `{t: 'n', v: 0.21, z: '0%'}`. */
export function buildWorkbook(rowsBySheetName: Record<string, unknown[][]>, hiddenSheetName?: string): Buffer {
  const workbook = xlsx.utils.book_new();
  for (const [name, rows] of Object.entries(rowsBySheetName)) {
    xlsx.utils.book_append_sheet(workbook, xlsx.utils.aoa_to_sheet(rows), name);
  }
  workbook.Workbook = {Sheets: workbook.SheetNames.map(name => ({name, Hidden: name === hiddenSheetName ? 1 : 0}))};
  return xlsx.write(workbook, {type: 'buffer', bookSST: true, compression: true});
}

export function sendImportFile(admin: TestMember, kind: ImportKind, content: string | Buffer): Promise<TestResponse> {
  const base64 = Buffer.from(content).toString('base64');
  return admin.sendRequest('post', '/imports', {kind, fileName: `${kind}.csv`, base64});
}

export async function uploadImportFile(
  admin: TestMember,
  kind: ImportKind,
  content: string | Buffer,
): Promise<ImportPreview> {
  return getSuccessBody(await sendImportFile(admin, kind, content)) as ImportPreview;
}

export async function queueImportFile(
  admin: TestMember,
  importId: string,
  options: Partial<ImportOptions> = {},
): Promise<void> {
  getSuccessBody(
    await admin.sendRequest('post', `/imports/${importId}/apply`, {...DEFAULT_IMPORT_OPTIONS, ...options}),
  );
}

export async function waitForImport(admin: TestMember): Promise<ImportRun> {
  for (;;) {
    const [latestRun] = getSuccessBody(await admin.sendRequest('get', '/imports')) as ImportRun[];
    if (!isImportRunning(latestRun)) {
      return latestRun;
    }
    await delay(POLL_INTERVAL_MS);
  }
}

function getSuccessBody({status, body}: TestResponse): unknown {
  if (status >= 300) {
    throw new Error(`status must be 2xx, got ${status}: ${JSON.stringify(body)}`);
  }
  return body;
}
