import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ListRow,
  PagedList,
  Screen,
  Section,
  SegmentedChoice,
  Text,
  TwoPane,
  useLayout,
} from '../../components/index.ts';
import {useAlerts} from '../../hooks/team/useAlerts.ts';
import {useFormat} from '../../i18n/useFormat.ts';
import type {ScreenProps} from '../../navigation/types.ts';
import {AdminOnly} from './AdminOnly.tsx';
import {getAlertSummary} from './alertContent.ts';
import {AlertDetail} from './AlertDetailScreen.tsx';

const STATUSES = ['open', 'resolved'] as const;

export function AlertsScreen({navigation}: ScreenProps<'Alerts'>): ReactNode {
  const {t} = useTranslation(['team', 'sync']);
  const {formatDateTime} = useFormat();
  const {isTwoPane} = useLayout();
  const [status, setStatus] = useState<(typeof STATUSES)[number]>('open');
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const query = useAlerts(status);
  const selectedAlert = isTwoPane ? (query.rows.find(({id}) => id === selectedId) ?? query.rows[0]) : undefined;

  return (
    <Screen title={t('alerts.title')}>
      <AdminOnly>
        <TwoPane
          left={
            <>
              <Section>
                <SegmentedChoice
                  label={t('alerts.status')}
                  isLabelHidden
                  options={STATUSES.map(value => ({value, label: t(`alerts.statuses.${value}`)}))}
                  value={status}
                  onChange={setStatus}
                />
              </Section>
              <PagedList
                query={query}
                getKey={alert => alert.id}
                empty={{icon: 'bell-check-outline', title: t(`alerts.empty.${status}`), message: t('alerts.emptyHint')}}
                renderRow={alert => (
                  <ListRow
                    title={t(`alerts.kinds.${alert.kind}.title`)}
                    isSelected={alert.id === selectedAlert?.id}
                    hasChevron={!isTwoPane}
                    onPress={() =>
                      isTwoPane ? setSelectedId(alert.id) : navigation.navigate('AlertDetail', {alertId: alert.id})
                    }>
                    <Text>{getAlertSummary(t, alert)}</Text>
                    <Text variant="caption" color="secondaryText">
                      {formatDateTime(alert.updatedAt)}
                    </Text>
                  </ListRow>
                )}
              />
            </>
          }
          right={selectedAlert && <AlertDetail key={selectedAlert.id} alertId={selectedAlert.id} />}
        />
      </AdminOnly>
    </Screen>
  );
}
