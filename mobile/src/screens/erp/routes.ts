import type {ScreenTable} from '../../navigation/types.ts';
import {ErpConnectionScreen} from './ErpConnectionScreen.tsx';
import {ErpSettingsScreen} from './settings/ErpSettingsScreen.tsx';

export type ErpParams = {
  ErpConnection: undefined;
  ErpSettings: undefined;
};

export const ERP_SCREENS: ScreenTable<keyof ErpParams> = {
  ErpConnection: ErpConnectionScreen,
  ErpSettings: ErpSettingsScreen,
};
