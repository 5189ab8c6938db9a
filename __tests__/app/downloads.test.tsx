import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { sampleBook } from '@/__tests__/support/books';
import {
  createFakeServices,
  emitEvent,
  type FakeServices,
  renderApp,
  restartApp,
  setAppState,
} from '@/__tests__/support/render-app';
import {
  bookPackage,
  freePoem,
  freeSection,
  getTrack,
  lockedPoem,
  lockedSection,
} from '@/__tests__/support/sample-content';
import { completePurchase, getButton, pressButton, queryButton } from '@/__tests__/support/screen';
import { formatPoemName } from '@/lib/book/book-labels';
import type { Poem } from '@/lib/book/book-package';
import { createDoneDownload } from '@/lib/downloads/download';
import { t } from '@/locales/i18n';
import { joinLabels } from '@/locales/labels';

const track = getTrack(freePoem);

function formatActionLabel(action: string, poem = freePoem) {
  return joinLabels(t(`downloads.action.${action}`), formatPoemName(poem));
}

async function openDownloadsWithFile(poem: Poem) {
  const services = createFakeServices();
  services.audioFiles.addTrackFile(getTrack(poem));
  await renderApp({ services });
  await pressButton(t('downloads.title'));
  return services.audioFiles;
}

describe('a download started in Section', () => {
  let files: FakeServices['audioFiles'];

  beforeEach(async () => {
    files = (await renderApp()).audioFiles;
    await pressButton(freeSection.title);
    await pressButton(formatActionLabel('download'));
  });

  test('shows its percentage in the Reader', async () => {
    await emitEvent(() => files.emitProgress(track, 0.64));

    await pressButton(formatPoemName(freePoem));

    expect(screen.getByText('۶۴٪')).toBeOnTheScreen();
  });

  test('pauses from its button', async () => {
    await pressButton(formatActionLabel('pause'));

    expect(files.isTransferring(track)).toBe(false);
  });

  test('resumes from its button', async () => {
    await pressButton(formatActionLabel('pause'));

    await pressButton(formatActionLabel('resume'));

    expect(files.isTransferring(track)).toBe(true);
  });

  test('shows the reason for a failure', async () => {
    await emitEvent(() => files.failTransfer(track, 'notFound'));

    expect(screen.getByText(t('downloads.error.notFound'))).toBeOnTheScreen();
  });

  test('can be retried after a failure', async () => {
    await emitEvent(() => files.failTransfer(track, 'server'));

    await pressButton(formatActionLabel('retry'));

    expect(files.isTransferring(track)).toBe(true);
  });

  test('keeps its percentage across a restart', async () => {
    await emitEvent(() => files.emitProgress(track, 0.78));
    await pressButton(formatActionLabel('pause'));

    await restartApp({ services: { ...createFakeServices(), audioFiles: files } });
    await pressButton(freeSection.title);

    expect(screen.getByText(t('downloads.status.paused', { percent: '۷۸٪' }))).toBeOnTheScreen();
  });

  test('stays queued after a network error in the background', async () => {
    await setAppState('background');

    await emitEvent(() => files.failTransfer(track, 'network'));

    expect(screen.getByText(t('downloads.status.queued'))).toBeOnTheScreen();
  });

  test('continues when the app returns from the background', async () => {
    await setAppState('background');
    await emitEvent(() => files.failTransfer(track, 'network'));

    await setAppState('active');

    expect(files.isTransferring(track)).toBe(true);
  });

  test('opens its row in Downloads once it is done', async () => {
    await emitEvent(() => files.completeTransfer(track));

    await pressButton(formatActionLabel('manage'));

    expect(getButton(formatActionLabel('delete'))).toBeOnTheScreen();
  });
});

test('a poem without a track has no download button', async () => {
  await renderApp({ book: sampleBook });

  await pressButton(freeSection.title);

  expect(queryButton(formatActionLabel('download'))).toBeNull();
});

test.each([
  ['nothing downloaded', bookPackage, t('downloads.emptyTitle')],
  ['a package without tracks', sampleBook, t('downloads.noTracksTitle')],
])('Downloads has a state for %s', async (_state, testPackage, expectedTitle) => {
  await renderApp({ book: testPackage });

  await pressButton(t('downloads.title'));

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test('Downloads shows the used space', async () => {
  await openDownloadsWithFile(freePoem);

  expect(screen.getByText('۱ مگابایت')).toBeOnTheScreen();
});

test('the used space includes partial files', async () => {
  const services = createFakeServices();
  services.audioFiles.addPartialFile(track, 0.25);
  await renderApp({ services });

  await pressButton(t('downloads.title'));

  expect(screen.getByText('۲۵۰ کیلوبایت')).toBeOnTheScreen();
});

test('a phone restored with records and without files has nothing downloaded', async () => {
  await renderApp({ storedData: { downloads: [createDoneDownload(track)] } });

  await pressButton(t('downloads.title'));

  expect(screen.getByText(t('downloads.emptyTitle'))).toBeOnTheScreen();
});

test('a complete file stays downloaded when the records are unreadable', async () => {
  await AsyncStorage.setItem('toranj.downloads', '{');

  await openDownloadsWithFile(freePoem);

  expect(screen.getByText(t('downloads.onDevice', { total: 1 }))).toBeOnTheScreen();
});

test('a file that cannot be deleted shows a notice', async () => {
  const files = await openDownloadsWithFile(freePoem);
  jest.spyOn(files, 'removeFile').mockImplementation(() => {
    throw new Error('EIO');
  });
  await pressButton(freeSection.title);

  await pressButton(formatActionLabel('delete'));

  expect(screen.getByText(t('downloads.deleteFailed', { total: 1 }))).toBeOnTheScreen();
});

test('a row shows the name of its poem', async () => {
  await openDownloadsWithFile(freePoem);

  await pressButton(freeSection.title);

  expect(screen.getByText(freePoem.name, { exact: false })).toBeOnTheScreen();
});

test.each([
  ['confirmed', t('downloads.confirmDelete'), 0],
  ['cancelled', t('common.cancel'), 1],
])('Delete all is applied only when confirmed: %s', async (_answer, label, expectedFileCount) => {
  const files = await openDownloadsWithFile(freePoem);
  await pressButton(t('downloads.deleteAll'));

  await pressButton(label);

  expect(files.listFiles()).toHaveLength(expectedFileCount);
});

test('a file of a locked section can be deleted', async () => {
  const files = await openDownloadsWithFile(lockedPoem);
  await pressButton(lockedSection.title);

  await pressButton(formatActionLabel('delete', lockedPoem));

  expect(files.listFiles()).toEqual([]);
});

test('Back after a purchase from a locked section returns to Downloads', async () => {
  await openDownloadsWithFile(freePoem);
  await pressButton(lockedSection.title);
  await completePurchase();

  await pressButton(t('common.back'));

  expect(
    getButton(joinLabels(t('downloads.downloadSection'), lockedSection.title)),
  ).toBeOnTheScreen();
});
