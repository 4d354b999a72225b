import {isNegative, isPositive} from '@trajin/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Columns, KeyFigure, Notice, Section} from '../../components/index.ts';
import {useSession} from '../../hooks/core/index.ts';
import {useFormat} from '../../i18n/useFormat.ts';
import {useAppNavigation} from '../../navigation/useAppNavigation.ts';
import type {CustomerOverview} from '../../services/customers/customerOverview.ts';
import {RefundDialog} from '../payments/RefundDialog.tsx';

export function CustomerBalances({overview}: {overview: CustomerOverview}): ReactNode {
  const {t} = useTranslation('customers');
  const {formatAmount} = useFormat();
  const navigation = useAppNavigation();
  const {isReadOnly} = useSession();
  const [isRefunding, setIsRefunding] = useState(false);
  const {balance, overdueTotal, creditAmount, openDocuments} = overview;
  const {id: customerId, creditLimit} = overview.customer;
  const limitCaption = creditLimit === null ? undefined : t('detail.limit', {limit: creditLimit});
  return (
    <Section>
      <Columns>
        <KeyFigure
          label={t('detail.balance')}
          value={formatAmount(balance)}
          caption={isNegative(balance) ? t('detail.inCredit') : limitCaption}
          onPress={() => navigation.navigate('CustomerLedger', {customerId})}
        />
        <KeyFigure
          label={t('detail.overdue')}
          value={formatAmount(overdueTotal)}
          valueColor={isPositive(overdueTotal) ? 'error' : 'secondaryText'}
        />
      </Columns>
      {isPositive(creditAmount) && (
        <Notice
          tone="success"
          icon="wallet-outline"
          message={t('detail.credit', {amount: creditAmount})}
          action={{label: t('detail.refund'), disabled: isReadOnly, onPress: () => setIsRefunding(true)}}
        />
      )}
      {openDocuments.length === 0 && !isPositive(balance) && (
        <Notice tone="neutral" icon="check-circle-outline" message={t('detail.nothingOpen')} />
      )}
      {isRefunding && (
        <RefundDialog
          recipient={{customerId}}
          refundableAmount={creditAmount}
          onDismiss={() => setIsRefunding(false)}
        />
      )}
    </Section>
  );
}
