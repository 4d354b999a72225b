import type {DocumentType} from '@trajin/domain';
import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Columns, ListRow, Notice, QueryState, ScrollBody, SectionHeading} from '../../components/index.ts';
import type {CustomerDocument, CustomerVisit} from '../../database/repositories/customerAccounts.ts';
import {useCustomerOverview} from '../../hooks/customers/useCustomers.ts';
import {useFormat} from '../../i18n/useFormat.ts';
import {useAppNavigation} from '../../navigation/useAppNavigation.ts';
import type {CustomerOverview} from '../../services/customers/customerOverview.ts';
import {CustomerActions} from './CustomerActions.tsx';
import {CustomerBalances} from './CustomerBalances.tsx';
import {CustomerDetails} from './CustomerDetails.tsx';
import {CustomerDocumentRow} from './CustomerDocumentRow.tsx';
import {CustomerHeader} from './CustomerHeader.tsx';
import {RowSection} from './RowSection.tsx';

const MIN_COLUMN_WIDTH = 420;

interface CustomerPaneProps {
  customerId: string;
  /** Draws the name and its actions, where the top bar belongs to the list. */
  hasTitle?: boolean;
}

/** Memoized, so that typing in the search field beside it does not render it again. */
export const CustomerPane = memo(CustomerPaneContent);

function CustomerPaneContent({customerId, hasTitle = false}: CustomerPaneProps): ReactNode {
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
            <Columns minColumnWidth={MIN_COLUMN_WIDTH}>
              <View>
                <CustomerBalances overview={overview} />
                <OpenDocuments overview={overview} />
              </View>
              <View>
                <CustomerHistory overview={overview} />
                <CustomerDetails overview={overview} />
              </View>
            </Columns>
          </ScrollBody>
          <CustomerActions overview={overview} />
        </>
      )}
    </QueryState>
  );
}

function OpenDocuments({overview: {openDocuments, uninvoicedTotal}}: {overview: CustomerOverview}): ReactNode {
  const {t} = useTranslation('customers');
  const listByType = (type: DocumentType): CustomerDocument[] =>
    openDocuments.filter(document => document.type === type);
  return (
    <>
      <RowSection
        icon="clipboard-text-clock-outline"
        title={t('detail.openOrders')}
        rows={listByType('order')}
        RowComponent={CustomerDocumentRow}
      />
      <RowSection
        icon="file-document-outline"
        title={t('detail.openInvoices')}
        rows={listByType('invoice')}
        RowComponent={CustomerDocumentRow}
      />
      <RowSection
        icon="truck-delivery-outline"
        title={t('detail.openDeliveryNotes', {amount: uninvoicedTotal})}
        rows={listByType('deliveryNote')}
        RowComponent={CustomerDocumentRow}
      />
    </>
  );
}

function CustomerHistory({overview: {customer, recentOrders, visits}}: {overview: CustomerOverview}): ReactNode {
  const {t} = useTranslation('customers');
  const navigation = useAppNavigation();
  const customerId = customer.id;
  return (
    <>
      <SectionHeading icon="book-open-outline" title={t('detail.history')} />
      <ListRow
        title={t('detail.statement')}
        hasChevron
        onPress={() => navigation.navigate('CustomerLedger', {customerId})}
      />
      <ListRow
        title={t('detail.allDocuments')}
        hasChevron
        onPress={() => navigation.push('DocumentList', {customerId})}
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
