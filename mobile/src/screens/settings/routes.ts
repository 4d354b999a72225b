import type {ScreenTable} from '../../navigation/types.ts';

export type SettingsParams = {
  Settings: undefined;
  CompanySettings: undefined;
  SalesSettings: undefined;
};

export const SETTINGS_SCREENS: ScreenTable<keyof SettingsParams> = {};
