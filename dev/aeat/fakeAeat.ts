import {once} from 'node:events';
import type {IncomingMessage, ServerResponse} from 'node:http';
import {createServer} from 'node:https';
import type {AddressInfo} from 'node:net';
import {text as readText} from 'node:stream/consumers';
import type {TLSSocket} from 'node:tls';
import type {Clock} from '../../server/src/dependencies.ts';
import {createAeatClient} from '../../server/src/verifactu/aeat/client.ts';
import type {ClientCertificate} from '../../server/src/verifactu/certificates/clientCertificate.ts';
import type {AeatSettings} from '../../server/src/verifactu/context.ts';
import {AUTHORITY_CERTIFICATE, createHolderCertificate, createServerCertificate} from './certificates.ts';
import {buildFault, SoapFault} from './messages.ts';
import {Registry, type StoredInvoice} from './registry.ts';
import {createDefaultBehavior, handleRequest, type ServiceBehavior} from './service.ts';

const HOST = '127.0.0.1';
const SERVICE_PATH = '/wlpl/TIKE-CONT/ws/SistemaFacturacion/VerifactuSOAP';
const MAX_KEPT_EXCHANGES = 100;

export const SAMPLE_PRODUCER = {
  name: 'Productora de Pruebas SL',
  taxId: 'B00000000',
  address: 'Calle de Pruebas 1, 28001 Madrid',
  signingDate: '2027-01-01',
  signingPlace: 'Madrid, España',
};

/** What happens to one request instead of an immediate response. With `drop` and `delay`, the records are stored first. */
type Disruption =
  | {kind: 'drop'}
  | {kind: 'delay'; until: Promise<unknown>}
  | {kind: 'fault'; side: 'Client' | 'Server'; code: number}
  | {kind: 'errorPage'};

export interface FakeAeat {
  origin: string;
  /** The real client pointed at this server, a sample producer, and a certificate for every company. */
  settings: AeatSettings;
  behavior: ServiceBehavior;
  /** Each request takes the first. */
  disruptions: Disruption[];
  /** The latest requests that were processed, oldest first. */
  exchanges: {requestXml: string; responseXml: string}[];
  listStoredInvoices(companyId: string): StoredInvoice[];
  /** Restores the default behavior and clears disruptions and exchanges. Stored invoices are kept. */
  reset(): void;
  close(): Promise<void>;
}

/** Starts a loopback HTTPS server that demands a client certificate and answers as AEAT's VERI*FACTU service is documented to. */
export async function startFakeAeat({clock}: {clock: Clock}): Promise<FakeAeat> {
  const registries = new Map<string, Registry>();
  const certificates = new Map<string, ClientCertificate>();

  function processRequest(requestXml: string, socket: TLSSocket): string {
    const {OU: companyId, serialNumber: holderTaxId} = socket.getPeerCertificate().subject as Record<string, string>;
    const registry = getOrCreate(registries, companyId, () => new Registry());
    try {
      return handleRequest(requestXml, {behavior: fake.behavior, registry, holderTaxId, now: clock.getCurrentTime()});
    } catch (error) {
      return buildFault(error instanceof SoapFault ? error : new SoapFault(4103, String(error)));
    }
  }

  async function serveRequest(request: IncomingMessage, response: ServerResponse): Promise<unknown> {
    const socket = request.socket as TLSSocket;
    const requestXml = await readText(request);
    if (!socket.authorized) {
      return response.writeHead(302, {Location: '/certificate-error.html'}).end();
    }
    const isSoapCall = request.method === 'POST' && request.url === SERVICE_PATH && 'soapaction' in request.headers;
    if (!isSoapCall || request.headers['content-type'] !== 'text/xml; charset=utf-8') {
      return response.writeHead(404).end();
    }
    const disruption = fake.disruptions.shift();
    if (disruption?.kind === 'errorPage') {
      return response.writeHead(503, {'Content-Type': 'text/html'}).end('<!DOCTYPE html><p>Servicio no disponible');
    }
    response.setHeader('Content-Type', 'text/xml; charset=utf-8');
    if (disruption?.kind === 'fault') {
      return response
        .writeHead(500)
        .end(buildFault(new SoapFault(disruption.code, 'Error provocado para una prueba.', disruption.side)));
    }

    const responseXml = processRequest(requestXml, socket);
    fake.exchanges = [...fake.exchanges, {requestXml, responseXml}].slice(-MAX_KEPT_EXCHANGES);
    if (disruption?.kind === 'drop') {
      return socket.destroy();
    }
    await disruption?.until;
    return response.end(responseXml);
  }

  // As at AEAT, the handshake succeeds without a valid certificate, and the request is then redirected.
  const tlsOptions = {
    ...createServerCertificate(HOST),
    ca: AUTHORITY_CERTIFICATE,
    requestCert: true,
    rejectUnauthorized: false,
  };
  const server = createServer(tlsOptions, (request, response) =>
    serveRequest(request, response).catch(error => response.destroy(error)),
  );
  await once(server.listen(0, HOST), 'listening');
  const origin = `https://${HOST}:${(server.address() as AddressInfo).port}`;

  const fake: FakeAeat = {
    origin,
    settings: {
      client: createAeatClient({origins: {personal: origin, seal: origin}, ca: AUTHORITY_CERTIFICATE}),
      producer: SAMPLE_PRODUCER,
      findDefaultCertificate: (companyId, taxId) =>
        getOrCreate(certificates, `${companyId}/${taxId}`, () => createHolderCertificate({companyId, taxId})),
    },
    behavior: createDefaultBehavior(),
    disruptions: [],
    exchanges: [],
    listStoredInvoices: companyId => [...(registries.get(companyId)?.invoices.values() ?? [])],
    reset() {
      Object.assign(fake, {behavior: createDefaultBehavior(), disruptions: [], exchanges: []});
    },
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
  return fake;
}

function getOrCreate<Value>(values: Map<string, Value>, key: string, createValue: () => Value): Value {
  if (!values.has(key)) {
    values.set(key, createValue());
  }
  return values.get(key)!;
}
