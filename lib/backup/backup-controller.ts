import type { Book } from '@/lib/book/book';
import { reportError } from '@/lib/errors/report-error';
import { getFavoriteTarget } from '@/lib/favorites/favorite';
import type { FavoritesController, LimitFailure } from '@/lib/favorites/favorites-controller';
import type { PoemProgress } from '@/lib/progress/poem-progress';
import type { ReadingPosition } from '@/lib/reading/reading-position';
import { fitsStorageLimit } from '@/lib/store/storage-limit';
import type { LoadFailure, ValueStore } from '@/lib/store/store';
import type { BackupFiles, PickedFile } from './backup-files';
import {
  type DecodedBackup,
  decodeBackup,
  encodeBackup,
  type FormatFailure,
} from './backup-format';
import { mergeProgress } from './merge-progress';

export const MAX_FILE_MEGABYTES = 5;

export type BackupFailure =
  FormatFailure | LoadFailure | LimitFailure | 'oversizedFile' | 'readError' | 'shareError';

export interface ImportSummary {
  addedCount: number;
  existingCount: number;
  /** Records of any kind. */
  invalidCount: number;
  /** The added favorites whose poem is not in the package. */
  unlistedCount: number;
  /** The poems whose progress was added or advanced. */
  progressCount: number;
}

export type BackupOutcome =
  | { operation: 'export' | 'import'; failure: BackupFailure }
  | { operation: 'import'; summary: ImportSummary };

/** Each command resolves to the outcome to display, or to null. A failure changes nothing. */
export interface BackupController {
  exportBackup(): Promise<BackupOutcome | null>;
  importBackup(): Promise<BackupOutcome | null>;
}

interface BackupDependencies {
  book: Book;
  files: BackupFiles;
  favoritesController: FavoritesController;
  progress: ValueStore<PoemProgress[]>;
  position: ValueStore<ReadingPosition | null>;
  loadFailure: LoadFailure | null;
}

export function createBackupController({
  book,
  files,
  favoritesController,
  progress,
  position,
  loadFailure,
}: BackupDependencies): BackupController {
  async function exportBackup(): Promise<BackupOutcome | null> {
    if (loadFailure) return { operation: 'export', failure: loadFailure };
    const text = encodeBackup({
      favorites: favoritesController.favorites.getState().map((favorite) => ({
        ...getFavoriteTarget(favorite),
        createdAt: favorite.createdAt,
        note: favorite.note,
      })),
      progress: progress.getState(),
      position: position.getState(),
    });
    try {
      await files.shareFile(`toranj-backup-${new Date().toISOString().slice(0, 10)}.json`, text);
      return null;
    } catch (error) {
      reportError('share the backup file', error);
      return { operation: 'export', failure: 'shareError' };
    }
  }

  async function importBackup(): Promise<BackupOutcome | null> {
    if (loadFailure) return createImportFailure(loadFailure);
    try {
      const file = await files.pickFile();
      return file && (await importFile(file));
    } catch (error) {
      reportError('read the backup file', error);
      return createImportFailure('readError');
    }
  }

  async function importFile(file: PickedFile): Promise<BackupOutcome> {
    const backup = await readBackup(file);
    return 'failure' in backup ? createImportFailure(backup.failure) : mergeBackup(backup);
  }

  function mergeBackup(backup: DecodedBackup): BackupOutcome {
    const storedProgress = new Set(progress.getState());
    const mergedProgress = mergeProgress(progress.getState(), backup.progress);
    // Every limit is checked before the first write.
    if (!fitsStorageLimit(mergedProgress)) return createImportFailure('storageFull');
    const result = favoritesController.importFavorites(backup.favorites);
    if ('failure' in result) return createImportFailure(result.failure);
    const { addedFavorites } = result;
    progress.replaceState(mergedProgress);
    position.replaceState(position.getState() ?? backup.position);
    const summary = {
      addedCount: addedFavorites.length,
      existingCount: backup.favorites.length - addedFavorites.length,
      invalidCount: backup.invalidCount,
      unlistedCount: addedFavorites.filter(({ poemId }) => !book.findPoem(poemId)).length,
      progressCount: mergedProgress.filter((record) => !storedProgress.has(record)).length,
    };
    return { operation: 'import', summary };
  }

  return { exportBackup, importBackup };
}

async function readBackup(file: PickedFile): Promise<DecodedBackup | { failure: BackupFailure }> {
  try {
    if (file.byteCount > MAX_FILE_MEGABYTES * 1e6) return { failure: 'oversizedFile' };
    return decodeBackup(await file.readBytes());
  } finally {
    file.deleteCopy();
  }
}

function createImportFailure(failure: BackupFailure): BackupOutcome {
  return { operation: 'import', failure };
}
