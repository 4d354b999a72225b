import {listChangedFields, TERRITORY_TAXES, type CompanySettings, type Config, type ConfigKey} from '@trajin/domain';
import {runWrite, type WriteContext} from '../runWrite.ts';
import {saveMasterRows} from '../saveMasterRows.ts';
import type {ServiceContext} from '../serviceContext.ts';
import type {Workspace} from '../workspace.ts';

/** Only what differs from `initial` is saved, so that another admin's change to a different option survives. */
export interface SettingsEdit<Settings> {
  /** What the form showed when it opened. */
  initial: Pick<Workspace, 'company' | 'config'>;
  settings: Settings;
}

export function saveSalesSettings(
  context: ServiceContext,
  {initial, settings}: SettingsEdit<Partial<Config>>,
): Promise<void> {
  return runWrite(context, write => saveChangedOptions(write, initial.config, settings));
}

export function saveCompanySettings(
  context: ServiceContext,
  {initial, settings}: SettingsEdit<CompanySettings>,
): Promise<void> {
  const {invoiceFooter, invoiceLogo, territory} = settings;
  const {timeZone} = territory === initial.company.territory ? initial.company : TERRITORY_TAXES[territory];
  const company = {...initial.company, ...settings, timeZone};
  return runWrite(context, async write => {
    if (listChangedFields(initial.company, company).length > 0) {
      await saveMasterRows(write, 'companies', [company]);
    }
    await saveChangedOptions(write, initial.config, {invoiceFooter, invoiceLogo});
  });
}

async function saveChangedOptions(write: WriteContext, initialConfig: Config, options: Partial<Config>): Promise<void> {
  const changedKeys = listChangedFields(options, initialConfig) as ConfigKey[];
  await saveMasterRows(
    write,
    'configEntries',
    changedKeys.map(id => ({id, value: options[id], deleted: false})),
  );
}
