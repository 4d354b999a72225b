import type {ScreenTable} from '../../navigation/types.ts';
import {ActivityScreen} from './ActivityScreen.tsx';

export type ActivityParams = {
  Activity: undefined;
};

export const ACTIVITY_SCREENS: ScreenTable<keyof ActivityParams> = {Activity: ActivityScreen};
