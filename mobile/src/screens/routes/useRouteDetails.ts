import {useTranslation} from 'react-i18next';
import {WEEKDAYS} from '@trajin/domain';
import type {AssignedRoute} from '../../services/routes/routeOverview.ts';

/** Who runs the route, on which weekdays, and how many stops it has. */
export function useRouteDetails({user, weekdays}: AssignedRoute, stopCount: number): string[] {
  const {t} = useTranslation(['routes', 'common']);

  function getUserText(): string {
    if (user === null) {
      return t('unassigned');
    }
    return user.active ? user.name : t('inactiveUser', {name: user.name});
  }

  function getWeekdayText(): string {
    const names = WEEKDAYS.filter(weekday => weekdays.includes(weekday)).map(
      weekday => t('common:shortWeekdays', {returnObjects: true})[weekday],
    );
    if (names.length === 0) {
      return t('noWeekdays');
    }
    return names.length === WEEKDAYS.length ? t('everyDay') : names.join(', ');
  }

  return [getUserText(), getWeekdayText(), t('stopCount', {count: stopCount})];
}
