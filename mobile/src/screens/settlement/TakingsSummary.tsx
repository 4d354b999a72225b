import {PAYMENT_METHODS, sumAmounts, type Settlement} from '@trajin/domain';
import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Columns, DetailRow, KeyFigure, Section, SectionHeading} from '../../components/index.ts';
import {useFormat} from '../../i18n/useFormat.ts';

interface TakingsSummaryProps extends PropsWithChildren, Pick<Settlement, 'takings' | 'salesTotal'> {
  paymentCount: number;
}

/** The key figures and the takings by method. `children` follow the methods. */
export function TakingsSummary({takings, salesTotal, paymentCount, children}: TakingsSummaryProps): ReactNode {
  const {t} = useTranslation(['settlement', 'common']);
  const {formatAmount} = useFormat();
  return (
    <>
      <Section>
        <Columns>
          <KeyFigure label={t('sales')} value={formatAmount(salesTotal)} />
          <KeyFigure
            label={t('collected')}
            value={formatAmount(sumAmounts(Object.values(takings)))}
            caption={t('paymentCount', {count: paymentCount})}
          />
        </Columns>
      </Section>
      <SectionHeading icon="cash-register" title={t('takings')} />
      <Section>
        {PAYMENT_METHODS.map(method => (
          <DetailRow key={method} label={t(`common:paymentMethods.${method}`)} value={formatAmount(takings[method])} />
        ))}
        {children}
      </Section>
    </>
  );
}
