import {
  codeSchema,
  customerSchema,
  nameSchema,
  nonNegativeQuantitySchema,
  priceListItemSchema,
  productSchema,
  type ImportField,
  type ImportKind,
} from '@trajin/domain';
import type * as v from 'valibot';

export type CellType =
  | 'text'
  | 'multilineText'
  | 'code'
  | 'postalCode'
  | 'decimal'
  | 'amount'
  | 'integer'
  | 'percentage'
  | 'boolean'
  | 'date';

export interface ColumnDefinition {
  type: CellType;
  /** Checks the converted cell. */
  schema: v.GenericSchema;
  /** Headers in each language, best match first. Templates use the first one. */
  es: string[];
  en: string[];
}

const customer = customerSchema.entries;
const product = productSchema.entries;
const priceListItem = priceListItemSchema.entries;

const SKU_COLUMN: ColumnDefinition = {
  type: 'code',
  schema: product.sku,
  es: ['Referencia', 'Ref', 'Código de artículo', 'Código de producto', 'Código'],
  en: ['SKU', 'Reference', 'Product code', 'Item code', 'Code'],
};

const PRICE_LIST_COLUMN: ColumnDefinition = {
  type: 'text',
  schema: nameSchema,
  es: ['Tarifa', 'Lista de precios'],
  en: ['Price list'],
};

