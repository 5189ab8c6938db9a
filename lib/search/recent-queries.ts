import { z } from 'zod';
import { normalizeText, removeSeparators } from '@/lib/persian/normalize';
import { MIN_QUERY_LENGTH } from './query';

const MAX_RECENT_QUERY_COUNT = 10;

export const recentQuerySchema = z.object({ text: z.string().min(1), at: z.iso.datetime() });

export type RecentQuery = z.infer<typeof recentQuerySchema>;

/** Puts `query` first and removes its earlier spellings. Ignores a query too short to search. */
export function addRecentQuery(recentQueries: RecentQuery[], query: RecentQuery): RecentQuery[] {
  const queryKey = getQueryKey(query.text);
  if (queryKey.length < MIN_QUERY_LENGTH) return recentQueries;
  const otherQueries = recentQueries.filter(({ text }) => getQueryKey(text) !== queryKey);
  return [query, ...otherQueries].slice(0, MAX_RECENT_QUERY_COUNT);
}

function getQueryKey(text: string): string {
  return removeSeparators(normalizeText(text));
}
