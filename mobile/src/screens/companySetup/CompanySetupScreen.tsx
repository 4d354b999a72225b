import {companySetupSchema, TERRITORY_TAXES, type CompanySetup} from '@trajin/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {FormLayout} from '../../components/forms/FormBody.tsx';
import {useConfirmDiscard} from '../../components/forms/useDiscardGuard.ts';
import {Notice, Section, useColors, useForm} from '../../components/index.ts';
import {ScreenFrame} from '../../components/layout/ScreenFrame.tsx';
import {useRuntime, useSession} from '../../hooks/core/index.ts';
import {getLanguage} from '../../i18n/language.ts';
import {useSignOut} from '../../navigation/useSignOut.ts';
import {DeleteAccountButton} from '../settings/DeleteAccountButton.tsx';
import {CompanyFields, parseCompanyFields} from './CompanyFields.tsx';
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
    buildInput: values => ({...parseCompanyFields(values), language: getLanguage()}),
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
          <CompanyFields form={form} />
          <InvoicingFields form={form} />
          <Section>
            <Notice icon="account-group-outline" message={t('setup.invitationHint', {email: profile?.account.email})} />
            <DeleteAccountButton />
          </Section>
        </FormLayout>
      </ScreenFrame>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
});
