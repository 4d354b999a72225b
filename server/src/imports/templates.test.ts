import {IMPORT_FIELDS, IMPORT_KINDS, LANGUAGES} from '@trajin/domain';
import {matchHeaders} from './parsing/headers.ts';
import {readWorkbook} from './parsing/readWorkbook.ts';
import {createTemplate} from './templates.ts';

describe.each(LANGUAGES)('in %s', language => {
  test.each(IMPORT_KINDS)('the %s template holds only a header that matches every field', async kind => {
    const [{rows}] = await readWorkbook(Buffer.from(createTemplate({kind, language}).base64, 'base64'));

    expect(rows.map(row => matchHeaders(kind, row))).toEqual([IMPORT_FIELDS[kind]]);
  });
});
