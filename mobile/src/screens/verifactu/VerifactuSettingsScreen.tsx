import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ContextRow,
  DetailRow,
  EmptyState,
  ListRow,
  Notice,
  Screen,
  ScrollBody,
  Section,
  SectionHeading,
} from '../../components/index.ts';
import {useSyncStatus, useWorkspace} from '../../hooks/core/index.ts';
import type {ScreenProps} from '../../navigation/types.ts';
import {InvoicesToCorrect} from './InvoicesToCorrect.tsx';
import {SubmissionSection} from './SubmissionSection.tsx';

export function VerifactuSettingsScreen({navigation}: ScreenProps<'VerifactuSettings'>): ReactNode {
  const {t} = useTranslation('verifactu');
  const {company, user, installation} = useWorkspace();
  const {pendingRecordCount} = useSyncStatus();

  // Records issued before VERI*FACTU was turned off still need a certificate.
  if (!company.verifactu && pendingRecordCount === 0) {
    return (
      <Screen title={t('settings.title')}>
        <ScrollBody>
          <EmptyState icon="shield-off-outline" title={t('settings.offTitle')} message={t('settings.offMessage')} />
        </ScrollBody>
      </Screen>
    );
  }
  return (
    <Screen title={t('settings.title')}>
      <ContextRow icon="domain" label={t('settings.issuer')} value={`${company.taxId} · ${company.name}`} />
      <ScrollBody isNarrow>
        <Section>
          {installation.environment === 'test' && <Notice message={t('settings.testEnvironment')} />}
          {user.role === 'admin' ? (
            <SubmissionSection />
          ) : (
            <DetailRow label={t('submission.pendingCount')} value={String(pendingRecordCount)} />
          )}
        </Section>
        <InvoicesToCorrect />
        {company.verifactu && (
          <>
            <SectionHeading title={t('settings.legal')} />
            <ListRow
              title={t('declaration.title')}
              details={[t('declaration.summary')]}
              icon="file-sign"
              hasChevron
              onPress={() => navigation.navigate('Declaration')}
            />
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}
