import type {ComponentType, ReactNode} from 'react';
import {ExpandableList, SectionHeading, type IconName} from '../../components/index.ts';

const INITIAL_ROW_COUNT = 4;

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
  if (rows.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading icon={icon} title={title} />
      <ExpandableList
        rows={rows}
        initialRowCount={INITIAL_ROW_COUNT}
        renderRow={row => <RowComponent key={row.id} row={row} />}
      />
    </>
  );
}
