import AsyncStorage from '@react-native-async-storage/async-storage';
import { book } from '@/__tests__/support/sample-content';
import { loadUserData } from '@/services/storage/user-data';

// A fixture holds what one release stored. It is never edited: a new format adds a migration.
import formatV1 from './format-v1.json';

test.each(Object.entries(formatV1))(
  '%s in format 1 decodes without data loss',
  async (key, envelope) => {
    await AsyncStorage.setItem(key, JSON.stringify(envelope));

    const userData = await loadUserData(book, jest.fn());

    expect(userData[key.replace('toranj.', '')].getState()).toEqual(envelope.data);
  },
);
