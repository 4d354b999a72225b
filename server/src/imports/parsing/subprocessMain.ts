// Entry point of the process that parseFileInSubprocess starts. It answers one request.
import {DomainError, splitIntoChunks, type ErrorResponse} from '@trajin/domain';
import {parseFile, type FileLayout, type ParseRequest} from './parseFile.ts';
import type {ParsedRow} from './parseRows.ts';

/** Small enough that the server deserializes a message in a few milliseconds. */
const ROWS_PER_MESSAGE = 1000;

export type ParserMessage =
  {type: 'rows'; rows: ParsedRow[]} | {type: 'done'; layout: FileLayout} | {type: 'error'; error: ErrorResponse};

function sendMessage(message: ParserMessage): void {
  process.send?.(message);
}

process.on('message', async (request: ParseRequest) => {
  try {
    const {layout, rows} = await parseFile(request);
    splitIntoChunks(rows, ROWS_PER_MESSAGE).forEach(chunk => sendMessage({type: 'rows', rows: chunk}));
    sendMessage({type: 'done', layout});
  } catch (error) {
    if (!(error instanceof DomainError)) {
      throw error;
    }
    sendMessage({type: 'error', error: {code: error.code, message: error.message, details: error.details}});
  }
});
