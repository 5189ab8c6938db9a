import AsyncStorage from '@react-native-async-storage/async-storage';
import * as fc from 'fast-check';
import { createPhone } from '@/__tests__/support/favorites-harness';
import { book, freePoem, shortPoem } from '@/__tests__/support/sample-content';
import { launchStorage } from '@/__tests__/support/storage-harness';
import { createRange } from '@/lib/book/couplet-range';
import { getFavoriteTarget } from '@/lib/favorites/favorite';
import { listFavorites } from '@/lib/favorites/favorite-list';

const targetArbitrary = fc.constantFrom(
  { poemId: freePoem.id, range: null },
  { poemId: freePoem.id, range: createRange(0) },
  { poemId: freePoem.id, range: createRange(0, 2) },
  { poemId: shortPoem.id, range: null },
);
const actionArbitrary = fc.record({
  name: fc.oneof(
    { weight: 4, arbitrary: fc.constant('toggleFavorite') },
    { weight: 6, arbitrary: fc.constantFrom('saveNote', 'removeFavorite', 'undoRemovals') },
    { weight: 2, arbitrary: fc.constantFrom('expireRemovals', 'restartApp', 'moveToEmptyPhone') },
  ),
  target: targetArbitrary,
  note: fc.string({ unit: 'binary' }).filter((note) => note === '' || note.trim() !== ''),
});

interface ModelRecord {
  target: unknown;
  createdAt: string;
  note?: string;
  isRemovalPending: boolean;
}

/** Applies each action to the real controller and storage, and to a model that is newest first. */
async function createSimulation() {
  await jest.runAllTimersAsync();
  await AsyncStorage.clear();
  let phone = createPhone(await launchStorage());
  let model: ModelRecord[] = [];

  const findRecord = (target) => model.find((record) => record.target === target);
  const findFavoriteId = (target) =>
    phone.getFavorites().find(({ createdAt }) => createdAt === findRecord(target)?.createdAt)?.id;

  function finalizeRemovals() {
    model = model.filter((record) => !record.isRemovalPending);
  }

  return {
    toggleFavorite({ target }) {
      phone.toggleFavorite(target);
      const record = findRecord(target);
      if (record) record.isRemovalPending = !record.isRemovalPending;
      else model.unshift({ target, createdAt: new Date().toISOString(), isRemovalPending: false });
    },
    saveNote({ target, note }) {
      if (!findFavoriteId(target)) return;
      phone.saveNote(findFavoriteId(target), note);
      findRecord(target).note = note || undefined;
    },
    removeFavorite({ target }) {
      if (!findFavoriteId(target)) return;
      phone.removeFavorite(findFavoriteId(target));
      findRecord(target).isRemovalPending = true;
    },
    undoRemovals() {
      phone.undoRemovals();
      for (const record of model) record.isRemovalPending = false;
    },
    expireRemovals() {
      jest.advanceTimersByTime(5000);
      finalizeRemovals();
    },
    async restartApp() {
      phone = createPhone(await launchStorage());
      finalizeRemovals();
    },
    async moveToEmptyPhone() {
      const text = await phone.exportText();
      await AsyncStorage.clear();
      phone = createPhone(await launchStorage());
      await phone.importContent(text);
      finalizeRemovals();
    },
    assertAgreement() {
      const listedRecords = listFavorites(book, phone.getFavorites()).map(({ favorite }) => ({
        target: getFavoriteTarget(favorite),
        createdAt: favorite.createdAt,
        note: favorite.note,
        isRemovalPending: false,
      }));
      expect(listedRecords).toEqual(model.filter((record) => !record.isRemovalPending));
      expect(phone.getRemovals()).toHaveLength(model.length - listedRecords.length);
    },
  };
}

async function runSequence(actions) {
  const simulation = await createSimulation();
  for (const action of actions) {
    await jest.advanceTimersByTimeAsync(1);
    await simulation[action.name](action);
    simulation.assertAgreement();
  }
}

test('any sequence of toggle, note, delete, undo, timeout, restart and transfer agrees with the model', async () => {
  const sequenceArbitrary = fc.array(actionArbitrary, { minLength: 10, maxLength: 40 });

  await fc.assert(fc.asyncProperty(sequenceArbitrary, runSequence), { seed: 1257, numRuns: 200 });
});
