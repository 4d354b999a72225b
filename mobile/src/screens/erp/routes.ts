import type {ScreenTable} from '../../navigation/types.ts';

export type ErpParams = {
  ErpConnection: undefined;
  ErpSettings: undefined;
};

export const ERP_SCREENS: ScreenTable<keyof ErpParams> = {};
