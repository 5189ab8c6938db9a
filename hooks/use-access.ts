import { useStore } from 'zustand';
import { useBook } from '@/contexts/BookContext';
import { useEntitlement } from '@/contexts/EntitlementContext';
import { useUserData } from '@/contexts/UserDataContext';
import { getVisibleCouplet, isPoemAccessible, type VisibleCouplet } from '@/lib/access/access';
import type { Couplet } from '@/lib/book/book-package';
import { type ReadingPosition, reconcilePosition } from '@/lib/reading/reading-position';

export function useIsPoemLocked(poemId: string): boolean {
  return !isPoemAccessible(useBook(), poemId, useEntitlement());
}

export function useVisibleCouplet(couplet: Couplet): VisibleCouplet {
  return getVisibleCouplet(useBook(), couplet, useEntitlement());
}

/** Returns the stored position, or null when there is none or its poem is locked or missing. */
export function useResumePosition(): ReadingPosition | null {
  const book = useBook();
  const entitlement = useEntitlement();
  const position = reconcilePosition(book, useStore(useUserData().position));
  return position && isPoemAccessible(book, position.poemId, entitlement) ? position : null;
}
