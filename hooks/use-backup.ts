import { useState } from 'react';
import { useBook } from '@/contexts/BookContext';
import { useFavoritesController } from '@/contexts/FavoritesContext';
import { useServices } from '@/contexts/ServicesContext';
import { useUserData } from '@/contexts/UserDataContext';
import { type BackupOutcome, createBackupController } from '@/lib/backup/backup-controller';
import { useLoadFailure } from './use-load-failure';

interface BackupActions {
  /** The outcome of the latest export or import, until it is cleared. */
  outcome: BackupOutcome | null;
  exportBackup(): void;
  importBackup(): void;
  clearOutcome(): void;
}

export function useBackup(): BackupActions {
  const userData = useUserData();
  const [outcome, setOutcome] = useState<BackupOutcome | null>(null);
  const controller = createBackupController({
    book: useBook(),
    files: useServices().backupFiles,
    favoritesController: useFavoritesController(),
    progress: userData.progress,
    position: userData.position,
    loadFailure: useLoadFailure(['favorites', 'progress', 'position']),
  });

  async function runCommand(command: () => Promise<BackupOutcome | null>): Promise<void> {
    setOutcome(null);
    setOutcome(await command());
  }

  return {
    outcome,
    exportBackup: () => runCommand(controller.exportBackup),
    importBackup: () => runCommand(controller.importBackup),
    clearOutcome: () => setOutcome(null),
  };
}
