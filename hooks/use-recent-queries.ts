import { useStore } from 'zustand';
import { useUserData } from '@/contexts/UserDataContext';
import { addRecentQuery, type RecentQuery } from '@/lib/search/recent-queries';

interface RecentQueries {
  queries: RecentQuery[];
  addQuery(text: string): void;
  clearQueries(): void;
}

export function useRecentQueries(): RecentQueries {
  const { recentQueries } = useUserData();
  return {
    queries: useStore(recentQueries),
    addQuery: (text) => {
      const query = { text: text.trim(), at: new Date().toISOString() };
      recentQueries.replaceState(addRecentQuery(recentQueries.getState(), query));
    },
    clearQueries: () => recentQueries.replaceState([]),
  };
}
