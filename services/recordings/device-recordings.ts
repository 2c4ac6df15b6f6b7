import type { RecordingService } from './recording-service';

export function createDeviceRecordings(): RecordingService {
  return {} as RecordingService;
}
