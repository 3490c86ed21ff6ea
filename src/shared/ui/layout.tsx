import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useStackedLayout } from './viewPlatform';

/** Wrapping chips, whose touch areas already supply the vertical gap. */
export const ChipRow = ({ style, ...props }: ViewProps): ReactNode => (
  <View {...props} style={[styles.wrap, style]} />
);

/** Wrapping tags or tiles. */
export const WrapRow = ({ style, ...props }: ViewProps): ReactNode => (
  <View {...props} style={[styles.wrap, styles.rowGap, style]} />
);

/** Children at opposite ends, wrapping when they do not fit. */
export const SpacedRow = ({ style, ...props }: ViewProps): ReactNode => (
  <View {...props} style={[styles.wrap, styles.spaced, style]} />
);

/** Side-by-side Column children, stacked at large text sizes. */
export const Columns = ({ style, ...props }: ViewProps): ReactNode => (
  <View
    {...props}
    style={[useStackedLayout() ? styles.rowGap : styles.columns, style]}
  />
);

export const Column = ({ style, ...props }: ViewProps): ReactNode => (
  <View {...props} style={[!useStackedLayout() && styles.column, style]} />
);

const styles = StyleSheet.create({
  wrap: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
  rowGap: { rowGap: 6 },
  spaced: { justifyContent: 'space-between', columnGap: 12 },
  columns: { flexDirection: 'row', gap: 10 },
  column: { flex: 1 },
});
