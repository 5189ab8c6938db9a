import { type FixtureServer, startFixtureServer } from '@/dev/fixture-server/fixture-server';

let server: FixtureServer;

beforeEach(async () => {
  server = await startFixtureServer(new Map([['track.mp3', Buffer.from('0123456789')]]));
});

afterEach(() => server.close());

function fetchTrack(options?: RequestInit) {
  return fetch(`${server.baseUrl}/audio/track.mp3`, options);
}

test('the fixture server answers a range with 206 and those bytes', async () => {
  const response = await fetchTrack({ headers: { Range: 'bytes=4-' } });
  expect(response.status).toBe(206);
  expect(response.headers.get('Content-Range')).toBe('bytes 4-9/10');
  expect(await response.text()).toBe('456789');
});

test('the fixture server answers a range past the end with 416', async () => {
  expect((await fetchTrack({ headers: { Range: 'bytes=10-' } })).status).toBe(416);
});

test('the fixture server answers an unknown key with 404', async () => {
  expect((await fetch(`${server.baseUrl}/audio/unknown.mp3`)).status).toBe(404);
});

test('a delayed response does not arrive before its delay', async () => {
  server.setFault('track.mp3', { type: 'delay', delayMs: 2000 });
  const request = fetch(`${server.baseUrl}/audio/track.mp3`, { signal: AbortSignal.timeout(300) });
  await expect(request).rejects.toMatchObject({ name: 'TimeoutError' });
});
