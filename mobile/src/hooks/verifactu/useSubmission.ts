import type {UseMutationResult, UseQueryResult} from '@tanstack/react-query';
import {
  getCertificateValidity,
  type CertificateUpload,
  type CertificateValidity,
  type SubmissionStatus,
} from '@trajin/domain';
import {deleteCertificate, fetchSubmissionStatus, postSubmissionRetry, putCertificate} from '../../api/verifactuApi.ts';
import {useServerMutation, useServerQuery} from '../core/index.ts';

const POLLING_INTERVAL_MS = 3000;

export interface CurrentSubmissionStatus extends SubmissionStatus {
  certificateValidity: CertificateValidity | null;
}

/** Polls while a batch is about to go out. */
export function useSubmissionStatus(): UseQueryResult<CurrentSubmissionStatus> {
  return useServerQuery<CurrentSubmissionStatus>(
    ['submissionStatus'],
    async ({api, clock}) => {
      const status = await fetchSubmissionStatus(api);
      return {
        ...status,
        certificateValidity: status.certificate && getCertificateValidity(status.certificate, clock.getCurrentTime()),
      };
    },
    {refetchInterval: query => query.state.data?.wait?.reason === 'queued' && POLLING_INTERVAL_MS},
  );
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
