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
  /** The list expands by itself up to the last row for which this is true, such as a row with an error. */
  isAlwaysVisible?(row: Row): boolean;
  /** Shown above the button. */
  renderHiddenSummary?(hiddenRows: readonly Row[]): ReactNode;
}

/** The first `rows` and a button that shows more, for a list inside scrolling content, where PagedList cannot nest. */
export function ExpandableList<Row>({
  rows,
  renderRow,
  initialRowCount = INITIAL_ROW_COUNT,
  isAlwaysVisible = () => false,
  renderHiddenSummary,
}: ExpandableListProps<Row>): ReactNode {
  const {t} = useTranslation();
  const [requestedCount, setRequestedCount] = useState(initialRowCount);
  const visibleCount = Math.max(requestedCount, rows.findLastIndex(isAlwaysVisible) + 1);
  const nextCount = Math.min(rows.length - visibleCount, ROW_COUNT_STEP);
  return (
    <>
      {rows.slice(0, visibleCount).map(renderRow)}
      {nextCount > 0 && renderHiddenSummary?.(rows.slice(visibleCount))}
      {nextCount > 0 && (
        <Button
          variant="text"
          label={t('actions.showMore', {count: nextCount})}
          onPress={() => setRequestedCount(visibleCount + nextCount)}
        />
      )}
    </>
  );
}
