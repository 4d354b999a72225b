import type {ScreenTable} from '../../navigation/types.ts';
import {TodayScreen} from './TodayScreen.tsx';

export type TodayParams = {
  Today: undefined;
};

export const TODAY_SCREENS: ScreenTable<keyof TodayParams> = {Today: TodayScreen};
