import AsyncStorage from '@react-native-async-storage/async-storage';
import { fakeSecureStore, secureItems } from '@/__tests__/support/fake-secure-store';
import { flushWrites, launchStorage } from '@/__tests__/support/storage-harness';
import { FULL_ENTITLEMENT } from '@/__tests__/support/stored-data';

const KEY = 'toranj.entitlement';
const envelope = { version: 1, data: FULL_ENTITLEMENT };

async function readBackedUpText() {
  return (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).join();
}

test('a new purchase token is not written to AsyncStorage', async () => {
  const { entitlement } = await launchStorage();

  entitlement.replaceState(FULL_ENTITLEMENT);
  await flushWrites();

  expect(await readBackedUpText()).not.toContain('purchaseToken');
});

test('a launch removes the token of 1.0.0 from AsyncStorage, with its backups', async () => {
  await launchStorage({ [KEY]: envelope, [`${KEY}.backup.1`]: envelope });

  expect(await readBackedUpText()).not.toContain('purchaseToken');
});

test('the moved entitlement loads at the next launch', async () => {
  await launchStorage({ [KEY]: envelope });

  const { entitlement } = await launchStorage();

  expect(entitlement.getState()).toEqual(FULL_ENTITLEMENT);
});

test('the keychain item is not restorable to another phone', async () => {
  await launchStorage({ [KEY]: envelope });

  expect(secureItems.get(KEY)).toMatchObject({ isRestorable: false });
});

describe('when the secure store rejects the move', () => {
  beforeEach(() => {
    fakeSecureStore.setValueWithKeyAsync.mockRejectedValueOnce(
      new Error('Keystore is unavailable'),
    );
  });

  test('the entitlement still loads', async () => {
    const { entitlement } = await launchStorage({ [KEY]: envelope });

    expect(entitlement.getState()).toEqual(FULL_ENTITLEMENT);
  });

  test('the next launch completes the move', async () => {
    await launchStorage({ [KEY]: envelope });

    await launchStorage();

    expect(secureItems.get(KEY)?.text).toBe(JSON.stringify(envelope));
  });
});
