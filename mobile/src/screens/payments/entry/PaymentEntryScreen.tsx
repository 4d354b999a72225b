import {isNegative, isPositive, isZero, negateAmount, type PaymentPlan} from '@trajin/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Button,
  Columns,
  ContextRow,
  DetailRow,
  Footer,
  Notice,
  QueryState,
  Screen,
  ScrollBody,
  Section,
  TextField,
  useDiscardGuard,
} from '../../../components/index.ts';
import {usePayer, useRecordPayment, type Payer} from '../../../hooks/payments/usePayments.ts';
import {useFormat} from '../../../i18n/useFormat.ts';
import type {ScreenProps} from '../../../navigation/types.ts';
import {useAppNavigation} from '../../../navigation/useAppNavigation.ts';
import {AllocationList} from './AllocationList.tsx';
import {AmountFields} from './AmountFields.tsx';
import {usePaymentForm} from './usePaymentForm.ts';

const MIN_COLUMN_WIDTH = 420;

export function PaymentEntryScreen({route}: ScreenProps<'PaymentEntry'>): ReactNode {
  const {t} = useTranslation('payments');
  const {customerId, invoiceId} = route.params;
  return (
    <Screen title={t('entry.title')}>
      <QueryState query={usePayer(customerId, invoiceId)}>
        {payer => <PaymentForm payer={payer} invoiceId={invoiceId} />}
      </QueryState>
    </Screen>
  );
}

function PaymentForm({payer, invoiceId}: {payer: Payer; invoiceId: string | undefined}): ReactNode {
  const {t} = useTranslation(['payments', 'common']);
  const navigation = useAppNavigation();
  const recordMutation = useRecordPayment();

  const form = usePaymentForm(payer, invoiceId, async input => {
    const {id: paymentId} = await recordMutation.mutateAsync(input);
    if (invoiceId) {
      navigation.goBack();
    } else {
      navigation.replace('PaymentDetail', {paymentId});
    }
  });
  useDiscardGuard(form.hasUnsavedChanges);

  const isCreditOnly = form.plan.creditAllocations.length > 0 && isZero(form.plan.collectedAmount);
  return (
    <>
      <ContextRow
        icon="account-outline"
        label={t('fields.customer')}
        value={payer.customerName ?? t('common:walkInCustomer')}
      />
      <ScrollBody>
        <Columns minColumnWidth={MIN_COLUMN_WIDTH}>
          <AmountFields form={form} payer={payer} />
          <View>
            <AllocationList form={form} payer={payer} invoiceId={invoiceId} />
            <Section>
              <TextField
                label={t('fields.note')}
                placeholder={t('entry.notePlaceholder')}
                {...form.bindField('note')}
              />
            </Section>
          </View>
        </Columns>
      </ScrollBody>
      <Footer>
        {form.errorMessage ? <Notice tone="error" message={form.errorMessage} /> : <PaymentOutcome plan={form.plan} />}
        <Button
          variant="confirm"
          label={isCreditOnly ? t('entry.applyCredit') : t('entry.submit')}
          // A tap during the closing transition must not record the payment again.
          isLoading={form.isSubmitting || recordMutation.isSuccess}
          onPress={form.submit}
        />
      </Footer>
    </>
  );
}

function PaymentOutcome({plan: {changeAmount, resultingBalance}}: {plan: PaymentPlan}): ReactNode {
  const {t} = useTranslation('payments');
  const {formatAmount} = useFormat();
  return (
    <>
      {isPositive(changeAmount) && <DetailRow isTotal label={t('entry.change')} value={formatAmount(changeAmount)} />}
      {isNegative(resultingBalance) ? (
        <DetailRow
          label={t('entry.resultingCredit')}
          value={formatAmount(negateAmount(resultingBalance))}
          valueColor="success"
        />
      ) : (
        <DetailRow label={t('entry.resultingBalance')} value={formatAmount(resultingBalance)} />
      )}
    </>
  );
}
