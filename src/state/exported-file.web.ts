/** In a browser, an export is a download, and the app keeps no copy. */
export function deleteExportedFile(): void {}
