import type {ScreenTable} from '../../navigation/types.ts';

export type TeamParams = {
  Team: undefined;
  Installations: undefined;
  Alerts: undefined;
};

export const TEAM_SCREENS: ScreenTable<keyof TeamParams> = {};
