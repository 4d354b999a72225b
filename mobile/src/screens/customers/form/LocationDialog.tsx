import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  ButtonRow,
  DialogFrame,
  Footer,
  MaxTextScaleContext,
  Notice,
  useColors,
} from '../../../components/index.ts';
import {LocationMap} from '../../../components/map/LocationMap.tsx';
import {MAX_TEXT_SCALE} from '../../../constants/fonts.ts';
import {useUserPosition} from '../../../hooks/useUserPosition.ts';
import type {Coordinates} from '../../../platform/types.ts';

interface LocationDialogProps {
  initialLocation: Coordinates | null;
  hasGeocodingFailed: boolean;
  onPick(coordinates: Coordinates | null): void;
  onDismiss(): void;
}

export function LocationDialog({
  initialLocation,
  hasGeocodingFailed,
  onPick,
  onDismiss,
}: LocationDialogProps): ReactNode {
  const {t} = useTranslation(['customers', 'common']);
  const colors = useColors();
  const position = useUserPosition();
  const [coordinates, setCoordinates] = useState(initialLocation);
  const markerFields = {
    id: 'customer',
    label: '•',
    accessibilityLabel: t('location.marker'),
    color: colors.primary,
    labelColor: colors.onPrimary,
  };

  function confirmLocation(): void {
    onPick(coordinates);
    onDismiss();
  }

  return (
    <DialogFrame title={t('fields.location')} onDismiss={onDismiss} isTall>
      <MaxTextScaleContext value={MAX_TEXT_SCALE.topBar}>
        {hasGeocodingFailed ? (
          <Notice isBanner tone="warning" message={t('location.geocodingFailed')} />
        ) : (
          <Notice isBanner icon="gesture-tap" message={t('location.instruction')} />
        )}
      </MaxTextScaleContext>
      <LocationMap markers={coordinates ? [{...markerFields, ...coordinates}] : []} onMapPress={setCoordinates} />
      <Footer>
        <ButtonRow>
          {position?.status === 'available' && (
            <Button
              variant="outlined"
              icon="crosshairs-gps"
              label={t('location.useOwnPosition')}
              onPress={() => setCoordinates(position.coordinates)}
            />
          )}
          <Button
            variant="confirm"
            label={t('common:actions.done')}
            disabled={coordinates === null}
            onPress={confirmLocation}
          />
        </ButtonRow>
      </Footer>
    </DialogFrame>
  );
}
