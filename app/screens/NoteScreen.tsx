import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { ScreenProps } from '@/app/routes';
import { formatFavoriteName } from '@/components/favorites/favorite-labels';
import { NoteEditor } from '@/components/favorites/NoteEditor';
import { Screen } from '@/components/layout/Screen';
import { Header } from '@/components/ui/Header';
import { PillButton } from '@/components/ui/PillButton';
import { useBook } from '@/contexts/BookContext';
import { useFavoritesController } from '@/contexts/FavoritesContext';
import { listFavorites } from '@/lib/favorites/favorite-list';
import { t } from '@/locales/i18n';
import { SPACING } from '@/theme/tokens';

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
          <View style={styles.action}>
            <PillButton label={t('favorites.note.done')} onPress={() => navigation.goBack()} />
          </View>
        </Header>
      }
    >
      {item && <NoteEditor item={item} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  action: { paddingEnd: SPACING.md },
});
