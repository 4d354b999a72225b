import {REQUIRABLE_CUSTOMER_FIELDS, salesSettingsSchema, type RequirableCustomerField} from '@trajin/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  CheckboxRow,
  FormBody,
  NumberField,
  parseDecimal,
  Screen,
  Section,
  SectionHeading,
  SwitchRow,
  Text,
  useForm,
  useSnackbar,
} from '../../components/index.ts';
import {useWorkspace} from '../../hooks/core/index.ts';
import {useSaveSalesSettings} from '../../hooks/settings/useSettings.ts';
import {useFormat} from '../../i18n/useFormat.ts';
import type {ScreenProps} from '../../navigation/types.ts';
import {AdminOnly} from '../team/AdminOnly.tsx';

export function SalesSettingsScreen({navigation}: ScreenProps<'SalesSettings'>): ReactNode {
  const {t} = useTranslation('settings');
  const {formatDecimalInput} = useFormat();
  const {showMessage} = useSnackbar();
  const saveSettings = useSaveSalesSettings();
  const [initial] = useState(useWorkspace());
  const form = useForm({
    initialValues: {...initial.config, maxSellerDiscountPct: formatDecimalInput(initial.config.maxSellerDiscountPct)},
    schema: salesSettingsSchema,
    buildInput: values => ({...values, maxSellerDiscountPct: parseDecimal(values.maxSellerDiscountPct)}),
    async onSubmit(settings) {
      await saveSettings.mutateAsync({initial, settings});
      showMessage(t('saved'));
      navigation.goBack();
    },
  });
  const {requiredFields} = form.values;

  function setFieldRequired(changedField: RequirableCustomerField, isRequired: boolean): void {
    form.setValues({
      requiredFields: REQUIRABLE_CUSTOMER_FIELDS.filter(field =>
        field === changedField ? isRequired : requiredFields.includes(field),
      ),
    });
  }

  return (
    <Screen title={t('links.SalesSettings.title')}>
      <AdminOnly>
        <FormBody form={form}>
          <SectionHeading icon="tag-outline" title={t('sales.pricesHeading')} />
          <Section>
            <SwitchRow
              label={t('sales.changePrices')}
              hint={t('sales.changePricesHint')}
              {...form.bindField('sellersCanChangePrices')}
            />
            <NumberField
              label={t('sales.maxDiscount')}
              hint={t('sales.maxDiscountHint')}
              suffix="%"
              {...form.bindField('maxSellerDiscountPct')}
            />
            <SwitchRow
              label={t('sales.blockCredit')}
              hint={t('sales.blockCreditHint')}
              {...form.bindField('blockOverCreditLimit')}
            />
          </Section>
          <SectionHeading icon="truck-outline" title={t('sales.stockHeading')} />
          <Section>
            <SwitchRow
              label={t('sales.negativeStock')}
              hint={t('sales.negativeStockHint')}
              {...form.bindField('allowNegativeStock')}
            />
            <SwitchRow
              label={t('sales.trackWarehouse')}
              hint={t('sales.trackWarehouseHint')}
              {...form.bindField('trackWarehouseStock')}
            />
          </Section>
          <SectionHeading icon="account-check-outline" title={t('sales.requiredHeading')} />
          <Section>
            <Text variant="caption" color="secondaryText">
              {t('sales.requiredHint')}
            </Text>
            <View>
              {REQUIRABLE_CUSTOMER_FIELDS.map(field => (
                <CheckboxRow
                  key={field}
                  label={t(`sales.customerFields.${field}`)}
                  value={requiredFields.includes(field)}
                  onChange={isRequired => setFieldRequired(field, isRequired)}
                />
              ))}
            </View>
          </Section>
        </FormBody>
      </AdminOnly>
    </Screen>
  );
}
