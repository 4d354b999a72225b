import {
  createInitialState,
  DEFAULT_CONFIG,
  type Config,
  type Language,
  type SalesDocument,
  type Signature,
} from '@trajin/domain';
import {buildDocumentPrintout, type PrintedDocument} from '../../mobile/src/services/printouts/documentPrintout.ts';
import type {Printout} from '../../mobile/src/services/printouts/printout.ts';
import {createPrintoutContext, type PrintoutContext} from '../../mobile/src/services/printouts/printoutContext.ts';
import {buildCompany, buildInvoiceRecord} from './builders.ts';

export const TEST_SIGNATURE: Signature = {
  signerName: 'Rosa Gil',
  path: 'M20 150L140 30L200 170L300 60M320 120L560 100',
  width: 600,
  height: 200,
};

interface PrintoutSettings {
  config?: Partial<Config>;
  language?: Language;
}

function buildPrintoutContext({config, language = 'es'}: PrintoutSettings = {}): PrintoutContext {
  return createPrintoutContext({company: buildCompany(), config: {...DEFAULT_CONFIG, ...config}}, language);
}

/** By default, the first print of `document` as it was issued, in Spanish. */
export function buildPrintout(
  document: SalesDocument,
  {config, language, ...overrides}: PrintoutSettings & Partial<PrintedDocument> = {},
): Printout {
  return buildDocumentPrintout(buildPrintoutContext({config, language}), {
    document,
    state: createInitialState(document),
    taxQrPayload: document.type === 'invoice' ? buildInvoiceRecord(document).qrPayload : undefined,
    isDuplicate: false,
    ...overrides,
  });
}
