import {getLocalDate, MAX_CERTIFICATE_BYTES, type CertificateSummary, type CertificateValidity} from '@trajin/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  ButtonRow,
  DetailRow,
  Notice,
  StatusCard,
  Text,
  useConfirm,
  useSnackbar,
} from '../../components/index.ts';
import {usePlatform, useWorkspace} from '../../hooks/core/index.ts';
import {useDeleteCertificate} from '../../hooks/verifactu/useSubmission.ts';
import {useFormat} from '../../i18n/useFormat.ts';
import type {FileContent} from '../../platform/types.ts';
import {CertificatePasswordDialog} from './CertificatePasswordDialog.tsx';

const STATE_TONES = {valid: 'success', expiringSoon: 'warning', expired: 'error', missing: 'warning'} as const;

export interface CertificateCardProps {
  certificate: CertificateSummary | null;
  validity: CertificateValidity | null;
}

export function CertificateCard({certificate, validity}: CertificateCardProps): ReactNode {
  const {t} = useTranslation(['verifactu', 'common']);
  const {formatDate} = useFormat();
  const {company} = useWorkspace();
  const {files} = usePlatform();
  const confirm = useConfirm();
  const {showError} = useSnackbar();
  const deletion = useDeleteCertificate();
  const [pickedFile, setPickedFile] = useState<FileContent | null>(null);
  const state = validity ?? 'missing';

  function pickFile(): Promise<void> {
    return files.pickFile({kind: 'certificate', maxBytes: MAX_CERTIFICATE_BYTES}).then(setPickedFile, showError);
  }

  async function requestDeletion(): Promise<void> {
    const question = {title: t('certificate.removeTitle'), message: t('certificate.removeMessage')};
    if (await confirm({...question, confirmLabel: t('certificate.removeConfirm'), isDestructive: true})) {
      deletion.mutate(undefined, {onError: showError});
    }
  }

  return (
    <StatusCard
      title={t('certificate.title')}
      badge={{label: t(`certificate.states.${state}`), tone: STATE_TONES[state]}}>
      {certificate ? (
        <>
          <DetailRow label={t('certificate.holder')} value={certificate.holderName} />
          <DetailRow label={t('certificate.authority')} value={certificate.authorityName} />
          <DetailRow
            label={t('certificate.expiry')}
            value={formatDate(getLocalDate(new Date(certificate.expiresAt), company.timeZone))}
          />
          {(state === 'expiringSoon' || state === 'expired') && (
            <Notice tone={STATE_TONES[state]} message={t(`certificate.warnings.${state}`)} />
          )}
          <ButtonRow>
            <Button
              variant="outlined"
              label={t('common:actions.remove')}
              isLoading={deletion.isPending}
              onPress={requestDeletion}
            />
            <Button
              variant={state === 'valid' ? 'outlined' : 'primary'}
              label={t('certificate.replace')}
              onPress={pickFile}
            />
          </ButtonRow>
        </>
      ) : (
        <>
          <Text>{t('certificate.explanation')}</Text>
          <Button icon="upload" label={t('certificate.upload')} onPress={pickFile} />
        </>
      )}
      {pickedFile && <CertificatePasswordDialog file={pickedFile} onDismiss={() => setPickedFile(null)} />}
    </StatusCard>
  );
}
