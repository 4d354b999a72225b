import {INVOICING_MODES, validateTaxId} from '@trajin/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Columns,
  Notice,
  NumberField,
  parseText,
  Section,
  SegmentedChoice,
  SelectField,
  SwitchRow,
  TextField,
} from '../../../components/index.ts';
import {useWorkspace} from '../../../hooks/core/index.ts';
import {useNameOptions} from '../../../hooks/useNameOptions.ts';
import {CollapsibleFields} from './CollapsibleFields.tsx';
import {LocationField} from './LocationField.tsx';
import type {CustomerFormState} from './useCustomerForm.ts';

export function IdentityFields({form, isNew}: {form: CustomerFormState; isNew: boolean}): ReactNode {
  const {t} = useTranslation('customers');
  const {taxId, address, deliveryAddress} = form.values;
  return (
    <Section>
      <TextField {...form.getFieldProps('name')} autoCapitalize="words" autoFocus={isNew} />
      <TextField {...form.getFieldProps('tradeName')} autoCapitalize="words" hint={t('form.tradeNameHint')} />
      <Columns>
        <TextField {...form.getFieldProps('taxId')} autoCapitalize="characters" autoCorrect={false} />
        <TextField {...form.getFieldProps('code')} autoCapitalize="characters" autoCorrect={false} />
      </Columns>
      {validateTaxId(taxId).status === 'invalidChecksum' && (
        <Notice tone="warning" message={t('form.checksumWarning')} />
      )}
      <TextField {...form.getFieldProps('address')} autoCapitalize="words" multiline />
      <LocationField {...form.getFieldProps('location')} address={parseText(deliveryAddress) ?? parseText(address)} />
    </Section>
  );
}

export function ContactFields({form}: {form: CustomerFormState}): ReactNode {
  const {t} = useTranslation('customers');
  return (
    <CollapsibleFields
      form={form}
      fields={['phone', 'email', 'deliveryAddress', 'notes']}
      title={t('form.contactSection')}
      summary={t('form.contactSummary')}>
      <Columns minColumnWidth={220}>
        <TextField {...form.getFieldProps('phone')} inputMode="tel" />
        <TextField {...form.getFieldProps('email')} inputMode="email" autoCapitalize="none" autoCorrect={false} />
      </Columns>
      <TextField
        {...form.getFieldProps('deliveryAddress')}
        autoCapitalize="words"
        multiline
        hint={t('form.deliveryAddressHint')}
      />
      <TextField {...form.getFieldProps('notes')} multiline />
    </CollapsibleFields>
  );
}

export function TermsFields({form}: {form: CustomerFormState}): ReactNode {
  const {t} = useTranslation('customers');
  const {territory} = useWorkspace().company;
  const priceListOptions = useNameOptions('priceLists');
  return (
    <CollapsibleFields
      form={form}
      fields={['priceListId', 'paymentDays', 'creditLimit', 'invoicingMode', 'appliesSurcharge']}
      title={t('form.termsSection')}
      summary={t('form.termsSummary')}>
      <SelectField<string | null>
        {...form.getFieldProps('priceListId')}
        options={[{value: null, label: t('form.basePrices')}, ...priceListOptions]}
      />
      <Columns>
        <NumberField {...form.getFieldProps('paymentDays')} inputMode="numeric" suffix={t('form.days')} />
        <NumberField {...form.getFieldProps('creditLimit')} placeholder={t('form.noLimit')} suffix="€" />
      </Columns>
      <SegmentedChoice
        {...form.getFieldProps('invoicingMode')}
        options={INVOICING_MODES.map(mode => ({value: mode, label: t(`invoicingModes.${mode}`)}))}
        hint={form.values.invoicingMode === 'monthly' ? t('form.monthlyHint') : undefined}
      />
      {territory === 'mainland' && (
        <SwitchRow {...form.getFieldProps('appliesSurcharge')} hint={t('form.surchargeHint')} />
      )}
    </CollapsibleFields>
  );
}
