import {formatAeatDate} from '@trajin/domain';
import * as v from 'valibot';
import type {ClientCertificate} from '../certificates/clientCertificate.ts';
import type {AeatClient} from './client.ts';
import {buildEnvelope, parseEnvelope, type XmlContent} from './soap.ts';

const responseSchema = v.object({
  RespuestaConsultaFactuSistemaFacturacion: v.object({
    IndicadorPaginacion: v.picklist(['S', 'N']),
    RegistroRespuestaConsultaFactuSistemaFacturacion: v.optional(
      v.array(
        v.object({
          IDFactura: v.object({NumSerieFactura: v.string()}),
          DatosRegistroFacturacion: v.object({RefExterna: v.optional(v.string()), Huella: v.optional(v.string())}),
        }),
      ),
      [],
    ),
    ClavePaginacion: v.optional(
      v.object({IDEmisorFactura: v.string(), NumSerieFactura: v.string(), FechaExpedicionFactura: v.string()}),
    ),
  }),
});

interface RecordQuery {
  issuer: {name: string; taxId: string};
  issueDate: string;
  /** `YYYY-MM` of the operation date, or of the issue date if there is none. AEAT files an invoice under it. */
  period: string;
}

export interface AeatStoredRecord {
  invoiceNumber: string;
  recordId: string | undefined;
  hash: string | undefined;
}

/** Returns the latest record that AEAT holds for each invoice that matches `query`. Throws AeatRequestError. */
export async function queryStoredRecords(
  client: AeatClient,
  certificate: ClientCertificate,
  query: RecordQuery,
): Promise<AeatStoredRecord[]> {
  const aeatRecords: AeatStoredRecord[] = [];
  let pageKey: XmlContent | undefined;
  do {
    const xml = await client.postEnvelope(await buildQueryRequest(query, pageKey), certificate);
    const page = (await parseEnvelope(responseSchema, xml)).RespuestaConsultaFactuSistemaFacturacion;
    for (const {
      IDFactura: key,
      DatosRegistroFacturacion: data,
    } of page.RegistroRespuestaConsultaFactuSistemaFacturacion) {
      aeatRecords.push({invoiceNumber: key.NumSerieFactura, recordId: data.RefExterna, hash: data.Huella});
    }
    pageKey = page.IndicadorPaginacion === 'S' ? page.ClavePaginacion : undefined;
  } while (pageKey);
  return aeatRecords;
}

function buildQueryRequest({issuer, issueDate, period}: RecordQuery, pageKey: XmlContent | undefined): Promise<string> {
  const [year, month] = period.split('-');
  return buildEnvelope('ConsultaLR', {
    'request:ConsultaFactuSistemaFacturacion': {
      'request:Cabecera': {IDVersion: '1.0', ObligadoEmision: {NombreRazon: issuer.name, NIF: issuer.taxId}},
      'request:FiltroConsulta': {
        'request:PeriodoImputacion': {Ejercicio: year, Periodo: month},
        'request:FechaExpedicionFactura': {FechaExpedicionFactura: formatAeatDate(issueDate)},
        'request:ClavePaginacion': pageKey,
      },
    },
  });
}
