import type { ReactNode } from 'react';
import type { ScreenProps } from '@/app/routes';
import { Reader } from '@/components/reader/Reader';
import { AccessGate } from '@/components/unlock/AccessGate';
import { useBook } from '@/contexts/BookContext';

export function ReaderScreen({ route }: ScreenProps<'Reader'>): ReactNode {
  const book = useBook();
  const { poemId, coupletIndex, lookup } = route.params;
  const range = lookup?.range ?? null;
  const initialIndex = lookup ? (range?.fromIndex ?? 0) : coupletIndex;
  const poem = book.getPoem(poemId);
  return (
    <AccessGate key={poemId} section={book.getSection(poem.sectionId)} poem={poem}>
      <Reader poem={poem} initialIndex={initialIndex} initialRange={range} />
    </AccessGate>
  );
}
