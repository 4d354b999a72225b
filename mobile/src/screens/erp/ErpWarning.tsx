import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/index.ts';
import {useBackgroundErpStatus} from '../../hooks/erp/useErp.ts';
import {useAppNavigation} from '../../navigation/useAppNavigation.ts';

/** A banner for an admin whose sales are not reaching the ERP. It draws nothing when all is well. */
export function ErpWarning(): ReactNode {
  const {t} = useTranslation('erp');
  const navigation = useAppNavigation();
  const {data: status} = useBackgroundErpStatus();
  const hasRunFailed = Boolean(status?.lastRun?.failure);
  if (!hasRunFailed && !status?.errors.some(error => error.direction === 'export')) {
    return null;
  }
  return (
    <Notice
      isBanner
      tone="warning"
      icon="connection"
      message={t(hasRunFailed ? 'warning.runFailed' : 'warning.recordsNotSent')}
      action={{label: t('warning.open'), onPress: () => navigation.navigate('ErpConnection')}}
    />
  );
}
