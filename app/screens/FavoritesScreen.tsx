import { type ReactNode, useState } from 'react';
import { BackupMenu } from '@/components/favorites/BackupMenu';
import { BackupReport } from '@/components/favorites/BackupReport';
import { FavoriteMenu } from '@/components/favorites/FavoriteMenu';
import { FilterableFavorites } from '@/components/favorites/FilterableFavorites';
import { NoFavorites } from '@/components/favorites/NoFavorites';
import { Screen } from '@/components/layout/Screen';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { useListedFavorites } from '@/contexts/FavoritesContext';
import { useBackup } from '@/hooks/use-backup';
import type { ListedFavorite } from '@/lib/favorites/favorite-list';
import { t } from '@/locales/i18n';

export function FavoritesScreen(): ReactNode {
  const items = useListedFavorites();
  const [menuItem, setMenuItem] = useState<ListedFavorite | null>(null);
  const [isBackupMenuOpen, setIsBackupMenuOpen] = useState(false);
  const { outcome, exportBackup, importBackup, clearOutcome } = useBackup();
  const hasFavorites = items.length > 0;
  const subtitle = hasFavorites ? t('favorites.total', { total: items.length }) : undefined;
  return (
    <Screen
      header={
        <Header title={t('favorites.title')} subtitle={subtitle}>
          <IconButton
            icon="ellipsis-vertical"
            size={20}
            label={t('favorites.backup.menu')}
            onPress={() => setIsBackupMenuOpen(true)}
          />
        </Header>
      }
      sheet={
        isBackupMenuOpen ? (
          <BackupMenu
            onExport={exportBackup}
            onImport={importBackup}
            onClose={() => setIsBackupMenuOpen(false)}
          />
        ) : (
          menuItem && <FavoriteMenu item={menuItem} onClose={() => setMenuItem(null)} />
        )
      }
    >
      {outcome && <BackupReport outcome={outcome} onDismiss={clearOutcome} />}
      {hasFavorites ? (
        <FilterableFavorites items={items} onOpenMenu={setMenuItem} />
      ) : (
        <NoFavorites kind="all" />
      )}
    </Screen>
  );
}
