import type { Page } from '@playwright/test';
import { TEST_DATE } from '@/__tests__/support/stored-data';
import { enterSearchQuery, getButton } from '@/e2e/support/app';
import { book, freePoem, getCouplet, lockedPoem } from '@/e2e/support/book';
import { t } from '@/locales/i18n';
import { joinLabels } from '@/locales/labels';
import { captureScene } from './scene';

const recentQueries = ['آسمان', 'شمع و پروانه', 'تواضع'].map((text) => ({ text, at: TEST_DATE }));
const [homograph] = book.glossEntries
  .filter((entry) => entry.otherSenseIds.length > 0)
  .sort((a, b) => b.coupletIds.length - a.coupletIds.length);

async function filterGlossary(page: Page, query: string) {
  await getButton(page, t('glossary.title')).tap();
  await page.getByRole('searchbox').fill(query);
}

captureScene('search-empty', {}, (page) => enterSearchQuery(page, ''));
captureScene('search-recent', { storedData: { recentQueries } }, (page) =>
  enterSearchQuery(page, ''),
);
captureScene('search-results', {}, (page) => enterSearchQuery(page, 'اسمان'));
captureScene('search-capped', {}, (page) => enterSearchQuery(page, 'که'));
captureScene('search-nothing', {}, (page) => enterSearchQuery(page, 'هواپیما'));
captureScene('search-poems', {}, (page) => enterSearchQuery(page, 'فروتنی'));
captureScene('search-story', {}, (page) => enterSearchQuery(page, lockedPoem.name));
captureScene('search-any-order', {}, (page) => {
  const { first, second } = getCouplet(freePoem, 0);
  return enterSearchQuery(page, [second, first].map((text) => text.split(' ').at(-1)).join(' '));
});
captureScene('search-fuzzy', {}, (page) =>
  enterSearchQuery(page, `${getCouplet(freePoem, 0).first} هواپیما`),
);
captureScene('search-locked', {}, (page) =>
  enterSearchQuery(page, book.couplets.at(-1)?.second ?? ''),
);

captureScene('search-glossary', {}, async (page) => {
  await enterSearchQuery(page, 'شاه');
  await getButton(page, t('search.scope.glossary')).tap();
});

captureScene('glossary', {}, (page) => filterGlossary(page, ''));
captureScene('glossary-filter', {}, (page) => filterGlossary(page, homograph.normHeadword));
captureScene('glossary-form', {}, (page) => filterGlossary(page, 'بخسبد'));
captureScene('glossary-no-match', {}, (page) => filterGlossary(page, 'هواپیما'));

captureScene('glossary-entry', {}, async (page) => {
  await filterGlossary(page, homograph.normHeadword);
  await getButton(page, joinLabels(homograph.headword, homograph.meaning)).tap();
});
