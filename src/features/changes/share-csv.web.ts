import type { CsvFile } from './range-csv';

/** Downloads the file: expo-sharing cannot share a local file in a browser. */
export async function shareCsv({ name, content }: CsvFile): Promise<void> {
  const link = document.createElement('a');
  link.href = `data:text/csv;charset=utf-8,${encodeURIComponent(content)}`;
  link.download = name;
  link.click();
}
