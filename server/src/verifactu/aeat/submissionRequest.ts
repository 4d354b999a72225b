import {
  formatAeatDate,
  getDeclaredExemptionCode,
  INVOICING_SYSTEM,
  isRectifyingInvoice,
  isZero,
  type InvoiceRecord,
  type Producer,
  type SalesDocument,
  type TaxGroup,
  type Territory,
} from '@trajin/domain';
import {buildEnvelope, type XmlContent} from './soap.ts';

const TAX_CODES: Record<Territory, string> = {mainland: '01', ceutaMelilla: '02', canaryIslands: '03'};
const GENERAL_REGIME = '01';
const EXPORT_REGIME = '02';
const NOT_IN_CENSUS_ID_TYPE = '07';
const SHA_256 = '01';

/** What a record takes from its invoice. The lines are left out, because a batch could hold a million. */
export interface InvoiceSummary extends Pick<SalesDocument, 'issuer' | 'operationDate' | 'sources' | 'taxGroups'> {
  firstLineDescription: string;
  lineCount: number;
}

export interface OutgoingRecord {
  record: InvoiceRecord;
  invoice: InvoiceSummary;
  installationNumber: number;
}

interface SubmissionRequest {
  /** From 1 to 1,000 records of one issuer. */
  entries: readonly OutgoingRecord[];
  producer: Producer;
  isIncident: boolean;
}

export function buildSubmissionRequest({entries, producer, isIncident}: SubmissionRequest): Promise<string> {
  const {issuer} = entries[entries.length - 1].invoice;
  return buildEnvelope('SuministroLR', {
    'request:RegFactuSistemaFacturacion': {
      'request:Cabecera': {
        ObligadoEmision: {NombreRazon: issuer.name, NIF: issuer.taxId},
        RemisionVoluntaria: isIncident ? {Incidencia: 'S'} : undefined,
      },
      'request:RegistroFactura': entries.map(entry =>
        entry.record.kind === 'cancellation'
          ? {RegistroAnulacion: buildCancellation(entry, producer)}
          : {RegistroAlta: buildRegistration(entry, producer)},
      ),
    },
  });
}

function buildRegistration(entry: OutgoingRecord, producer: Producer): XmlContent {
  const {record, invoice} = entry;
  const isRectifying = isRectifyingInvoice(record);
  const sourceKeys = invoice.sources.map(source => buildInvoiceKey(record.issuerTaxId, source.number, source.date));
  return {
    IDVersion: '1.0',
    IDFactura: buildInvoiceKey(record.issuerTaxId, record.invoiceNumber, record.issueDate),
    RefExterna: record.id,
    NombreRazonEmisor: invoice.issuer.name,
    Subsanacion: formatFlag(record.kind === 'amendment'),
    RechazoPrevio: formatPreviousRejection(record),
    TipoFactura: record.invoiceType,
    TipoRectificativa: isRectifying ? 'I' : undefined,
    FacturasRectificadas: isRectifying ? {IDFacturaRectificada: sourceKeys} : undefined,
    FacturasSustituidas: record.invoiceType === 'F3' ? {IDFacturaSustituida: sourceKeys} : undefined,
    FechaOperacion: invoice.operationDate ? formatAeatDate(invoice.operationDate) : undefined,
    DescripcionOperacion: describeOperation(entry),
    Destinatarios: record.recipient ? {IDDestinatario: buildRecipient(record.recipient)} : undefined,
    Desglose: {DetalleDesglose: invoice.taxGroups.map(group => buildTaxGroup(group, invoice.issuer.territory))},
    CuotaTotal: record.taxTotal,
    ImporteTotal: record.grossTotal,
    ...buildChainElements(entry, producer),
  };
}

function buildCancellation(entry: OutgoingRecord, producer: Producer): XmlContent {
  const {record} = entry;
  return {
    IDVersion: '1.0',
    IDFactura: {
      IDEmisorFacturaAnulada: record.issuerTaxId,
      NumSerieFacturaAnulada: record.invoiceNumber,
      FechaExpedicionFacturaAnulada: formatAeatDate(record.issueDate),
    },
    RefExterna: record.id,
    SinRegistroPrevio: formatFlag(record.isUnknownToAeat),
    RechazoPrevio: formatFlag(record.followsRejection),
    ...buildChainElements(entry, producer),
  };
}

