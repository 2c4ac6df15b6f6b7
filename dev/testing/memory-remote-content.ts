import type { RemoteContentService } from '@/services/content/remote-content';

export function createMemoryRemoteContent(): RemoteContentService {
  return {};
}
