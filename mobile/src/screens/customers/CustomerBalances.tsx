import {isNegative, isPositive, isZero} from '@trajin/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ButtonRow, Columns, KeyFigure, Notice, Section} from '../../components/index.ts';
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
  const {balance, overdueTotal, creditAmount, uninvoicedTotal, openDocuments} = overview;
  const {id: customerId, creditLimit} = overview.customer;
  const limitCaption = creditLimit === null ? undefined : t('detail.limit', {limit: creditLimit});
  return (
    <Section>
      <Columns>
        <KeyFigure
          label={t('detail.balance')}
          value={formatAmount(balance)}
          caption={isNegative(balance) ? t('detail.inCredit') : limitCaption}
        />
        <KeyFigure
          label={t('detail.overdue')}
          value={formatAmount(overdueTotal)}
          valueColor={isPositive(overdueTotal) ? 'error' : 'secondaryText'}
        />
        {!isZero(creditAmount) && (
          <KeyFigure
            label={t('detail.credit')}
            value={formatAmount(creditAmount)}
            valueColor={isPositive(creditAmount) ? 'success' : 'error'}
          />
        )}
        {!isZero(uninvoicedTotal) && <KeyFigure label={t('detail.uninvoiced')} value={formatAmount(uninvoicedTotal)} />}
      </Columns>
      <ButtonRow>
        <Button
          variant="text"
          icon="book-open-outline"
          label={t('detail.statement')}
          onPress={() => navigation.navigate('CustomerLedger', {customerId})}
        />
        <Button
          variant="text"
          icon="file-document-multiple-outline"
          label={t('detail.allDocuments')}
          onPress={() => navigation.push('DocumentList', {customerId})}
        />
        {isPositive(creditAmount) && (
          <Button
            variant="text"
            icon="cash-refund"
            label={t('detail.refund')}
            disabled={isReadOnly}
            onPress={() => setIsRefunding(true)}
          />
        )}
      </ButtonRow>
      {openDocuments.length === 0 && !isPositive(balance) && (
        <Notice tone="success" message={t('detail.nothingOpen')} />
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
