import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex, utf8ToBytes} from '@noble/hashes/utils.js';
import {formatAeatDate} from '../dates.ts';
import {roundAmount} from '../decimal.ts';

interface CancellationHashInput {
  issuerTaxId: string;
  invoiceNumber: string;
  /** `YYYY-MM-DD`. */
  issueDate: string;
  /** Null for the first record of a chain. */
  previousHash: string | null;
  generatedAt: string;
}

export interface RegistrationHashInput extends CancellationHashInput {
  invoiceType: string;
  /** VAT plus surcharge. */
  taxTotal: string;
  grossTotal: string;
}

export function computeRegistrationHash(input: RegistrationHashInput): string {
  return hashFields({
    IDEmisorFactura: input.issuerTaxId,
    NumSerieFactura: input.invoiceNumber,
    FechaExpedicionFactura: formatAeatDate(input.issueDate),
    TipoFactura: input.invoiceType,
    CuotaTotal: roundAmount(input.taxTotal),
    ImporteTotal: roundAmount(input.grossTotal),
    Huella: input.previousHash ?? '',
    FechaHoraHusoGenRegistro: input.generatedAt,
  });
}

export function computeCancellationHash(input: CancellationHashInput): string {
  return hashFields({
    IDEmisorFacturaAnulada: input.issuerTaxId,
    NumSerieFacturaAnulada: input.invoiceNumber,
    FechaExpedicionFacturaAnulada: formatAeatDate(input.issueDate),
    Huella: input.previousHash ?? '',
    FechaHoraHusoGenRegistro: input.generatedAt,
  });
}

function hashFields(fields: Record<string, string>): string {
  const canonicalText = Object.entries(fields)
    .map(([name, value]) => `${name}=${value.trim()}`)
    .join('&');
  return bytesToHex(sha256(utf8ToBytes(canonicalText))).toUpperCase();
}
