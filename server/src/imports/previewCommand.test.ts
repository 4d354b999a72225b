import {spawnSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

const inputDirectory = mkdtempSync(join(tmpdir(), 'trajin-import-'));
afterAll(() => rmSync(inputDirectory, {recursive: true}));

function runPreview(content, ...flags) {
  const filePath = join(inputDirectory, 'products.csv');
  writeFileSync(filePath, content);
  return spawnSync(process.execPath, ['server/src/imports/previewCommand.ts', 'products', filePath, ...flags], {
    encoding: 'utf8',
  });
}

test('R14: keeps leading zeros and reads a Spanish amount', () => {
  const {stdout} = runPreview('sku;precio;cp\n0045120;2.480,75;08014\n');

  expect(JSON.parse(stdout)).toEqual([{sku: '0045120', basePrice: '2480.75', unmatchedColumns: {cp: '08014'}}]);
});

test('fails on an ambiguous number with its row, value and fix', () => {
  expect(runPreview('sku;name;price\nA1;Café;1.234\n')).toMatchObject({
    status: 1,
    stderr:
      'Row 2, basePrice: ambiguousNumber, got "1.234". Pass --decimal-separator comma or --decimal-separator point.\n',
  });
});

test('applies --decimal-separator', () => {
  const {stdout} = runPreview('sku;price\nA1;1.234\n', '--decimal-separator', 'comma');

  expect(JSON.parse(stdout)).toEqual([{sku: 'A1', basePrice: '1234'}]);
});
