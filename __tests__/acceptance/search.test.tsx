import { screen, within } from '@testing-library/react-native';
import { renderApp } from '@/__tests__/support/render-app';
import { book } from '@/__tests__/support/sample-content';
import { getButton, HIGHLIGHT_STYLE, pressButton, typeQuery } from '@/__tests__/support/screen';
import { TEST_DATE } from '@/__tests__/support/stored-data';
import { t } from '@/locales/i18n';

test('4. a query without madda finds the couplet and highlights the match', async () => {
  await renderApp();
  await pressButton(t('search.title'));

  await typeQuery('اسمان');

  const result = getButton(book.getCouplet('p101-1').first);
  expect(within(result).getByText('آسمان')).toHaveStyle(HIGHLIGHT_STYLE);
});

test('5. a 1-character query runs no search and keeps the recent queries visible', async () => {
  await renderApp({ storedData: { recentQueries: [{ text: 'باغبان', at: TEST_DATE }] } });
  await pressButton(t('search.title'));

  await typeQuery('ب');

  expect(getButton('باغبان')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /، بیت/ })).toBeNull();
});
