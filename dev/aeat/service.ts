import {parseRequest, SoapFault, type RequestBody, type Submission} from './messages.ts';
import {getInvoiceKey, Registry} from './registry.ts';
import {buildQueryResponse, buildSubmissionResponse} from './responses.ts';
import {assertValidStructure} from './structure.ts';

const FULL_BATCH_SIZE = 1000;
// The Swedish locale writes dates as YYYY-MM-DD.
const madridDateFormat = new Intl.DateTimeFormat('sv', {timeZone: 'Europe/Madrid'});

export interface ServiceBehavior {
  /** `TiempoEsperaEnvio`. A request that comes sooner is refused, unless it is full. */
  waitSeconds: number;
  /** Recipient names by tax ID. Null turns the recipient check off. */
  census: Record<string, string> | null;
  /** By invoice number, the error code that its records get. Codes from 2000 to 2999 accept with errors. */
  errorCodes: Record<string, number>;
  /** Invoice numbers whose presence makes the whole request fail with a schema fault. */
  malformedNumbers: string[];
  allowsQueries: boolean;
  queryPageSize: number;
}

export function createDefaultBehavior(): ServiceBehavior {
  return {
    waitSeconds: 0,
    census: null,
    errorCodes: {},
    malformedNumbers: [],
    allowsQueries: true,
    queryPageSize: 10_000,
  };
}

interface ServiceCall {
  behavior: ServiceBehavior;
  registry: Registry;
  /** The tax ID in the client certificate. */
  holderTaxId: string;
  now: Date;
}

/** Returns the response XML, or throws SoapFault. */
export function handleRequest(xml: string, call: ServiceCall): string {
  const body: RequestBody = parseRequest(xml);
  assertValidStructure('Body', body);
  const {RegFactuSistemaFacturacion: submission, ConsultaFactuSistemaFacturacion: query} = body;
  if ((submission ?? query)!.Cabecera.ObligadoEmision.NIF !== call.holderTaxId) {
    throw new SoapFault(4112, 'El titular del certificado no puede actuar por este obligado.');
  }
  if (submission) {
    return handleSubmission(submission, call);
  }
  if (!call.behavior.allowsQueries) {
    throw new SoapFault(4140, 'El titular del certificado no puede consultar estos registros.');
  }
  return buildQueryResponse(query!, [...call.registry.invoices.values()], call.behavior.queryPageSize);
}

function handleSubmission({Cabecera, RegistroFactura}: Submission, {behavior, registry, now}: ServiceCall): string {
  const records = RegistroFactura.map(({RegistroAlta, RegistroAnulacion}) => RegistroAlta ?? RegistroAnulacion!);
  if (now < registry.waitUntil && records.length < FULL_BATCH_SIZE) {
    throw new SoapFault(4141, 'No se ha respetado el tiempo de espera entre envíos.');
  }
  if (records.some(record => behavior.malformedNumbers.includes(getInvoiceKey(record).NumSerieFactura))) {
    throw new SoapFault(4102, 'Un registro no sigue el esquema.');
  }
  const context = {
    headerTaxId: Cabecera.ObligadoEmision.NIF,
    now,
    today: madridDateFormat.format(now),
    isIncident: Cabecera.RemisionVoluntaria?.Incidencia === 'S',
    census: behavior.census,
  };
  const results = records.map(record => {
    const code = behavior.errorCodes[getInvoiceKey(record).NumSerieFactura];
    return registry.receiveRecord(
      record,
      context,
      code ? {code, description: 'Error provocado para una prueba.'} : null,
    );
  });
  registry.waitUntil = behavior.waitSeconds > 0 ? new Date(now.getTime() + behavior.waitSeconds * 1000) : new Date(0);
  return buildSubmissionResponse(Cabecera, results, behavior.waitSeconds);
}
