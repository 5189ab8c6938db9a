import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { useFavorite, useFavoritesController } from '@/contexts/FavoritesContext';
import { formatPoemName } from '@/lib/book/book-labels';
import type { Poem } from '@/lib/book/book-package';
import { t } from '@/locales/i18n';
import type { ColorName } from '@/theme/tokens';

interface PoemFavoriteButtonProps {
  poem: Poem;
  outlineColor?: ColorName;
}

export function PoemFavoriteButton({ poem, outlineColor }: PoemFavoriteButtonProps): ReactNode {
  const { toggleFavorite } = useFavoritesController();
  const isFavorite = useFavorite(poem, null) !== undefined;
  const labelKey = isFavorite ? 'favorites.removePoem' : 'favorites.addPoem';
  return (
    <IconButton
      icon={isFavorite ? 'star' : 'star-outline'}
      color={isFavorite ? 'accentIcon' : outlineColor}
      label={t(labelKey, { poem: formatPoemName(poem) })}
      aria-selected={isFavorite}
      onPress={() => toggleFavorite({ poemId: poem.id, range: null })}
    />
  );
}
