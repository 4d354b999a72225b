import type {ScreenTable} from '../../navigation/types.ts';

export type SettlementParams = {
  SettlementList: undefined;
  SettlementDetail: {settlementId: string};
  DayClosing: undefined;
};

export const SETTLEMENT_SCREENS: ScreenTable<keyof SettlementParams> = {};
