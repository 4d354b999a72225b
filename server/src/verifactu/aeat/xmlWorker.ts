// Runs in the worker thread of runXmlTask.ts.
import {parentPort} from 'node:worker_threads';
import XmlBuilder from 'fast-xml-builder';
import {XMLParser} from 'fast-xml-parser';

export type XmlTask = {kind: 'build'; content: object} | {kind: 'parseSoapBody'; xml: string};

const REPEATED_ELEMENTS = ['RespuestaLinea', 'RegistroRespuestaConsultaFactuSistemaFacturacion'];

const builder = new XmlBuilder({ignoreAttributes: false, attributeNamePrefix: '@'});
const parser = new XMLParser({
  removeNSPrefix: true,
  parseTagValue: false,
  isArray: name => REPEATED_ELEMENTS.includes(name),
});

parentPort!.on('message', (task: XmlTask) => {
  const result = task.kind === 'build' ? builder.build(task.content) : parser.parse(task.xml).Envelope?.Body;
  parentPort!.postMessage(result);
});
