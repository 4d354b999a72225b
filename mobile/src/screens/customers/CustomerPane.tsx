import type {DocumentType} from '@trajin/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow, Notice, QueryState, ScrollBody} from '../../components/index.ts';
import type {CustomerDocument, CustomerVisit} from '../../database/repositories/customerAccounts.ts';
import {useCustomerOverview} from '../../hooks/customers/useCustomers.ts';
import {useFormat} from '../../i18n/useFormat.ts';
import type {CustomerOverview} from '../../services/customers/customerOverview.ts';
import {CustomerActions} from './CustomerActions.tsx';
import {CustomerBalances} from './CustomerBalances.tsx';
import {CustomerDetails} from './CustomerDetails.tsx';
import {CustomerDocumentRow} from './CustomerDocumentRow.tsx';
import {CustomerHeader} from './CustomerHeader.tsx';
import {RowSection} from './RowSection.tsx';

interface CustomerPaneProps {
  customerId: string;
  /** Draws the name and its actions, where the top bar belongs to the list. */
  hasTitle?: boolean;
}

export function CustomerPane({customerId, hasTitle = false}: CustomerPaneProps): ReactNode {
  const {t} = useTranslation('customers');
  return (
    <QueryState query={useCustomerOverview(customerId)}>
      {overview => (
        <>
          <ScrollBody>
            <CustomerHeader customer={overview.customer} hasTitle={hasTitle} />
            {overview.customer.deleted && <Notice isBanner tone="warning" message={t('detail.isDeleted')} />}
            {overview.customer.notes !== null && (
              <Notice isBanner tone="warning" icon="note-text-outline" message={overview.customer.notes} />
            )}
            <CustomerBalances overview={overview} />
            <CustomerHistory overview={overview} />
            <CustomerDetails overview={overview} />
          </ScrollBody>
          <CustomerActions customer={overview.customer} />
        </>
      )}
    </QueryState>
  );
}

function CustomerHistory({overview: {openDocuments, recentOrders, visits}}: {overview: CustomerOverview}): ReactNode {
  const {t} = useTranslation('customers');
  const listOpen = (type: DocumentType): CustomerDocument[] => openDocuments.filter(document => document.type === type);
  return (
    <>
      <RowSection
        icon="file-document-outline"
        title={t('detail.openInvoices')}
        rows={listOpen('invoice')}
        RowComponent={CustomerDocumentRow}
      />
      <RowSection
        icon="clipboard-text-clock-outline"
        title={t('detail.openOrders')}
        rows={listOpen('order')}
        RowComponent={CustomerDocumentRow}
      />
      <RowSection
        icon="truck-delivery-outline"
        title={t('detail.openDeliveryNotes')}
        rows={listOpen('deliveryNote')}
        RowComponent={CustomerDocumentRow}
      />
      <RowSection
        icon="history"
        title={t('detail.recentOrders')}
        rows={recentOrders}
        RowComponent={CustomerDocumentRow}
      />
      <RowSection icon="map-marker-check-outline" title={t('detail.visits')} rows={visits} RowComponent={VisitRow} />
    </>
  );
}

function VisitRow({row: visit}: {row: CustomerVisit}): ReactNode {
  const {t} = useTranslation();
  const {formatDateTime} = useFormat();
  return (
    <ListRow
      title={t(`visitOutcomes.${visit.outcome}`)}
      details={[formatDateTime(visit.at), visit.userName, visit.note]}
    />
  );
}
