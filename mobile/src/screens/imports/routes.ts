import type {ScreenTable} from '../../navigation/types.ts';

export type ImportsParams = {
  Import: undefined;
};

export const IMPORTS_SCREENS: ScreenTable<keyof ImportsParams> = {};
