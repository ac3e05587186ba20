const resolvedTimeZones: Record<string, string> = {};

function isSupportedTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/**
 * Returns `timeZone`, or the device's zone if `Intl` rejects it. Hermes takes its zones from the
 * system, so an older phone can lack a name, such as Europe/Kyiv, that another device signed up with.
 */
export function resolveTimeZone(timeZone: string): string {
  resolvedTimeZones[timeZone] ??= isSupportedTimeZone(timeZone)
    ? timeZone
    : new Intl.DateTimeFormat().resolvedOptions().timeZone;
  return resolvedTimeZones[timeZone];
}
