import {listDateInterpretations} from './parseDate.ts';

test.each(['2027-01-31', '31/01/2027', '1/31/2027', '31.1.27', '31-ene-27', '31 Jan 2027', '31/01/2027 0:00'])(
  'reads %s as 2027-01-31',
  text => {
    expect(listDateInterpretations(text, null)).toEqual(['2027-01-31']);
  },
);

test.each([
  [null, ['2027-02-01', '2027-01-02']],
  ['dayFirst', ['2027-02-01']],
  ['monthFirst', ['2027-01-02']],
])('reads 01/02/2027 with the order %s as %j', (dateOrder, expected) => {
  expect(listDateInterpretations('01/02/2027', dateOrder)).toEqual(expected);
});

test.each(['30/02/2027', '46477', '1-xyz-27', 'mañana'])('rejects %s', text => {
  expect(listDateInterpretations(text, null)).toEqual([]);
});
