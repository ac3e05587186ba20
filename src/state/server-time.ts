let offsetMs = 0;

export function recordServerTime(epochMs: number): void {
  offsetMs = epochMs - Date.now();
}

export function convertToServerTime(deviceEpochMs: number): Date {
  return new Date(deviceEpochMs + offsetMs);
}

/** The current time on the server's clock, which decides deadlines even if the device's is wrong. */
export function getServerTime(): Date {
  return convertToServerTime(Date.now());
}
