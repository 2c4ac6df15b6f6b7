import { spawnSync } from 'node:child_process';

const PREREQUISITES = [
  {
    command: 'firebase',
    args: ['--version'],
    name: 'The Firebase CLI',
    remedy: 'npm install --global firebase-tools@14',
  },
  { command: 'java', args: ['-version'], name: 'Java', remedy: 'a JDK, version 17 or later' },
];

/** Throws an error that names each missing program. Running them also catches the stub that macOS ships as `java`. */
export function checkEmulatorPrerequisites(): void {
  const messages = PREREQUISITES.filter(({ command, args }) => spawnSync(command, args).status !== 0).map(
    ({ command, name, remedy }) => `${name} is missing: "${command}" does not run from PATH. Install it (${remedy}).`,
  );
  if (messages.length > 0) {
    throw new Error(messages.join('\n'));
  }
}
