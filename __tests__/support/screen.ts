import { fireEvent, screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';
import { formatCoupletNumber, formatPoemName } from '@/lib/book/book-labels';
import type { Poem } from '@/lib/book/book-package';
import { getSpanText } from '@/lib/reading/text-segments';
import { t } from '@/locales/i18n';
import { THEMES } from '@/theme/tokens';
import { createLabelPattern } from './label-pattern';
import { advanceTimers } from './render-app';
import { book, getCouplet } from './sample-content';

/** The mocked sizes in setup.ts. */
const ROW_HEIGHT = 100;
const LIST_SIZE = { width: 400, height: 900 };
/** Long enough for a list to finish its first layout. */
const LAYOUT_TIMEOUT_MS = 50;

type TouchPoint = { pageX: number; pageY: number };

export const HIGHLIGHT_STYLE = { backgroundColor: THEMES.day.colors.highlight };

export function getButton(label: string) {
  return screen.getByRole('button', { name: createLabelPattern(label) });
}

export function queryButton(label: string) {
  return screen.queryByRole('button', { name: createLabelPattern(label) });
}

export async function dispatchEvent(element: ReactTestInstance, name: string, ...data: unknown[]) {
  fireEvent(element, name, ...data);
  await advanceTimers(LAYOUT_TIMEOUT_MS);
}

/** Without `point`, the event has no coordinates, like a press from a screen reader. */
export function pressElement(element: ReactTestInstance, point?: TouchPoint) {
  return dispatchEvent(element, 'press', { nativeEvent: { ...point }, timeStamp: Date.now() });
}

export function pressButton(label: string, point?: TouchPoint) {
  return pressElement(getButton(label), point);
}

export function typeQuery(text: string) {
  return dispatchEvent(screen.getByRole('searchbox'), 'changeText', text);
}

export function runAccessibilityAction(element: ReactTestInstance, label: string) {
  const { name } = element.props.accessibilityActions.find((action) => action.label === label);
  return dispatchEvent(element, 'accessibilityAction', { nativeEvent: { actionName: name } });
}

/** Drags the list that contains `row`, so that the row at `rowIndex` is at its top. */
export async function scrollList(row: ReactTestInstance, rowIndex: number) {
  fireEvent(row, 'scrollBeginDrag');
  await emitScroll(row, rowIndex);
}

/** Emits only the native list's scroll event. `remainingHeight` is how much further it can scroll. */
export function emitScroll(row: ReactTestInstance, rowIndex: number, remainingHeight = 10_000) {
  const y = rowIndex * ROW_HEIGHT;
  return dispatchEvent(row, 'scroll', {
    nativeEvent: {
      contentOffset: { x: 0, y },
      contentSize: { ...LIST_SIZE, height: y + LIST_SIZE.height + remainingHeight },
      layoutMeasurement: LIST_SIZE,
    },
  });
}

export async function openPoem(poem: Poem) {
  await pressButton(book.getSection(poem.sectionId).title);
  await pressButton(formatPoemName(poem));
}

export function getCoupletRow(coupletIndex: number) {
  return screen.getByRole('listitem', {
    name: createLabelPattern(formatCoupletNumber(coupletIndex)),
  });
}

export function getBackgroundColor(element: ReactTestInstance): string {
  return (
    StyleSheet.flatten(element.props.style)?.backgroundColor ?? getBackgroundColor(element.parent)
  );
}

/** Returns the number labels of the highlighted rows, such as «بیت ۳». */
export function listHighlightedCouplets(color = THEMES.day.colors.highlight) {
  return screen
    .getAllByRole('listitem')
    .filter((row) => getBackgroundColor(row) === color)
    .map((row) => row.props.accessibilityLabel.split('،')[0].replace(/\s/g, ' '));
}

export function listSelectedCouplets() {
  return listHighlightedCouplets(THEMES.day.colors.selection);
}

export function getGlossedWord(poem: Poem, coupletIndex: number) {
  const couplet = getCouplet(poem, coupletIndex);
  return within(getCoupletRow(coupletIndex)).getByText(getSpanText(couplet, couplet.wordRefs[0]));
}

export async function selectRange(anchorIndex: number, otherIndex = anchorIndex) {
  await dispatchEvent(getCoupletRow(anchorIndex), 'longPress');
  await pressElement(getCoupletRow(otherIndex));
}

/** The gesture itself needs real layout, and is covered in e2e/. */
export function swipeFavorite(poem: Poem) {
  return dispatchEvent(getButton(poem.name), 'swipeableWillOpen');
}

export function queryUnlockTitle() {
  return screen.queryByRole('heading', { name: t('unlock.title') });
}

export const BUY_LABEL = t('unlock.buy', { price: '۴٫۹۹ دلار' });

export async function completePurchase() {
  await pressButton(BUY_LABEL);
  await pressButton(t('unlock.continue'));
}

/** Searches the text and the labels of every mounted screen, the back stack included. */
export function isTextExposed(text: string) {
  const options = { exact: false, includeHiddenElements: true };
  return (
    screen.queryAllByText(text, options).length + screen.queryAllByLabelText(text, options).length >
    0
  );
}
