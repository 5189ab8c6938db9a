import { freePoem } from '@/__tests__/support/sample-content';
import {
  createPoemFavorite,
  createRangeFavorite,
  createSettings,
} from '@/__tests__/support/stored-data';
import { decodeRecord, encodeRecord } from '@/services/storage/record-codec';
import { RECORD_FORMATS } from '@/services/storage/record-formats';

const { favorites, settings } = RECORD_FORMATS;

test('decoding a list discards only the invalid record', () => {
  const validFavorite = createPoemFavorite(freePoem);
  const invalidFavorite = { ...createRangeFavorite(freePoem, 3), fromIndex: 7 };
  const storedText = encodeRecord(favorites, [invalidFavorite, validFavorite]);

  expect(decodeRecord(favorites, storedText).value).toEqual([validFavorite]);
});

test.each([1, 2])('decoding settings in version %i discards only the invalid field', (version) => {
  const data = createSettings({ theme: 'night', fontSize: 99 });

  expect(decodeRecord(settings, JSON.stringify({ version, data })).value).toEqual(
    createSettings({ theme: 'night' }),
  );
});
