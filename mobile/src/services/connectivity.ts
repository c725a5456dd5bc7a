import NetInfo from '@react-native-community/netinfo';

export interface Connectivity {
  /** Calls `listener` with the current state and on each change. Returns an unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export function createNetInfoConnectivity(): Connectivity {
  // Sync requests show whether the API is reachable, so NetInfo's probe of a Google URL stays off.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
