import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ContextRow,
  DetailRow,
  Footer,
  NarrowColumn,
  Notice,
  PagedList,
  QueryState,
  Section,
  SectionHeading,
} from '../../components/index.ts';
import {usePaymentList} from '../../hooks/payments/usePayments.ts';
import {useSettlement, type SettlementWithUser} from '../../hooks/settlement/useSettlements.ts';
import {useFormat} from '../../i18n/useFormat.ts';
import {PaymentRow} from '../payments/PaymentRow.tsx';
import {PrintButtons} from '../printing/PrintButtons.tsx';
import {CashDifference} from './CashDifference.tsx';
import {CountDifferences} from './CountDifferences.tsx';
import {TakingsSummary} from './TakingsSummary.tsx';

export function SettlementPane({settlementId}: {settlementId: string}): ReactNode {
  return (
    <QueryState query={useSettlement(settlementId)}>
      {settlement => <SettlementReport settlement={settlement} />}
    </QueryState>
  );
}

function SettlementReport({settlement}: {settlement: SettlementWithUser}): ReactNode {
  const {t} = useTranslation('settlement');
  const {formatDateTime} = useFormat();
  const paymentQuery = usePaymentList({paymentIds: settlement.paymentIds});
  return (
    <>
      <ContextRow
        icon="account-outline"
        label={t('seller')}
        value={`${settlement.userName}, ${formatDateTime(settlement.at)}`}
      />
      <NarrowColumn>
        <PagedList
          query={paymentQuery}
          header={<SettlementFigures settlement={settlement} />}
          getKey={payment => payment.id}
          renderRow={payment => <PaymentRow payment={payment} />}
          empty={{icon: 'cash-multiple', title: t('detail.noPayments')}}
        />
      </NarrowColumn>
      <Footer>
        <PrintButtons target={{kind: 'settlement', id: settlement.id}} />
      </Footer>
    </>
  );
}

function SettlementFigures({settlement}: {settlement: SettlementWithUser}): ReactNode {
  const {t} = useTranslation('settlement');
  const {formatAmount} = useFormat();
  const {takings, salesTotal, paymentIds, stockCounts, isVanUnloaded} = settlement;
  return (
    <>
      <TakingsSummary takings={takings} salesTotal={salesTotal} paymentCount={paymentIds.length}>
        <DetailRow label={t('countedCash')} value={formatAmount(settlement.countedCash)} />
        <CashDifference amount={settlement.cashDifference} />
        {settlement.note !== null && <Notice tone="neutral" icon="note-text-outline" message={settlement.note} />}
      </TakingsSummary>
      {(stockCounts.length > 0 || isVanUnloaded) && <SectionHeading icon="truck-outline" title={t('van')} />}
      {stockCounts.length > 0 && <CountDifferences counts={stockCounts} />}
      {isVanUnloaded && (
        <Section>
          <Notice icon="warehouse" message={t('detail.unloaded')} />
        </Section>
      )}
      <SectionHeading icon="cash-multiple" title={t('detail.payments')} />
    </>
  );
}
