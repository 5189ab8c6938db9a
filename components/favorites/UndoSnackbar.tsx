import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Snackbar } from '@/components/ui/Snackbar';
import { useFavoritesController } from '@/contexts/FavoritesContext';
import { countRemovedFavorites } from '@/lib/favorites/favorite-list';
import { UNDO_TIMEOUT_MS } from '@/lib/favorites/favorites-controller';
import { t } from '@/locales/i18n';

export function UndoSnackbar(): ReactNode {
  const controller = useFavoritesController();
  const removals = useStore(controller.removals);
  if (!removals) return null;
  const removedCount = countRemovedFavorites(removals.value);
  return (
    <Snackbar
      message={
        removedCount === 1
          ? t('favorites.removed')
          : t('favorites.removedSeveral', { total: removedCount })
      }
      action={{
        label: t('favorites.undo'),
        onPress: controller.undoRemovals,
        timeoutMs: UNDO_TIMEOUT_MS,
        expiresAtMs: removals.expiresAtMs,
      }}
    />
  );
}
