import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { pipeline } from 'node:stream';

import { noop } from 'es-toolkit';

export const LOOPBACK_HOST = '127.0.0.1';

export async function isPortInUse(port: number): Promise<boolean> {
  const socket = connect(port, 'localhost');
  const isConnected = await once(socket, 'connect').then(
    () => true,
    () => false,
  );
  socket.destroy();
  return isConnected;
}

/** Rejects with the name and number of every port in `portsByName` that is in use. */
export async function checkPortsAreFree(portsByName: Record<string, number>): Promise<void> {
  const busyPorts: string[] = [];
  for (const [name, port] of Object.entries(portsByName)) {
    if (await isPortInUse(port)) {
      busyPorts.push(`${port} (${name})`);
    }
  }
  if (busyPorts.length > 0) {
    throw new Error(`Another program is using port ${busyPorts.join(', ')}. Find it with "lsof -i :PORT" and stop it.`);
  }
}

export function findLanAddress(): string {
  const address = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal)?.address;
  if (!address) {
    throw new Error('--lan needs a connection to a local network, and this computer has no IPv4 address on one.');
  }
  return address;
}

/** Makes a loopback server reachable at `address` for as long as this process runs. */
export async function forwardPort(address: string, port: number): Promise<void> {
  const server = createServer((client) => pipeline(client, connect(port, LOOPBACK_HOST), client, noop));
  await once(server.listen(port, address), 'listening');
}
