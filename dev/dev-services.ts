import { Platform } from 'react-native';

import { deviceFiles } from '@/services/recordings/device-files';
import { createDeviceRecordings } from '@/services/recordings/device-recordings';
import type { Services } from '@/services/services';

import { DEV_SERVER_URL, EMULATOR_HOST } from './dev-server';
import { COMMUNITY_PATH } from './server/stand-in-api';
import { browserFiles } from './stand-ins/browser-files';
import { browserReminders } from './stand-ins/browser-reminders';
import { browserShare } from './stand-ins/browser-share';
import { createEmulatorServices } from './stand-ins/emulator-services';
import { createStandInSpeech } from './stand-ins/stand-in-speech';
import { createSwitchableFiles, createSwitchableNetwork } from './stand-ins/switchable-network';
import { getShiftedNow } from './tools/dev-settings';

/** The real services pointed at the emulators, with a stand-in for each thing that the device lacks. */
export function createDevServices(): Services {
  const services = createEmulatorServices(EMULATOR_HOST);
  const isBrowser = Platform.OS === 'web';
  return {
    ...services,
    getNow: getShiftedNow,
    network: createSwitchableNetwork(services.network),
    speech: createStandInSpeech(services.speech),
    recordings: createDeviceRecordings(createSwitchableFiles(isBrowser ? browserFiles : deviceFiles)),
    communityUrl: `${DEV_SERVER_URL.origin}${COMMUNITY_PATH}`,
    ...(isBrowser && { share: browserShare, reminders: browserReminders }),
  };
}
