import { readMediaStoreConfig } from '@/scripts/audio/media-store-environment';

test.each(['https://media.example', 'http://localhost:3000'])(
  'readMediaStoreConfig accepts %s',
  (mediaUrl) => {
    const environment = { EXPO_PUBLIC_MEDIA_URL: mediaUrl, UPLOAD_TOKEN: 'token' };
    expect(readMediaStoreConfig(environment)).toEqual({ mediaUrl, uploadToken: 'token' });
  },
);

test('readMediaStoreConfig names both variables when they are unset', () => {
  expect(() => readMediaStoreConfig({})).toThrow(/EXPO_PUBLIC_MEDIA_URL.*\n.*UPLOAD_TOKEN/);
});

test('readMediaStoreConfig names both variables when they are malformed', () => {
  const environment = { EXPO_PUBLIC_MEDIA_URL: 'media.example', UPLOAD_TOKEN: '' };
  expect(() => readMediaStoreConfig(environment)).toThrow(
    /EXPO_PUBLIC_MEDIA_URL.*\n.*UPLOAD_TOKEN/,
  );
});

test('readMediaStoreConfig rejects plain http to a remote host', () => {
  const environment = { EXPO_PUBLIC_MEDIA_URL: 'http://media.example', UPLOAD_TOKEN: 'token' };
  expect(() => readMediaStoreConfig(environment)).toThrow('must use https');
});
