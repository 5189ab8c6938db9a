import { once } from 'node:events';
import net from 'node:net';
import { pipeline } from 'node:stream';
import { onTestFinished } from 'vitest';

/** A TCP proxy in front of PostgreSQL, which simulates an outage by closing every connection. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { hostname, port } = new URL(databaseUrl);
  const clientSockets = new Set<net.Socket>();
  let isAvailable = true;

  const proxy = net.createServer((clientSocket) => {
    if (!isAvailable) {
      clientSocket.destroy();
      return;
    }
    clientSockets.add(clientSocket);
    const databaseSocket = net.connect(Number(port || 5432), hostname);
    pipeline(clientSocket, databaseSocket, clientSocket, () => clientSockets.delete(clientSocket));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void proxy.close());

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${(proxy.address() as net.AddressInfo).port}`;
  return {
    url: proxyUrl.href,
    startOutage() {
      isAvailable = false;
      for (const clientSocket of clientSockets) clientSocket.destroy();
    },
    endOutage() {
      isAvailable = true;
    },
  };
}
