import { range } from 'd3-array';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../../theme/theme';
import { AppText } from '../AppText';
import { useStackedLayout } from '../viewPlatform';

export type TableHeader = { title: string; subtitle?: string };

export type TableColumn = TableHeader & {
  /** One for each row header. An empty string is a cell without a value. */
  cells: readonly string[];
};

export type TableData = {
  /** The title of the column of row headers. */
  rowHeaderTitle: string;
  rowHeaders: readonly TableHeader[];
  columns: readonly TableColumn[];
};

const MAX_COLUMN_COUNT = 4;
/** Keeps a word such as "Temperature" whole in half of a 320 pt screen. */
const MAX_HEADER_SCALE = 1.5;

const joinWords = (...words: (string | undefined)[]): string =>
  words.filter(Boolean).join(' ');

const HeaderText = ({ title, subtitle }: TableHeader): ReactNode => (
  <>
    <AppText variant="label" weight="medium" maxScale={MAX_HEADER_SCALE}>
      {title}
    </AppText>
    {subtitle !== undefined && (
      <AppText variant="caption" color="muted" maxScale={MAX_HEADER_SCALE}>
        {subtitle}
      </AppText>
    )}
  </>
);

type DataTableProps = TableData & { label: string };

const TableSection = ({
  label,
  rowHeaderTitle,
  rowHeaders,
  columns,
}: DataTableProps): ReactNode => {
  const styles = useStyles();

  // Phone screen readers have no table navigation, so each row is read as one sentence.
  const describeRow = (
    { title, subtitle }: TableHeader,
    rowIndex: number,
  ): string =>
    [
      joinWords(rowHeaderTitle, title),
      subtitle,
      ...columns
        .filter(column => column.cells[rowIndex])
        .map(column =>
          joinWords(column.title, column.cells[rowIndex], column.subtitle),
        ),
    ]
      .filter(Boolean)
      .join(', ');

  return (
    <View role="table" aria-label={label}>
      <View role="row" style={styles.row}>
        {[{ title: rowHeaderTitle }, ...columns].map(
          (header: TableHeader, index) => (
            <View key={index} role="columnheader" style={styles.cell}>
              <HeaderText title={header.title} subtitle={header.subtitle} />
            </View>
          ),
        )}
      </View>
      {rowHeaders.map(
        (header, rowIndex) =>
          columns.some(({ cells }) => cells[rowIndex]) && (
            <View
              key={rowIndex}
              accessible
              role="row"
              aria-label={describeRow(header, rowIndex)}
              style={[styles.row, styles.bodyRow]}
            >
              <View role="rowheader" style={styles.cell}>
                <HeaderText {...header} />
              </View>
              {columns.map(({ cells }, index) => (
                <View key={index} role="cell" style={styles.cell}>
                  <AppText
                    variant="label"
                    color={cells[rowIndex] ? 'ink' : 'muted'}
                  >
                    {cells[rowIndex] || '–'}
                  </AppText>
                </View>
              ))}
            </View>
          ),
      )}
    </View>
  );
};

/** Columns that do not fit continue in a further table below, so nothing scrolls sideways. */
export const DataTable = ({
  columns,
  ...tableProps
}: DataTableProps): ReactNode => {
  const columnsPerSection = useStackedLayout() ? 1 : MAX_COLUMN_COUNT;
  const sectionCount = Math.ceil(columns.length / columnsPerSection);
  return range(sectionCount).map(index => (
    <TableSection
      key={index}
      {...tableProps}
      columns={columns.slice(
        index * columnsPerSection,
        (index + 1) * columnsPerSection,
      )}
    />
  ));
};

const useStyles = createStyleHook(colors => ({
  row: { flexDirection: 'row', gap: 6, paddingVertical: 8 },
  bodyRow: { borderTopWidth: 1, borderTopColor: colors.well },
  cell: { flex: 1 },
}));
