import type {WaitReason} from '@trajin/domain';
import * as v from 'valibot';
import {runXmlTask} from './runXmlTask.ts';

const SOAP_NAMESPACE = 'http://schemas.xmlsoap.org/soap/envelope/';
const SCHEMA_BASE_URL =
  'https://www2.agenciatributaria.gob.es/static_files/common/internet/dep/aplicaciones/es/aeat/tike/cont/ws';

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

const faultSchema = v.object({Fault: v.object({faultcode: v.string(), faultstring: v.string()})});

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
  return runXmlTask({kind: 'build', content});
}

/** Returns the SOAP body of `xml`. Throws AeatRequestError for a fault or a body that does not fit `bodySchema`. */
export async function parseEnvelope<Schema extends v.GenericSchema>(
  bodySchema: Schema,
  xml: string,
): Promise<v.InferOutput<Schema>> {
  const body = await runXmlTask({kind: 'parseSoapBody', xml}).catch(error => {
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
