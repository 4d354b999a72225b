import type {ScreenTable} from '../../navigation/types.ts';
import {RouteFormScreen} from './form/RouteFormScreen.tsx';
import {RouteListScreen} from './RouteListScreen.tsx';
import {RouteMapScreen} from './RouteMapScreen.tsx';
import {VisitFormScreen} from './VisitFormScreen.tsx';

export type RoutesParams = {
  RouteList: undefined;
  RouteForm: {routeId?: string} | undefined;
  RouteMap: {routeId: string};
  VisitForm: {customerId: string};
};

export const ROUTES_SCREENS: ScreenTable<keyof RoutesParams> = {
  RouteList: RouteListScreen,
  RouteForm: RouteFormScreen,
  RouteMap: RouteMapScreen,
  VisitForm: VisitFormScreen,
};
