import {addDays, HISTORY_DAYS, type Customer} from '@trajin/domain';
import {useTranslation} from 'react-i18next';
import type {IconButtonProps} from '../../components/index.ts';
import {useSession, useWorkspace} from '../../hooks/core/index.ts';
import {useAppNavigation} from '../../navigation/useAppNavigation.ts';
import {usePrintActions} from '../printing/usePrintActions.ts';

/** The actions beside the customer's name, in the top bar or in the title of the tablet's pane. */
export function useTitleActions(customer: Customer | undefined): IconButtonProps[] {
  const {t} = useTranslation('customers');
  const navigation = useAppNavigation();
  const {today} = useWorkspace();
  const {isReadOnly} = useSession();
  const {share, isSharing} = usePrintActions();
  if (!customer) {
    return [];
  }
  const period = {startDate: addDays(today, -HISTORY_DAYS), endDate: today};
  const shareAction: IconButtonProps = {
    icon: 'share-variant-outline',
    label: t('detail.shareStatement'),
    disabled: isSharing,
    onPress: () => share({kind: 'statement', id: customer.id, period}),
  };
  const editAction: IconButtonProps = {
    icon: 'pencil-outline',
    label: t('detail.edit'),
    disabled: isReadOnly,
    onPress: () => navigation.navigate('CustomerForm', {customerId: customer.id}),
  };
  return customer.deleted ? [shareAction] : [shareAction, editAction];
}
