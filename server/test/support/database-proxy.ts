import { once } from 'node:events';
import net from 'node:net';
import { pipeline } from 'node:stream';
import { onTestFinished } from 'vitest';

/** A TCP proxy in front of PostgreSQL, which simulates outages and failovers. */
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
  onTestFinished(() => {
    proxy.close();
    closeConnections();
  });

  function closeConnections() {
    for (const clientSocket of clientSockets) clientSocket.destroy();
  }

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${(proxy.address() as net.AddressInfo).port}`;
  return {
    url: proxyUrl.href,
    /** Closes every connection, and refuses new ones. */
    startOutage() {
      isAvailable = false;
      closeConnections();
    },
    endOutage() {
      isAvailable = true;
    },
    /** Drops the packets of the existing connections without closing them. New connections work. */
    startFailover() {
      for (const clientSocket of clientSockets) clientSocket.unpipe();
    },
  };
}
