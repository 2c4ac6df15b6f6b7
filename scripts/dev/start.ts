import { parseArgs } from 'node:util';

import { EMULATOR_PORTS, startEmulators } from './emulators';
import { checkPortsAreFree, findLanAddress, forwardPort, LOOPBACK_HOST } from './ports';
import { getErrorMessage, isShuttingDown, runCommand, runMain } from './processes';
import { seedContent } from './seed-content';

const EMULATOR_DATA_DIRECTORY = '.firebase/emulator-data';

/** The emulators also log the start and the end of every function call. */
const EMULATOR_PROBLEM_PATTERN = /⚠|error/i;

runMain(async () => {
  const { values: options } = parseArgs({
    options: { lan: { type: 'boolean' }, port: { type: 'string', default: '8081' } },
  });
  const port = Number(options.port);
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    throw new Error(`--port must be a number from 1 to 65535, not "${options.port}".`);
  }
  const host = options.lan ? findLanAddress() : LOOPBACK_HOST;
  await checkPortsAreFree({ 'Expo; choose another with "npm run dev -- --port PORT"': port });
  await runCommand('npm', ['run', '--silent', 'content:build']);

  console.log(
    [
      '',
      `Dengke in a browser: http://localhost:${port}`,
      options.lan
        ? `Dengke on a phone:   exp://${host}:${port} in Expo Go. Anyone on this network can reach the emulators.`
        : 'Dengke on a phone:   run "npm run dev -- --lan"',
      'The emulators are starting in the background. Ctrl-C stops everything.',
      '',
    ].join('\n'),
  );
  void startBackend(host).catch(
    reportFailure('The emulators did not start. Guest use works; sign-in and grading do not'),
  );

  const expoArgs = ['start', 'dev', options.lan ? '--lan' : '--localhost', '--port', options.port];
  await runCommand(process.execPath, [require.resolve('expo/bin/cli'), ...expoArgs], {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    ...(options.lan && { REACT_NATIVE_PACKAGER_HOSTNAME: host }),
    // Keeps Expo from fetching the desktop debugger, which only its terminal interface opens.
    ...(!process.stdout.isTTY && { EXPO_UNSTABLE_HEADLESS: '1' }),
  });
});

async function startBackend(host: string): Promise<void> {
  await startEmulators({
    dataDirectory: EMULATOR_DATA_DIRECTORY,
    onLine: (line) => !isShuttingDown() && EMULATOR_PROBLEM_PATTERN.test(line) && console.log(line),
  });
  await exposePorts(host, Object.values(EMULATOR_PORTS));
  console.log('The emulators are ready: sign-in and sync work now. Publishing the content to them.');
  await seedContent(host).then(
    () => console.log('The content is published.'),
    reportFailure('The content was not published'),
  );
}

async function exposePorts(host: string, ports: number[]): Promise<void> {
  if (host !== LOOPBACK_HOST) {
    await Promise.all(ports.map((port) => forwardPort(host, port)));
  }
}

function reportFailure(consequence: string): (error: unknown) => void {
  return (error) => !isShuttingDown() && console.warn(`\n${consequence}.\n${getErrorMessage(error)}\n`);
}
