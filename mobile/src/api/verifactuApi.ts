import {
  declarationSchema,
  integrityReportSchema,
  invoiceBookFileSchema,
  submissionStatusSchema,
  type CertificateUpload,
  type Declaration,
  type IntegrityReport,
  type InvoiceBookFile,
  type InvoiceBookQuery,
  type SubmissionStatus,
} from '@trajin/domain';
import * as v from 'valibot';
import type {ApiClient} from './client.ts';

/** Decrypting a certificate, or reading all of a large company's invoices, can exceed the client's default timeout. */
const SLOW_REQUEST_TIMEOUT_MS = 120_000;

export function fetchSubmissionStatus(api: ApiClient): Promise<SubmissionStatus> {
  return api.request(submissionStatusSchema, {method: 'GET', url: '/verifactu/status'});
}

export async function postSubmissionRetry(api: ApiClient): Promise<void> {
  await api.request(v.literal(''), {method: 'POST', url: '/verifactu/retry'});
}

export async function putCertificate(api: ApiClient, upload: CertificateUpload): Promise<void> {
  await api.request(v.literal(''), {
    method: 'PUT',
    url: '/verifactu/certificate',
    data: upload,
    timeout: SLOW_REQUEST_TIMEOUT_MS,
  });
}

export async function deleteCertificate(api: ApiClient): Promise<void> {
  await api.request(v.literal(''), {method: 'DELETE', url: '/verifactu/certificate'});
}

export function fetchDeclaration(api: ApiClient): Promise<Declaration> {
  return api.request(declarationSchema, {method: 'GET', url: '/verifactu/declaration'});
}

export function fetchInvoiceBook(api: ApiClient, query: InvoiceBookQuery): Promise<InvoiceBookFile> {
  return api.request(invoiceBookFileSchema, {
    method: 'GET',
    url: '/accounting/invoice-book',
    params: query,
    timeout: SLOW_REQUEST_TIMEOUT_MS,
  });
}

export function fetchIntegrityReport(api: ApiClient): Promise<IntegrityReport> {
  return api.request(integrityReportSchema, {
    method: 'GET',
    url: '/accounting/integrity',
    timeout: SLOW_REQUEST_TIMEOUT_MS,
  });
}
