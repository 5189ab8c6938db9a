import AsyncStorage from '@react-native-async-storage/async-storage';
import { freePoem, shortPoem } from '@/__tests__/support/sample-content';
import { launchStorage } from '@/__tests__/support/storage-harness';
import { type Favorite, getFavoriteTarget } from '@/lib/favorites/favorite';
import { createFavoritesController, UNDO_TIMEOUT_MS } from '@/lib/favorites/favorites-controller';
import { createRange } from '@/lib/reading/couplet-range';

/** Runs random sequences against the real controller and storage, and against a simple model. */

import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';

const TARGETS = [
  { poemId: freePoem.id, range: null },
  { poemId: freePoem.id, range: createRange(0) },
  { poemId: freePoem.id, range: createRange(0, 2) },
  { poemId: shortPoem.id, range: null },
];

const targetIndexArbitrary = fc.nat(TARGETS.length - 1);
const actionArbitrary = fc.oneof(
  { weight: 4, arbitrary: fc.record({ type: fc.constant('toggle'), index: targetIndexArbitrary }) },
  { weight: 2, arbitrary: fc.record({ type: fc.constant('delete'), index: targetIndexArbitrary }) },
  { weight: 2, arbitrary: fc.record({ type: fc.constant('undo') }) },
  { weight: 1, arbitrary: fc.record({ type: fc.constantFrom('timeout', 'restart') }) },
);

/** The model holds every favorite ever created, oldest first, each with its current state. */
interface ModelRecord {
  favorite: Favorite;
  targetIndex: number;
  state: 'saved' | 'undoable' | 'deleted';
}

async function launchController() {
  return createFavoritesController((await launchStorage()).favorites, randomUUID);
}

/** For each target, the oldest record that is not deleted wins. */
function undoInModel(model: ModelRecord[]) {
  for (const targetIndex of TARGETS.keys()) {
    const records = model.filter(
      (record) => record.targetIndex === targetIndex && record.state !== 'deleted',
    );
    for (const record of records) record.state = record === records[0] ? 'saved' : 'deleted';
  }
}

async function runSequence(actions) {
  await jest.runAllTimersAsync();
  await AsyncStorage.clear();
  const model: ModelRecord[] = [];
  let controller = await launchController();

  for (const { type, index } of actions) {
    const savedRecord = model.find(
      (record) => record.targetIndex === index && record.state === 'saved',
    );
    if (savedRecord) savedRecord.state = 'undoable';
    if (type === 'toggle') {
      controller.toggleFavorite(TARGETS[index]);
      const favorite = controller.favorites.getState().at(-1);
      if (!savedRecord) model.push({ favorite, targetIndex: index, state: 'saved' });
    } else if (type === 'delete') {
      controller.removeFavorite(savedRecord?.favorite.id ?? 'unknown');
    } else if (type === 'undo') {
      controller.undoRemovals();
      undoInModel(model);
    } else {
      if (type === 'restart') controller = await launchController();
      else jest.advanceTimersByTime(UNDO_TIMEOUT_MS);
      for (const record of model) if (record.state === 'undoable') record.state = 'deleted';
    }

    const expectedRecords = model.filter(({ state }) => state === 'saved');
    const favorites = controller.favorites.getState();
    expect(favorites).toEqual(expectedRecords.map(({ favorite }) => favorite));
    expect(favorites.map(getFavoriteTarget)).toEqual(
      expectedRecords.map(({ targetIndex }) => TARGETS[targetIndex]),
    );
  }
}

test('any sequence of toggle, delete, undo, timeout and restart agrees with the model', async () => {
  jest.useFakeTimers();
  const sequenceArbitrary = fc.array(actionArbitrary, { minLength: 10, maxLength: 40 });

  await fc.assert(fc.asyncProperty(sequenceArbitrary, runSequence), { seed: 1257, numRuns: 300 });
});
