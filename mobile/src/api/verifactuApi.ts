import {
  declarationSchema,
  integrityReportSchema,
  submissionStatusSchema,
  type CertificateUpload,
  type Declaration,
  type IntegrityReport,
  type InvoiceBookQuery,
  type SubmissionStatus,
} from '@trajin/domain';
import type {AxiosAdapter} from 'axios';
import * as v from 'valibot';
import type {ExportedFile} from '../platform/types.ts';
import type {ApiClient} from './client.ts';

/** Decrypting a certificate, or reading all of a large company's invoices, can exceed the client's default timeout. */
const SLOW_REQUEST_TIMEOUT_MS = 120_000;
/** The server sends nothing until the book is complete, and it may write other books first. */
const INVOICE_BOOK_TIMEOUT_MS = 300_000;

const downloadedFileSchema = v.custom<ExportedFile>(file => file !== null);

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

/** `adapter` comes from FileService.createDownloadAdapter. */
export function downloadInvoiceBook(
  api: ApiClient,
  query: InvoiceBookQuery,
  adapter: AxiosAdapter,
): Promise<ExportedFile> {
  return api.request(downloadedFileSchema, {
    method: 'GET',
    url: '/accounting/invoice-book.xlsx',
    params: query,
    timeout: INVOICE_BOOK_TIMEOUT_MS,
    adapter,
  });
}

export function fetchIntegrityReport(api: ApiClient): Promise<IntegrityReport> {
  return api.request(integrityReportSchema, {
    method: 'GET',
    url: '/accounting/integrity',
    timeout: SLOW_REQUEST_TIMEOUT_MS,
  });
}
