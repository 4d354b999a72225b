import {companySettingsSchema} from '@trajin/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  FormBody,
  Notice,
  parseText,
  Screen,
  Section,
  SectionHeading,
  TextField,
  useForm,
  useSnackbar,
} from '../../components/index.ts';
import {useWorkspace} from '../../hooks/core/index.ts';
import {useIsVerifactuLocked, useSaveCompanySettings} from '../../hooks/settings/useSettings.ts';
import type {ScreenProps} from '../../navigation/types.ts';
import {CompanyFields, parseCompanyFields} from '../companySetup/CompanyFields.tsx';
import {InvoicingFields} from '../companySetup/InvoicingFields.tsx';
import {AdminOnly} from '../team/AdminOnly.tsx';
import {LogoField} from './LogoField.tsx';

export function CompanySettingsScreen({navigation}: ScreenProps<'CompanySettings'>): ReactNode {
  const {t} = useTranslation('settings');
  const {showMessage} = useSnackbar();
  const saveSettings = useSaveCompanySettings();
  const isVerifactuLocked = useIsVerifactuLocked().data;
  const [initial] = useState(useWorkspace());
  const {company, config, installation} = initial;
  const form = useForm({
    initialValues: {
      ...company,
      phone: company.phone ?? '',
      email: company.email ?? '',
      iban: company.iban ?? '',
      isOutsideVerifactu: !company.verifactu,
      invoiceFooter: config.invoiceFooter ?? '',
      invoiceLogo: config.invoiceLogo,
    },
    schema: companySettingsSchema,
    buildInput: values => ({
      ...parseCompanyFields(values),
      phone: parseText(values.phone),
      email: parseText(values.email),
      iban: parseText(values.iban),
      invoiceFooter: parseText(values.invoiceFooter),
      invoiceLogo: values.invoiceLogo,
    }),
    async onSubmit(settings) {
      await saveSettings.mutateAsync({initial, settings});
      showMessage(t('saved'));
      navigation.goBack();
    },
  });

  return (
    <Screen title={t('links.CompanySettings.title')}>
      <AdminOnly>
        <FormBody form={form}>
          <CompanyFields form={form}>
            {form.values.taxId !== company.taxId && <Notice tone="warning" message={t('company.taxIdChange')} />}
            {form.values.mode !== company.mode && (
              <Notice tone="warning" message={t(`company.modeChanges.${form.values.mode}`)} />
            )}
          </CompanyFields>
          <InvoicingFields form={form} isVerifactuLocked={isVerifactuLocked}>
            {form.values.seriesPrefix !== company.seriesPrefix && (
              <Notice message={t('company.prefixChange', {subSeries: installation.subSeries})} />
            )}
          </InvoicingFields>
          <SectionHeading icon="printer-outline" title={t('company.printedHeading')} />
          <Section>
            <TextField label={t('company.phone')} inputMode="tel" {...form.bindField('phone')} />
            <TextField
              label={t('company.email')}
              inputMode="email"
              autoCapitalize="none"
              autoCorrect={false}
              {...form.bindField('email')}
            />
            <TextField
              label={t('company.iban')}
              hint={t('company.ibanHint')}
              autoCapitalize="characters"
              autoCorrect={false}
              {...form.bindField('iban')}
            />
            <TextField
              label={t('company.footer')}
              hint={t('company.footerHint')}
              multiline
              {...form.bindField('invoiceFooter')}
            />
            <LogoField {...form.bindField('invoiceLogo')} />
          </Section>
        </FormBody>
      </AdminOnly>
    </Screen>
  );
}
