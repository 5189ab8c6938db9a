import { screen } from '@testing-library/react-native';
import { renderApp } from '@/__tests__/support/render-app';
import {
  book,
  freePoem,
  freeSection,
  getCouplet,
  shortPoem,
} from '@/__tests__/support/sample-content';
import {
  completePurchase,
  isTextExposed,
  openPoem,
  pressButton,
  queryUnlockTitle,
} from '@/__tests__/support/screen';
import { t } from '@/locales/i18n';

const lastPrefacePoem = book.getPoem('p102');
const lastFreePoem = book.getPoem('p106');
const firstPaidPoem = book.getPoem('p107');
const firstPaidSection = book.getSection('s2');

function getHeading(name: string) {
  return screen.getByRole('heading', { name });
}

beforeEach(() => renderApp());

test('Previous crosses a section boundary', async () => {
  await openPoem(freePoem);

  await pressButton(t('reader.previousPoem'));

  expect(getHeading(lastPrefacePoem.name)).toBeOnTheScreen();
});

test('Next replaces the current screen', async () => {
  await openPoem(shortPoem);
  await pressButton(t('reader.nextPoem'));

  await pressButton(t('common.back'));

  expect(getHeading(freeSection.title)).toBeOnTheScreen();
});

test('a double tap on Next skips no poem', async () => {
  const point = { pageX: 200, pageY: 600 };
  await openPoem(freePoem);

  await pressButton(t('reader.nextPoem'), point);
  await pressButton(t('reader.nextPoem'), point);

  expect(getHeading(shortPoem.name)).toBeOnTheScreen();
});

describe('after Next has crossed into another section', () => {
  beforeEach(async () => {
    await openPoem(lastPrefacePoem);
    await pressButton(t('reader.nextPoem'));
  });

  test('its first poem is open', () => {
    expect(getHeading(freePoem.name)).toBeOnTheScreen();
  });

  test("Back leads to that section's list", async () => {
    await pressButton(t('common.back'));

    expect(getHeading(freeSection.title)).toBeOnTheScreen();
  });

  test('a second Back leads to Home', async () => {
    await pressButton(t('common.back'));
    await pressButton(t('common.back'));

    expect(getHeading(t('home.contents'))).toBeOnTheScreen();
  });
});

describe('the invitation after the last free poem', () => {
  beforeEach(async () => {
    await openPoem(lastFreePoem);
    await pressButton(t('reader.readSection', { section: firstPaidSection.label }));
  });

  test('leads to Unlock', () => {
    expect(queryUnlockTitle()).toBeOnTheScreen();
  });

  test('returns to the poem when Unlock is closed', async () => {
    await pressButton(t('common.close'));

    expect(getHeading(lastFreePoem.name)).toBeOnTheScreen();
  });

  test('continues to the next poem after a purchase', async () => {
    await completePurchase();

    expect(getHeading(firstPaidPoem.name)).toBeOnTheScreen();
  });

  test('leaves the back stack after a purchase', async () => {
    await completePurchase();

    expect(isTextExposed(getCouplet(lastFreePoem, 0).second)).toBe(false);
  });
});
