import {ERP_EDITABLE_CUSTOMER_FIELDS, ERP_EDITABLE_PRODUCT_FIELDS, type Config} from '@trajin/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {CheckboxRow, Columns, Section, SectionHeading, SwitchRow, Text} from '../../../components/index.ts';
import type {ErpForm} from './formValues.ts';

type EditableField = Config['erpEditableCustomerFields' | 'erpEditableProductFields'][number];

export function OptionFields({form}: {form: ErpForm}): ReactNode {
  const {t} = useTranslation('erp');
  return (
    <>
      <SectionHeading icon="pencil-outline" title={t('options.heading')} />
      <Section>
        <SwitchRow
          label={t('options.newCustomers')}
          hint={t('options.newCustomersHint')}
          {...form.bindField('erpAllowNewCustomers')}
        />
        <SwitchRow
          label={t('options.vanStock')}
          hint={t('options.vanStockHint')}
          {...form.bindField('erpAllowVanStockOperations')}
        />
        <Text variant="caption" color="secondaryText">
          {t('options.editableHint')}
        </Text>
        <Columns>
          <FieldChecklist
            title={t('options.customerFields')}
            fields={ERP_EDITABLE_CUSTOMER_FIELDS}
            {...form.bindField('erpEditableCustomerFields')}
          />
          <FieldChecklist
            title={t('options.productFields')}
            fields={ERP_EDITABLE_PRODUCT_FIELDS}
            {...form.bindField('erpEditableProductFields')}
          />
        </Columns>
      </Section>
    </>
  );
}

interface FieldChecklistProps<Field> {
  title: string;
  fields: readonly Field[];
  value: Field[];
  onChange(value: Field[]): void;
}

function FieldChecklist<Field extends EditableField>({
  title,
  fields,
  value,
  onChange,
}: FieldChecklistProps<Field>): ReactNode {
  const {t} = useTranslation('erp');
  const getLabel = (field: EditableField): string => t(`fields.${field}`);
  return (
    <View role="group" aria-label={title}>
      <Text variant="strong">{title}</Text>
      {fields.map(changedField => (
        <CheckboxRow
          key={changedField}
          label={getLabel(changedField)}
          value={value.includes(changedField)}
          onChange={isChecked =>
            onChange(fields.filter(field => (field === changedField ? isChecked : value.includes(field))))
          }
        />
      ))}
    </View>
  );
}
