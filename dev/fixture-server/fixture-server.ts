import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express from 'express';
import { type Fault, sendFixture } from './send-fixture';

interface FixtureRequest {
  objectKey: string;
  range: string | undefined;
  /** The length of the part of the file that the response carries. */
  sentBytes: number;
}

export interface FixtureServer {
  /** Files are served at `${baseUrl}/audio/{objectKey}`. */
  baseUrl: string;
  /** Every request for a file, oldest first. */
  requests: FixtureRequest[];
  /** Applies `fault` to each later request for `objectKey`. Null restores normal responses. */
  setFault(objectKey: string, fault: Fault | null): void;
  close(): Promise<void>;
}

/** Starts a stand-in for the media store on a free loopback port. */
export async function startFixtureServer(
  contentsByKey: ReadonlyMap<string, Uint8Array>,
): Promise<FixtureServer> {
  const faultsByKey = new Map<string, Fault | null>();
  const requests: FixtureRequest[] = [];

  const app = express();
  app.get('/audio/:objectKey', (request, response) => {
    const { objectKey } = request.params;
    const content = contentsByKey.get(objectKey);
    response.set({ 'Access-Control-Allow-Origin': '*', 'Cache-Control': 'no-store' });
    const sentBytes = sendFixture(request, response, content, faultsByKey.get(objectKey) ?? null);
    requests.push({ objectKey, range: request.headers.range, sentBytes });
  });

  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    setFault: (objectKey, fault) => faultsByKey.set(objectKey, fault),
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
