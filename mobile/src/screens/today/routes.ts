import type {ScreenTable} from '../../navigation/types.ts';

export type TodayParams = {
  Today: undefined;
};

export const TODAY_SCREENS: ScreenTable<keyof TodayParams> = {};
