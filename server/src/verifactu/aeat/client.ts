import {Agent} from 'node:https';
import axios, {type AxiosError} from 'axios';
import {isSealCertificate, type ClientCertificate} from '../certificates/clientCertificate.ts';
import {AeatRequestError} from './soap.ts';

const SERVICE_PATH = '/wlpl/TIKE-CONT/ws/SistemaFacturacion/VerifactuSOAP';
const DEFAULT_TIMEOUT_MS = 120_000;
const MAX_RESPONSE_BYTES = 64 * 1024 * 1024;
const CERTIFICATE_ALERT_PATTERN = /alert (bad certificate|unknown ca|certificate)/;

/** AEAT has one host for the certificates of individuals and representatives, and another for seal certificates. */
export interface AeatOrigins {
  personal: string;
  seal: string;
}

interface AeatClientOptions {
  origins: AeatOrigins;
  /** Replaces Node's trusted certificate authorities. */
  ca?: string;
  timeoutMs?: number;
}

export interface AeatClient {
  /** Posts a SOAP envelope over mutual TLS and returns the response text. Throws AeatRequestError. */
  postEnvelope(xml: string, certificate: ClientCertificate): Promise<string>;
}

export function createAeatClient({origins, ca, timeoutMs = DEFAULT_TIMEOUT_MS}: AeatClientOptions): AeatClient {
  return {
    async postEnvelope(xml, certificate) {
      const origin = isSealCertificate(certificate) ? origins.seal : origins.personal;
      const {status, data} = await axios
        .post<string>(origin + SERVICE_PATH, xml, {
          httpsAgent: new Agent({...certificate, ca}),
          headers: {'Content-Type': 'text/xml; charset=utf-8', SOAPAction: '""'},
          responseType: 'text',
          signal: AbortSignal.timeout(timeoutMs),
          maxContentLength: MAX_RESPONSE_BYTES,
          maxRedirects: 0,
          proxy: false,
          // A SOAP fault can arrive with status 500.
          validateStatus: null,
        })
        .catch(throwTransportError);
      // AEAT redirects an unknown or expired certificate to an error page.
      if ([302, 401, 403].includes(status)) {
        throw new AeatRequestError('certificateRefused', `HTTP ${status}`);
      }
      return data;
    },
  };
}

// The axios error is not kept as `cause`: it holds the private key, which would reach the log.
function throwTransportError({code, message}: AxiosError): never {
  const reason = CERTIFICATE_ALERT_PATTERN.test(message) ? 'certificateRefused' : 'serviceUnavailable';
  throw new AeatRequestError(reason, code === 'ERR_CANCELED' ? 'The request timed out' : `${code}: ${message}`);
}
