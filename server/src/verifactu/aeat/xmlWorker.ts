// Runs in the worker thread of soap.ts.
import XmlBuilder from 'fast-xml-builder';
import {XMLParser} from 'fast-xml-parser';

const REPEATED_ELEMENTS = ['RespuestaLinea', 'RegistroRespuestaConsultaFactuSistemaFacturacion'];

const builder = new XmlBuilder({ignoreAttributes: false, attributeNamePrefix: '@'});
const parser = new XMLParser({
  removeNSPrefix: true,
  parseTagValue: false,
  isArray: name => REPEATED_ELEMENTS.includes(name),
});

export function buildXml(content: object): string {
  return builder.build(content);
}

export function parseSoapBody(xml: string): unknown {
  return parser.parse(xml).Envelope?.Body;
}
