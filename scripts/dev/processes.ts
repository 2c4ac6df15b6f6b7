import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { constants } from 'node:os';

import { withTimeout } from 'es-toolkit';

/** Leaves the emulators time to save their data. */
const STOP_TIMEOUT_MS = 30_000;

const cleanups: (() => unknown)[] = [];
let shutdown: Promise<void> | undefined;

/** Runs a command's `main`, and stops what it started when it ends, fails or is interrupted. */
export function runMain(main: () => Promise<void>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signal, () => exit(128 + constants.signals[signal]));
  }
  main().then(
    () => exit(0),
    (error: unknown) => {
      if (!isShuttingDown()) {
        console.error(getErrorMessage(error));
      }
      exit(1);
    },
  );
}

export function addCleanup(cleanup: () => unknown): void {
  cleanups.push(cleanup);
}

export function isShuttingDown(): boolean {
  return shutdown !== undefined;
}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** Runs `command` on this terminal, and rejects unless it exits with code 0. */
export async function runCommand(
  command: string,
  args: string[],
  environment: Record<string, string> = {},
): Promise<void> {
  const child = spawn(command, args, { stdio: 'inherit', env: { ...process.env, ...environment } });
  addCleanup(() => stopProcess(child));
  const [exitCode, signal] = await once(child, 'exit');
  if (exitCode !== 0) {
    throw new Error(`"${[command, ...args].join(' ')}" ended with ${signal ?? `exit code ${exitCode}`}`);
  }
}

export async function stopProcess(child: ChildProcess): Promise<void> {
  if (child.exitCode === null && child.signalCode === null && child.kill('SIGINT')) {
    await withTimeout(() => once(child, 'exit'), STOP_TIMEOUT_MS).catch(() => child.kill('SIGKILL'));
  }
}

function exit(exitCode: number): void {
  shutdown ??= Promise.allSettled(cleanups.map(async (cleanup) => cleanup())).then(() => process.exit(exitCode));
}
