import {canCreateRow, getWeekday, isRouteScheduled} from '@trajin/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow, PagedList, QueryState, Screen, TwoPane, useLayout, type ListRowProps} from '../../components/index.ts';
import {useSession, useWorkspace} from '../../hooks/core/index.ts';
import {useRouteList} from '../../hooks/routes/useRoutes.ts';
import type {ScreenProps} from '../../navigation/types.ts';
import type {RouteListEntry} from '../../services/routes/routeOverview.ts';
import {RoutePane} from './RouteMapScreen.tsx';
import {useRouteDetails} from './useRouteDetails.ts';

export function RouteListScreen({navigation}: ScreenProps<'RouteList'>): ReactNode {
  const {t} = useTranslation(['routes', 'common']);
  const {isTwoPane} = useLayout();
  const {isReadOnly} = useSession();
  const canAdd = canCreateRow(useWorkspace(), 'routes');
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const addAction = {icon: 'plus', disabled: isReadOnly, onPress: () => navigation.navigate('RouteForm')} as const;

  function openRoute(routeId: string): void {
    if (isTwoPane) {
      setSelectedId(routeId);
    } else {
      navigation.navigate('RouteMap', {routeId});
    }
  }

  function renderRoutes(routes: RouteListEntry[]): ReactNode {
    const selectedRoute = routes.find(route => route.id === selectedId) ?? routes.at(0);
    const list = (
      <PagedList
        query={{rows: routes}}
        getKey={route => route.id}
        renderRow={route => (
          <RouteRow
            route={route}
            isSelected={isTwoPane && route === selectedRoute}
            onPress={() => openRoute(route.id)}
          />
        )}
        empty={{
          icon: 'map-marker-path',
          title: t('list.empty'),
          message: canAdd ? t('list.emptyHint') : t('list.emptySellerHint'),
          action: canAdd ? {...addAction, label: t('common:actions.add')} : undefined,
        }}
      />
    );
    if (!selectedRoute || !isTwoPane) {
      return list;
    }
    return (
      <TwoPane leftRatio={0.36} left={list} right={<RoutePane key={selectedRoute.id} routeId={selectedRoute.id} />} />
    );
  }

  return (
    <Screen title={t('list.title')} actions={[canAdd && {...addAction, label: t('list.add')}]}>
      <QueryState query={useRouteList()}>{renderRoutes}</QueryState>
    </Screen>
  );
}

function RouteRow({
  route,
  ...rowProps
}: Pick<ListRowProps, 'isSelected' | 'onPress'> & {route: RouteListEntry}): ReactNode {
  const {t} = useTranslation();
  const {today} = useWorkspace();
  return (
    <ListRow
      {...rowProps}
      title={route.name}
      details={useRouteDetails(route, route.stopCount)}
      badge={isRouteScheduled(route, getWeekday(today)) ? {label: t('period.today'), tone: 'success'} : undefined}
    />
  );
}
