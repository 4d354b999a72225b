import * as v from 'valibot';
import {codeSchema, quantitySchema} from './fields.ts';
import {parseInput} from './parseInput.ts';

test('names the path, the reason and the value of the first invalid field', () => {
  const schema = v.object({lines: v.array(v.object({qty: quantitySchema}))});

  expect(() => parseInput(schema, {lines: [{qty: '1'}, {qty: 'two'}]})).toThrow(
    'lines.1.qty is invalid (invalidNumber), got "two"',
  );
});

test('reports a missing key as required', () => {
  expect(() => parseInput(v.object({sku: codeSchema}), {})).toThrow('sku is invalid (required)');
});

test('does not quote the value of a secret field', () => {
  expect(() => parseInput(v.object({password: codeSchema}), {password: 'hunter\t2'})).toThrow(
    'password is invalid (invalidCharacters), got a value of type string',
  );
});

test('drops keys that the schema does not declare', () => {
  expect(parseInput(v.object({sku: codeSchema}), {sku: 'P1', companyId: 'other'})).toEqual({sku: 'P1'});
});
