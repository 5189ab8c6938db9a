import type { ReactNode } from 'react';
import { DevSettings, NativeModules } from 'react-native';
import { App } from '@/app/App';
import type { BookPackage } from '@/lib/book/book-package';
import { createDeviceServices } from '@/services/services';
import { attachOverrides } from './stand-ins/dev-overrides';
import { createFakeBilling } from './stand-ins/fake-billing';

/** The real device services with the fake Billing, and the overrides in the developer menu. */
export async function createPhoneApp(book: BookPackage, mediaPort: string): Promise<ReactNode> {
  // The media store runs on the computer that served this bundle.
  const { hostname } = new URL(NativeModules.SourceCode.getConstants().scriptURL);
  const billing = createFakeBilling();
  const deviceServices = createDeviceServices(billing, `http://${hostname}:${mediaPort}`);
  const { services, overrides } = await attachOverrides(deviceServices, billing);
  for (const [title, action] of Object.entries(overrides)) DevSettings.addMenuItem(title, action);
  return <App book={book} services={services} />;
}
