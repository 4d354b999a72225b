// The elements of AEAT's requests that the fake reads, and the XML of its responses.
import XmlBuilder from 'fast-xml-builder';
import {XMLParser} from 'fast-xml-parser';

export const SCHEMA_BASE_URL =
  'https://www2.agenciatributaria.gob.es/static_files/common/internet/dep/aplicaciones/es/aeat/tike/cont/ws';
const REPEATED_ELEMENTS = [
  'RegistroFactura',
  'IDDestinatario',
  'DetalleDesglose',
  'IDFacturaRectificada',
  'IDFacturaSustituida',
];

export interface InvoiceKey {
  IDEmisorFactura: string;
  NumSerieFactura: string;
  FechaExpedicionFactura: string;
}

export interface Party {
  NombreRazon: string;
  NIF?: string;
  IDOtro?: {CodigoPais?: string; IDType: string; ID: string};
}

export interface TaxDetail {
  Impuesto?: string;
  ClaveRegimen?: string;
  CalificacionOperacion?: string;
  OperacionExenta?: string;
  TipoImpositivo?: string;
  BaseImponibleOimporteNoSujeto: string;
  CuotaRepercutida?: string;
  TipoRecargoEquivalencia?: string;
  CuotaRecargoEquivalencia?: string;
}

interface ChainedRecord {
  RefExterna?: string;
  RechazoPrevio?: string;
  Encadenamiento: {PrimerRegistro?: string; RegistroAnterior?: InvoiceKey & {Huella: string}};
  SistemaInformatico: Party & {IdSistemaInformatico: string; NumeroInstalacion: string};
  FechaHoraHusoGenRegistro: string;
  Huella: string;
}

export interface Registration extends ChainedRecord {
  IDFactura: InvoiceKey;
  Subsanacion?: string;
  TipoFactura: string;
  TipoRectificativa?: string;
  FacturasRectificadas?: {IDFacturaRectificada: InvoiceKey[]};
  FacturasSustituidas?: {IDFacturaSustituida: InvoiceKey[]};
  ImporteRectificacion?: object;
  FechaOperacion?: string;
  DescripcionOperacion: string;
  Macrodato?: string;
  Destinatarios?: {IDDestinatario: Party[]};
  Desglose: {DetalleDesglose: TaxDetail[]};
  CuotaTotal: string;
  ImporteTotal: string;
}

export interface Cancellation extends ChainedRecord {
  IDFactura: {IDEmisorFacturaAnulada: string; NumSerieFacturaAnulada: string; FechaExpedicionFacturaAnulada: string};
  SinRegistroPrevio?: string;
}

export interface Header {
  ObligadoEmision: {NombreRazon: string; NIF: string};
  RemisionVoluntaria?: {Incidencia?: string};
}

export interface Submission {
  Cabecera: Header;
  RegistroFactura: {RegistroAlta?: Registration; RegistroAnulacion?: Cancellation}[];
}

export interface Query {
  Cabecera: Header;
  FiltroConsulta: {
    PeriodoImputacion: {Ejercicio: string; Periodo: string};
    FechaExpedicionFactura?: {FechaExpedicionFactura: string};
    ClavePaginacion?: InvoiceKey;
  };
}

export interface RequestBody {
  RegFactuSistemaFacturacion?: Submission;
  ConsultaFactuSistemaFacturacion?: Query;
}

export class SoapFault extends Error {
  readonly side: 'Client' | 'Server';

  constructor(code: number, description: string, side: 'Client' | 'Server' = 'Client') {
    super(`Codigo[${code}].${description}`);
    this.side = side;
  }
}

const parser = new XMLParser({
  removeNSPrefix: true,
  parseTagValue: false,
  isArray: name => REPEATED_ELEMENTS.includes(name),
});
const builder = new XmlBuilder({ignoreAttributes: false, attributeNamePrefix: '@'});

export function parseRequest(xml: string): RequestBody {
  // The parser is lenient about both: a character that XML 1.0 forbids, and an ampersand that starts no entity.
  if (/[^\t\n\r -\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]|&(?!(amp|lt|gt|quot|apos);)/u.test(xml)) {
    throw new SoapFault(4103, 'El XML está mal formado.');
  }
  return parser.parse(xml).Envelope?.Body ?? {};
}

/** In `content`, the prefix `r` stands for the namespace of `schemaName`. */
export function buildResponse(
  schemaName: 'RespuestaSuministro' | 'RespuestaConsultaLR',
  rootName: string,
  content: object,
): string {
  return wrapInEnvelope({
    [rootName]: {
      '@xmlns:r': `${SCHEMA_BASE_URL}/${schemaName}.xsd`,
      '@xmlns': `${SCHEMA_BASE_URL}/SuministroInformacion.xsd`,
      ...content,
    },
  });
}

export function buildFault({side, message}: SoapFault): string {
  return wrapInEnvelope({'env:Fault': {faultcode: `env:${side}`, faultstring: message}});
}

function wrapInEnvelope(body: object): string {
  return builder.build({
    '?xml': {'@version': '1.0', '@encoding': 'UTF-8'},
    'env:Envelope': {'@xmlns:env': 'http://schemas.xmlsoap.org/soap/envelope/', 'env:Body': body},
  });
}
