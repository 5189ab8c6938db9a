import { once } from 'node:events';
import { connect } from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

export async function isPortListening(port: number): Promise<boolean> {
  const socket = connect(port, LOOPBACK_HOST);
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

export async function assertPortAvailable(port: number): Promise<void> {
  if (await isPortListening(port)) {
    throw new Error(`Port ${port} is in use. Stop the process that listens on it.`);
  }
}
