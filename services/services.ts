import { createContext, use } from 'react';

import type { ContentSource } from '@/domain/content/content';

import type { AuthService, RequestGoogleIdToken, SubscribeToLinks } from './auth/auth-service';
import type { RemoteContentService } from './content/remote-content';
import type { FunctionsService } from './functions';
import type { NetworkService } from './network';
import type { RecordingService } from './recordings/recording-service';
import type { ReminderService } from './reminders/reminder-service';
import type { RemoteDatabase } from './remote-database';
import type { ShareService } from './share/share-service';
import type { SpeechService } from './speech/speech-service';
import type { KeyValueStorage } from './storage';

/** Every outside system that the app uses. The entry point passes them to `App`. */
export type Services = {
  getNow: () => Date;
  createId: () => string;
  storage: KeyValueStorage;
  bundledContent: ContentSource;
  network: NetworkService;
  speech: SpeechService;
  recordings: RecordingService;
  remoteContent: RemoteContentService;
  auth: AuthService;
  /** Missing where the release has no Google client id for the platform. */
  requestGoogleIdToken: RequestGoogleIdToken | undefined;
  subscribeToLinks: SubscribeToLinks;
  remoteDatabase: RemoteDatabase;
  functions: FunctionsService;
  share: ShareService;
  reminders: ReminderService;
  /** The address of the learners' chat community, where the release has one. */
  communityUrl: string | undefined;
  /** The address of the share page; a profile link is this address, a slash and the slug. */
  sharePageUrl: string;
};

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) {
    throw new Error('useServices was called outside ServicesContext');
  }
  return services;
}
