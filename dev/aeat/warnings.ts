import {createHash} from 'node:crypto';
import type {Cancellation, Registration} from './messages.ts';
import {
  exceedsTolerance,
  findFirstError,
  sumDetails,
  type RecordError,
  type Rule,
  type ValidationContext,
} from './validations.ts';

const MAX_TIMESTAMP_OFFSET_MS = 240_000;

/** Returns the error with which AEAT stores the record anyway. */
export function findWarning(
  record: Registration | Cancellation,
  {now, isIncident}: ValidationContext,
  isChainStarted: boolean,
): RecordError | null {
  const offsetMs = Math.abs(now.getTime() - Date.parse(record.FechaHoraHusoGenRegistro));
  return findFirstError([
    [2000, computeHash(record) !== record.Huella, 'La huella no corresponde al registro.'],
    [2007, isChainStarted && 'PrimerRegistro' in record.Encadenamiento, 'Este sistema ya envió su primer registro.'],
    ...('TipoFactura' in record ? listTotalRules(record) : []),
    [
      2004,
      !isIncident && offsetMs > MAX_TIMESTAMP_OFFSET_MS,
      'El registro no se ha generado en los últimos 240 segundos.',
    ],
  ]);
}

function listTotalRules({
  Desglose: {DetalleDesglose: details},
  CuotaTotal,
  ImporteTotal,
  Destinatarios,
}: Registration): Rule[] {
  const taxTotal = sumDetails(details, 'CuotaRepercutida', 'CuotaRecargoEquivalencia');
  return [
    [2006, exceedsTolerance(Number(CuotaTotal), taxTotal), 'CuotaTotal no es la suma del desglose.'],
    [
      2005,
      exceedsTolerance(Number(ImporteTotal), taxTotal + sumDetails(details, 'BaseImponibleOimporteNoSujeto')),
      'ImporteTotal no es la suma del desglose.',
    ],
    [
      2001,
      Destinatarios?.IDDestinatario.some(recipient => recipient.IDOtro?.IDType === '07') ?? false,
      'El destinatario no está censado.',
    ],
  ];
}

function computeHash(record: Registration | Cancellation): string {
  const fields = {
    ...record.IDFactura,
    ...('TipoFactura' in record && {
      TipoFactura: record.TipoFactura,
      CuotaTotal: record.CuotaTotal,
      ImporteTotal: record.ImporteTotal,
    }),
    Huella: record.Encadenamiento.RegistroAnterior?.Huella ?? '',
    FechaHoraHusoGenRegistro: record.FechaHoraHusoGenRegistro,
  };
  const text = Object.entries(fields)
    .map(field => field.join('='))
    .join('&');
  return createHash('sha256').update(text).digest('hex').toUpperCase();
}
