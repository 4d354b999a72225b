import {PAYMENT_METHODS, type PaymentMethod} from '@trajin/domain';
import {useTranslation} from 'react-i18next';
import type {Option} from '../../components/index.ts';

export function useMethodOptions(): Option<PaymentMethod>[] {
  const {t} = useTranslation();
  return PAYMENT_METHODS.map(method => ({value: method, label: t(`paymentMethods.${method}`)}));
}
