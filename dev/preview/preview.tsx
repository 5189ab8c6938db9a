import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { App } from '@/app/App';
import { attachOverrides, type DevOverrides } from '@/dev/stand-ins/dev-overrides';
import { createFakeBilling } from '@/dev/stand-ins/fake-billing';
import type { BookPackage } from '@/lib/book/book-package';
import { createDeviceServices } from '@/services/services';
import { createBrowserAudioFiles } from './browser-audio-files';
import { browserBackupFiles } from './browser-backup-files';
import { browserSecureStorage } from './browser-secure-storage';

/** react-native-web resolves start and end styles from the nearest `dir` prop. */
const DIRECTION_PROPS = { dir: 'rtl' };

export async function createPreviewApp(book: BookPackage, mediaPort: string): Promise<ReactNode> {
  const billing = createFakeBilling();
  const deviceServices = createDeviceServices(billing, `http://${location.hostname}:${mediaPort}`);
  const browserServices = {
    ...deviceServices,
    audioFiles: await createBrowserAudioFiles(),
    backupFiles: browserBackupFiles,
    secureStorage: browserSecureStorage,
    sharing: { ...deviceServices.sharing, shareText: async (text: string) => alert(text) },
  };
  const { services, overrides } = await attachOverrides(browserServices, billing);
  // At launch, a reinstall would reload the page without end.
  applyOverrides({ ...overrides, 'app=reinstall': () => {} }, location.search);
  // Parameters after "#" apply without a reload.
  addEventListener('hashchange', () => applyOverrides(overrides, location.hash.slice(1)));
  return (
    <View {...DIRECTION_PROPS} style={StyleSheet.absoluteFill}>
      <App book={selectBookVariant(book)} services={services} />
    </View>
  );
}

function applyOverrides(overrides: DevOverrides, parameters: string): void {
  for (const [name, value] of new URLSearchParams(parameters)) overrides[`${name}=${value}`]?.();
}

/** `?book=no-tracks` is the package without recitations; `?book=invalid` shows the error screen. */
function selectBookVariant(book: BookPackage): BookPackage {
  switch (new URLSearchParams(location.search).get('book')) {
    case 'no-tracks': {
      const poems = book.poems.map((poem) => ({ ...poem, audioId: null }));
      return { ...book, poems, audioTracks: [] };
    }
    case 'invalid':
      return {} as BookPackage;
    default:
      return book;
  }
}
