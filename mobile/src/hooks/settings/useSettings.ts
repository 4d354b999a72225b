import {useMutation, type UseMutationResult, type UseQueryResult} from '@tanstack/react-query';
import type {CompanySettings, Config} from '@trajin/domain';
import {deleteAccount} from '../../services/settings/deleteAccount.ts';
import {pickLogo} from '../../services/settings/pickLogo.ts';
import {saveCompanySettings, saveSalesSettings, type SettingsEdit} from '../../services/settings/saveSettings.ts';
import {useLocalQuery, usePlatform, useRuntime, useServiceMutation, useWorkspace} from '../core/index.ts';

export {MAX_LOGO_KILOBYTES} from '../../services/settings/pickLogo.ts';

export function useSaveCompanySettings(): UseMutationResult<void, Error, SettingsEdit<CompanySettings>> {
  return useServiceMutation(saveCompanySettings);
}

export function useSaveSalesSettings(): UseMutationResult<void, Error, SettingsEdit<Partial<Config>>> {
  return useServiceMutation(saveSalesSettings);
}

/** Judges by the records on this device. The server enforces the lock with all of the company's records. */
export function useIsVerifactuLocked(): UseQueryResult<boolean> {
  const {company, installation} = useWorkspace();
  const isOnInProduction = company.verifactu && installation.environment === 'production';
  return useLocalQuery(
    ['isVerifactuLocked', isOnInProduction],
    async ({administration}) => isOnInProduction && administration.hasInvoiceRecords(),
  );
}

export function usePickLogo(): UseMutationResult<string | null, Error, void> {
  const {files} = usePlatform();
  return useMutation({mutationFn: () => pickLogo(files)});
}

/** Also works for an account that has no company. */
export function useDeleteAccount(): (password: string) => Promise<void> {
  const runtime = useRuntime();
  return password => deleteAccount(runtime, password);
}
