import type {ScreenTable} from '../../navigation/types.ts';

export type RoutesParams = {
  RouteList: undefined;
  RouteForm: {routeId?: string} | undefined;
  RouteMap: {routeId: string};
  VisitForm: {customerId: string};
};

export const ROUTES_SCREENS: ScreenTable<keyof RoutesParams> = {};
