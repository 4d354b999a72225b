import {companySetupSchema, TERRITORIES, TERRITORY_TAXES, type CompanySetup} from '@trajin/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {FormLayout} from '../../components/forms/FormBody.tsx';
import {useConfirmDiscard} from '../../components/forms/useDiscardGuard.ts';
import {
  Notice,
  parseText,
  RadioGroup,
  Section,
  SectionHeading,
  SelectField,
  TextField,
  useColors,
  useForm,
} from '../../components/index.ts';
import {ScreenFrame} from '../../components/layout/ScreenFrame.tsx';
import {useRuntime, useSession} from '../../hooks/core/index.ts';
import {getLanguage} from '../../i18n/language.ts';
import {useSignOut} from '../../navigation/useSignOut.ts';
import {InvoicingFields} from './InvoicingFields.tsx';

const INITIAL_VALUES: Omit<CompanySetup, 'language'> = {
  name: '',
  taxId: '',
  address: '',
  territory: 'mainland',
  mode: 'standalone',
  seriesPrefix: 'A',
  defaultVat: TERRITORY_TAXES.mainland.rates[0],
  verifactu: true,
  isOutsideVerifactu: false,
};

export function CompanySetupScreen(): ReactNode {
  const {t} = useTranslation(['account', 'common']);
  const colors = useColors();
  const runtime = useRuntime();
  const {profile} = useSession();
  const signOut = useSignOut();
  const confirmDiscard = useConfirmDiscard();
  const form = useForm({
    initialValues: INITIAL_VALUES,
    schema: companySetupSchema,
    buildInput: values => ({
      ...values,
      name: parseText(values.name),
      taxId: parseText(values.taxId),
      address: parseText(values.address),
      seriesPrefix: parseText(values.seriesPrefix),
      language: getLanguage(),
    }),
    onSubmit: setup => runtime.setUpCompany(setup),
  });

  async function leaveSetup(): Promise<void> {
    if (!form.hasUnsavedChanges || (await confirmDiscard())) {
      await signOut();
    }
  }

  return (
    <SafeAreaView edges={['bottom']} style={[styles.screen, {backgroundColor: colors.surface}]}>
      <ScreenFrame
        title={t('setup.title')}
        actions={[{icon: 'logout', label: t('common:actions.signOut'), onPress: leaveSetup}]}>
        <FormLayout form={form} submitLabel={t('setup.submit')}>
          <SectionHeading icon="domain" title={t('setup.companyHeading')} />
          <Section>
            <TextField label={t('setup.name')} autoCapitalize="words" {...form.bindField('name')} />
            <TextField
              label={t('setup.taxId')}
              autoCapitalize="characters"
              autoCorrect={false}
              {...form.bindField('taxId')}
            />
            <TextField
              label={t('setup.address')}
              hint={t('setup.addressHint')}
              multiline
              {...form.bindField('address')}
            />
            <SelectField
              label={t('setup.territory')}
              hint={t('setup.territoryHint')}
              options={TERRITORIES.map(territory => ({value: territory, label: t(`common:territories.${territory}`)}))}
              value={form.values.territory}
              onChange={territory => form.setValues({territory, defaultVat: TERRITORY_TAXES[territory].rates[0]})}
            />
            <RadioGroup
              label={t('setup.mode')}
              options={companySetupSchema.entries.mode.options.map(mode => ({
                value: mode,
                label: t(`common:companyModes.${mode}`),
                description: t(`setup.modeHints.${mode}`),
              }))}
              {...form.bindField('mode')}
            />
          </Section>
          <InvoicingFields form={form} />
          <Section>
            <Notice icon="account-group-outline" message={t('setup.invitationHint', {email: profile?.account.email})} />
          </Section>
        </FormLayout>
      </ScreenFrame>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
});
