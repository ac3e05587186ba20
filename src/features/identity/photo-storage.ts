import { Directory, File, Paths } from 'expo-file-system';

/** `uri` is for the preview, and `file` for the upload. */
export type Photo = { uri: string; file: Blob };

function getPhotoDirectory(): Directory {
  return new Directory(Paths.cache, 'identity-photos');
}

/** Moves the camera's output into the directory that `deletePhotos` removes. */
export async function storePhoto(cameraUri: string): Promise<Photo> {
  const directory = getPhotoDirectory();
  directory.create({ idempotent: true });
  const file = new File(cameraUri);
  await file.move(directory);
  return { uri: file.uri, file };
}

/** Also deletes retaken photos, and any that remain from a run that was killed. */
export function deletePhotos(): void {
  const directory = getPhotoDirectory();
  if (directory.exists) directory.delete();
}
