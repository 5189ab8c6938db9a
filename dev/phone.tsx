import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { DevSettings } from 'react-native';
import { App } from '@/app/App';
import type { BookPackage } from '@/lib/book/book-package';
import { createDeviceServices } from '@/services/services';
import { createFakeBilling } from './stand-ins/fake-billing';
import { attachSwitches } from './stand-ins/switches';

/** The real device services with the fake Billing, and the switches in the developer menu. */
export async function createPhoneApp(book: BookPackage, mediaPort: string): Promise<ReactNode> {
  // The media store runs on the computer that served this bundle.
  const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
  const billing = createFakeBilling();
  const deviceServices = createDeviceServices(billing, `http://${host}:${mediaPort}`);
  const { services, switches } = await attachSwitches(deviceServices, billing);
  for (const [title, action] of Object.entries(switches)) DevSettings.addMenuItem(title, action);
  return <App book={book} services={services} />;
}
