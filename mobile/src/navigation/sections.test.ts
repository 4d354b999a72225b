import {listMenuSections} from './sections.ts';

function listScreens(role, mode) {
  return listMenuSections(role, mode).map(section => section.screen);
}

test('a seller gets no administration section', () => {
  expect(listScreens('seller', 'erp')).toEqual([
    'PaymentList',
    'Stock',
    'PriceLists',
    'RouteList',
    'SettlementList',
    'Sync',
    'Settings',
  ]);
});

test.each([
  ['standalone', 'Import'],
  ['erp', 'ErpConnection'],
])('the data source of an admin in %s mode is %s', (mode, expected) => {
  expect(listScreens('admin', mode).filter(name => name === 'Import' || name === 'ErpConnection')).toEqual([expected]);
});
