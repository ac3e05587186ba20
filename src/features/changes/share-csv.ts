import { shareAsync } from 'expo-sharing';

import { writeExportedFile } from '@/state/exported-file';

import type { CsvFile } from './range-csv';

/** Opens the system's share sheet with the file. */
export async function shareCsv({ name, content }: CsvFile): Promise<void> {
  const { uri } = writeExportedFile(name, content);
  await shareAsync(uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}
