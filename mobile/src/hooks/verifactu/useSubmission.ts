import type {UseMutationResult, UseQueryResult} from '@tanstack/react-query';
import {
  getCertificateValidity,
  type CertificateUpload,
  type CertificateValidity,
  type SubmissionStatus,
} from '@trajin/domain';
import {deleteCertificate, fetchSubmissionStatus, postSubmissionRetry, putCertificate} from '../../api/verifactuApi.ts';
import type {ServiceContext} from '../../services/serviceContext.ts';
import {useIsOffline, useServerMutation, useServerQuery, useWorkspace} from '../core/index.ts';

const POLLING_INTERVAL_MS = 3000;

interface CurrentSubmissionStatus extends SubmissionStatus {
  certificateValidity: CertificateValidity | null;
}

const STATUS_KEY = ['submissionStatus'];

async function fetchCurrentStatus({api, clock}: ServiceContext): Promise<CurrentSubmissionStatus> {
  const status = await fetchSubmissionStatus(api);
  return {
    ...status,
    certificateValidity: status.certificate && getCertificateValidity(status.certificate, clock.getCurrentTime()),
  };
}

/** Polls while a batch is about to go out. */
export function useSubmissionStatus(): UseQueryResult<CurrentSubmissionStatus> {
  return useServerQuery(STATUS_KEY, fetchCurrentStatus, {
    refetchInterval: query => query.state.data?.wait?.reason === 'queued' && POLLING_INTERVAL_MS,
  });
}

/** Null without a certificate, for a seller, and until the server has answered. */
export function useCertificateValidity(): CertificateValidity | null {
  const {user, company} = useWorkspace();
  const isOffline = useIsOffline();
  const enabled = user.role === 'admin' && company.verifactu && !isOffline;
  return useServerQuery(STATUS_KEY, fetchCurrentStatus, {enabled}).data?.certificateValidity ?? null;
}

export function useRetrySubmission(): UseMutationResult<void, Error, void> {
  return useServerMutation(({api}) => postSubmissionRetry(api));
}

export function useUploadCertificate(): UseMutationResult<void, Error, CertificateUpload> {
  return useServerMutation(({api}, upload: CertificateUpload) => putCertificate(api, upload));
}

export function useDeleteCertificate(): UseMutationResult<void, Error, void> {
  return useServerMutation(({api}) => deleteCertificate(api));
}
