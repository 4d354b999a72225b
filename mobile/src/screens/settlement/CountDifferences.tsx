import {getCountDifference, isNegative, isZero, type StockCount} from '@trajin/domain';
import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ExpandableList,
  Notice,
  Section,
  TableHeader,
  TableRow,
  type ButtonProps,
  type TableColumn,
} from '../../components/index.ts';
import {useFormat} from '../../i18n/useFormat.ts';

function hasDifference(count: StockCount): boolean {
  // Most counts are unchanged, and comparing their text avoids the decimal arithmetic.
  return count.countedQty !== count.expectedQty && !isZero(getCountDifference(count));
}

/** Sums up a van count, and lists the products that were not found as expected. */
export function CountDifferences({counts, action}: {counts: StockCount[]; action?: ButtonProps}): ReactNode {
  const {t} = useTranslation('settlement');
  const {formatQuantity} = useFormat();
  const differingCounts = useMemo(() => counts.filter(hasDifference), [counts]);
  if (differingCounts.length === 0) {
    return (
      <Section>
        <Notice tone="success" message={t('count.matches', {count: counts.length})} action={action} />
      </Section>
    );
  }

  const hasShortage = (count: StockCount): boolean => isNegative(getCountDifference(count));
  const columns: TableColumn<StockCount>[] = [
    {title: t('count.columns.product'), getText: count => count.description},
    {title: t('count.columns.expected'), getText: count => formatQuantity(count.expectedQty)},
    {title: t('count.columns.counted'), getText: count => formatQuantity(count.countedQty)},
    {
      title: t('count.columns.difference'),
      getText: count => (hasShortage(count) ? '' : '+') + formatQuantity(getCountDifference(count)),
      getColor: count => (hasShortage(count) ? 'error' : undefined),
    },
  ];
  return (
    <>
      <Section>
        <Notice
          tone="warning"
          message={t('count.differs', {count: differingCounts.length, total: counts.length})}
          action={action}
        />
      </Section>
      <TableHeader columns={columns} />
      <ExpandableList
        rows={differingCounts}
        renderRow={count => <TableRow key={count.productId} columns={columns} row={count} background="stockRow" />}
      />
    </>
  );
}
