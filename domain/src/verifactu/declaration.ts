import * as v from 'valibot';
import {formatAeatDate} from '../dates.ts';
import {addressSchema, dateSchema, nameSchema, taxIdSchema} from '../schemas/fields.ts';
import {validateTaxId} from '../taxId.ts';

/** `NombreSistemaInformatico` and `IdSistemaInformatico`. A new `code` would start new chains at AEAT. */
export const INVOICING_SYSTEM = {name: 'Trajín', code: 'TJ'} as const;

/** The legal producer of a deployment, named in every record, and the signing of its declaración responsable. */
export const producerSchema = v.object({
  name: nameSchema,
  taxId: v.pipe(
    taxIdSchema,
    v.check(taxId => validateTaxId(taxId).status === 'valid', 'invalidTaxId'),
  ),
  address: addressSchema,
  signingDate: dateSchema,
  /** Town and country. */
  signingPlace: nameSchema,
});
export type Producer = v.InferOutput<typeof producerSchema>;

/** `producer` is null on a test server whose operator has not set one. */
export const declarationSchema = v.object({producer: v.nullable(producerSchema)});
export type Declaration = v.InferOutput<typeof declarationSchema>;

// Orden HAC/1177/2024 art. 15 fixes the title and the order of the items. The legal text is never translated.
export const DECLARATION_TITLE = 'DECLARACIÓN RESPONSABLE DEL SISTEMA INFORMÁTICO DE FACTURACIÓN';

const COMPONENTS =
  'Aplicación para tabletas y teléfonos Android e iOS, y un servidor con base de datos PostgreSQL. No requiere hardware específico. ' +
  'Cada instalación de la aplicación expide facturas, genera y encadena sus registros de facturación e imprime el código QR tributario. ' +
  'El servidor conserva las facturas y los registros sin alterarlos y los remite a la Agencia Tributaria. ' +
  'También gestiona clientes, productos, existencias, pedidos, albaranes y cobros.';

const COMPLIANCE_STATEMENT =
  'La persona o entidad productora hace constar que este sistema informático, en la versión indicada, cumple con lo dispuesto en el ' +
  'artículo 29.2.j) de la Ley 58/2003, de 17 de diciembre, General Tributaria; en el Reglamento aprobado por el Real Decreto 1007/2023, ' +
  'de 5 de diciembre; en la Orden HAC/1177/2024, de 17 de octubre; y en las especificaciones que la completan, publicadas en la sede ' +
  'electrónica de la Agencia Estatal de Administración Tributaria.';

export function listDeclarationItems(producer: Producer, appVersion: string): {label: string; text: string}[] {
  return [
    {label: 'a) Nombre del sistema informático', text: INVOICING_SYSTEM.name},
    {label: 'b) Código identificador del sistema informático', text: INVOICING_SYSTEM.code},
    {label: 'c) Identificador completo de la versión', text: appVersion},
    {label: 'd) Componentes, hardware y software, y principales funcionalidades', text: COMPONENTS},
    {label: 'e) ¿Solo puede funcionar como «VERI*FACTU»?', text: 'Sí'},
    {label: 'f) ¿Permite su uso por varios obligados tributarios?', text: 'Sí'},
    {label: 'g) Tipos de firma utilizados cuando no funciona como «VERI*FACTU»', text: 'No procede'},
    {label: 'h) Nombre o razón social de la persona o entidad productora', text: producer.name},
    {label: 'i) Número de identificación fiscal de la persona o entidad productora', text: producer.taxId},
    {label: 'j) Dirección postal de contacto de la persona o entidad productora', text: producer.address},
    {label: 'k) Declaración de cumplimiento', text: COMPLIANCE_STATEMENT},
    {
      label: 'l) Fecha y lugar en que se suscribe',
      text: `${formatAeatDate(producer.signingDate)}, ${producer.signingPlace}`,
    },
  ];
}
