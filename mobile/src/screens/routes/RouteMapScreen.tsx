import {canEditField, getDisplayName} from '@trajin/domain';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {DetailList, ListRow, PagedList, QueryState, Screen, type IconButtonProps} from '../../components/index.ts';
import {PaneHeader} from '../../components/layout/PaneHeader.tsx';
import {getStreet} from '../../components/map/customerLocation.ts';
import {useSession, useWorkspace} from '../../hooks/core/index.ts';
import {useRouteOverview} from '../../hooks/routes/useRoutes.ts';
import type {ScreenProps} from '../../navigation/types.ts';
import {useAppNavigation} from '../../navigation/useAppNavigation.ts';
import type {RouteOverview} from '../../services/routes/routeOverview.ts';
import {MapLayout} from './MapLayout.tsx';
import {StopMap} from './StopMap.tsx';
import {StopNumber} from './StopNumber.tsx';
import {useRouteDetails} from './useRouteDetails.ts';

export function RouteMapScreen({route: {params}}: ScreenProps<'RouteMap'>): ReactNode {
  const {t} = useTranslation('routes');
  const query = useRouteOverview(params.routeId);
  return (
    <Screen title={query.data?.name ?? t('title')} actions={[useEditAction(params.routeId)]}>
      <QueryState query={query}>
        {route => (
          <MapLayout
            map={<RouteStopMap route={route} />}
            list={<StopList route={route} header={<RouteHeader route={route} />} />}
          />
        )}
      </QueryState>
    </Screen>
  );
}

/** A route beside the list of routes. */
export function RoutePane({routeId}: {routeId: string}): ReactNode {
  return (
    <QueryState query={useRouteOverview(routeId)}>
      {route => (
        <>
          <RouteHeader route={route} hasTitle />
          <RouteStopMap route={route} />
          <StopList route={route} />
        </>
      )}
    </QueryState>
  );
}

function useEditAction(routeId: string): IconButtonProps | false {
  const {t} = useTranslation('routes');
  const navigation = useAppNavigation();
  const {isReadOnly} = useSession();
  return (
    canEditField(useWorkspace(), 'routes', 'customerIds') && {
      icon: 'pencil-outline',
      label: t('form.editTitle'),
      disabled: isReadOnly,
      onPress: () => navigation.navigate('RouteForm', {routeId}),
    }
  );
}

function RouteHeader({route, hasTitle = false}: {route: RouteOverview; hasTitle?: boolean}): ReactNode {
  const editAction = useEditAction(route.id);
  return (
    <PaneHeader title={hasTitle ? route.name : undefined} actions={[hasTitle && editAction]}>
      <DetailList details={useRouteDetails(route, route.customers.length)} />
    </PaneHeader>
  );
}

function RouteStopMap({route: {customers}}: {route: RouteOverview}): ReactNode {
  const navigation = useAppNavigation();
  return (
    customers.length > 0 && (
      <StopMap customers={customers} onStopPress={customerId => navigation.navigate('CustomerDetail', {customerId})} />
    )
  );
}

function StopList({route, header}: {route: RouteOverview; header?: ReactElement}): ReactNode {
  const {t} = useTranslation('routes');
  const navigation = useAppNavigation();
  return (
    <PagedList
      query={{rows: route.customers}}
      header={header}
      getKey={customer => customer.id}
      renderRow={(customer, index) => (
        <ListRow
          leading={<StopNumber position={index + 1} />}
          title={getDisplayName(customer)}
          details={[getStreet(customer)]}
          hasChevron
          onPress={() => navigation.navigate('CustomerDetail', {customerId: customer.id})}
        />
      )}
      empty={{icon: 'map-marker-outline', title: t('noStops')}}
    />
  );
}
