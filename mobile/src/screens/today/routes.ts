import type {ScreenTable} from '../../navigation/types.ts';
import {TodayMapScreen} from './TodayMapScreen.tsx';
import {TodayScreen} from './TodayScreen.tsx';

export type TodayParams = {
  Today: undefined;
  TodayMap: undefined;
};

export const TODAY_SCREENS: ScreenTable<keyof TodayParams> = {Today: TodayScreen, TodayMap: TodayMapScreen};
