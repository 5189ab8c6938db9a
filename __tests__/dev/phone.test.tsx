import { NativeModules } from 'react-native';
import { sampleBook } from '@/__tests__/support/books';
import { createPhoneApp } from '@/dev/phone';

jest.mock('@/app/App', () => ({ App: () => null }));
jest.mock('react-native/Libraries/Utilities/DevSettings', () => ({
  default: { addMenuItem: jest.fn() },
}));
jest.mock('expo-audio', () => ({}));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

test.each([
  ['a debug build on a phone', '192.168.1.20', '.expo/.virtual-metro-entry.bundle?platform=ios'],
  ['the Android emulator', '10.0.2.2', '.expo/.virtual-metro-entry.bundle?platform=android'],
  ['Expo Go', 'laptop.local', 'index.tsx.bundle?platform=ios&dev=true'],
])('%s finds the media store on the host of its bundle', async (_target, host, bundlePath) => {
  const scriptURL = `http://${host}:8081/${bundlePath}`;
  jest.spyOn(NativeModules.SourceCode, 'getConstants').mockReturnValue({ scriptURL });
  const app = await createPhoneApp(sampleBook, '8092');
  expect(app).toHaveProperty('props.services.mediaUrl', `http://${host}:8092`);
});
