import {countDaysBetween, isOverdue} from '@trajin/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow, type StatusBadgeProps} from '../../components/index.ts';
import type {CustomerDocument} from '../../database/repositories/customerAccounts.ts';
import {useWorkspace} from '../../hooks/core/index.ts';
import {useFormat} from '../../i18n/useFormat.ts';
import {useAppNavigation} from '../../navigation/useAppNavigation.ts';

/** An open document shows what is left of it; a closed one shows its total. */
export function CustomerDocumentRow({row}: {row: CustomerDocument}): ReactNode {
  const {t} = useTranslation(['customers', 'common']);
  const {formatAmount, formatDate} = useFormat();
  const navigation = useAppNavigation();
  const {today} = useWorkspace();
  const amount = row.isOpen ? row.openTotal : row.grossTotal;

  function getBadge(): StatusBadgeProps | undefined {
    if (row.status === 'cancelled') {
      return {label: t('common:documentStatuses.cancelled'), tone: 'neutral'};
    }
    if (!row.isOpen) {
      return {label: t('detail.delivered'), tone: 'success'};
    }
    return isOverdue(row, today)
      ? {label: t('detail.daysOverdue', {count: countDaysBetween(row.dueDate!, today)}), tone: 'error'}
      : undefined;
  }

  return (
    <ListRow
      title={row.number}
      amount={formatAmount(amount)}
      details={[
        formatDate(row.date),
        row.dueDate && t('detail.due', {date: row.dueDate}),
        row.isOpen && row.deliveryDate && t('detail.delivery', {date: row.deliveryDate}),
        amount !== row.grossTotal && t('detail.ofTotal', {total: row.grossTotal}),
      ]}
      badge={getBadge()}
      onPress={() => navigation.navigate('DocumentDetail', {documentId: row.id})}
    />
  );
}
