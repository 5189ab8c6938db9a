import { connect } from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

export function isPortListening(port: number): Promise<boolean> {
  const socket = connect(port, LOOPBACK_HOST).end();
  return new Promise((resolve) => {
    socket.on('connect', () => resolve(true)).on('error', () => resolve(false));
  });
}

export async function assertPortAvailable(port: number): Promise<void> {
  if (await isPortListening(port)) {
    throw new Error(`Port ${port} is in use. Stop the process that listens on it.`);
  }
}
