import NetInfo from '@react-native-community/netinfo';

export interface Connectivity {
  /** Calls listener with the current state, then on each change. Returns the unsubscribe function. */
  addListener(listener: (isOnline: boolean) => void): () => void;
}

export function createConnectivity(apiUrl: string): Connectivity {
  // The default configuration probes a third-party host.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async response => response.status === 200,
    reachabilityShouldRun: () => false,
    useNativeReachability: false,
  });
  return {
    addListener: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
