import {companySetupSchema, TERRITORIES, TERRITORY_TAXES, type CompanySetup} from '@trajin/domain';
import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  parseText,
  RadioGroup,
  Section,
  SectionHeading,
  SelectField,
  TextField,
  type Form,
} from '../../components/index.ts';

type CompanyValues = Omit<CompanySetup, 'language'>;

export interface CompanyFieldsProps extends PropsWithChildren {
  form: Form<CompanyValues>;
}

/** Builds the schema input for CompanyFields and InvoicingFields. */
export function parseCompanyFields(values: CompanyValues): object {
  return {
    ...values,
    name: parseText(values.name),
    taxId: parseText(values.taxId),
    address: parseText(values.address),
    seriesPrefix: parseText(values.seriesPrefix),
  };
}

export function CompanyFields({form, children}: CompanyFieldsProps): ReactNode {
  const {t} = useTranslation(['account', 'common']);
  return (
    <>
      <SectionHeading icon="domain" title={t('setup.companyHeading')} />
      <Section>
        <TextField label={t('setup.name')} autoCapitalize="words" {...form.bindField('name')} />
        <TextField
          label={t('setup.taxId')}
          autoCapitalize="characters"
          autoCorrect={false}
          {...form.bindField('taxId')}
        />
        <TextField label={t('setup.address')} hint={t('setup.addressHint')} multiline {...form.bindField('address')} />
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
        {children}
      </Section>
    </>
  );
}
