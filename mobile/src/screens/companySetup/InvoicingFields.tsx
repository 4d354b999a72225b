import {TERRITORY_TAXES, type CompanySetup} from '@trajin/domain';
import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  CheckboxRow,
  Columns,
  Section,
  SectionHeading,
  SelectField,
  SwitchRow,
  TextField,
  type Form,
} from '../../components/index.ts';
import {useFormat} from '../../i18n/useFormat.ts';

export interface InvoicingFieldsProps extends PropsWithChildren {
  form: Form<Omit<CompanySetup, 'language'>>;
  isVerifactuLocked?: boolean;
}

export function InvoicingFields({form, isVerifactuLocked, children}: InvoicingFieldsProps): ReactNode {
  const {t} = useTranslation(['account', 'common']);
  const {formatPercentage} = useFormat();
  const {territory, verifactu} = form.values;
  const {taxName, rates} = TERRITORY_TAXES[territory];
  return (
    <>
      <SectionHeading icon="file-document-outline" title={t('setup.invoicingHeading')} />
      <Section>
        <Columns>
          <TextField
            label={t('setup.seriesPrefix')}
            hint={t('setup.seriesPrefixHint')}
            autoCapitalize="characters"
            autoCorrect={false}
            {...form.bindField('seriesPrefix')}
          />
          <SelectField
            label={t('setup.defaultRate', {taxName: t(`common:taxNames.${taxName}`)})}
            options={rates.map(rate => ({value: rate, label: formatPercentage(rate)}))}
            {...form.bindField('defaultVat')}
          />
        </Columns>
        {children}
        <SwitchRow
          label={t('setup.verifactu')}
          hint={verifactu ? t('setup.verifactuOnHint') : t('setup.verifactuOffHint')}
          disabled={isVerifactuLocked}
          {...form.bindField('verifactu')}
        />
        {!verifactu && <CheckboxRow label={t('setup.statement')} {...form.bindField('isOutsideVerifactu')} />}
      </Section>
    </>
  );
}
