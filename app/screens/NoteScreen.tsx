import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { ScreenProps } from '@/app/routes';
import { formatFavoriteName } from '@/components/favorites/favorite-labels';
import { NoteEditor } from '@/components/favorites/NoteEditor';
import { Screen } from '@/components/layout/Screen';
import { BadgeButton } from '@/components/ui/BadgeButton';
import { Header } from '@/components/ui/Header';
import { useBook } from '@/contexts/BookContext';
import { useFavoritesController } from '@/contexts/FavoritesContext';
import { listFavorites } from '@/lib/favorites/favorite-list';
import { t } from '@/locales/i18n';

export function NoteScreen({ navigation, route }: ScreenProps<'Note'>): ReactNode {
  const book = useBook();
  const favorites = useStore(useFavoritesController().favorites);
  const [item] = listFavorites(
    book,
    favorites.filter(({ id }) => id === route.params.favoriteId),
  );
  return (
    <Screen
      header={
        <Header title={t('favorites.note.title')} subtitle={item && formatFavoriteName(item)}>
          <BadgeButton label={t('favorites.note.done')} onPress={() => navigation.goBack()} />
        </Header>
      }
    >
      {item && <NoteEditor item={item} />}
    </Screen>
  );
}
