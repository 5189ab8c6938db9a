import type { ReactNode } from 'react';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { t } from '@/locales/i18n';

interface BackupMenuProps {
  onExport(): void;
  onImport(): void;
  onClose(): void;
}

export function BackupMenu({ onExport, onImport, onClose }: BackupMenuProps): ReactNode {
  const actions: SheetAction[] = [
    {
      icon: 'save-outline',
      label: t('favorites.backup.export'),
      detail: t('favorites.backup.exportDetail'),
      onPress: onExport,
    },
    {
      icon: 'folder-open-outline',
      label: t('favorites.backup.import'),
      detail: t('favorites.backup.importDetail'),
      onPress: onImport,
    },
  ];
  return <ActionSheet title={t('favorites.backup.title')} actions={actions} onClose={onClose} />;
}
