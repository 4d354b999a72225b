import type {Customer} from '@trajin/domain';
import {useTranslation} from 'react-i18next';
import {usePlatform} from '../../hooks/core/index.ts';
import type {IconButtonProps} from '../basics/IconButton.tsx';
import {useSnackbar} from '../feedback/SnackbarProvider.tsx';
import {getCoordinates, getVisitAddress} from './customerLocation.ts';

/** The action that opens the device's navigation app, or null if the customer has no location and no address. */
export function useDirectionsAction(customer: Customer): IconButtonProps | null {
  const {t} = useTranslation('customers');
  const {showMessage} = useSnackbar();
  const {location} = usePlatform();
  const coordinates = getCoordinates(customer);
  const address = getVisitAddress(customer);

  async function openDirections(): Promise<void> {
    if (!(await location.openDirections({coordinates, address}))) {
      showMessage(t('detail.noNavigationApp'));
    }
  }

  return coordinates === null && address === null
    ? null
    : {icon: 'navigation-variant-outline', label: t('detail.directions'), onPress: openDirections};
}
