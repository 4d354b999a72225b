import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, PickerField} from '../../../components/index.ts';
import {useGeocodeAddress} from '../../../hooks/customers/useCustomers.ts';
import {LocationDialog} from './LocationDialog.tsx';
import type {CustomerFieldProps} from './useCustomerForm.ts';

// Five decimals are about one metre.
const COORDINATE_DECIMAL_COUNT = 5;

interface LocationFieldProps extends CustomerFieldProps<'location'> {
  address: string | null;
}

export function LocationField({address, value, onChange, hint, ...fieldProps}: LocationFieldProps): ReactNode {
  const {t} = useTranslation('customers');
  const geocoding = useGeocodeAddress();
  const [isMapOpen, setIsMapOpen] = useState(false);

  function geocodeAddress(addressText: string): void {
    geocoding.mutate(addressText, {onSuccess: ({lat, lng}) => onChange({lat, lng}), onError: () => setIsMapOpen(true)});
  }

  function closeMap(): void {
    setIsMapOpen(false);
    geocoding.reset();
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        icon="map-marker-outline"
        text={value && [value.lat, value.lng].map(degrees => degrees.toFixed(COORDINATE_DECIMAL_COUNT)).join(', ')}
        placeholder={t('location.pickOnMap')}
        hint={value && geocoding.data ? t('location.foundAt', {label: geocoding.data.label}) : hint}
        onPress={() => setIsMapOpen(true)}
        onClear={() => onChange(null)}
      />
      {address !== null && !fieldProps.disabled && (
        <Button
          variant="outlined"
          icon="map-search-outline"
          label={t('location.fromAddress')}
          isLoading={geocoding.isPending}
          onPress={() => geocodeAddress(address)}
        />
      )}
      {isMapOpen && (
        <LocationDialog
          initialLocation={value}
          hasGeocodingFailed={geocoding.isError}
          onPick={onChange}
          onDismiss={closeMap}
        />
      )}
    </>
  );
}
