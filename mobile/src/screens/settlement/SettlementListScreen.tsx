import {sumAmounts, type DateRange} from '@trajin/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  EmptyState,
  Footer,
  ListRow,
  PagedList,
  PeriodRow,
  Screen,
  SelectRow,
  TwoPane,
  useLayout,
  type ListRowProps,
} from '../../components/index.ts';
import type {SettlementSummary} from '../../database/repositories/settlements.ts';
import {useSession, useWorkspace} from '../../hooks/core/index.ts';
import {useSettlementList} from '../../hooks/settlement/useSettlements.ts';
import {useNameOptions} from '../../hooks/useNameOptions.ts';
import {useFormat} from '../../i18n/useFormat.ts';
import type {ScreenProps} from '../../navigation/types.ts';
import {useCashStatus} from './CashDifference.tsx';
import {SettlementPane} from './SettlementPane.tsx';

export function SettlementListScreen({navigation}: ScreenProps<'SettlementList'>): ReactNode {
  const {t} = useTranslation('settlement');
  const {isTwoPane} = useLayout();
  const {isReadOnly} = useSession();
  const {user} = useWorkspace();
  const userOptions = useNameOptions('users');
  const [userId, setUserId] = useState<string | null>(null);
  const [period, setPeriod] = useState<DateRange | null>(null);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const query = useSettlementList({userId, period});

  function openSettlement(settlementId: string): void {
    if (isTwoPane) {
      setSelectedId(settlementId);
    } else {
      navigation.navigate('SettlementDetail', {settlementId});
    }
  }

  const placeholder = query.rows.length > 0 && (
    <EmptyState icon="cash-register" title={t('list.select')} message={t('list.selectHint')} />
  );
  return (
    <Screen title={t('list.title')}>
      <TwoPane
        left={
          <>
            {user.role === 'admin' && userOptions.length > 1 && (
              <SelectRow<string | null>
                icon="account-outline"
                label={t('seller')}
                options={[{value: null, label: t('list.allSellers')}, ...userOptions]}
                value={userId}
                onChange={setUserId}
              />
            )}
            <PeriodRow value={period} onChange={setPeriod} onClear={() => setPeriod(null)} />
            <PagedList
              query={query}
              getKey={settlement => settlement.id}
              renderRow={settlement => (
                <SettlementRow
                  settlement={settlement}
                  isSelected={isTwoPane && settlement.id === selectedId}
                  onPress={() => openSettlement(settlement.id)}
                />
              )}
              empty={{icon: 'cash-register', title: t('list.empty'), message: t('list.emptyHint')}}
            />
            <Footer>
              <Button
                label={t('closing.submit')}
                disabled={isReadOnly}
                onPress={() => navigation.navigate('DayClosing')}
              />
            </Footer>
          </>
        }
        right={selectedId ? <SettlementPane key={selectedId} settlementId={selectedId} /> : placeholder}
      />
    </Screen>
  );
}

interface SettlementRowProps extends Pick<ListRowProps, 'isSelected' | 'onPress'> {
  settlement: SettlementSummary;
}

function SettlementRow({settlement, ...rowProps}: SettlementRowProps): ReactNode {
  const {formatAmount, formatDate, formatTime} = useFormat();
  const cashStatus = useCashStatus(settlement.cashDifference);
  return (
    <ListRow
      {...rowProps}
      title={formatDate(settlement.date)}
      amount={formatAmount(sumAmounts(Object.values(settlement.takings)))}
      details={[formatTime(settlement.at), settlement.userName]}
      badge={cashStatus}
    />
  );
}
