import type {Alert} from '@trajin/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Footer,
  Notice,
  QueryState,
  Screen,
  ScrollBody,
  Section,
  StatusCard,
  Text,
  useSnackbar,
} from '../../components/index.ts';
import {useAlert, useResolveAlert} from '../../hooks/team/useAlerts.ts';
import {useFormat} from '../../i18n/useFormat.ts';
import type {ScreenProps} from '../../navigation/types.ts';
import {useAppNavigation} from '../../navigation/useAppNavigation.ts';
import {getAlertAdvice} from './alertAdvice.ts';
import {getAlertSummary, getSubjectLink} from './alertContent.ts';
import {QuarantinedContent} from './QuarantinedContent.tsx';

export function AlertDetailScreen({route, navigation}: ScreenProps<'AlertDetail'>): ReactNode {
  const {t} = useTranslation('team');
  return (
    <Screen title={t('alerts.detailTitle')}>
      <AlertDetail alertId={route.params.alertId} onResolve={navigation.goBack} />
    </Screen>
  );
}

export interface AlertDetailProps {
  alertId: string;
  onResolve?(): void;
}

export function AlertDetail({alertId, onResolve}: AlertDetailProps): ReactNode {
  const {t} = useTranslation('team');
  const {showMessage, showError} = useSnackbar();
  const query = useAlert(alertId);
  const resolution = useResolveAlert();

  async function resolveAlert(): Promise<void> {
    await resolution.mutateAsync(alertId);
    showMessage(t('alerts.resolvedMessage'));
    onResolve?.();
  }

  return (
    <QueryState query={query}>
      {alert => (
        <>
          <ScrollBody isNarrow>
            <AlertExplanation alert={alert} />
            {alert.kind === 'quarantinedItem' && <QuarantinedContent itemId={alert.subjectId} />}
          </ScrollBody>
          {alert.resolvedAt === null && (
            <Footer>
              <Button
                variant="confirm"
                icon="check"
                label={t('alerts.resolve')}
                isLoading={resolution.isPending}
                onPress={() => resolveAlert().catch(showError)}
              />
            </Footer>
          )}
        </>
      )}
    </QueryState>
  );
}

function AlertExplanation({alert}: {alert: Alert}): ReactNode {
  const {t} = useTranslation(['team', 'sync']);
  const {formatDateTime} = useFormat();
  const navigation = useAppNavigation();
  const subjectLink = getSubjectLink(alert);
  return (
    <Section>
      <StatusCard
        title={t(`alerts.kinds.${alert.kind}.title`)}
        details={[formatDateTime(alert.updatedAt)]}
        badge={
          alert.resolvedAt
            ? {label: t('alerts.badges.resolved'), tone: 'success'}
            : {label: t('alerts.badges.open'), tone: 'warning'}
        }>
        <Text>{getAlertSummary(t, alert)}</Text>
      </StatusCard>
      <Notice title={t('alerts.adviceHeading')} message={getAlertAdvice(t, alert)} />
      {subjectLink && (
        <Button
          variant="outlined"
          label={t(`alerts.links.${subjectLink[0]}`)}
          onPress={() => navigation.push(...subjectLink)}
        />
      )}
    </Section>
  );
}
