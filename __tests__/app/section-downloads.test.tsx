import { screen } from '@testing-library/react-native';
import {
  createFakeServices,
  emitEvent,
  type FakeServices,
  renderApp,
} from '@/__tests__/support/render-app';
import { book, freeSection, getTrack, lockedPoem } from '@/__tests__/support/sample-content';
import { getButton, pressButton, queryButton } from '@/__tests__/support/screen';
import { formatPoemName } from '@/lib/book/book-labels';
import { getLocalPath } from '@/lib/downloads/download-paths';
import { t } from '@/locales/i18n';
import { joinLabels } from '@/locales/labels';

const STOP_LABEL = joinLabels(t('downloads.pauseSection'), freeSection.title);
const DELETE_LABEL = joinLabels(t('downloads.deleteSection'), freeSection.title);

const tracks = freeSection.poemIds.map((poemId) => getTrack(book.getPoem(poemId)));
const otherSectionTrack = getTrack(lockedPoem);
let files: FakeServices['audioFiles'];
let connection: FakeServices['connection'];

beforeEach(async () => {
  const services = createFakeServices();
  ({ audioFiles: files, connection } = services);
  files.addTrackFile(otherSectionTrack);
  await renderApp({ services });
  await pressButton(t('downloads.title'));
  await pressButton(joinLabels(t('downloads.downloadSection'), freeSection.title));
});

test('Stop pauses every transfer of the section', async () => {
  await pressButton(STOP_LABEL);

  expect(files.listRunningTransfers()).toEqual([]);
});

test('a running section keeps Stop when one file has failed', async () => {
  await emitEvent(() => files.failTransfer(tracks[0], 'server'));

  expect(getButton(STOP_LABEL)).toBeOnTheScreen();
});

test('a running section keeps Stop when one file is paused', async () => {
  const poemName = formatPoemName(book.getPoem(tracks[0].poemId));

  await pressButton(joinLabels(t('downloads.action.pause'), poemName));

  expect(getButton(STOP_LABEL)).toBeOnTheScreen();
});

test('a running section can queue its remaining files', async () => {
  await emitEvent(() => files.failTransfer(tracks[0], 'server'));

  await pressButton(t('downloads.downloadRest'));

  expect(screen.queryByText(t('downloads.error.server'))).toBeNull();
});

describe('a collapsed section', () => {
  beforeEach(() => pressButton(freeSection.title));

  test('counts its failures', async () => {
    await emitEvent(() => files.failTransfer(tracks[0], 'server'));

    expect(screen.getByText(t('downloads.sectionNote.failed', { total: 1 }))).toBeOnTheScreen();
  });

  test.each([
    ['wifi', 'active'],
    ['cellular', 'waitingForWifi'],
    ['offline', 'waitingForConnection'],
  ] as const)('with the connection %s, counts its files as %s', async (state, noteType) => {
    await emitEvent(() => connection.replaceState(state));

    const expectedNote = t(`downloads.sectionNote.${noteType}`, { total: tracks.length });
    expect(screen.getByText(expectedNote)).toBeOnTheScreen();
  });
});

describe('deleting a section', () => {
  beforeEach(async () => {
    await emitEvent(() => files.completeTransfer(tracks[0]));
    await emitEvent(() => files.emitProgress(tracks[1], 0.5));
    await pressButton(DELETE_LABEL);
  });

  test('removes its complete and partial files, and no others', async () => {
    await pressButton(t('downloads.confirmDelete'));

    expect(files.listFiles()).toMatchObject([{ path: getLocalPath(otherSectionTrack) }]);
  });

  test('removes nothing when it is cancelled', async () => {
    await pressButton(t('common.cancel'));

    expect(files.listFiles()).toHaveLength(3);
  });

  test('is no longer offered afterwards', async () => {
    await pressButton(t('downloads.confirmDelete'));

    expect(queryButton(DELETE_LABEL)).toBeNull();
  });
});
