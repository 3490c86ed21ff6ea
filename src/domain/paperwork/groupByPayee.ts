import { groups } from 'd3-array';
import { normalizeSearchText } from '../../shared/text/normalizeSearchText';

/** Spellings that differ only in case, width, kana or spacing are one payee, named as in its first row. */
export const groupByPayee = <Row extends { payee: string }>(
  rows: readonly Row[],
): { payee: string; rows: Row[] }[] =>
  groups(rows, ({ payee }) =>
    normalizeSearchText(payee).replace(/\s/g, ''),
  ).map(([, payeeRows]) => ({
    payee: payeeRows[0]?.payee ?? '',
    rows: payeeRows,
  }));
