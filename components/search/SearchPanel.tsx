import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';
import { QueryInput } from '@/components/ui/QueryInput';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Toolbar } from '@/components/ui/Toolbar';
import { useSearchIndex } from '@/contexts/BookContext';
import { useEntitlement } from '@/contexts/EntitlementContext';
import { useRecentQueries } from '@/hooks/use-recent-queries';
import { type SearchScope, searchBook } from '@/lib/search/search';
import { t } from '@/locales/i18n';
import { ResultList } from './ResultList';

const SCOPES: SearchScope[] = ['all', 'verses', 'glossary'];

/** Holds the query, so that a keystroke renders nothing outside it. */
export function SearchPanel(): ReactNode {
  const searchIndex = useSearchIndex();
  const entitlement = useEntitlement();
  const { addQuery } = useRecentQueries();
  const [query, setQuery] = useState('');
  const [scope, setScope] = useState<SearchScope>('all');
  const results = searchBook(searchIndex, query, scope, entitlement);

  function submitQuery(): void {
    Keyboard.dismiss();
    addQuery(query);
  }

  return (
    <>
      <Toolbar>
        <QueryInput
          autoFocus
          label={t('search.field')}
          value={query}
          onChangeText={setQuery}
          onSubmitEditing={submitQuery}
        />
        <SegmentedControl
          options={SCOPES}
          selectedOption={scope}
          getLabel={(option) => t(`search.scope.${option}`)}
          onSelect={setScope}
        />
      </Toolbar>
      <ResultList
        query={query}
        scope={scope}
        results={results}
        onSelectQuery={setQuery}
        onOpen={submitQuery}
      />
    </>
  );
}
