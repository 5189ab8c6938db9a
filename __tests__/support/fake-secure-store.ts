/** The native module of expo-secure-store. The constant's value is from SecureStoreAccessible.swift. */

const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

/** As in the iOS keychain, an item is restored to another phone unless it is for this device only. */
export const secureItems = new Map<string, { text: string; isRestorable: boolean }>();

export const fakeSecureStore = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  getValueWithKeyAsync: jest.fn(async (key: string) => secureItems.get(key)?.text ?? null),
  setValueWithKeyAsync: jest.fn(async (text: string, key: string, options) => {
    const isRestorable = options.keychainAccessible !== AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    secureItems.set(key, { text, isRestorable });
  }),
};
