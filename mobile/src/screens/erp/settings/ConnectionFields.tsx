import {canKeepApiKey, ERP_TYPES, isSameErpAddress, ODOO_PROTOCOLS, type ErpSettings} from '@trajin/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {CheckboxRow, Columns, SegmentedChoice, SelectField, TextField} from '../../../components/index.ts';
import {bindSetting, getEditedAddress, type ErpForm} from './formValues.ts';
import {SettingField} from './SettingField.tsx';

export function ConnectionFields({
  form,
  storedSettings,
}: {
  form: ErpForm;
  storedSettings: ErpSettings | null;
}): ReactNode {
  const {t} = useTranslation('erp');
  const address = getEditedAddress(form.values);
  const {type} = address;
  const hasMoved = storedSettings?.type === type && !isSameErpAddress(storedSettings, address);
  return (
    <>
      <SegmentedChoice
        label={t('settings.type')}
        options={ERP_TYPES.map(value => ({value, label: t(`types.${value}`)}))}
        {...bindSetting(form, 'type')}
      />
      <SettingField form={form} path="url" label={t('settings.url')} hint={t('settings.urlHint')} inputMode="url" />
      {hasMoved && (
        <CheckboxRow
          label={t('settings.isSameErp')}
          hint={t('settings.isSameErpHint')}
          {...form.bindField('isSameErp')}
        />
      )}
      <TextField
        label={t('settings.apiKey')}
        hint={canKeepApiKey(storedSettings, address) ? t('settings.apiKeyKeptHint') : t('settings.apiKeyHint')}
        secureTextEntry
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        {...form.bindField('apiKey')}
      />
      {type === 'odoo' && <OdooFields form={form} />}
      {type === 'dolibarr' && <DolibarrFields form={form} />}
      {type === 'rest' && (
        <Columns>
          <SettingField form={form} path="mapping.authHeader" label={t('rest.authHeader')} />
          <SettingField form={form} path="mapping.authScheme" label={t('rest.authScheme')} />
        </Columns>
      )}
    </>
  );
}

function OdooFields({form}: {form: ErpForm}): ReactNode {
  const {t} = useTranslation('erp');
  return (
    <>
      <SelectField
        label={t('odoo.protocol')}
        options={ODOO_PROTOCOLS.map(value => ({value, label: t(`odoo.protocols.${value}`)}))}
        {...bindSetting(form, 'protocol')}
      />
      <Columns>
        <SettingField form={form} path="database" label={t('odoo.database')} />
        <SettingField form={form} path="login" label={t('odoo.login')} inputMode="email" />
      </Columns>
      <SettingField
        form={form}
        path="invoiceJournalCode"
        label={t('odoo.invoiceJournal')}
        hint={t('odoo.invoiceJournalHint')}
      />
      <Columns>
        <SettingField form={form} path="cashJournalCode" label={t('odoo.cashJournal')} />
        <SettingField form={form} path="bankJournalCode" label={t('odoo.bankJournal')} />
      </Columns>
      <SettingField form={form} path="warehouseCode" label={t('odoo.warehouse')} hint={t('settings.warehouseHint')} />
    </>
  );
}

function DolibarrFields({form}: {form: ErpForm}): ReactNode {
  const {t} = useTranslation('erp');
  return (
    <>
      <SettingField
        form={form}
        path="warehouseId"
        label={t('dolibarr.warehouse')}
        hint={`${t('dolibarr.idHint')} ${t('settings.warehouseHint')}`}
        inputMode="numeric"
      />
      <Columns>
        <SettingField form={form} path="cashAccountId" label={t('dolibarr.cashAccount')} inputMode="numeric" />
        <SettingField form={form} path="bankAccountId" label={t('dolibarr.bankAccount')} inputMode="numeric" />
      </Columns>
    </>
  );
}
