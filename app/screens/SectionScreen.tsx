import type { ReactNode } from 'react';
import type { ScreenProps } from '@/app/routes';
import { Screen } from '@/components/layout/Screen';
import { PlaySectionButton } from '@/components/playback/PlaySectionButton';
import { PoemList } from '@/components/section/PoemList';
import { Header } from '@/components/ui/Header';
import { AccessGate } from '@/components/unlock/AccessGate';
import { useBook } from '@/contexts/BookContext';
import { useProgress } from '@/contexts/ProgressContext';
import { formatSectionDetail } from '@/lib/book/book-labels';
import { countFinishedPoems } from '@/lib/progress/poem-progress';

export function SectionScreen({ route }: ScreenProps<'Section'>): ReactNode {
  const section = useBook().getSection(route.params.sectionId);
  const finishedCount = useProgress((records) => countFinishedPoems(records, section.poemIds));
  const subtitle = formatSectionDetail(section, finishedCount);
  return (
    <AccessGate section={section}>
      <Screen
        header={
          <Header title={section.title} subtitle={subtitle}>
            <PlaySectionButton section={section} />
          </Header>
        }
      >
        <PoemList section={section} />
      </Screen>
    </AccessGate>
  );
}
