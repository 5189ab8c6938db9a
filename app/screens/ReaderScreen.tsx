import type { ReactNode } from 'react';
import type { ScreenProps } from '@/app/routes';
import { Reader } from '@/components/reader/Reader';
import { AccessGate } from '@/components/unlock/AccessGate';
import { useBook } from '@/contexts/BookContext';

export function ReaderScreen({ route }: ScreenProps<'Reader'>): ReactNode {
  const book = useBook();
  const poem = book.getPoem(route.params.poemId);
  return (
    <AccessGate key={poem.id} section={book.getSection(poem.sectionId)} poem={poem}>
      <Reader poem={poem} visit={route.params} />
    </AccessGate>
  );
}
