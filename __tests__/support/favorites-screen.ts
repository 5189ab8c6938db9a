import { screen } from '@testing-library/react-native';
import type { Poem } from '@/lib/book/book-package';
import type { Favorite } from '@/lib/favorites/favorite';
import { t } from '@/locales/i18n';
import { renderApp } from './render-app';
import { book } from './sample-content';
import { pressButton } from './screen';

export async function openFavorites(favorites: Favorite[]) {
  const services = await renderApp({ storedData: { favorites } });
  await pressButton(t('favorites.title'));
  return services;
}

export function openFavoriteMenu(poem: Poem) {
  return pressButton(t('favorites.menu', { name: poem.name }));
}

/** Returns the poem name of each mounted card. */
export function listCardNames() {
  return screen
    .getAllByRole('button')
    .map((button) => button.props.accessibilityLabel.split('،')[0])
    .filter((name) => book.poems.some((poem) => poem.name === name));
}
