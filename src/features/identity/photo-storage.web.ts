import type { Photo } from './photo-storage';

/** In a browser, `cameraUri` is a data URL. */
export async function storePhoto(cameraUri: string): Promise<Photo> {
  const response = await fetch(cameraUri);
  return { uri: cameraUri, file: await response.blob() };
}

/** A browser holds the photos only in memory. */
export function deletePhotos(): void {}
