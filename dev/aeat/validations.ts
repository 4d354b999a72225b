// AEAT's checks of one record. They use the XML text alone and nothing of @trajin/domain, so that the two can disagree.
import type {Cancellation, InvoiceKey, Party, Registration, TaxDetail} from './messages.ts';

const TOLERANCE_EUROS = 10;
const SURCHARGE_RULES: Record<number, {code: number; rates: number[]}> = {
  21: {code: 1162, rates: [5.2, 1.75]},
  10: {code: 1163, rates: [1.4]},
  4: {code: 1164, rates: [0.5]},
  0: {code: 1277, rates: []},
};

export interface RecordError {
  code: number;
  description: string;
}

export interface ValidationContext {
  headerTaxId: string;
  now: Date;
  /** `YYYY-MM-DD` in Madrid. */
  today: string;
  isIncident: boolean;
  /** Names by tax ID. Null turns the recipient check off. */
  census: Record<string, string> | null;
}

export type Rule = [code: number, isBroken: boolean, description: string];

export function findFirstError(rules: Rule[]): RecordError | null {
  const brokenRule = rules.find(([, isBroken]) => isBroken);
  return brokenRule ? {code: brokenRule[0], description: brokenRule[2]} : null;
}

export function convertToIsoDate(aeatDate: string): string {
  return aeatDate.split('-').reverse().join('-');
}

