import {useState, type ComponentType, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, SectionHeading, type IconName} from '../../components/index.ts';

const INITIAL_ROW_COUNT = 4;
const ROW_COUNT_STEP = 20;

interface RowSectionProps<Row> {
  icon: IconName;
  title: string;
  rows: readonly Row[];
  RowComponent: ComponentType<{row: Row}>;
}

/** A heading over the first few `rows`, with a button that shows more. It draws nothing without rows. */
export function RowSection<Row extends {id: string}>({
  icon,
  title,
  rows,
  RowComponent,
}: RowSectionProps<Row>): ReactNode {
  const {t} = useTranslation('customers');
  const [visibleCount, setVisibleCount] = useState(INITIAL_ROW_COUNT);
  if (rows.length === 0) {
    return null;
  }
  const nextCount = Math.min(rows.length - visibleCount, ROW_COUNT_STEP);
  return (
    <>
      <SectionHeading icon={icon} title={title} />
      {rows.slice(0, visibleCount).map(row => (
        <RowComponent key={row.id} row={row} />
      ))}
      {nextCount > 0 && (
        <Button
          variant="text"
          label={t('detail.showMore', {count: nextCount})}
          onPress={() => setVisibleCount(visibleCount + nextCount)}
        />
      )}
    </>
  );
}
