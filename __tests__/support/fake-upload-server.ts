import { hash } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express from 'express';

export const UPLOAD_TOKEN = 'test-upload-token';

interface Upload {
  objectKey: string;
  contentType: string | undefined;
  sha256: string;
  bytes: number;
}

/** The two requests of the media store that publishing uses, in memory on a loopback port. */
export async function startFakeUploadServer() {
  const uploads: Upload[] = [];
  let maxUploadCount = Number.POSITIVE_INFINITY;

  const app = express();
  app.head('/audio/:objectKey', (request, response) => {
    const upload = uploads.find(({ objectKey }) => objectKey === request.params.objectKey);
    if (upload) response.set({ ETag: `"${upload.sha256}"`, 'Content-Length': upload.bytes }).end();
    else response.sendStatus(404);
  });
  app.put('/audio/:objectKey', express.raw({ type: 'audio/*' }), (request, response) => {
    const sha256 = hash('sha256', request.body);
    if (request.get('Authorization') !== `Bearer ${UPLOAD_TOKEN}`) {
      response.status(401).json({ message: 'Wrong token' });
    } else if (request.get('X-Content-SHA256') !== sha256 || !request.get('Content-Length')) {
      response.status(400).json({ message: 'Wrong headers' });
    } else if (uploads.length >= maxUploadCount) {
      response.destroy();
    } else {
      const { objectKey } = request.params;
      uploads.push({
        objectKey,
        contentType: request.get('Content-Type'),
        sha256,
        bytes: request.body.length,
      });
      response.status(201).json(uploads.at(-1));
    }
  });
  app.use('/website', (_request, response) => response.send('<p>Home page</p>'));

  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    uploads,
    dropConnectionsAfter(uploadCount: number) {
      maxUploadCount = uploadCount;
    },
    close: () => once(server.close(), 'close'),
  };
}