export function findRejection(
  record: Registration | Cancellation,
  key: InvoiceKey,
  context: ValidationContext,
): RecordError | null {
  const issueDate = convertToIsoDate(key.FechaExpedicionFactura);
  return findFirstError([
    [1108, key.IDEmisorFactura !== context.headerTaxId, 'El emisor no es el obligado de la cabecera.'],
    [1130, /[^ -~]|["'<>=]/.test(key.NumSerieFactura), 'El número de factura tiene caracteres no permitidos.'],
    [1112, issueDate > context.today, 'La fecha de expedición es futura.'],
    [1152, issueDate < '2024-10-28', 'La fecha de expedición es demasiado antigua.'],
    [1177, !/^[A-Z\d]{2}$/.test(record.SistemaInformatico.IdSistemaInformatico), 'El código del sistema no es válido.'],
    ...('TipoFactura' in record ? listRegistrationRules(record, context) : []),
  ]);
}

function listRegistrationRules(record: Registration, context: ValidationContext): Rule[] {
  const type = record.TipoFactura;
  const isRectifying = type.startsWith('R');
  const isSimplified = type === 'F2' || type === 'R5';
  const isAmendment = record.Subsanacion === 'S';
  const details = record.Desglose.DetalleDesglose;
  const issueDate = convertToIsoDate(record.IDFactura.FechaExpedicionFactura);
  return [
    [1153, record.RechazoPrevio === 'X' && !isAmendment, 'RechazoPrevio X exige Subsanacion.'],
    [1161, record.RechazoPrevio === 'S' && !isAmendment, 'RechazoPrevio S exige Subsanacion.'],
    [1114, isRectifying && !record.TipoRectificativa, 'Falta TipoRectificativa.'],
    [1115, !isRectifying && 'TipoRectificativa' in record, 'Sobra TipoRectificativa.'],
    [1116, type !== 'F3' && 'FacturasSustituidas' in record, 'Sobra FacturasSustituidas.'],
    [1117, !isRectifying && 'FacturasRectificadas' in record, 'Sobra FacturasRectificadas.'],
    [1118, record.TipoRectificativa === 'S' && !record.ImporteRectificacion, 'Falta ImporteRectificacion.'],
    [1119, record.TipoRectificativa !== 'S' && 'ImporteRectificacion' in record, 'Sobra ImporteRectificacion.'],
    [1146, convertToIsoDate(record.FechaOperacion ?? '') > issueDate, 'La operación es posterior a la expedición.'],
    [1100, record.DescripcionOperacion === '', 'DescripcionOperacion está en blanco.'],
    [1139, Math.abs(Number(record.ImporteTotal)) >= 1e8 && record.Macrodato !== 'S', 'Falta Macrodato.'],
    [1189, !isSimplified && !record.Destinatarios, 'Falta el destinatario.'],
    [1190, isSimplified && 'Destinatarios' in record, 'Una factura simplificada no lleva destinatario.'],
    [
      1150,
      type === 'F2' &&
        sumDetails(details, 'BaseImponibleOimporteNoSujeto', 'CuotaRepercutida') > 3000 + TOLERANCE_EUROS,
      'La factura simplificada supera el límite.',
    ],
    ...(record.Destinatarios?.IDDestinatario ?? []).flatMap(recipient => listRecipientRules(recipient, context)),
    ...details.flatMap(detail => listDetailRules(detail, record)),
  ];
}

function listRecipientRules({NombreRazon, NIF, IDOtro}: Party, {census, headerTaxId}: ValidationContext): Rule[] {
  if (IDOtro) {
    return [
      [
        1126,
        IDOtro.CodigoPais === 'ES' ? !['03', '07'].includes(IDOtro.IDType) : IDOtro.IDType === '07',
        'El país no admite ese tipo de identificador.',
      ],
      [
        1131,
        IDOtro.IDType === '07' && !/^[\dKLMXYZ]/.test(IDOtro.ID),
        'Solo una persona física puede no estar censada.',
      ],
    ];
  }
  if (census === null) {
    return [];
  }
  return [
    [1193, NIF === headerTaxId, 'El destinatario es el propio emisor.'],
    [
      1239,
      census[NIF!]?.toUpperCase() !== NombreRazon.toUpperCase(),
      `El destinatario ${NIF} no figura en el censo con ese nombre.`,
    ],
  ];
}

function listDetailRules(detail: TaxDetail, record: Registration): Rule[] {
  const {Impuesto: tax = '01', ClaveRegimen: regime, OperacionExenta: exemption} = detail;
  const taxFields = [
    detail.TipoImpositivo,
    detail.CuotaRepercutida,
    detail.TipoRecargoEquivalencia,
    detail.CuotaRecargoEquivalencia,
  ];
  const hasTaxFields = taxFields.some(Boolean);
  const hasSpanishRecipient = record.Destinatarios?.IDDestinatario.some(recipient => recipient.NIF) ?? false;
  const isReverseCharge = detail.CalificacionOperacion === 'S2';
  return [
    [1245, !regime, 'Falta ClaveRegimen.'],
    [1246, tax === '02' && regime === '02', 'El IPSI no tiene régimen de exportación.'],
    [1286, regime === '02' && !exemption, 'Una exportación debe estar exenta.'],
    [
      1199,
      tax !== '02' && regime === '01' && (exemption === 'E2' || exemption === 'E3'),
      'E2 y E3 no caben en el régimen general.',
    ],
    [1289, tax === '01' && exemption === 'E5' && hasSpanishRecipient, 'E5 exige un destinatario extranjero.'],
    [1238, Boolean(exemption) && hasTaxFields, 'Una operación exenta no lleva tipo ni cuota.'],
    [
      1237,
      tax === '01' && /^N/.test(detail.CalificacionOperacion ?? '') && hasTaxFields,
      'Una operación no sujeta no lleva tipo ni cuota.',
    ],
    [1197, isReverseCharge && ['F2', 'R5'].includes(record.TipoFactura), 'S2 no cabe en una factura simplificada.'],
    [
      1198,
      isReverseCharge && (Number(detail.TipoImpositivo) !== 0 || Number(detail.CuotaRepercutida) !== 0),
      'S2 exige tipo y cuota cero.',
    ],
    ...(detail.CalificacionOperacion === 'S1' ? listTaxedDetailRules(detail, tax === '01', record) : []),
  ];
}

function listTaxedDetailRules(detail: TaxDetail, isVat: boolean, record: Registration): Rule[] {
  const rate = Number(detail.TipoImpositivo);
  const base = Number(detail.BaseImponibleOimporteNoSujeto);
  const taxAmount = Number(detail.CuotaRepercutida);
  const hasSurcharge = 'TipoRecargoEquivalencia' in detail;
  const surchargeRule = SURCHARGE_RULES[rate] ?? {code: 1127, rates: []};
  const checksAmount = record.TipoRectificativa !== 'I' && !['R2', 'R3'].includes(record.TipoFactura);
  return [
    [1208, Number.isNaN(rate + taxAmount), 'Faltan el tipo o la cuota.'],
    [1124, isVat && ![21, 10, 4, 0].includes(rate), 'El tipo de IVA no existe.'],
    [1284, hasSurcharge !== 'CuotaRecargoEquivalencia' in detail, 'El recargo exige tipo y cuota.'],
    [
      surchargeRule.code,
      hasSurcharge && !surchargeRule.rates.includes(Number(detail.TipoRecargoEquivalencia)),
      'El recargo no corresponde al tipo.',
    ],
    [1143, checksAmount && base * taxAmount < 0, 'La base y la cuota tienen distinto signo.'],
    [
      1142,
      checksAmount && exceedsTolerance(taxAmount, (base * rate) / 100),
      'La cuota no corresponde a la base y al tipo.',
    ],
  ];
}

export function sumDetails(details: TaxDetail[], ...fields: (keyof TaxDetail)[]): number {
  return details
    .flatMap(detail => fields.map(field => Number(detail[field] ?? 0)))
    .reduce((sum, amount) => sum + amount);
}

export function exceedsTolerance(actual: number, expected: number): boolean {
  return Math.abs(actual - expected) > TOLERANCE_EUROS;
}
