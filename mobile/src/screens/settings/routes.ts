import type {ScreenTable} from '../../navigation/types.ts';
import {CompanySettingsScreen} from './CompanySettingsScreen.tsx';
import {SalesSettingsScreen} from './SalesSettingsScreen.tsx';
import {SettingsScreen} from './SettingsScreen.tsx';

export type SettingsParams = {
  Settings: undefined;
  CompanySettings: undefined;
  SalesSettings: undefined;
};

export const SETTINGS_SCREENS: ScreenTable<keyof SettingsParams> = {
  Settings: SettingsScreen,
  CompanySettings: CompanySettingsScreen,
  SalesSettings: SalesSettingsScreen,
};
