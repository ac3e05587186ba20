import { serializeUsd, type Cents } from '@common/money';

/** A string is always text, and an amount is always a number. */
export type CsvCell = string | Cents | undefined;

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
const FORMULA_PATTERN = /^\s*[=+\-@]/;

function serializeCell(cell: CsvCell = ''): string {
  if (typeof cell === 'bigint') return serializeUsd(cell);
  // The apostrophe keeps a spreadsheet from evaluating the text as a formula.
  const text = FORMULA_PATTERN.test(cell) ? `'${cell}` : cell;
  return /[",;\t\r\n]/.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}

/** Returns an RFC 4180 table. Rows shorter than `header` are padded with empty cells. */
export function serializeCsv(header: string[], rows: CsvCell[][]): string {
  const lines = [header, ...rows].map((row) =>
    header.map((_name, index) => serializeCell(row[index])).join(','),
  );
  return `${BYTE_ORDER_MARK}${lines.join('\r\n')}\r\n`;
}
