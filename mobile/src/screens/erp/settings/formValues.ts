import {
  canKeepApiKey,
  DEFAULT_REST_MAPPING,
  type Config,
  type ErpSettings,
  type ErpType,
  type RestMapping,
} from '@trajin/domain';
import {getIn, setIn} from 'formik';
import {parseNumber, parseText, type Form} from '../../../components/index.ts';

/** The settings with every value as text, and null as empty text. */
interface SettingTexts {
  [name: string]: string | SettingTexts;
}

interface ErpFormValues extends Config {
  /** Holds the fields of every ERP type, so that changing the type loses nothing. */
  settings: SettingTexts & {type: ErpType; url: string};
  apiKey: string;
  isSameErp: boolean;
}
export type ErpForm = Form<ErpFormValues>;

const NUMBER_SETTINGS: (keyof RestMapping | keyof ErpSettings<'dolibarr'>)[] = [
  'pageSize',
  'warehouseId',
  'cashAccountId',
  'bankAccountId',
];

const DEFAULT_SETTINGS = {
  type: 'odoo',
  url: null,
  mapping: DEFAULT_REST_MAPPING,
  protocol: 'jsonRpc',
  database: null,
  login: null,
  warehouseCode: 'WH',
  // No default: in the usual sales journal, Odoo would continue Trajín's numbering.
  invoiceJournalCode: null,
  cashJournalCode: 'CSH1',
  bankJournalCode: 'BNK1',
  warehouseId: null,
  cashAccountId: null,
  bankAccountId: null,
};

function formatSettings(settings: object): SettingTexts {
  return Object.fromEntries(
    Object.entries(settings).map(([name, value]) => [
      name,
      value !== null && typeof value === 'object' ? formatSettings(value) : String(value ?? ''),
    ]),
  );
}

function parseSetting(name: string, value: SettingTexts[string]): unknown {
  if (typeof value !== 'string') {
    return Object.fromEntries(Object.entries(value).map(([key, text]) => [key, parseSetting(key, text)]));
  }
  return NUMBER_SETTINGS.some(setting => setting === name) ? parseNumber(value) : parseText(value);
}

export function createFormValues(storedSettings: ErpSettings | null, config: Config): ErpFormValues {
  return {
    ...config,
    settings: formatSettings({...DEFAULT_SETTINGS, ...storedSettings}) as ErpFormValues['settings'],
    apiKey: '',
    isSameErp: false,
  };
}

export function getEditedAddress({settings: {type, url, database}}: ErpFormValues): {
  type: ErpType;
  url: string;
  database?: string;
} {
  return {type, url: url.trim(), database: type === 'odoo' ? String(database).trim() : undefined};
}

/** A blank key becomes null, which keeps the stored one, only while that is allowed. Otherwise the schema refuses it. */
export function buildFormInput(storedSettings: ErpSettings | null, values: ErpFormValues): unknown {
  const apiKey = canKeepApiKey(storedSettings, getEditedAddress(values))
    ? parseText(values.apiKey)
    : values.apiKey.trim();
  return {...values, apiKey, settings: parseSetting('settings', values.settings)};
}

/** As `form.bindField`, for the setting at the dot path `path`. */
export function bindSetting<Value extends string>(
  form: ErpForm,
  path: string,
): {value: Value; onChange(value: Value): void; error: string | undefined} {
  return {
    value: getIn(form.values.settings, path),
    onChange: value => form.setValues({settings: setIn(form.values.settings, path, value)}),
    error: form.getError(`settings.${path}`),
  };
}
