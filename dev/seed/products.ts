import {createId, PRICE_LIST_ITEM_DEFAULTS, PRODUCT_DEFAULTS, addDays, type PriceListItem} from '@trajin/domain';
import type {EditedRow} from '../../mobile/src/services/saveMasterRows.ts';

type ProductEntry = [
  sku: string,
  name: string,
  basePrice: string,
  vatRate: string,
  usualQty: number,
  packSize?: string,
];

const FAMILIES: Record<string, ProductEntry[]> = {
  Cervezas: [
    ['CER-01', 'Cerveza rubia botellín 25 cl', '0.48', '21', 48, '24'],
    ['CER-02', 'Cerveza tostada 33 cl', '0.82', '21', 24, '24'],
    ['CER-03', 'Cerveza sin alcohol 25 cl', '0.52', '21', 24, '24'],
    ['CER-04', 'Barril de cerveza 30 l', '68', '21', 1],
  ],
  'Aguas y refrescos': [
    ['REF-01', 'Agua mineral 50 cl', '0.24', '10', 48, '24'],
    ['REF-02', 'Agua con gas 33 cl', '0.46', '10', 24, '24'],
    ['REF-03', 'Refresco de cola 33 cl', '0.62', '21', 48, '24'],
    ['REF-04', 'Refresco de naranja 33 cl', '0.58', '21', 24, '24'],
    ['REF-05', 'Tónica 20 cl', '0.66', '21', 24, '24'],
  ],
  Vinos: [
    ['VIN-01', 'Rioja crianza 75 cl', '5.4', '21', 6, '6'],
    ['VIN-02', 'Ribera del Duero roble 75 cl', '6.15', '21', 6, '6'],
    ['VIN-03', 'Verdejo de Rueda 75 cl', '3.95', '21', 6, '6'],
    ['VIN-04', 'Vermut rojo 1 l', '5.8', '21', 6, '6'],
  ],
  'Café y lácteos': [
    ['CAF-01', 'Café mezcla hostelería 1 kg', '14.9', '10', 2],
    ['CAF-02', 'Café descafeinado 500 g', '8.75', '10', 2],
    ['CAF-03', 'Azúcar en sobres, caja de 1.000', '12.4', '10', 1],
    ['CAF-04', 'Leche entera 1 l', '0.94', '4', 18, '6'],
    ['CAF-05', 'Bebida de avena 1 l', '1.35', '10', 6, '6'],
  ],
  Despensa: [
    ['DES-01', 'Aceite de oliva virgen extra 5 l', '31.5', '4', 1],
    ['DES-02', 'Aceitunas manzanilla 2,5 kg', '9.6', '10', 2],
    ['DES-03', 'Bonito del norte en aceite 900 g', '15.2', '10', 1],
    ['DES-04', 'Pimientos del piquillo 390 g', '2.3', '10', 12, '12'],
    ['DES-05', 'Patatas fritas de churrería 500 g', '2.85', '10', 10, '10'],
    ['DES-06', 'Picos camperos 250 g', '1.05', '10', 12, '12'],
  ],
  Charcutería: [
    ['CHA-01', 'Queso manchego curado', '17.8', '4', 1.45],
    ['CHA-02', 'Jamón serrano reserva', '14.6', '10', 2.35],
    ['CHA-03', 'Chorizo ibérico', '13.9', '10', 1.2],
    ['CHA-04', 'Lomo embuchado', '19.5', '10', 0.85],
  ],
};
const WEIGHED_FAMILY = 'Charcutería';

export type DemoProduct = EditedRow<'products'> & {
  /** What a customer buys at one visit. */
  usualQty: number;
};

/** An EAN-13 in the range for internal use, so it belongs to no real product. */
function createBarcode(sequence: number): string {
  const digits = `20${String(sequence).padStart(10, '0')}`;
  const sum = [...digits].reduce((total, digit, index) => total + Number(digit) * (index % 2 === 0 ? 1 : 3), 0);
  return digits + ((10 - (sum % 10)) % 10);
}

export function buildDemoProducts(): DemoProduct[] {
  return Object.entries(FAMILIES)
    .flatMap(([family, entries]) => entries.map(entry => ({family, entry})))
    .map(({family, entry: [sku, name, basePrice, vatRate, usualQty, packSize = null]}, index) => ({
      ...PRODUCT_DEFAULTS,
      ...(family === WEIGHED_FAMILY ? {unit: 'kg'} : {barcode: createBarcode(index + 1)}),
      id: createId(),
      sku,
      name,
      family,
      basePrice,
      vatRate,
      packSize,
      usualQty,
    }));
}

export interface DemoPrices {
  hospitalityList: EditedRow<'priceLists'>;
  shopList: EditedRow<'priceLists'>;
  items: EditedRow<'priceListItems'>[];
}

export function buildDemoPrices(products: readonly DemoProduct[], today: string): DemoPrices {
  const [hospitalityList, shopList] = ['Hostelería', 'Tiendas'].map(name => ({
    id: createId(),
    name,
    externalId: null,
    deleted: false,
  }));
  const promotionDates = {validFrom: addDays(today, -7), validTo: addDays(today, 21)};

  function buildItem(priceListId: string, sku: string, terms: Partial<PriceListItem>): EditedRow<'priceListItems'> {
    const {id: productId, basePrice} = products.find(product => product.sku === sku)!;
    return {...PRICE_LIST_ITEM_DEFAULTS, id: createId(), priceListId, productId, price: basePrice, ...terms};
  }

  const items = [
    buildItem(hospitalityList.id, 'CER-01', {price: '0.44'}),
    buildItem(hospitalityList.id, 'CER-01', {price: '0.4', minQty: '96'}),
    buildItem(hospitalityList.id, 'CER-04', {price: '64'}),
    buildItem(hospitalityList.id, 'CER-04', {price: '61', minQty: '2'}),
    buildItem(hospitalityList.id, 'REF-03', {price: '0.57'}),
    buildItem(hospitalityList.id, 'CAF-01', {discountPct: '5'}),
    buildItem(hospitalityList.id, 'VIN-01', {buyQty: '6', freeQty: '1', ...promotionDates}),
    buildItem(hospitalityList.id, 'VIN-04', {discountPct: '15', ...promotionDates}),
    buildItem(shopList.id, 'REF-01', {price: '0.21'}),
    buildItem(shopList.id, 'CAF-04', {price: '0.88'}),
    buildItem(shopList.id, 'CAF-04', {price: '0.84', minQty: '36'}),
    buildItem(shopList.id, 'CHA-01', {price: '16.5'}),
    buildItem(shopList.id, 'DES-06', {buyQty: '12', freeQty: '2', ...promotionDates}),
  ];
  return {hospitalityList, shopList, items};
}
