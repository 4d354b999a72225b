import type {ScreenTable} from '../../navigation/types.ts';

export type ActivityParams = {
  Activity: undefined;
};

export const ACTIVITY_SCREENS: ScreenTable<keyof ActivityParams> = {};
