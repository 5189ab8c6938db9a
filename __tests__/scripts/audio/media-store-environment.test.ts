import { readMediaStore } from '@/scripts/audio/media-store-environment';

test.each(['https://media.example', 'http://localhost:3000'])(
  'readMediaStore accepts %s',
  (mediaUrl) => {
    const environment = { EXPO_PUBLIC_MEDIA_URL: mediaUrl, UPLOAD_TOKEN: 'token' };
    expect(readMediaStore(environment)).toEqual({ mediaUrl, uploadToken: 'token' });
  },
);

test('readMediaStore names both variables when they are unset', () => {
  expect(() => readMediaStore({})).toThrow(/EXPO_PUBLIC_MEDIA_URL.*\n.*UPLOAD_TOKEN/);
});

test('readMediaStore names both variables when they are malformed', () => {
  const environment = { EXPO_PUBLIC_MEDIA_URL: 'media.example', UPLOAD_TOKEN: '' };
  expect(() => readMediaStore(environment)).toThrow(/EXPO_PUBLIC_MEDIA_URL.*\n.*UPLOAD_TOKEN/);
});

test('readMediaStore rejects plain http to a remote host', () => {
  const environment = { EXPO_PUBLIC_MEDIA_URL: 'http://media.example', UPLOAD_TOKEN: 'token' };
  expect(() => readMediaStore(environment)).toThrow('must use https');
});
