import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/index.ts';
import type {ScreenProps} from '../../navigation/types.ts';
import {PaymentPane} from './PaymentPane.tsx';

export function PaymentDetailScreen({route}: ScreenProps<'PaymentDetail'>): ReactNode {
  const {t} = useTranslation('payments');
  return (
    <Screen title={t('detail.title')}>
      <PaymentPane paymentId={route.params.paymentId} />
    </Screen>
  );
}
