import {listDistinct, normalizeDecimal, TERRITORY_TAXES, type ExemptionCode} from '@trajin/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ExemptionField, ScannerDialog} from '../../../components/catalog/index.ts';
import {SuggestionField} from '../../../components/fields/SuggestionField.tsx';
import {CollapsibleSection} from '../../../components/forms/CollapsibleSection.tsx';
import {Columns, NumberField, Section, SelectField, SwitchRow, TextField} from '../../../components/index.ts';
import {useProductFamilies} from '../../../hooks/catalog/useProductSearch.ts';
import {useWorkspace} from '../../../hooks/core/index.ts';
import {useFormat} from '../../../i18n/useFormat.ts';
import type {ProductFormState} from './useProductForm.ts';

export function MainFields({form, isNew}: {form: ProductFormState; isNew: boolean}): ReactNode {
  const {t} = useTranslation(['products', 'common']);
  const {formatPercentage} = useFormat();
  const {taxName, rates} = TERRITORY_TAXES[useWorkspace().company.territory];
  const rateProps = form.getFieldProps('vatRate');
  const isExempt = form.values.exemptionCode !== null;
  return (
    <Section>
      <TextField {...form.getFieldProps('name')} label={t('fields.name')} autoFocus={isNew} />
      <Columns>
        <TextField
          {...form.getFieldProps('sku')}
          label={t('fields.sku')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <TextField {...form.getFieldProps('unit')} label={t('fields.unit')} autoCapitalize="none" autoCorrect={false} />
      </Columns>
      <Columns>
        <NumberField
          {...form.getFieldProps('basePrice')}
          label={t('fields.basePrice')}
          suffix="€"
          hint={t('form.priceHint')}
        />
        <SelectField
          {...rateProps}
          label={t(`common:taxNames.${taxName}`)}
          options={listDistinct([...rates, rateProps.value]).map(rate => ({
            value: rate,
            label: formatPercentage(rate),
          }))}
          disabled={rateProps.disabled || isExempt}
          hint={isExempt ? t('form.exempt') : undefined}
        />
      </Columns>
    </Section>
  );
}

export function OptionalFields({form}: {form: ProductFormState}): ReactNode {
  const {t} = useTranslation('products');
  const {company} = useWorkspace();
  const families = useProductFamilies();
  const stockProps = form.getFieldProps('tracksStock');
  return (
    <CollapsibleSection
      title={t('form.moreSection')}
      summary={t('form.moreSummary')}
      isInitiallyExpanded={!form.values.active || company.mode === 'erp'}
      hasError={['barcode', 'family', 'packSize'].some(form.getError)}>
      <BarcodeField form={form} />
      <Columns minColumnWidth={220}>
        <SuggestionField
          {...form.getFieldProps('family')}
          label={t('fields.family')}
          suggestions={families}
          suggestionsLabel={t('form.chooseFamily')}
        />
        <NumberField
          {...form.getFieldProps('packSize')}
          label={t('fields.packSize')}
          suffix={form.values.unit}
          hint={t('form.packSizeHint')}
        />
      </Columns>
      <ProductExemptionField form={form} />
      <SwitchRow
        label={t('fields.isService')}
        value={!stockProps.value}
        onChange={isService => stockProps.onChange(!isService)}
        disabled={stockProps.disabled}
      />
      <SwitchRow {...form.getFieldProps('active')} label={t('fields.active')} hint={t('form.activeHint')} />
    </CollapsibleSection>
  );
}

function BarcodeField({form}: {form: ProductFormState}): ReactNode {
  const {t} = useTranslation(['products', 'common']);
  const [isScanning, setIsScanning] = useState(false);

  function acceptBarcode(barcode: string): void {
    setIsScanning(false);
    form.setValues({barcode});
  }

  return (
    <>
      <TextField
        {...form.getFieldProps('barcode')}
        label={t('fields.barcode')}
        autoCapitalize="none"
        autoCorrect={false}
        action={{icon: 'barcode-scan', label: t('common:actions.scan'), onPress: () => setIsScanning(true)}}
      />
      {isScanning && <ScannerDialog onScan={acceptBarcode} onDismiss={() => setIsScanning(false)} />}
    </>
  );
}

function ProductExemptionField({form}: {form: ProductFormState}): ReactNode {
  const {defaultVat} = useWorkspace().company;

  function changeExemption(exemptionCode: ExemptionCode | null): void {
    if (exemptionCode !== form.values.exemptionCode) {
      form.setValues({exemptionCode, vatRate: exemptionCode === null ? normalizeDecimal(defaultVat) : '0'});
    }
  }

  return <ExemptionField {...form.getFieldProps('exemptionCode')} onChange={changeExemption} />;
}
