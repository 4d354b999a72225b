import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {DetailRow, Section, SectionHeading} from '../../components/index.ts';
import type {CustomerOverview} from '../../services/customers/customerOverview.ts';

/** The fields that the header and the key figures do not show. */
export function CustomerDetails({overview: {customer, priceListName}}: {overview: CustomerOverview}): ReactNode {
  const {t} = useTranslation(['customers', 'common']);
  const {paymentDays} = customer;
  return (
    <>
      <SectionHeading icon="card-account-details-outline" title={t('detail.details')} />
      <Section>
        <DetailRow label={t('fields.address')} value={customer.deliveryAddress && customer.address} />
        <DetailRow label={t('fields.phone')} value={customer.phone} />
        <DetailRow label={t('fields.email')} value={customer.email} />
        <DetailRow label={t('fields.priceListId')} value={priceListName ?? t('form.basePrices')} />
        <DetailRow
          label={t('fields.paymentDays')}
          value={paymentDays === 0 ? t('detail.immediatePayment') : t('detail.paymentDays', {count: paymentDays})}
        />
        <DetailRow label={t('fields.invoicingMode')} value={t(`invoicingModes.${customer.invoicingMode}`)} />
        <DetailRow label={t('fields.appliesSurcharge')} value={customer.appliesSurcharge ? t('common:yes') : null} />
      </Section>
    </>
  );
}
