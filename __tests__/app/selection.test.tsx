import { screen, within } from '@testing-library/react-native';
import { type FakeServices, pressAndroidBack, renderApp } from '@/__tests__/support/render-app';
import { book, freePoem, freeSection, getCouplet } from '@/__tests__/support/sample-content';
import {
  dispatchEvent,
  getCoupletRow,
  getGlossedWord,
  listSelectedCouplets,
  openPoem,
  pressButton,
  pressElement,
  selectRange,
} from '@/__tests__/support/screen';
import { formatSectionName } from '@/lib/book/book-labels';
import { t } from '@/locales/i18n';
import { joinLabels } from '@/locales/labels';

const ATTRIBUTION = joinLabels(
  book.title,
  formatSectionName(freeSection),
  'شعر\u00a0۱',
  freePoem.title,
);

let services: FakeServices;

function formatLine(coupletIndex: number) {
  const { first, second } = getCouplet(freePoem, coupletIndex);
  return `${first} / ${second}`;
}

beforeEach(async () => {
  services = await renderApp();
  await openPoem(freePoem);
});

test.each([
  ['below', 2, 4],
  ['above', 4, 2],
])('a tap %s the long-pressed couplet sets the range', async (_side, anchorIndex, otherIndex) => {
  await selectRange(anchorIndex, otherIndex);

  expect(listSelectedCouplets()).toEqual(['بیت ۳', 'بیت ۴', 'بیت ۵']);
});

test('a long press on an underlined word starts a selection', async () => {
  await dispatchEvent(getGlossedWord(freePoem, 1), 'longPress');

  expect(getCoupletRow(1)).toBeSelected();
});

test('a tap on the couplet number starts a selection', async () => {
  await pressElement(within(getCoupletRow(2)).getByText('۳'));

  expect(getCoupletRow(2)).toBeSelected();
});

test('a tap on an underlined word during a selection sets the range', async () => {
  await selectRange(3);

  await pressElement(getGlossedWord(freePoem, 1));

  expect(screen.getByRole('heading', { name: 'بیت ۲ تا ۴' })).toBeOnTheScreen();
});

test('Android Back clears the selection before it leaves the Reader', async () => {
  await selectRange(1);

  await pressAndroidBack();
  expect(getCoupletRow(1)).not.toBeSelected();
  await pressAndroidBack();

  expect(screen.getByRole('heading', { name: freeSection.title })).toBeOnTheScreen();
});

test.each([
  ['shareText', t('selection.share')],
  ['copyText', t('selection.copy')],
])('%s receives one line per selected couplet and the attribution', async (method, label) => {
  await selectRange(1, 2);

  await pressButton(label);

  const expectedText = [formatLine(1), formatLine(2), ATTRIBUTION].join('\n');
  expect(services.sharing[method]).toHaveBeenCalledWith(expectedText);
});

test('the header shares the whole poem', async () => {
  await pressButton(t('reader.sharePoem'));

  const expectedLines = [
    ...freePoem.coupletIds.map((_id, index) => formatLine(index)),
    ATTRIBUTION,
  ];
  expect(services.sharing.shareText).toHaveBeenCalledWith(expectedLines.join('\n'));
});

test('a failed share shows a notice', async () => {
  services.sharing.shareText.mockRejectedValue(new Error('No share target'));

  await pressButton(t('reader.sharePoem'));

  expect(screen.getByRole('alert')).toHaveTextContent(t('selection.shareFailed'));
});

test('a failed copy shows a notice', async () => {
  services.sharing.copyText.mockRejectedValue(new Error('Clipboard is unavailable'));
  await selectRange(1);

  await pressButton(t('selection.copy'));

  expect(screen.getByRole('alert')).toHaveTextContent(t('selection.copyFailed'));
});
