import { addEventListener, configure } from '@react-native-community/netinfo';

const PROBE_TIMEOUT_MS = 10_000;
const PROBE_RETRY_INTERVAL_MS = 3000;

/** Reports whether the device has a network that reaches the server. No other host is probed. */
export function watchReachability(
  baseUrl: string,
  onChange: (isReachable: boolean) => void,
): () => void {
  configure({
    reachabilityUrl: `${baseUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
    reachabilityRequestTimeout: PROBE_TIMEOUT_MS,
    reachabilityShortTimeout: PROBE_RETRY_INTERVAL_MS,
    useNativeReachability: false,
  });
  return addEventListener(({ isConnected, isInternetReachable }) => {
    // Both are null until they are known.
    if (isConnected === false) onChange(false);
    else if (isConnected && typeof isInternetReachable === 'boolean') onChange(isInternetReachable);
  });
}
