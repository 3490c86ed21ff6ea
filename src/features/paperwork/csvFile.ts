// A named import: Metro's inline requires defer it until first use, unlike a default import.
import { unparse } from 'papaparse';
import type { CsvRow } from '../../domain/paperwork/taxFile';
import type { OutputFile } from '../../services/files/fileService';

/** Without it, Japanese Excel decodes the file as Shift_JIS. */
const BYTE_ORDER_MARK = '\uFEFF';
const NEWLINE = '\r\n';
/** papaparse's default pattern misses multi-line text and the full-width forms that Japanese Excel evaluates. */
const FORMULA_PREFIX = /^[=+\-@\t\r＝＋－＠]/;

export const createCsvFile = (baseName: string, rows: CsvRow[]): OutputFile => {
  const text = unparse(rows, {
    newline: NEWLINE,
    escapeFormulae: FORMULA_PREFIX,
  });
  return {
    fileName: `${baseName}.csv`,
    mimeType: 'text/csv',
    bytes: new TextEncoder().encode(BYTE_ORDER_MARK + text + NEWLINE),
  };
};
