import * as fc from 'fast-check';
import { createPhone, createStores } from '@/__tests__/support/favorites-harness';
import { createRange } from '@/lib/book/couplet-range';
import { createFavorite, getTargetKey } from '@/lib/favorites/favorite';

const SEPARATOR = '\n———\n';

const poemIdArbitrary = fc.constantFrom('p103', 'p104', 'p999');
const dateArbitrary = fc.nat(5).map((day) => new Date(Date.UTC(2027, 0, day)).toISOString());
const textArbitrary = fc.oneof(
  fc.constantFrom('الف', 'الف ب', 'الف\n\nب', ' ب\n', 'ب ———'),
  fc.string({ unit: 'binary', maxLength: 499, size: 'max' }).map((text) => `${text}.`),
);
const noteArbitrary = fc
  .array(textArbitrary, { maxLength: 2 })
  .map((texts) => texts.join(SEPARATOR) || undefined);
const favoriteArbitrary = fc
  .record({
    id: fc.uuid(),
    poemId: poemIdArbitrary,
    range: fc.constantFrom(null, createRange(0), createRange(0, 9)),
    createdAt: dateArbitrary,
    note: noteArbitrary,
  })
  .map(({ id, createdAt, note, ...target }) => ({
    ...createFavorite(target, id, createdAt),
    note,
  }));
const positionFields = {
  poemId: poemIdArbitrary,
  coupletIndex: fc.nat(9),
  updatedAt: dateArbitrary,
};
const progressArbitrary = fc
  .uniqueArray(fc.record({ ...positionFields, isFinished: fc.boolean() }), {
    selector: ({ poemId }) => poemId,
  })
  .map((records) => records.sort((left, right) => left.updatedAt.localeCompare(right.updatedAt)));
const storedDataArbitrary = fc.record({
  favorites: fc.uniqueArray(favoriteArbitrary, { selector: getTargetKey }),
  progress: progressArbitrary,
  position: fc.option(fc.record(positionFields)),
});

type Phone = ReturnType<typeof createPhone>;

function assertForTwoPhones(checkProperty: (source: Phone, destination: Phone) => Promise<void>) {
  return fc.assert(
    fc.asyncProperty(storedDataArbitrary, storedDataArbitrary, (sourceData, destinationData) =>
      checkProperty(
        createPhone(createStores(sourceData)),
        createPhone(createStores(destinationData)),
      ),
    ),
    { seed: 1257, numRuns: 150 },
  );
}

async function transferBackup(source: Phone, destination: Phone) {
  return destination.importContent(await source.exportText());
}

test('an import on an empty phone restores everything but the ids', () =>
  assertForTwoPhones(async (source) => {
    const emptyPhone = createPhone();

    await transferBackup(source, emptyPhone);

    expect(emptyPhone.getStoredData()).toEqual({
      ...source.getStoredData(),
      favorites: source.getFavorites().map((favorite) => ({ ...favorite, id: expect.any(String) })),
    });
  }));

test('an import leaves each target of either phone once, with its earliest date', () =>
  assertForTwoPhones(async (source, destination) => {
    const toEntry = (favorite) => [getTargetKey(favorite), favorite.createdAt] as const;
    const entries = [...source.getFavorites(), ...destination.getFavorites()].map(toEntry);
    const expectedDates = new Map(entries.sort().reverse());

    await transferBackup(source, destination);

    expect(destination.getFavorites().map(toEntry).sort()).toEqual([...expectedDates].sort());
  }));

test('an import keeps each note of either phone whole', () =>
  assertForTwoPhones(async (source, destination) => {
    const originals = [...source.getFavorites(), ...destination.getFavorites()];

    await transferBackup(source, destination);

    const notes = new Map(
      destination.getFavorites().map((item) => [getTargetKey(item), item.note]),
    );
    for (const original of originals) {
      for (const text of original.note?.split(SEPARATOR) ?? []) {
        expect(notes.get(getTargetKey(original))).toContain(text.trim());
      }
    }
  }));

test('an import moves no progress of either phone backward', () =>
  assertForTwoPhones(async (source, destination) => {
    const originals = [source, destination].flatMap((phone) => phone.getStoredData().progress);

    await transferBackup(source, destination);

    for (const { poemId, coupletIndex, isFinished } of originals) {
      const record = destination.getStoredData().progress.find((other) => other.poemId === poemId);
      expect(record.coupletIndex).toBeGreaterThanOrEqual(coupletIndex);
      expect(Number(record.isFinished)).toBeGreaterThanOrEqual(Number(isFinished));
    }
  }));

test('a second import of a file changes nothing', () =>
  assertForTwoPhones(async (source, destination) => {
    await transferBackup(source, destination);
    const expectedData = destination.getStoredData();

    const outcome = await transferBackup(source, destination);

    expect(outcome).toMatchObject({ summary: { addedCount: 0, progressCount: 0 } });
    expect(destination.getStoredData()).toEqual(expectedData);
  }));

test('after one round trip between two phones, another changes nothing', () =>
  assertForTwoPhones(async (source, destination) => {
    async function runRoundTrip() {
      await transferBackup(source, destination);
      await transferBackup(destination, source);
      return [source.getStoredData(), destination.getStoredData()];
    }
    const expectedData = await runRoundTrip();

    expect(await runRoundTrip()).toEqual(expectedData);
  }));
