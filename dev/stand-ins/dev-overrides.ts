import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import type { Connection } from '@/lib/network/connection';
import { createValueStore, type ValueStore } from '@/lib/store/store';
import type { Services } from '@/services/services';
import { encodeRecord } from '@/services/storage/record-codec';
import { RECORD_FORMATS } from '@/services/storage/record-formats';
import { BILLING_OUTCOMES, type FakeBilling, PURCHASE_STATUSES } from './fake-billing';

const PURCHASE_KEY = 'fake-store.purchase';
const CONNECTIONS: Connection[] = ['wifi', 'cellular', 'offline'];

/** Actions by `name=value`, which is both the developer menu's title and the URL parameter. */
export type DevOverrides = Record<string, () => unknown>;

/** Returns `services` with a connection and free space that the returned `overrides` control. */
export async function attachOverrides(
  services: Services,
  billing: FakeBilling,
): Promise<{ services: Services; overrides: DevOverrides }> {
  await persistPurchase(billing);
  const connection = createValueStore(services.connection.getState());
  services.connection.subscribe(connection.replaceState);
  const disk = createValueStore<'normal' | 'full'>('normal');
  const audioFiles = {
    ...services.audioFiles,
    getFreeBytes: () => (disk.getState() === 'full' ? 0 : services.audioFiles.getFreeBytes()),
  };

  async function reinstallApp(): Promise<void> {
    await AsyncStorage.multiRemove(Object.values(RECORD_FORMATS).map(({ key }) => key));
    const { entitlement } = RECORD_FORMATS;
    await services.secureStorage.setItem(
      entitlement.key,
      encodeRecord(entitlement, entitlement.defaultValue),
    );
    for (const { path } of audioFiles.listFiles()) audioFiles.removeFile(path);
    await reloadAppAsync();
  }

  return {
    services: { ...services, connection, audioFiles },
    overrides: {
      ...createOverrides('billing', BILLING_OUTCOMES, billing.outcome),
      ...createOverrides('purchase', PURCHASE_STATUSES, billing.purchase),
      ...createOverrides('connection', CONNECTIONS, connection),
      ...createOverrides('disk', ['normal', 'full'], disk),
      'app=reinstall': reinstallApp,
    },
  };
}

/** The key is not one of the app's, so the purchase outlives `app=reinstall`. */
async function persistPurchase({ purchase }: FakeBilling): Promise<void> {
  const storedStatus = await AsyncStorage.getItem(PURCHASE_KEY);
  purchase.replaceState(PURCHASE_STATUSES.find((status) => status === storedStatus) ?? 'notOwned');
  purchase.subscribe((status) => AsyncStorage.setItem(PURCHASE_KEY, status));
}

function createOverrides<Value extends string>(
  name: string,
  values: readonly Value[],
  store: ValueStore<Value>,
): DevOverrides {
  return Object.fromEntries(
    values.map((value) => [`${name}=${value}`, () => store.replaceState(value)]),
  );
}