function buildChainElements({record, installationNumber}: OutgoingRecord, producer: Producer): XmlContent {
  return {
    Encadenamiento: buildLink(record),
    SistemaInformatico: {
      NombreRazon: producer.name,
      NIF: producer.taxId,
      NombreSistemaInformatico: INVOICING_SYSTEM.name,
      IdSistemaInformatico: INVOICING_SYSTEM.code,
      Version: record.appVersion,
      // The ID keeps the value unique for an issuer that sets up a second company, whose numbers start at 1 again.
      NumeroInstalacion: `${installationNumber}-${record.installationId}`,
      TipoUsoPosibleSoloVerifactu: 'S',
      TipoUsoPosibleMultiOT: 'S',
      IndicadorMultiplesOT: 'N',
    },
    FechaHoraHusoGenRegistro: record.generatedAt,
    TipoHuella: SHA_256,
    Huella: record.hash,
  };
}

function buildLink({issuerTaxId, previousInvoice, prevHash}: InvoiceRecord): XmlContent {
  if (previousInvoice === null || prevHash === null) {
    return {PrimerRegistro: 'S'};
  }
  const previousKey = buildInvoiceKey(issuerTaxId, previousInvoice.invoiceNumber, previousInvoice.issueDate);
  return {RegistroAnterior: {...previousKey, Huella: prevHash}};
}

function buildInvoiceKey(issuerTaxId: string, invoiceNumber: string, issueDate: string): XmlContent {
  return {
    IDEmisorFactura: issuerTaxId,
    NumSerieFactura: invoiceNumber,
    FechaExpedicionFactura: formatAeatDate(issueDate),
  };
}

function buildRecipient({name, taxId, isInCensus}: NonNullable<InvoiceRecord['recipient']>): XmlContent {
  return isInCensus
    ? {NombreRazon: name, NIF: taxId}
    : {NombreRazon: name, IDOtro: {CodigoPais: 'ES', IDType: NOT_IN_CENSUS_ID_TYPE, ID: taxId}};
}

function buildTaxGroup(group: TaxGroup, territory: Territory): XmlContent {
  if (group.exemptionCode !== null) {
    // IPSI has no export regime.
    const isExport = ['E2', 'E3'].includes(group.exemptionCode) && territory !== 'ceutaMelilla';
    return {
      Impuesto: TAX_CODES[territory],
      ClaveRegimen: isExport ? EXPORT_REGIME : GENERAL_REGIME,
      OperacionExenta: getDeclaredExemptionCode(group.exemptionCode, territory),
      BaseImponibleOimporteNoSujeto: group.netAmount,
    };
  }
  const hasSurcharge = !isZero(group.surchargeRate);
  return {
    Impuesto: TAX_CODES[territory],
    // Also with a surcharge: key 18 describes an issuer under recargo de equivalencia, not its supplier.
    ClaveRegimen: GENERAL_REGIME,
    CalificacionOperacion: 'S1',
    TipoImpositivo: group.vatRate,
    BaseImponibleOimporteNoSujeto: group.netAmount,
    CuotaRepercutida: group.vatAmount,
    TipoRecargoEquivalencia: hasSurcharge ? group.surchargeRate : undefined,
    CuotaRecargoEquivalencia: hasSurcharge ? group.surchargeAmount : undefined,
  };
}

function describeOperation({record, invoice}: OutgoingRecord): string {
  const operation = isRectifyingInvoice(record) ? 'Rectificación' : 'Venta';
  return `${operation}: ${invoice.firstLineDescription}${invoice.lineCount > 1 ? ' y otros conceptos' : ''}`;
}

function formatPreviousRejection({kind, isUnknownToAeat, followsRejection}: InvoiceRecord): string | undefined {
  if (kind !== 'amendment') {
    return undefined;
  }
  return isUnknownToAeat ? 'X' : formatFlag(followsRejection);
}

function formatFlag(isSet: boolean): 'S' | undefined {
  return isSet ? 'S' : undefined;
}
