import { once } from 'es-toolkit';
import { createVideoPlayer } from 'expo-video';

import { createCachedRecordings } from './cached-recordings';
import { deviceFiles } from './device-files';
import { playAudio } from './play-audio';
import type { RecordingService } from './recording-service';

/** One player serves the app for its lifetime. It is created on first use, to keep it out of the launch. */
export const getDevicePlayer = once(() => createVideoPlayer(null));

export function createDeviceRecordings(files = deviceFiles): RecordingService {
  return createCachedRecordings(files, (uri, rate, signal) => playAudio(getDevicePlayer(), uri, rate, signal));
}
