import type { ReactNode } from 'react';
import type { ScreenProps } from '@/app/routes';
import { CoupletLink } from '@/components/book/CoupletLink';
import { EntryHeader } from '@/components/glossary/EntryHeader';
import { Screen } from '@/components/layout/Screen';
import { Card } from '@/components/ui/Card';
import { Header } from '@/components/ui/Header';
import { List } from '@/components/ui/List';
import { useBook } from '@/contexts/BookContext';
import { t } from '@/locales/i18n';

export function GlossaryEntryScreen({ route }: ScreenProps<'GlossaryEntry'>): ReactNode {
  const book = useBook();
  const entry = book.getGlossEntry(route.params.glossId);
  return (
    <Screen header={<Header title={t('glossary.title')} />}>
      <List
        hasMargins
        data={entry.coupletIds.map(book.getCouplet)}
        keyExtractor={(couplet) => couplet.id}
        ListHeaderComponent={<EntryHeader entry={entry} />}
        renderItem={({ item: couplet, index }) => (
          <Card isFirst={index === 0} isLast={index === entry.coupletIds.length - 1}>
            <CoupletLink
              couplet={couplet}
              highlights={couplet.wordRefs.filter((wordRef) => wordRef.glossId === entry.id)}
              showsSection
            />
          </Card>
        )}
      />
    </Screen>
  );
}
