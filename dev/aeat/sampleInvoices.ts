// One invoice of every kind that the domain can issue, for the schema check and the request tests.
import {
  convertDocuments,
  createRectification,
  EXEMPTION_CODES,
  replaceSimplifiedInvoice,
  type DocumentContent,
  type DocumentWithState,
  type DraftLine,
  type InvoiceRecord,
  type IssueContext,
  type RectificationInput,
  type SalesDocument,
  type Territory,
} from '@trajin/domain';
import type {OutgoingRecord} from '../../server/src/verifactu/aeat/submissionRequest.ts';
import {
  attachInitialState,
  buildCompany,
  buildContent,
  buildCustomer,
  buildDocument,
  buildLine,
  TEST_IDS,
} from '../testing/builders.ts';

const DELIVERY_TIME = new Date('2027-01-04T09:00:00Z');
const LONGEST_NAME = `Pérez &amp; Hijos; <"L'Olivera"> ]]> `.padEnd(120, 'ñ');
const EXEMPT_LINES = EXEMPTION_CODES.map(exemptionCode => ({vatRate: '0', exemptionCode}));

export function buildSampleInvoices(): Record<string, SalesDocument> {
  let sequence = 0;

  function issueContent(content: DocumentContent, context: Partial<IssueContext> = {}): SalesDocument {
    sequence += 1;
    return buildDocument(content, {sequence, ...context});
  }

  function issueLines(lines: Partial<DraftLine>[], territory: Territory = 'mainland'): SalesDocument {
    return issueContent(buildContent('invoice', {lines: lines.map(buildLine)}), {company: buildCompany({territory})});
  }

  function issueRectification(
    original: SalesDocument,
    input: Omit<RectificationInput, 'returnCondition'>,
  ): SalesDocument {
    const source = attachInitialState(original);
    return issueContent(createRectification(source, {...input, returnCondition: null}), {sources: [source]});
  }

  function issueDeliveryNote(): DocumentWithState {
    return attachInitialState(issueContent(buildContent('deliveryNote'), {now: DELIVERY_TIME}));
  }

  const full = issueLines([{qty: '3', discountPct: '10'}]);
  const simplified = attachInitialState(issueContent(buildContent('invoice', {customerId: null})));
  const surcharge = issueLines([{unitPrice: '100', surchargeRate: '5.2'}]);
  const deliveryNotes = [issueDeliveryNote(), issueDeliveryNote()];
  return {
    full,
    simplified: simplified.document,
    replacement: issueContent(replaceSimplifiedInvoice(simplified, TEST_IDS.customer), {sources: [simplified]}),
    partialReturn: issueRectification(full, {reason: 'returnedGoods', quantities: {[full.lines[0].id]: '1'}}),
    wrongData: issueRectification(full, {reason: 'wrongData'}),
    rectifiedSimplified: issueRectification(simplified.document, {reason: 'returnedGoods'}),
    surcharge,
    rectifiedSurcharge: issueRectification(surcharge, {reason: 'cancelledSale'}),
    everyRate: issueLines([
      {vatRate: '21'},
      {vatRate: '10', surchargeRate: '1.4'},
      {vatRate: '4', surchargeRate: '0.5'},
      {vatRate: '0'},
    ]),
    exempt: issueLines(EXEMPT_LINES),
    igic: issueLines([{vatRate: '7'}, {vatRate: '9.5'}, ...EXEMPT_LINES], 'canaryIslands'),
    ipsi: issueLines([{vatRate: '0.5'}, ...EXEMPT_LINES], 'ceutaMelilla'),
    grouped: issueContent(convertDocuments(deliveryNotes, 'invoice'), {sources: deliveryNotes}),
    freeGoods: issueLines([{}, {vatRate: '10', discountPct: '100', priceSource: 'freeGoods'}]),
    zeroTotal: issueLines([{discountPct: '100', priceSource: 'freeGoods'}]),
    freeText: issueLines([
      {productId: null, sku: null, tracksStock: false, description: 'Portes & <montaje> 🚚'.padEnd(250, '.')},
      {},
    ]),
    largestTotal: issueLines([{unitPrice: '99999999.99', vatRate: '0'}]),
    longestName: issueContent(buildContent('invoice'), {
      customer: buildCustomer({name: LONGEST_NAME}),
      company: buildCompany({name: LONGEST_NAME}),
    }),
  };
}

export function buildOutgoingRecord(invoice: SalesDocument, record: InvoiceRecord): OutgoingRecord {
  return {
    record,
    installationNumber: 1,
    invoice: {...invoice, firstLineDescription: invoice.lines[0].description, lineCount: invoice.lines.length},
  };
}
