import type {ScreenTable} from '../../navigation/types.ts';
import {DayClosingScreen} from './DayClosingScreen.tsx';
import {SettlementDetailScreen} from './SettlementDetailScreen.tsx';
import {SettlementListScreen} from './SettlementListScreen.tsx';

export type SettlementParams = {
  SettlementList: undefined;
  SettlementDetail: {settlementId: string};
  DayClosing: undefined;
};

export const SETTLEMENT_SCREENS: ScreenTable<keyof SettlementParams> = {
  SettlementList: SettlementListScreen,
  SettlementDetail: SettlementDetailScreen,
  DayClosing: DayClosingScreen,
};
