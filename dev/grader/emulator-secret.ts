import { existsSync, writeFileSync } from 'node:fs';

const SECRET_PATH = 'functions/.secret.local';

/** Without this file the emulator asks Secret Manager for the key. A developer's own key is left as it is. */
export function writeStandInSecret(): void {
  if (!existsSync(SECRET_PATH)) {
    writeFileSync(SECRET_PATH, 'GRADER_API_KEY=stand-in\n');
  }
}
