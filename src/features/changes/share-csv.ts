import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { CsvFile } from './range-csv';

/** Opens the system's share sheet with the file. */
export async function shareCsv({ name, content }: CsvFile): Promise<void> {
  // The receiving app may read the file after the sheet has closed, so the next export deletes it.
  const directory = new Directory(Paths.cache, 'exports');
  if (directory.exists) directory.delete();
  directory.create();

  const file = new File(directory, name);
  file.create();
  file.write(content);
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}
