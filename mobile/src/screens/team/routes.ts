import type {ScreenTable} from '../../navigation/types.ts';
import {AlertDetailScreen} from './AlertDetailScreen.tsx';
import {AlertsScreen} from './AlertsScreen.tsx';
import {InstallationsScreen} from './InstallationsScreen.tsx';
import {TeamScreen} from './TeamScreen.tsx';

export type TeamParams = {
  Team: undefined;
  Installations: undefined;
  Alerts: undefined;
  AlertDetail: {alertId: string};
};

export const TEAM_SCREENS: ScreenTable<keyof TeamParams> = {
  Team: TeamScreen,
  Installations: InstallationsScreen,
  Alerts: AlertsScreen,
  AlertDetail: AlertDetailScreen,
};
