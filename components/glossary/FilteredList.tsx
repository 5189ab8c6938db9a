import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { useSearchIndex } from '@/contexts/BookContext';
import { useScrollReset } from '@/hooks/use-scroll-reset';
import { type GlossaryRow, groupSenses } from '@/lib/glossary/letter-rows';
import { filterGlossEntries } from '@/lib/search/glossary-search';
import { t } from '@/locales/i18n';
import { EntryList } from './EntryList';

interface FilteredListProps {
  query: string;
  onClear(): void;
}

export function FilteredList({ query, onClear }: FilteredListProps): ReactNode {
  const { glossary } = useSearchIndex();
  const listRef = useScrollReset<GlossaryRow>(query);
  const entries = filterGlossEntries(glossary, query);
  if (entries.length > 0)
    return <EntryList ref={listRef} rows={groupSenses(entries)} query={query} />;
  return (
    <ScrollPage>
      <EmptyState
        icon="book-outline"
        title={t('glossary.noMatchTitle')}
        message={t('glossary.noMatchMessage')}
      >
        <Button variant="secondary" label={t('glossary.showAll')} onPress={onClear} />
      </EmptyState>
    </ScrollPage>
  );
}
