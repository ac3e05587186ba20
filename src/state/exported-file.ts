import { Directory, File, Paths } from 'expo-file-system';

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

export function deleteExportedFile(): void {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}

/** Another app may read the file at any later time, so it stays until the next export or sign-out. */
export function writeExportedFile(name: string, content: string): File {
  deleteExportedFile();
  const directory = getExportDirectory();
  directory.create();
  const file = new File(directory, name);
  file.create();
  file.write(content);
  return file;
}
