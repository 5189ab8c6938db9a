import { addTestTracks, createTestBook } from '@/__tests__/support/books';
import { writeFileTree } from '@/__tests__/support/content-files';
import { runScript } from '@/__tests__/support/run-script';
import type { BookPackage } from '@/lib/book/book-package';

const bookWithoutTracks = createTestBook({ poemCount: 1, coupletCount: 1 });
const bookWithTracks = addTestTracks(bookWithoutTracks);

function checkRelease(bookPackage: BookPackage, mediaUrl?: string) {
  return runScript('scripts/release/check-release.ts', {
    workingDirectory: writeFileTree({ 'assets/book.json': JSON.stringify(bookPackage) }),
    variables: mediaUrl === undefined ? {} : { EXPO_PUBLIC_MEDIA_URL: mediaUrl },
  });
}

test('the release check needs no address for a package without tracks', async () => {
  expect((await checkRelease(bookWithoutTracks)).exitCode).toBe(0);
});

test('the release check accepts tracks with an https address', async () => {
  expect((await checkRelease(bookWithTracks, 'https://media.example/toranj/')).exitCode).toBe(0);
});

test.each([undefined, 'http://media.example', 'https://media.example?key=1'])(
  'the release check rejects tracks with the address %s',
  async (mediaUrl) => {
    expect(await checkRelease(bookWithTracks, mediaUrl)).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('EXPO_PUBLIC_MEDIA_URL'),
    });
  },
);
