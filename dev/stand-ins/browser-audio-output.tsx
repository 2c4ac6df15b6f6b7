import { VideoView } from 'expo-video';
import { useEffect } from 'react';

import { getDevicePlayer } from '@/services/recordings/device-recordings';

/** In a browser, expo-video plays only through a mounted view. */
export function BrowserAudioOutput() {
  useEffect(() => {
    window.addEventListener('unhandledrejection', ignoreInterruptedPlayback, { capture: true });
    return () => window.removeEventListener('unhandledrejection', ignoreInterruptedPlayback, { capture: true });
  }, []);
  return <VideoView player={getDevicePlayer()} nativeControls={false} style={{ display: 'none' }} />;
}

/** expo-video drops the promise of the video element's `play()`, which rejects when a clip is stopped as it loads. */
function ignoreInterruptedPlayback(event: PromiseRejectionEvent): void {
  if (event.reason instanceof DOMException && event.reason.message.includes('play()')) {
    event.preventDefault();
    event.stopImmediatePropagation();
  }
}
