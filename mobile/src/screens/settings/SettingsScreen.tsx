import {LANGUAGES, type Language} from '@trajin/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  DetailRow,
  ListRow,
  Screen,
  ScrollBody,
  Section,
  SectionHeading,
  SegmentedChoice,
  Text,
  useSnackbar,
  type IconName,
} from '../../components/index.ts';
import {usePlatform, useSyncStatus, useWorkspace} from '../../hooks/core/index.ts';
import type {settings} from '../../i18n/en/settings.ts';
import {getLanguage, saveLanguage} from '../../i18n/language.ts';
import {useAppNavigation} from '../../navigation/useAppNavigation.ts';
import {useSignOut} from '../../navigation/useSignOut.ts';
import {DeleteAccountButton} from './DeleteAccountButton.tsx';

/** Each language is named in itself, so that a user can find it from any other. */
const LANGUAGE_NAMES: Record<Language, string> = {es: 'Español', en: 'English'};

export function SettingsScreen(): ReactNode {
  const {t} = useTranslation(['settings', 'common']);
  const {showError} = useSnackbar();
  const {keyValueStore, buildConfig} = usePlatform();
  const {user, company, installation} = useWorkspace();
  const {pendingRecordCount} = useSyncStatus();
  const signOut = useSignOut();
  return (
    <Screen title={t('title')}>
      <ScrollBody isNarrow>
        {user.role === 'admin' && (
          <>
            <SectionHeading title={company.name} />
            <SettingsLink screen="CompanySettings" icon="domain" />
            <SettingsLink screen="SalesSettings" icon="tune-variant" />
            {(company.verifactu || pendingRecordCount > 0) && <SettingsLink screen="VerifactuSettings" icon="qrcode" />}
            <SettingsLink screen="Accounting" icon="book-open-outline" />
            {company.mode === 'erp' ? (
              <SettingsLink screen="ErpConnection" icon="connection" />
            ) : (
              <SettingsLink screen="Import" icon="file-import-outline" />
            )}
          </>
        )}

        <SectionHeading title={t('device.heading')} />
        <Section>
          <SegmentedChoice
            label={t('device.language')}
            options={LANGUAGES.map(language => ({value: language, label: LANGUAGE_NAMES[language]}))}
            value={getLanguage()}
            onChange={language => saveLanguage(keyValueStore, language).catch(showError)}
          />
          <Text variant="caption" color="secondaryText">
            {t('device.appearance')}
          </Text>
          <DetailRow label={t('device.series')} value={installation.subSeries} />
          <DetailRow label={t('device.environment')} value={t(`device.environments.${installation.environment}`)} />
          <DetailRow label={t('device.version')} value={buildConfig.appVersion} />
        </Section>
        <SettingsLink screen="PrinterSettings" icon="printer-outline" />
        {company.verifactu && <SettingsLink screen="Declaration" icon="file-certificate-outline" />}

        <SectionHeading title={t('account.heading')} />
        <ListRow icon="account-outline" title={user.name} details={[user.email, t(`common:roles.${user.role}`)]} />
        <Section>
          <Button variant="outlined" icon="logout" label={t('common:actions.signOut')} onPress={signOut} />
          <DeleteAccountButton />
        </Section>
      </ScrollBody>
    </Screen>
  );
}

function SettingsLink({screen, icon}: {screen: keyof typeof settings.links; icon: IconName}): ReactNode {
  const {t} = useTranslation('settings');
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon={icon}
      title={t(`links.${screen}.title`)}
      details={[t(`links.${screen}.hint`)]}
      hasChevron
      onPress={() => navigation.navigate(screen)}
    />
  );
}
