// `npm run import:preview`: prints the parsed rows of a file as JSON, and its errors on stderr. It needs no database.
import {readFile, stat} from 'node:fs/promises';
import {resolve} from 'node:path';
import {parseArgs} from 'node:util';
import {
  CREATION_IMPORT_FIELDS,
  IMPORT_KINDS,
  importKindSchema,
  importOptionsSchema,
  listRequiredImportFields,
  parseInput,
  type ImportColumn,
  type ImportField,
  type ImportRowError,
} from '@trajin/domain';
import * as v from 'valibot';
import {getCellText, type Cell} from './parsing/cells.ts';
import {assertWithinLimit} from './parsing/limits.ts';
import {parseFile, type ParseRequest} from './parsing/parseFile.ts';

const USAGE = `Usage: npm run import:preview -- <${IMPORT_KINDS.join('|')}> <file>
  [--decimal-separator comma|point] [--date-order dayFirst|monthFirst] [--sheet <name>]`;

const FIXES_BY_ERROR_CODE: Record<string, string> = {
  ambiguousNumber: 'Pass --decimal-separator comma or --decimal-separator point.',
  ambiguousDate: 'Pass --date-order dayFirst or --date-order monthFirst.',
  ambiguousPercentage: 'Write the value with a % sign.',
  scientificNotation: 'Format the column as text and enter the full code again.',
  extraCells: 'Quote the value that holds the delimiter, or add a header for the column.',
  duplicateRow: 'Keep one of the two rows.',
  duplicateName: 'Keep one of the two rows, or give every customer a code.',
  required: 'Fill in the cell.',
};

async function readRequest(): Promise<ParseRequest> {
  const {positionals, values} = parseArgs({
    allowPositionals: true,
    options: {'decimal-separator': {type: 'string'}, 'date-order': {type: 'string'}, sheet: {type: 'string'}},
  });
  const [kind, fileArgument] = positionals;
  if (positionals.length !== 2 || !v.is(importKindSchema, kind)) {
    throw new Error(USAGE);
  }
  const options = parseInput(importOptionsSchema, {
    sheetName: values.sheet ?? null,
    columnFields: null,
    decimalSeparator: values['decimal-separator'] ?? null,
    dateOrder: values['date-order'] ?? null,
  });
  // npm runs scripts in the repository root and sets INIT_CWD to the caller's directory.
  const filePath = resolve(process.env.INIT_CWD ?? '', fileArgument);
  assertWithinLimit('fileBytes', (await stat(filePath)).size);
  return {kind, content: await readFile(filePath), options};
}

function getUnmatchedColumns(
  columns: readonly ImportColumn[],
  cells: readonly Cell[],
): Record<string, string> | undefined {
  const entries = columns.flatMap(({field, header}, index) =>
    field === null && cells[index] ? [[header || `column ${index + 1}`, getCellText(cells[index])]] : [],
  );
  return entries.length > 0 ? Object.fromEntries(entries) : undefined;
}

function formatRowError({rowNumber, field, value, code, firstRowNumber}: ImportRowError): string {
  const position = field ? `Row ${rowNumber}, ${field}` : `Row ${rowNumber}`;
  const reason = firstRowNumber ? `${code} of row ${firstRowNumber}` : code;
  return `${position}: ${reason}, got ${JSON.stringify(value)}. ${FIXES_BY_ERROR_CODE[code] ?? 'Correct the cell.'}`;
}

async function printPreview(): Promise<void> {
  const request = await readRequest();
  const {layout, rows, sourceRows} = await parseFile(request);
  const output = rows.map((row, index) => ({
    ...row.values,
    unmatchedColumns: getUnmatchedColumns(layout.columns, sourceRows[index].cells),
  }));
  console.log(JSON.stringify(output, null, 2));

  const isMissing = (field: ImportField): boolean => !layout.columns.some(column => column.field === field);
  for (const field of CREATION_IMPORT_FIELDS[request.kind].filter(isMissing)) {
    console.error(`Note: no column matches ${field}, so the file can update ${request.kind} but not create any.`);
  }
  const errors = [
    ...listRequiredImportFields(request.kind, layout.columns)
      .filter(isMissing)
      .map(field => `Row ${layout.headerRowNumber}: no header matches the required field ${field}.`),
    ...rows.flatMap(row => row.errors).map(formatRowError),
  ];
  if (errors.length > 0) {
    throw new Error(errors.join('\n'));
  }
}

await printPreview().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
