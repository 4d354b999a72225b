// The part of AEAT's schemas that Trajín uses, so that `npm test` checks structure without the schema files.
import {SoapFault} from './messages.ts';

const INVOICE_KEY = 'IDEmisorFactura NumSerieFactura FechaExpedicionFactura';
const CHAIN_ELEMENTS = 'Encadenamiento SistemaInformatico FechaHoraHusoGenRegistro TipoHuella Huella';

/** The children of each element, in order. `?` marks an optional child and `|` a choice. */
const CHILDREN: Record<string, string> = {
  Body: 'RegFactuSistemaFacturacion|ConsultaFactuSistemaFacturacion',
  RegFactuSistemaFacturacion: 'Cabecera RegistroFactura',
  ConsultaFactuSistemaFacturacion: 'Cabecera FiltroConsulta',
  Cabecera: 'IDVersion? ObligadoEmision RemisionVoluntaria?',
  ObligadoEmision: 'NombreRazon NIF',
  RegistroFactura: 'RegistroAlta|RegistroAnulacion',
  RegistroAlta: `IDVersion IDFactura RefExterna? NombreRazonEmisor Subsanacion? RechazoPrevio? TipoFactura
    TipoRectificativa? FacturasRectificadas? FacturasSustituidas? ImporteRectificacion? FechaOperacion?
    DescripcionOperacion Macrodato? Destinatarios? Desglose CuotaTotal ImporteTotal ${CHAIN_ELEMENTS}`,
  RegistroAnulacion: `IDVersion IDFactura RefExterna? SinRegistroPrevio? RechazoPrevio? ${CHAIN_ELEMENTS}`,
  IDFactura: `IDEmisorFactura|IDEmisorFacturaAnulada NumSerieFactura|NumSerieFacturaAnulada
    FechaExpedicionFactura|FechaExpedicionFacturaAnulada`,
  FacturasRectificadas: 'IDFacturaRectificada',
  FacturasSustituidas: 'IDFacturaSustituida',
  IDFacturaRectificada: INVOICE_KEY,
  IDFacturaSustituida: INVOICE_KEY,
  IDDestinatario: 'NombreRazon NIF|IDOtro',
  IDOtro: 'CodigoPais? IDType ID',
  Desglose: 'DetalleDesglose',
  DetalleDesglose: `Impuesto? ClaveRegimen? CalificacionOperacion|OperacionExenta TipoImpositivo?
    BaseImponibleOimporteNoSujeto CuotaRepercutida? TipoRecargoEquivalencia? CuotaRecargoEquivalencia?`,
  Encadenamiento: 'PrimerRegistro|RegistroAnterior',
  RegistroAnterior: `${INVOICE_KEY} Huella`,
  SistemaInformatico: `NombreRazon NIF|IDOtro NombreSistemaInformatico IdSistemaInformatico Version NumeroInstalacion
    TipoUsoPosibleSoloVerifactu TipoUsoPosibleMultiOT IndicadorMultiplesOT`,
};

const MAX_OCCURRENCES: Record<string, number> = {RegistroFactura: 1000, DetalleDesglose: 12};

/** Pairs of an element name pattern and the pattern of its text. */
const TEXT_FORMATS: [RegExp, RegExp][] = [
  [/^NombreRazon/, /^.{0,120}$/su],
  [/^(NIF|IDEmisorFactura)/, /^.{9}$/],
  [/^(NumSerieFactura|RefExterna)/, /^.{1,60}$/],
  [/^Fecha(Expedicion|Operacion)/, /^\d\d-\d\d-\d{4}$/],
  [/^FechaHoraHuso/, /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d[+-]\d\d:\d\d$/],
  [/^(Base|Cuota|ImporteTotal)/, /^[+-]?\d{1,12}(\.\d{0,2})?$/],
  [/^Tipo(Impositivo|RecargoEquivalencia)$/, /^\d{1,3}(\.\d{0,2})?$/],
  [/^TipoFactura$/, /^(F[1-3]|R[1-5])$/],
  [/^OperacionExenta$/, /^E[1-8]$/],
  [/^DescripcionOperacion$/, /^.{0,500}$/su],
  [/^(Subsanacion|SinRegistroPrevio|Incidencia|TipoUsoPosible|IndicadorMultiplesOT)/, /^[SN]$/],
  [/^Version$/, /^.{0,50}$/u],
  [/^TipoHuella$/, /^01$/],
];

const CHILD_PATTERNS = new Map(Object.entries(CHILDREN).map(([name, children]) => [name, compileChildren(children)]));

/** Returns a pattern for the names of the children, each followed by a space. */
function compileChildren(children: string): RegExp {
  const groups = children
    .split(/\s+/)
    .map(child => (child.endsWith('?') ? `(${child.slice(0, -1)} )?` : `(${child}) `));
  return new RegExp(`^${groups.join('')}$`);
}

/** Throws SoapFault, because one structural error makes AEAT refuse the whole request. */
export function assertValidStructure(name: string, content: unknown): void {
  if (Array.isArray(content)) {
    if (content.length > (MAX_OCCURRENCES[name] ?? 1000)) {
      throw new SoapFault(name === 'RegistroFactura' ? 4114 : 4113, `Hay demasiados elementos ${name}.`);
    }
    content.forEach(element => assertValidStructure(name, element));
    return;
  }
  const children = typeof content === 'string' ? [] : Object.entries(content as object);
  if (CHILD_PATTERNS.get(name)?.test(children.map(([childName]) => `${childName} `).join('')) === false) {
    throw new SoapFault(4102, `Los elementos de ${name} no siguen el esquema.`);
  }
  if (
    typeof content === 'string' &&
    TEXT_FORMATS.some(([names, format]) => names.test(name) && !format.test(content))
  ) {
    throw new SoapFault(1100, `El valor de ${name} no sigue el esquema.`);
  }
  children.forEach(([childName, childContent]) => assertValidStructure(childName, childContent));
}
