import type { ShareService } from '@/services/share/share-service';

export const browserShare = {} as ShareService;
