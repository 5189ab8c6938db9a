import { describe, expect, test, vi } from 'vitest';
import { AudioService } from '../src/audio/audio.service.js';
import { startServer } from './support/test-server.js';
import { CONTENT, uploadAudio } from './support/transfers.js';

describe.each([
  { description: 'a parent directory', objectKey: '../p1.mp3' },
  { description: 'a slash', objectKey: 'a/p1.mp3' },
  { description: 'a backslash', objectKey: 'a\\p1.mp3' },
  { description: 'a leading dot', objectKey: '.uploads' },
  { description: 'a null byte', objectKey: 'p1\0.mp3' },
  { description: 'a trailing newline', objectKey: 'p1.mp3\n' },
  { description: 'upper case', objectKey: 'P1.MP3' },
  { description: '129 characters', objectKey: 'a'.repeat(129) },
])('an objectKey with $description', ({ objectKey }) => {
  const urlPath = `/audio/${encodeURIComponent(objectKey)}`;

  test('gets 404 from GET without a lookup', async () => {
    const server = await startServer();
    const loadObject = vi.spyOn(server.app.get(AudioService), 'loadObject');
    await server.client.get(urlPath).expect(404);
    expect(loadObject).not.toHaveBeenCalled();
  });

  test('gets 400 from PUT without a write', async () => {
    const server = await startServer();
    const storeObject = vi.spyOn(server.app.get(AudioService), 'storeObject');
    await uploadAudio(server, CONTENT, urlPath).expect(400);
    expect(storeObject).not.toHaveBeenCalled();
  });
});
