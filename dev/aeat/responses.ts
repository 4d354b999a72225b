import {randomBytes} from 'node:crypto';
import {buildResponse, type Header, type Query} from './messages.ts';
import type {StoredInvoice, RecordResult} from './registry.ts';
import type {RecordError} from './validations.ts';

export function buildSubmissionResponse(header: Header, results: RecordResult[], waitSeconds: number): string {
  const isAllRejected = results.every(result => result.status === 'Incorrecto');
  const partialStatus = isAllRejected ? 'Incorrecto' : 'ParcialmenteCorrecto';
  return buildResponse('RespuestaSuministro', 'r:RespuestaRegFactuSistemaFacturacion', {
    'r:CSV': isAllRejected ? undefined : `A-${randomBytes(7).toString('hex').toUpperCase()}`,
    'r:Cabecera': header,
    'r:TiempoEsperaEnvio': waitSeconds,
    'r:EstadoEnvio': results.every(result => result.status === 'Correcto') ? 'Correcto' : partialStatus,
    'r:RespuestaLinea': results.map(({key, record, status, error, duplicate}) => ({
      'r:IDFactura': key,
      'r:Operacion': {TipoOperacion: 'TipoFactura' in record ? 'Alta' : 'Anulacion'},
      'r:RefExterna': record.RefExterna,
      'r:EstadoRegistro': status,
      ...buildError('r:', error),
      'r:RegistroDuplicado': duplicate && {
        IdPeticionRegistroDuplicado: '1',
        EstadoRegistroDuplicado: {accepted: 'Correcta', warning: 'AceptadaConErrores', cancelled: 'Anulada'}[
          getState(duplicate)
        ],
        ...buildError('', duplicate.warning),
      },
    })),
  });
}

export function buildQueryResponse(
  {Cabecera, FiltroConsulta: filter}: Query,
  invoices: StoredInvoice[],
  pageSize: number,
): string {
  const {Ejercicio, Periodo} = filter.PeriodoImputacion;
  const issueDate = filter.FechaExpedicionFactura?.FechaExpedicionFactura;
  const matches = invoices.filter(
    ({period, key}) => period === `${Ejercicio}-${Periodo}` && (!issueDate || key.FechaExpedicionFactura === issueDate),
  );
  const startIndex = matches.findIndex(({key}) => key.NumSerieFactura === filter.ClavePaginacion?.NumSerieFactura) + 1;
  const page = matches.slice(startIndex, startIndex + pageSize);
  const hasNextPage = startIndex + pageSize < matches.length;
  return buildResponse('RespuestaConsultaLR', 'r:RespuestaConsultaFactuSistemaFacturacion', {
    'r:Cabecera': Cabecera,
    'r:PeriodoImputacion': {'r:Ejercicio': Ejercicio, 'r:Periodo': Periodo},
    'r:IndicadorPaginacion': hasNextPage ? 'S' : 'N',
    'r:ResultadoConsulta': page.length > 0 ? 'ConDatos' : 'SinDatos',
    'r:RegistroRespuestaConsultaFactuSistemaFacturacion': page.map(invoice => ({
      'r:IDFactura': invoice.key,
      'r:DatosRegistroFacturacion': {'r:RefExterna': invoice.record.RefExterna, 'r:Huella': invoice.record.Huella},
      'r:EstadoRegistro': {
        'r:TimestampUltimaModificacion': invoice.record.FechaHoraHusoGenRegistro,
        'r:EstadoRegistro': {accepted: 'Correcto', warning: 'AceptadoConErrores', cancelled: 'Anulado'}[
          getState(invoice)
        ],
        ...buildError('r:', invoice.warning),
      },
    })),
    'r:ClavePaginacion': hasNextPage ? page[page.length - 1].key : undefined,
  });
}

function getState({isCancelled, warning}: StoredInvoice): 'accepted' | 'warning' | 'cancelled' {
  if (isCancelled) {
    return 'cancelled';
  }
  return warning ? 'warning' : 'accepted';
}

function buildError(prefix: string, error: RecordError | null): object {
  return {[`${prefix}CodigoErrorRegistro`]: error?.code, [`${prefix}DescripcionErrorRegistro`]: error?.description};
}
