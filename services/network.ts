import NetInfo from '@react-native-community/netinfo';

export type NetworkService = {
  isOnline: () => boolean;
  /** Calls `listener` when `isOnline` may have changed, and returns the function that unsubscribes. */
  subscribe: (listener: () => void) => () => void;
};

export function createNetworkService(): NetworkService {
  // The default reachability probe contacts a Google host, which is blocked in mainland China.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  let isConnected = true;
  NetInfo.addEventListener((state) => {
    isConnected = state.isConnected !== false;
  });
  return { isOnline: () => isConnected, subscribe: (listener) => NetInfo.addEventListener(listener) };
}
