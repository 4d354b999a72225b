import {getAllocatedAmount, isPositive, type SalesDocument} from '@trajin/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice, QueryState, SectionHeading} from '../../components/index.ts';
import {useInvoicePayments} from '../../hooks/payments/usePayments.ts';
import {useFormat} from '../../i18n/useFormat.ts';
import {PaymentRow} from './PaymentRow.tsx';
import {RefundDialog} from './RefundDialog.tsx';

/** The payments allocated to `invoice`, and the refund that the buyer of a walk-in sale is still owed. */
export function InvoicePayments({invoice}: {invoice: Pick<SalesDocument, 'id' | 'customerId'>}): ReactNode {
  const {t} = useTranslation(['payments', 'common']);
  const {formatAmount, formatDate} = useFormat();
  const [isRefunding, setIsRefunding] = useState(false);
  return (
    <QueryState query={useInvoicePayments(invoice)}>
      {({payments, refundableAmount}) => (
        <>
          {payments.length > 0 && <SectionHeading icon="cash-multiple" title={t('list.title')} />}
          {payments.map(payment => (
            <PaymentRow
              key={payment.id}
              payment={payment}
              title={t(`common:paymentKinds.${payment.kind}`)}
              amount={formatAmount(getAllocatedAmount(payment.allocations, invoice.id))}
              details={[
                formatDate(payment.date),
                payment.method && t(`common:paymentMethods.${payment.method}`),
                isPositive(payment.changeAmount) && t('list.change', {amount: payment.changeAmount}),
                payment.userName,
              ]}
            />
          ))}
          {isPositive(refundableAmount) && (
            <Notice
              isBanner
              tone="warning"
              message={t('refund.owed', {amount: refundableAmount})}
              action={{label: t('refund.title'), onPress: () => setIsRefunding(true)}}
            />
          )}
          {isRefunding && (
            <RefundDialog
              recipient={{customerId: null, invoiceId: invoice.id}}
              refundableAmount={refundableAmount}
              onDismiss={() => setIsRefunding(false)}
            />
          )}
        </>
      )}
    </QueryState>
  );
}
