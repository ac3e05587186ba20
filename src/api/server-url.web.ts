/** The server serves the web app, so they share an origin. */
export function getServerUrl(): string {
  return window.location.origin;
}
