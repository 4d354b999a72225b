import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {DetailList, PagedList} from '../../components/index.ts';
import {PaneHeader} from '../../components/layout/PaneHeader.tsx';
import type {DeliveryGroup} from '../../database/repositories/monthlyDeliveries.ts';
import {useCustomerOverview} from '../../hooks/customers/useCustomers.ts';
import {useFormat} from '../../i18n/useFormat.ts';
import {CustomerDocumentRow} from '../customers/CustomerDocumentRow.tsx';

/** The delivery notes that the invoice of `group` will cover. */
export function DeliveryGroupPane({group}: {group: DeliveryGroup}): ReactNode {
  const {t} = useTranslation('documents');
  const {formatAmount} = useFormat();
  const {customerId, customerName, deliveryNoteIds, openTotal} = group;
  const {data: overview, isPending, error, refetch} = useCustomerOverview(customerId);
  const rows = overview?.openDocuments.filter(({id}) => deliveryNoteIds.includes(id)) ?? [];
  return (
    <PagedList
      query={{rows, isPending, error, refetch}}
      getKey={({id}) => id}
      renderRow={row => <CustomerDocumentRow row={row} />}
      header={
        <PaneHeader title={customerName} actions={[]}>
          <DetailList
            details={[t('grouping.deliveryNoteCount', {count: deliveryNoteIds.length}), formatAmount(openTotal)]}
          />
        </PaneHeader>
      }
      empty={{icon: 'calendar-check-outline', title: t('grouping.empty')}}
    />
  );
}
