import { DEV_SERVER_URL } from '@/dev/dev-server';
import { useDevSettings } from '@/dev/tools/dev-settings';
import type { NetworkService } from '@/services/network';
import type { RecordingFiles } from '@/services/recordings/cached-recordings';

function isSwitchedOff(): boolean {
  return useDevSettings.getState().isOffline;
}

function rejectRequest(): Promise<never> {
  return Promise.reject(new TypeError('Network request failed'));
}

export function createSwitchableNetwork(network: NetworkService): NetworkService {
  return {
    isOnline: () => !isSwitchedOff() && network.isOnline(),
    subscribe: (listener) => {
      const unsubscribers = [network.subscribe(listener), useDevSettings.subscribe(listener)];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
  };
}

export function createSwitchableFiles(files: RecordingFiles): RecordingFiles {
  return { ...files, download: (url, signal) => (isSwitchedOff() ? rejectRequest() : files.download(url, signal)) };
}

/** Makes Firebase's requests fail as they do in airplane mode. Metro stays reachable. */
export function installSwitchableFetch(): void {
  const originalFetch = globalThis.fetch;
  globalThis.fetch = (input, options) =>
    isSwitchedOff() && !String(input).startsWith(DEV_SERVER_URL.origin)
      ? rejectRequest()
      : originalFetch(input, options);
}
