import type {ExemptionCode} from '@trajin/domain';
import type {ErpCustomer, ErpInvoice, ErpPrice, ErpPriceList, ErpProduct, ErpStock} from '../connector.ts';
import {readAmount, readBoolean, readCreditLimit, readDate, readDecimal, readText} from '../values.ts';
import type {MappedRecord} from './fieldPaths.ts';

/** Leaves an unmapped field undefined. */
function readMapped<Value>(value: unknown, read: (value: unknown) => Value): Value | undefined {
  return value === undefined ? undefined : read(value);
}

function readRequiredText(value: unknown): string {
  return readText(value) ?? '';
}

export function convertPriceList({id, name}: MappedRecord<'priceList'>): ErpPriceList {
  return {externalId: readRequiredText(id), name: readRequiredText(name)};
}

export function convertCustomer(record: MappedRecord<'customer'>): ErpCustomer {
  const externalId = readRequiredText(record.id);
  return {
    externalId,
    code: readText(record.code) ?? externalId,
    name: readRequiredText(record.name),
    tradeName: readMapped(record.tradeName, readText),
    taxId: readMapped(record.taxId, readText),
    address: readMapped(record.address, readText),
    deliveryAddress: readMapped(record.deliveryAddress, readText),
    phone: readMapped(record.phone, readText),
    email: readMapped(record.email, readText),
    priceListExternalId: readMapped(record.priceListId, readText),
    paymentDays: readMapped(record.paymentDays, Number),
    creditLimit: readMapped(record.creditLimit, readCreditLimit),
    appliesSurcharge: readMapped(record.appliesSurcharge, readBoolean),
    deleted: !readBoolean(record.active ?? true),
  };
}

/** With `vatRatesByTaxId`, the record's `vatRate` is the ID of a tax. */
export function convertProduct(
  record: MappedRecord<'product'>,
  vatRatesByTaxId: Map<string | null, unknown> | null,
): ErpProduct {
  const externalId = readRequiredText(record.id);
  return {
    externalId,
    sku: readText(record.sku) ?? externalId,
    name: readRequiredText(record.name),
    basePrice: readDecimal(record.basePrice, 4),
    vatRate: readDecimal(vatRatesByTaxId ? vatRatesByTaxId.get(readText(record.vatRate)) : record.vatRate, 2),
    exemptionCode: readMapped(record.exemptionCode, value => readText(value) as ExemptionCode | null),
    unit: readText(record.unit) ?? undefined,
    barcode: readMapped(record.barcode, readText),
    family: readMapped(record.family, readText),
    packSize: readMapped(record.packSize, value => (Number(value) === 0 ? null : readDecimal(value, 3))),
    tracksStock: readBoolean(record.tracksStock ?? true),
    active: readBoolean(record.active ?? true),
  };
}

export function convertPrice(record: MappedRecord<'price'>): ErpPrice {
  return {
    priceListExternalId: readRequiredText(record.priceListId),
    productExternalId: readRequiredText(record.productId),
    price: readDecimal(record.price, 4),
    discountPct: readDecimal(record.discountPct ?? 0, 2),
    minQty: readDecimal(record.minQty ?? 0, 3),
    validFrom: readDate(record.validFrom),
    validTo: readDate(record.validTo),
  };
}

export function convertStock({productId, qty}: MappedRecord<'stock'>): ErpStock {
  return {productExternalId: readRequiredText(productId), qty: readDecimal(qty, 3)};
}

export function convertInvoice(record: MappedRecord<'document'>): ErpInvoice {
  return {
    externalId: readRequiredText(record.id),
    number: readRequiredText(record.number),
    customerExternalId: readText(record.customerId),
    date: readDate(record.date) ?? '',
    dueDate: readDate(record.dueDate),
    netTotal: readAmount(record.netTotal ?? record.grossTotal),
    grossTotal: readAmount(record.grossTotal),
    openTotal: readAmount(record.openTotal),
    status: readBoolean(record.cancelled) ? 'cancelled' : 'confirmed',
  };
}
