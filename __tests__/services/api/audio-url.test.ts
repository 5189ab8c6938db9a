import { getAudioUrl } from '@/services/api/audio-url';

test.each([
  ['https://media.example', 'https://media.example/audio/p1.mp3'],
  ['https://media.example/', 'https://media.example/audio/p1.mp3'],
  ['https://media.example/toranj/', 'https://media.example/toranj/audio/p1.mp3'],
])('getAudioUrl appends the audio path to %s', (mediaUrl, expectedUrl) => {
  expect(getAudioUrl(mediaUrl, 'p1.mp3')).toBe(expectedUrl);
});

test('getAudioUrl keeps the object key in one path segment', () => {
  expect(getAudioUrl('https://media.example', '../a?b#$&')).toBe(
    'https://media.example/audio/..%2Fa%3Fb%23%24%26',
  );
});
