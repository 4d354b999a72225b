import {fork} from 'node:child_process';
import {fileURLToPath} from 'node:url';
import {DomainError} from '@trajin/domain';
import pLimit from 'p-limit';
import {createContentTooLargeError} from './limits.ts';
import type {ParsedFile, ParseRequest} from './parseFile.ts';
import type {ParsedRow} from './parseRows.ts';
import type {ParserMessage} from './subprocessMain.ts';

const ENTRY_PATH = fileURLToPath(new URL('./subprocessMain.ts', import.meta.url));
const MAX_HEAP_MB = 1024;
const TIMEOUT_MS = 90_000;
const MAX_PROCESS_COUNT = 2;

const limitConcurrency = pLimit(MAX_PROCESS_COUNT);

/** Runs parseFile in a child process, so that no file blocks the server's event loop or exhausts its memory. */
export function parseFileInSubprocess(request: ParseRequest): Promise<ParsedFile> {
  return limitConcurrency(() => runParserProcess(request));
}

function runParserProcess(request: ParseRequest): Promise<ParsedFile> {
  const {promise, resolve, reject} = Promise.withResolvers<ParsedFile>();
  const rows: ParsedRow[] = [];
  const child = fork(ENTRY_PATH, {
    execArgv: [`--max-old-space-size=${MAX_HEAP_MB}`],
    serialization: 'advanced',
    timeout: TIMEOUT_MS,
  });

  child.on('message', (message: ParserMessage) => {
    if (message.type === 'rows') {
      rows.push(...message.rows);
    } else if (message.type === 'done') {
      resolve({layout: message.layout, rows});
    } else {
      reject(new DomainError(message.error.code, message.error.message, message.error.details));
    }
  });
  child.on('error', reject);
  child.on('close', (exitCode, signal) => reject(createExitError(exitCode, signal)));
  child.send(request);
  return promise.finally(() => child.kill());
}

function createExitError(exitCode: number | null, signal: NodeJS.Signals | null): Error {
  return signal === null
    ? new Error(`The parser process exited with code ${exitCode}`)
    : createContentTooLargeError(`parsing must fit ${MAX_HEAP_MB} MB and ${TIMEOUT_MS} ms, ended by ${signal}`);
}
