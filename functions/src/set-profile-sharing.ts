import { profileSharingRequestSchema } from '@/domain/sharing/share-profile';

import { defineCallable } from './callable';
import { updateShareLink } from './sharing/share-link';

export const setProfileSharing = defineCallable(profileSharingRequestSchema, updateShareLink);
