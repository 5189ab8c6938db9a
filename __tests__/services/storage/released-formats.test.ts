import { launchStorage, onFailure } from '@/__tests__/support/storage-harness';

// A fixture holds what one release stored. It is never edited: a new format adds a migration.
import formatV1 from './format-v1.json';

const { 'toranj.downloads': downloadsV1, ...otherRecordsV1 } = formatV1;

test.each(Object.entries(otherRecordsV1))('%s in format 1 opens whole', async (key, envelope) => {
  const userData = await launchStorage(formatV1);

  const data = userData[key.replace('toranj.', '')].getState();

  expect({ data }).toMatchObject({ data: envelope.data });
});

test('downloads in format 1 keep every field except progress', async () => {
  const expectedRecords = downloadsV1.data.map((record) => ({ ...record, progress: undefined }));

  const { downloads } = await launchStorage(formatV1);

  expect(downloads.getState()).toEqual(expectedRecords);
});

test('format 1 opens without a reported failure', async () => {
  await launchStorage(formatV1);

  expect(onFailure).not.toHaveBeenCalled();
});

test('settings in format 1 gain the defaults of the later fields', async () => {
  const { settings } = await launchStorage(formatV1);

  expect(settings.getState()).toMatchObject({ showMeanings: false, autoAdvance: true });
});

test('migrated settings keep a change to a later field across a restart', async () => {
  const { settings } = await launchStorage(formatV1);
  const expectedSettings = { ...settings.getState(), showMeanings: true };

  settings.replaceState(expectedSettings);

  expect((await launchStorage()).settings.getState()).toEqual(expectedSettings);
});

test('the position in format 1 becomes the progress of its poem', async () => {
  const { progress } = await launchStorage(formatV1);

  expect(progress.getState()).toMatchObject([
    { poemId: 'p103', coupletIndex: 11, isFinished: false },
  ]);
});

test('a position that is stored after the first launch does not become progress', async () => {
  const { position } = await launchStorage();

  position.replaceState(formatV1['toranj.position'].data);

  expect((await launchStorage()).progress.getState()).toEqual([]);
});