const COLUMN_DEFINITIONS: {[Kind in ImportKind]: Record<ImportField<Kind>, ColumnDefinition>} = {
  customers: {
    code: {
      type: 'code',
      schema: customer.code,
      es: ['Código', 'Código de cliente', 'Nº de cliente'],
      en: ['Code', 'Customer code'],
    },
    name: {
      type: 'text',
      schema: customer.name,
      es: [
        'Razón social',
        'Nombre fiscal',
        'Nombre o razón social',
        'Nombre/Razón social',
        'Nombre',
        'Nombre del cliente',
        'Cliente',
      ],
      en: ['Legal name', 'Name', 'Customer name', 'Customer'],
    },
    tradeName: {type: 'text', schema: customer.tradeName, es: ['Nombre comercial'], en: ['Trade name']},
    taxId: {
      type: 'code',
      schema: customer.taxId,
      es: ['NIF', 'CIF', 'NIF/CIF', 'CIF/NIF', 'DNI', 'DNI/CIF', 'NIF/DNI', 'DNI/NIF'],
      en: ['Tax ID', 'VAT number'],
    },
    address: {
      type: 'multilineText',
      schema: customer.address,
      es: ['Dirección', 'Dirección fiscal', 'Domicilio', 'Domicilio fiscal'],
      en: ['Address', 'Street'],
    },
    postalCode: {type: 'postalCode', schema: codeSchema, es: ['Código postal', 'CP'], en: ['Postcode', 'ZIP']},
    city: {
      type: 'text',
      schema: nameSchema,
      es: ['Población', 'Localidad', 'Municipio', 'Ciudad'],
      en: ['City', 'Town'],
    },
    province: {type: 'text', schema: nameSchema, es: ['Provincia'], en: ['Province']},
    deliveryAddress: {
      type: 'multilineText',
      schema: customer.deliveryAddress,
      es: ['Dirección de entrega', 'Dirección de envío'],
      en: ['Delivery address', 'Shipping address'],
    },
    phone: {
      type: 'code',
      schema: customer.phone,
      es: ['Teléfono', 'Teléfono 1', 'Tel', 'Tfno', 'Tlf', 'Móvil'],
      en: ['Phone', 'Mobile'],
    },
    email: {type: 'text', schema: customer.email, es: ['Correo electrónico', 'Correo'], en: ['Email']},
    priceList: PRICE_LIST_COLUMN,
    paymentDays: {
      type: 'integer',
      schema: customer.paymentDays,
      es: ['Días de pago', 'Plazo de pago'],
      en: ['Payment days', 'Payment terms'],
    },
    creditLimit: {
      type: 'amount',
      schema: customer.creditLimit,
      es: ['Límite de crédito', 'Riesgo máximo'],
      en: ['Credit limit'],
    },
    appliesSurcharge: {
      type: 'boolean',
      schema: customer.appliesSurcharge,
      es: ['Recargo de equivalencia', 'Recargo', 'RE'],
      en: ['Equivalence surcharge', 'Surcharge'],
    },
    notes: {type: 'multilineText', schema: customer.notes, es: ['Notas', 'Observaciones'], en: ['Notes']},
  },
  products: {
    sku: SKU_COLUMN,
    name: {
      type: 'text',
      schema: product.name,
      es: [
        'Nombre',
        'Nombre del producto',
        'Nombre del artículo',
        'Descripción',
        'Descripción del artículo',
        'Producto',
        'Artículo',
      ],
      en: ['Name', 'Product name', 'Description', 'Product'],
    },
    basePrice: {
      type: 'decimal',
      schema: product.basePrice,
      es: ['Precio sin IVA', 'PVP sin IVA', 'Precio base', 'Precio', 'Precio de venta', 'Precio unitario', 'PVP'],
      en: ['Price before VAT', 'Base price', 'Price', 'Sale price', 'Unit price'],
    },
    vatRate: {
      type: 'percentage',
      schema: product.vatRate,
      es: ['IVA', 'Tipo de IVA', 'IGIC', 'IPSI'],
      en: ['VAT', 'Tax rate'],
    },
    unit: {type: 'text', schema: product.unit, es: ['Unidad', 'Unidad de medida', 'Ud'], en: ['Unit', 'UOM']},
    family: {type: 'text', schema: product.family, es: ['Familia', 'Categoría'], en: ['Family', 'Category']},
    barcode: {type: 'code', schema: product.barcode, es: ['Código de barras', 'EAN', 'EAN13'], en: ['Barcode']},
    packSize: {
      type: 'decimal',
      schema: product.packSize,
      es: ['Unidades por caja', 'Uds por caja', 'Uds/caja'],
      en: ['Units per box'],
    },
    active: {type: 'boolean', schema: product.active, es: ['Activo'], en: ['Active']},
    tracksStock: {type: 'boolean', schema: product.tracksStock, es: ['Control de stock'], en: ['Track stock']},
  },
  prices: {
    priceList: PRICE_LIST_COLUMN,
    sku: SKU_COLUMN,
    price: {
      type: 'decimal',
      schema: priceListItem.price,
      es: ['Precio sin IVA', 'PVP sin IVA', 'Precio', 'Precio unitario', 'PVP'],
      en: ['Price before VAT', 'Price', 'Unit price'],
    },
    discountPct: {type: 'percentage', schema: priceListItem.discountPct, es: ['Descuento', 'Dto'], en: ['Discount']},
    minQty: {type: 'decimal', schema: priceListItem.minQty, es: ['Cantidad mínima'], en: ['Minimum quantity']},
    validFrom: {
      type: 'date',
      schema: priceListItem.validFrom,
      es: ['Válido desde', 'Desde'],
      en: ['Valid from', 'From'],
    },
    validTo: {type: 'date', schema: priceListItem.validTo, es: ['Válido hasta', 'Hasta'], en: ['Valid to', 'To']},
    buyQty: {type: 'decimal', schema: priceListItem.buyQty, es: ['Por cada'], en: ['For every']},
    freeQty: {type: 'decimal', schema: priceListItem.freeQty, es: ['Unidades gratis', 'Regalo'], en: ['Free units']},
  },
  stock: {
    sku: SKU_COLUMN,
    qty: {
      type: 'decimal',
      schema: nonNegativeQuantitySchema,
      es: ['Existencias', 'Stock inicial', 'Cantidad', 'Unidades'],
      en: ['Stock', 'Opening stock', 'Quantity'],
    },
    warehouse: {type: 'text', schema: nameSchema, es: ['Almacén', 'Furgoneta'], en: ['Warehouse', 'Van']},
  },
};

export function getColumnDefinitions(kind: ImportKind): Map<ImportField, ColumnDefinition> {
  return new Map(Object.entries(COLUMN_DEFINITIONS[kind]) as [ImportField, ColumnDefinition][]);
}
