import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Snackbar } from '@/components/ui/Snackbar';
import { useFavoritesController } from '@/contexts/FavoritesContext';
import { UNDO_TIMEOUT_MS } from '@/lib/favorites/favorites-controller';
import { t } from '@/locales/i18n';
import { formatRemovalMessage } from './favorite-labels';

export function UndoSnackbar(): ReactNode {
  const controller = useFavoritesController();
  const removals = useStore(controller.removals);
  if (!removals) return null;
  return (
    <Snackbar
      message={formatRemovalMessage(removals.value)}
      action={{
        label: t('favorites.undo'),
        onPress: controller.undoRemovals,
        timeoutMs: UNDO_TIMEOUT_MS,
        expiresAtMs: removals.expiresAtMs,
      }}
    />
  );
}
