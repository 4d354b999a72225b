import {
  certificateUploadSchema,
  declarationSchema,
  integrityReportSchema,
  invoiceBookQuerySchema,
  MAX_CERTIFICATE_BYTES,
  submissionStatusSchema,
  DomainError,
  XLSX_MIME_TYPE,
  type Declaration,
} from '@trajin/domain';
import {findRows} from '../database/syncedRows.ts';
import {consumeRateLimit} from '../http/rateLimit.ts';
import {binarySchema, defineRoute, StreamedResponse} from '../http/route.ts';
import {exportInvoiceBook} from './accounting/invoiceBook.ts';
import {verifyIntegrity} from './accounting/verifyIntegrity.ts';
import {deleteCertificate, saveCertificate} from './certificates/companyCertificate.ts';
import type {VerifactuContext} from './context.ts';
import {retrySubmission} from './submission/jobs.ts';
import {getSubmissionStatus} from './submission/submissionStatus.ts';

/** Per company, for the routes that can take seconds of CPU. */
const SLOW_ROUTE_LIMIT = {name: 'verifactu', limit: 30, windowSeconds: 600};

async function getDeclaration({database, aeat}: VerifactuContext, companyId: string): Promise<Declaration> {
  const [company] = await findRows({database, companyId}, 'companies');
  if (!company.verifactu) {
    throw new DomainError('notFound', 'no declaration applies while company.verifactu is false');
  }
  return {producer: aeat.producer};
}

export const VERIFACTU_ROUTES = [
  defineRoute({
    method: 'get',
    path: '/verifactu/status',
    access: 'admin',
    summary: 'Get the certificate summary, the number of pending records and why they wait',
    response: submissionStatusSchema,
    handle: (context: VerifactuContext, {actor}) => getSubmissionStatus(context, actor.companyId),
  }),
  defineRoute({
    method: 'post',
    path: '/verifactu/retry',
    access: 'admin',
    summary: 'Send the pending records without waiting for the next retry',
    handle: (context: VerifactuContext, {actor}) => retrySubmission(context, actor.companyId),
  }),
  defineRoute({
    method: 'put',
    path: '/verifactu/certificate',
    access: 'admin',
    summary: "Replace the company's certificate with the one in a PKCS#12 file",
    body: certificateUploadSchema,
    bodyLimitBytes: 2 * MAX_CERTIFICATE_BYTES,
    handle: async (context: VerifactuContext, {actor, body}) => {
      await consumeRateLimit(context, SLOW_ROUTE_LIMIT, actor.companyId);
      await saveCertificate(context, actor.companyId, body);
      await retrySubmission(context, actor.companyId);
    },
  }),
  defineRoute({
    method: 'delete',
    path: '/verifactu/certificate',
    access: 'admin',
    summary: "Delete the company's certificate",
    handle: (context: VerifactuContext, {actor}) => deleteCertificate(context, actor.companyId),
  }),
  defineRoute({
    method: 'get',
    path: '/verifactu/declaration',
    access: 'member',
    summary: "Get the producer's details for the declaración responsable",
    response: declarationSchema,
    handle: (context: VerifactuContext, {actor}) => getDeclaration(context, actor.companyId),
  }),
  defineRoute({
    method: 'get',
    path: '/accounting/invoice-book.xlsx',
    access: 'admin',
    summary: 'Download the book of issued invoices of a period as xlsx',
    query: invoiceBookQuerySchema,
    response: binarySchema,
    handle: async (context: VerifactuContext, {actor, query}) => {
      await consumeRateLimit(context, SLOW_ROUTE_LIMIT, actor.companyId);
      return new StreamedResponse(XLSX_MIME_TYPE, await exportInvoiceBook(context, actor.companyId, query));
    },
  }),
  defineRoute({
    method: 'get',
    path: '/accounting/integrity',
    access: 'admin',
    summary: 'Verify every hash chain and numbering series',
    response: integrityReportSchema,
    handle: async (context: VerifactuContext, {actor}) => {
      await consumeRateLimit(context, SLOW_ROUTE_LIMIT, actor.companyId);
      return verifyIntegrity({database: context.database, companyId: actor.companyId});
    },
  }),
];
