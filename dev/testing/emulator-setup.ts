import { delay } from 'es-toolkit';

const SOCKET_CLOSE_DELAY_MS = 20;

// Loading a test file can block the event loop past the emulators' keep-alive timeout. Node has to process the closed
// sockets first, or the next request reuses one and fails with `auth/network-request-failed`.
if (expect.getState().testPath?.includes('.emulator.')) {
  beforeEach(() => delay(SOCKET_CLOSE_DELAY_MS));
}
