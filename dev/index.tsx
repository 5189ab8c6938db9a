import './preview/browser-environment';
import { registerRootComponent } from 'expo';
import { type ReactNode, Suspense, use } from 'react';
import { Platform } from 'react-native';
import book from '@/dev/generated/book.json';
import { createPhoneApp } from './phone';
import { createPreviewApp } from './preview/preview';

const createApp = Platform.OS === 'web' ? createPreviewApp : createPhoneApp;
const appPromise = createApp(book, process.env.EXPO_PUBLIC_DEV_MEDIA_PORT ?? '');

function DevApp(): ReactNode {
  return use(appPromise);
}

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
