import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../basics/Button.tsx';

const INITIAL_ROW_COUNT = 20;
const ROW_COUNT_STEP = 50;

interface ExpandableListProps<Row> {
  rows: readonly Row[];
  /** The element needs a `key`. */
  renderRow(row: Row, index: number): ReactElement;
  initialRowCount?: number;
}

/** The first `rows` and a button that shows more, for a list inside scrolling content, where PagedList cannot nest. */
export function ExpandableList<Row>({
  rows,
  renderRow,
  initialRowCount = INITIAL_ROW_COUNT,
}: ExpandableListProps<Row>): ReactNode {
  const {t} = useTranslation();
  const [visibleCount, setVisibleCount] = useState(initialRowCount);
  const nextCount = Math.min(rows.length - visibleCount, ROW_COUNT_STEP);
  return (
    <>
      {rows.slice(0, visibleCount).map(renderRow)}
      {nextCount > 0 && (
        <Button
          variant="text"
          label={t('actions.showMore', {count: nextCount})}
          onPress={() => setVisibleCount(visibleCount + nextCount)}
        />
      )}
    </>
  );
}
