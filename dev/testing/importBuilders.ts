import {deriveId, type ImportPreview, type ImportRun} from '@trajin/domain';
import {TEST_TIME} from './builders.ts';

export const TEST_IMPORT_ID = deriveId('test', 'import');

/** A valid products file of two rows, with one column that matches no field. */
export function buildImportPreview(overrides: Partial<ImportPreview> = {}): ImportPreview {
  return {
    importId: TEST_IMPORT_ID,
    sheetNames: [],
    sheetName: null,
    headerRowNumber: 1,
    columns: [
      {header: 'Referencia', sampleValue: '0045120', field: 'sku'},
      {header: 'Nombre', sampleValue: 'Cafetera', field: 'name'},
      {header: 'Precio', sampleValue: '2.480,75', field: 'basePrice'},
      {header: 'Neto', sampleValue: '2.100,00', field: null},
    ],
    missingFields: [],
    rowCount: 2,
    sampleRows: [{rowNumber: 2, values: {sku: '0045120', name: 'Cafetera', basePrice: '2480.75'}}],
    counts: {created: 2, updated: 0, unchanged: 0},
    errorCount: 0,
    errors: [],
    ...overrides,
  };
}

export function buildImportRun(overrides: Partial<ImportRun> = {}): ImportRun {
  return {
    id: TEST_IMPORT_ID,
    kind: 'products',
    fileName: 'productos.csv',
    status: 'queued',
    rowCount: 8000,
    checkedRowCount: 0,
    counts: null,
    errorCode: null,
    createdAt: TEST_TIME.toISOString(),
    ...overrides,
  };
}
