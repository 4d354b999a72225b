import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ColorName} from '../../constants/colors.ts';
import {SPACING, TOUCH_TARGET} from '../../constants/spacing.ts';
import {Text} from '../basics/Text.tsx';
import {Touchable} from '../basics/Touchable.tsx';
import {useColors} from '../theme/useColors.ts';
import {useLayout} from '../theme/useLayout.ts';
import {DetailRow} from './DetailRow.tsx';

/** The first column names the row and is aligned left; the others are aligned right. */
export interface TableColumn<Row> {
  title: string;
  getText(row: Row): string;
  getColor?(row: Row): ColorName | undefined;
  /** Relative width. The default is 2 for the first column and 1 for the others. */
  flex?: number;
}

export interface TableRowProps<Row> {
  columns: readonly TableColumn<Row>[];
  row: Row;
  /** Names the row on a line of its own, for text that is too long for the first column. */
  title?: string;
  background?: ColorName;
  onPress?(): void;
}

function getCellStyle<Row>(column: TableColumn<Row>, index: number): {flex: number; textAlign: 'left' | 'right'} {
  return index === 0 ? {flex: column.flex ?? 2, textAlign: 'left'} : {flex: column.flex ?? 1, textAlign: 'right'};
}

/** Not drawn with large text, where each row labels its own cells. */
export function TableHeader<Row>({columns}: Pick<TableRowProps<Row>, 'columns'>): ReactNode {
  const colors = useColors();
  const {isLargeText} = useLayout();
  if (isLargeText) {
    return null;
  }
  return (
    <View style={[styles.padded, styles.cells, {backgroundColor: colors.tableHeader}]}>
      {columns.map((column, index) => (
        <Text key={column.title} variant="label" style={getCellStyle(column, index)}>
          {column.title}
        </Text>
      ))}
    </View>
  );
}

export function TableRow<Row>({columns, row, title, background = 'surface', onPress}: TableRowProps<Row>): ReactNode {
  const colors = useColors();
  const {isLargeText} = useLayout();
  const rowProps = {
    accessible: true,
    'aria-label': columns
      .map((column, index) =>
        index === 0 ? (title ?? column.getText(row)) : `${column.title}: ${column.getText(row)}`,
      )
      .join(', '),
    style: [styles.padded, styles.row, {backgroundColor: colors[background], borderColor: colors.divider}],
  };
  const firstCellVariant = title === undefined ? 'medium' : 'caption';
  const cells = columns.map((column, index) =>
    isLargeText && index > 0 ? (
      <DetailRow
        key={column.title}
        label={column.title}
        value={column.getText(row)}
        valueColor={column.getColor?.(row)}
      />
    ) : (
      <Text
        key={column.title}
        variant={index === 0 ? firstCellVariant : 'body'}
        color={column.getColor?.(row)}
        style={!isLargeText && getCellStyle(column, index)}>
        {column.getText(row)}
      </Text>
    ),
  );
  const content = (
    <>
      {title !== undefined && <Text variant="medium">{title}</Text>}
      <View style={!isLargeText && styles.cells}>{cells}</View>
    </>
  );
  return onPress ? (
    <Touchable {...rowProps} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View {...rowProps}>{content}</View>
  );
}

const styles = StyleSheet.create({
  padded: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm},
  row: {minHeight: TOUCH_TARGET, justifyContent: 'center', borderBottomWidth: StyleSheet.hairlineWidth},
  cells: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
});
