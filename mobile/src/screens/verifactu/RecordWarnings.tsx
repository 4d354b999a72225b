import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/index.ts';
import {useChainWarnings, useInvoicesToCorrect} from '../../hooks/verifactu/useRecords.ts';
import {useCertificateValidity} from '../../hooks/verifactu/useSubmission.ts';
import {useAppNavigation} from '../../navigation/useAppNavigation.ts';

/** Banners for rejected invoices, an expiring certificate and this device's chain. It draws nothing when all is well. */
export function RecordWarnings(): ReactNode {
  const {t} = useTranslation('verifactu');
  const navigation = useAppNavigation();
  const {data: chainWarnings = []} = useChainWarnings();
  const {data: invoices = []} = useInvoicesToCorrect();
  const isCertificateExpiring = useCertificateValidity() === 'expiringSoon';
  const rejectedInvoices = invoices.filter(({problem}) => problem.record.submitStatus === 'rejected');

  function openRejectedInvoices(): void {
    if (rejectedInvoices.length === 1) {
      navigation.navigate('RecordCorrection', {invoiceId: rejectedInvoices[0].document.id});
    } else {
      navigation.navigate('VerifactuSettings');
    }
  }

  return (
    <>
      {rejectedInvoices.length > 0 && (
        <Notice
          isBanner
          tone="error"
          message={t('warnings.rejected', {count: rejectedInvoices.length})}
          action={{label: t('history.correct'), onPress: openRejectedInvoices}}
        />
      )}
      {isCertificateExpiring && (
        <Notice
          isBanner
          tone="warning"
          message={t('certificate.warnings.expiringSoon')}
          action={{label: t('warnings.viewCertificate'), onPress: () => navigation.navigate('VerifactuSettings')}}
        />
      )}
      {chainWarnings.map(warning => (
        <Notice key={warning} isBanner tone="warning" message={t(`warnings.${warning}`)} />
      ))}
    </>
  );
}
