import { useUserData } from '@/contexts/UserDataContext';
import type { LoadFailure } from '@/lib/store/store';
import type { UserData } from '@/services/storage/user-data';

/** Returns null when every store in `storeNames` has loaded. */
export function useLoadFailure(storeNames: (keyof UserData)[]): LoadFailure | null {
  const userData = useUserData();
  const loadStatuses = storeNames.map((storeName) => userData[storeName].loadStatus);
  if (loadStatuses.includes('newer')) return 'newerStorage';
  return loadStatuses.includes('unreadable') ? 'unreadableStorage' : null;
}
