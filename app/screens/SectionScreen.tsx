import type { ReactNode } from 'react';
import type { ScreenProps } from '@/app/routes';
import { Screen } from '@/components/layout/Screen';
import { PoemRow } from '@/components/section/PoemRow';
import { Header } from '@/components/ui/Header';
import { List } from '@/components/ui/List';
import { AccessGate } from '@/components/unlock/AccessGate';
import { useBook } from '@/contexts/BookContext';
import { formatSectionDetail } from '@/lib/book/book-labels';

export function SectionScreen({ route }: ScreenProps<'Section'>): ReactNode {
  const book = useBook();
  const section = book.getSection(route.params.sectionId);
  return (
    <AccessGate section={section}>
      <Screen header={<Header title={section.title} subtitle={formatSectionDetail(section)} />}>
        <List
          data={section.poemIds.map(book.getPoem)}
          keyExtractor={(poem) => poem.id}
          renderItem={({ item: poem }) => <PoemRow poem={poem} />}
        />
      </Screen>
    </AccessGate>
  );
}
