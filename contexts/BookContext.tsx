import { createContext, type ReactNode, useState } from 'react';
import { type Book, createBook } from '@/lib/book/book';
import type { BookPackage } from '@/lib/book/book-package';
import { createSearchIndex, type SearchIndex } from '@/lib/search/search';
import { useRequiredContext } from './use-required-context';

const BookContext = createContext<Book | null>(null);
const SearchIndexContext = createContext<SearchIndex | null>(null);

interface BookProviderProps {
  bookPackage: BookPackage;
  children: ReactNode;
}

export function BookProvider({ bookPackage, children }: BookProviderProps): ReactNode {
  const [book] = useState(() => createBook(bookPackage));
  const [searchIndex] = useState(() => createSearchIndex(book));
  return (
    <BookContext value={book}>
      <SearchIndexContext value={searchIndex}>{children}</SearchIndexContext>
    </BookContext>
  );
}

export function useBook(): Book {
  return useRequiredContext(BookContext, 'BookContext');
}

export function useSearchIndex(): SearchIndex {
  return useRequiredContext(SearchIndexContext, 'SearchIndexContext');
}
