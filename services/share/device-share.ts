import type { ShareService } from './share-service';

export const deviceShare = {} as ShareService;
