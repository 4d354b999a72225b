import {getDisplayName} from '@trajin/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Button,
  ButtonRow,
  Card,
  IconButton,
  MaxTextScaleContext,
  Notice,
  Section,
  Text,
  useLayout,
} from '../../components/index.ts';
import {getVisitAddress} from '../../components/map/customerLocation.ts';
import {useDirectionsAction} from '../../components/map/useDirectionsAction.ts';
import {MAX_TEXT_SCALE} from '../../constants/fonts.ts';
import {SPACING} from '../../constants/spacing.ts';
import {useSession} from '../../hooks/core/index.ts';
import {useAppNavigation} from '../../navigation/useAppNavigation.ts';
import type {TodayStop} from '../../services/today/todayOverview.ts';
import {StopNumber} from '../routes/StopNumber.tsx';
import {StopReminders} from './StopRow.tsx';

/** A null `stop` means that the route is finished. */
export function NextStopCard({stop}: {stop: TodayStop | null}): ReactNode {
  const {t} = useTranslation('today');
  return (
    <Section>
      {stop ? (
        <StopCard stop={stop} />
      ) : (
        <Notice tone="success" title={t('route.finished')} message={t('route.finishedHint')} />
      )}
    </Section>
  );
}

function StopCard({stop}: {stop: TodayStop}): ReactNode {
  const {t} = useTranslation('today');
  const navigation = useAppNavigation();
  const {fontScale} = useLayout();
  const {isReadOnly} = useSession();
  const {customer, position} = stop;
  const customerId = customer.id;
  const name = getDisplayName(customer);
  const address = getVisitAddress(customer);
  const directionsAction = useDirectionsAction(customer);
  return (
    <Card>
      <View style={styles.header}>
        <StopNumber position={position} variant="next" />
        <View accessible aria-label={`${t('nextStop.title')}: ${name}`} style={styles.name}>
          <MaxTextScaleContext value={MAX_TEXT_SCALE.pinned}>
            <Text variant="label" color="secondaryText">
              {t('nextStop.title')}
            </Text>
            <Text variant="heading">{name}</Text>
          </MaxTextScaleContext>
        </View>
        <IconButton
          icon="map-marker-check-outline"
          label={t('nextStop.logVisit', {name})}
          disabled={isReadOnly}
          onPress={() => navigation.navigate('VisitForm', {customerId})}
        />
      </View>
      {address !== null && <Text>{address}</Text>}
      {customer.notes !== null && (
        <Text variant="caption" color="secondaryText" numberOfLines={Math.ceil(2 * fontScale)}>
          {customer.notes}
        </Text>
      )}
      <StopReminders stop={stop} />
      <ButtonRow>
        {directionsAction && <Button variant="outlined" {...directionsAction} />}
        <Button label={t('nextStop.open')} onPress={() => navigation.navigate('CustomerDetail', {customerId})} />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  name: {flex: 1},
});
