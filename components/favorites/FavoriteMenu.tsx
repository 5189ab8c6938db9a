import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { useBook } from '@/contexts/BookContext';
import { useFavoritesController } from '@/contexts/FavoritesContext';
import { useIsPoemLocked } from '@/hooks/use-access';
import { useTextActions } from '@/hooks/use-text-actions';
import type { ListedFavorite } from '@/lib/favorites/favorite-list';
import { hasNote } from '@/lib/favorites/note';
import { formatShareText } from '@/lib/reading/share-text';
import { t } from '@/locales/i18n';
import { formatFavoriteName } from './favorite-labels';

interface FavoriteMenuProps {
  item: ListedFavorite;
  onClose(): void;
}

export function FavoriteMenu({ item, onClose }: FavoriteMenuProps): ReactNode {
  const navigation = useNavigation();
  const { removeFavorite } = useFavoritesController();
  const { copyText, shareText } = useTextActions();
  const { favorite, poem, range } = item;
  const isLocked = useIsPoemLocked(poem.id);
  const text = formatShareText(useBook(), poem, range ?? undefined);
  const sharingActions: SheetAction[] = [
    { icon: 'copy-outline', label: t('selection.copy'), onPress: () => copyText(text) },
    { icon: 'share-social-outline', label: t('selection.share'), onPress: () => shareText(text) },
  ];
  const actions: SheetAction[] = [
    {
      icon: 'create-outline',
      label: t(hasNote(favorite) ? 'favorites.note.edit' : 'favorites.note.add'),
      onPress: () => navigation.navigate('Note', { favoriteId: favorite.id }),
    },
    ...(isLocked ? [] : sharingActions),
    {
      icon: 'trash-outline',
      label: t('favorites.remove'),
      isDestructive: true,
      onPress: () => removeFavorite(favorite.id),
    },
  ];
  return <ActionSheet title={formatFavoriteName(item)} actions={actions} onClose={onClose} />;
}
