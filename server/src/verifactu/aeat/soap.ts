import type {WaitReason} from '@trajin/domain';
import pLimit from 'p-limit';
import {Tinypool} from 'tinypool';
import * as v from 'valibot';

const SOAP_NAMESPACE = 'http://schemas.xmlsoap.org/soap/envelope/';
const SCHEMA_BASE_URL =
  'https://www2.agenciatributaria.gob.es/static_files/common/internet/dep/aplicaciones/es/aeat/tike/cont/ws';
const WORKER_IDLE_TIMEOUT_MS = 120_000;

/** Child elements in schema order. An array repeats its element, and `undefined` omits it. */
export interface XmlContent {
  [elementName: string]: string | XmlContent | XmlContent[] | undefined;
}

type FailureReason = Extract<WaitReason, 'serviceUnavailable' | 'certificateRefused' | 'requestRefused'>;

/** A request that got no result per record. Only after `serviceUnavailable` can AEAT have stored its records. */
export class AeatRequestError extends Error {
  readonly reason: FailureReason;
  /** The error code inside a SOAP fault. */
  readonly faultCode: string | null;

  constructor(reason: FailureReason, message: string) {
    super(message);
    this.name = 'AeatRequestError';
    this.reason = reason;
    this.faultCode = /Codigo\[(\d+)]/.exec(message)?.[1] ?? null;
  }
}

// The XML of a full batch takes over 100 ms, during which the main thread would serve no request.
const xmlWorker = new Tinypool({
  filename: new URL('./xmlWorker.ts', import.meta.url).href,
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: WORKER_IDLE_TIMEOUT_MS,
});
// Tasks wait here, because Tinypool does not replace a crashed thread for the tasks in its own queue.
const limitXmlTasks = pLimit(1);

const faultSchema = v.object({Fault: v.object({faultcode: v.string(), faultstring: v.string()})});

function runXmlTask<Result>(name: 'buildXml' | 'parseSoapBody', input: unknown): Promise<Result> {
  return limitXmlTasks(() => xmlWorker.run(input, {name}));
}

/** In `body`, the prefix `request` stands for the namespace of `schemaName`. The default is that of the shared types. */
export function buildEnvelope(schemaName: 'SuministroLR' | 'ConsultaLR', body: XmlContent): Promise<string> {
  const content = {
    '?xml': {'@version': '1.0', '@encoding': 'UTF-8'},
    'soap:Envelope': {
      '@xmlns:soap': SOAP_NAMESPACE,
      '@xmlns:request': `${SCHEMA_BASE_URL}/${schemaName}.xsd`,
      '@xmlns': `${SCHEMA_BASE_URL}/SuministroInformacion.xsd`,
      'soap:Body': body,
    },
  };
  return runXmlTask('buildXml', content);
}

/** Returns the SOAP body of `xml`. Throws AeatRequestError for a fault or a body that does not fit `bodySchema`. */
export async function parseEnvelope<Schema extends v.GenericSchema>(
  bodySchema: Schema,
  xml: string,
): Promise<v.InferOutput<Schema>> {
  const body = await runXmlTask('parseSoapBody', xml).catch(error => {
    throw new AeatRequestError('serviceUnavailable', `The response is not XML: ${error}`);
  });
  if (v.is(faultSchema, body)) {
    const isClientFault = /(^|:)Client/.test(body.Fault.faultcode);
    throw new AeatRequestError(isClientFault ? 'requestRefused' : 'serviceUnavailable', body.Fault.faultstring);
  }
  const result = v.safeParse(bodySchema, body, {abortEarly: true});
  if (!result.success) {
    throw new AeatRequestError('serviceUnavailable', `The response body is unexpected: ${v.summarize(result.issues)}`);
  }
  return result.output;
}
