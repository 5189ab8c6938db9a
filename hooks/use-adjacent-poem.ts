import { StackActions, useNavigation } from '@react-navigation/native';
import { useBook } from '@/contexts/BookContext';
import { findAdjacentPoem } from '@/lib/book/book';
import type { Poem } from '@/lib/book/book-package';

interface AdjacentPoem {
  poem: Poem;
  openPoem(): void;
}

/** Returns the poem before (`offset` -1) or after (1) the open one, or null at the book's ends. */
export function useAdjacentPoem(currentPoem: Poem, offset: -1 | 1): AdjacentPoem | null {
  const navigation = useNavigation();
  const poem = findAdjacentPoem(useBook(), currentPoem, offset);
  if (!poem) return null;
  const action =
    poem.sectionId === currentPoem.sectionId
      ? StackActions.replace('Reader', { poemId: poem.id })
      : StackActions.push('Reader', { poemId: poem.id, entersSection: true });
  return { poem, openPoem: () => navigation.isFocused() && navigation.dispatch(action) };
}
