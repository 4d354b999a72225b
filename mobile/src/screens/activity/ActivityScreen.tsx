import {addDays, getPeriodRange, type DateRange} from '@trajin/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useExportAction} from '../../components/exports/useExportAction.ts';
import {
  PeriodRow,
  QueryState,
  Screen,
  ScrollBody,
  Section,
  SectionHeading,
  SegmentedChoice,
  SelectRow,
  TwoPane,
  useLayout,
} from '../../components/index.ts';
import {useActivityReport, useSalesSpreadsheetLoader} from '../../hooks/activity/useActivity.ts';
import {useWorkspace} from '../../hooks/core/index.ts';
import {useNameOptions} from '../../hooks/useNameOptions.ts';
import {SalesDashboard} from './SalesDashboard.tsx';
import {VisitLog} from './VisitLog.tsx';

type PaneName = 'left' | 'right';

/** This week and the four before it, so that the charts have something to compare on any day of the month. */
function getDefaultPeriod(today: string): DateRange {
  return {startDate: getPeriodRange(addDays(today, -28), 'isoWeek').startDate, endDate: today};
}

export function ActivityScreen(): ReactNode {
  const {t} = useTranslation(['activity', 'common']);
  const {isTwoPane} = useLayout();
  const {user, today} = useWorkspace();
  const userOptions = useNameOptions('users');
  const [period, setPeriod] = useState<DateRange | null>(null);
  const [sellerId, setSellerId] = useState<string | null>(null);
  const [singlePane, setSinglePane] = useState<PaneName>('left');
  const isAdmin = user.role === 'admin';
  const filter = {period: period ?? getDefaultPeriod(today), userId: isAdmin ? sellerId : user.id};
  const reportQuery = useActivityReport(filter);
  const exportAction = useExportAction(useSalesSpreadsheetLoader(filter));

  const filterRows = (
    <View style={isTwoPane && styles.row}>
      <View style={isTwoPane && styles.cell}>
        <PeriodRow value={filter.period} onChange={setPeriod} />
      </View>
      {isAdmin && userOptions.length > 1 && (
        <View style={isTwoPane && styles.cell}>
          <SelectRow<string | null>
            icon="account-outline"
            label={t('seller')}
            options={[{value: null, label: t('allSellers')}, ...userOptions]}
            value={sellerId}
            onChange={setSellerId}
          />
        </View>
      )}
    </View>
  );
  // On a narrow window it scrolls with the pane that is shown, which leaves room for large text.
  const singlePaneHeader = !isTwoPane && (
    <>
      {filterRows}
      <Section>
        <SegmentedChoice<PaneName>
          isLabelHidden
          label={t('panes.label')}
          options={[
            {value: 'left', label: t('panes.sales')},
            {value: 'right', label: t('panes.visits')},
          ]}
          value={singlePane}
          onChange={setSinglePane}
        />
      </Section>
    </>
  );
  return (
    <Screen title={t('common:tabs.Activity')} actions={[exportAction]}>
      {isTwoPane && filterRows}
      <TwoPane
        leftRatio={0.68}
        singlePane={singlePane}
        left={
          <ScrollBody>
            {singlePane === 'left' && singlePaneHeader}
            <QueryState query={reportQuery}>{report => <SalesDashboard report={report} />}</QueryState>
          </ScrollBody>
        }
        right={
          <VisitLog filter={filter}>
            {singlePane === 'right' && singlePaneHeader}
            {isTwoPane && <SectionHeading icon="map-marker-check-outline" title={t('panes.visits')} />}
          </VisitLog>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  cell: {flex: 1},
});
