/** The patch cannot be compiled without an SDK, so these tests read the installed source. */

import { readFileSync } from 'node:fs';
import { resolveAutolinking } from '@/__tests__/support/native-projects';

function readSource(sourcePath: string): string {
  return readFileSync(`node_modules/expo-audio/${sourcePath}`, 'utf8');
}

test('the Android player is built to pause when headphones are unplugged', () => {
  const source = readSource('android/src/main/java/expo/modules/audio/AudioPlayer.kt');
  const builderCalls = /ExoPlayer\.Builder\(context\)(\s+\.set.+)+/.exec(source)?.[0];
  expect(builderCalls).toContain('.setHandleAudioBecomingNoisy(true)');
});

test('Android requests permanent audio focus for doNotMix, before and from API 26', () => {
  const source = readSource('android/src/main/java/expo/modules/audio/AudioModule.kt');
  const focusTypes = source.match(/(?<=DO_NOT_MIX\) \{\s+AudioManager\.)\w+/g);
  expect(focusTypes).toEqual(['AUDIOFOCUS_GAIN', 'AUDIOFOCUS_GAIN']);
});

test('the iOS player calls the blocking currentDate() only for a loaded live stream', () => {
  const callLines = readSource('ios/AudioPlayer.swift').match(/.*currentDate\(\).*/g);
  expect(callLines).toEqual([expect.stringContaining('guard isLoaded, isLive, let currentDate')]);
});

test('iOS removes all targets of each remote command that it adds a target to', () => {
  const source = readSource('ios/MediaController.swift');
  const registeredCommands = source.match(/\w+(?=\.addTarget)/g);
  expect(registeredCommands).toContain('togglePlayPauseCommand');
  expect(source.match(/\w+(?=\.removeTarget\(nil\))/g)).toEqual(registeredCommands);
});

test.each(['android', 'apple'])('%s builds expo-audio from the patched source', (platform) => {
  expect(resolveAutolinking(platform).configuration?.buildFromSource).toEqual(['expo-audio']);
});
