import { type ReactNode, useDeferredValue, useState } from 'react';
import { AlphabeticalList } from '@/components/glossary/AlphabeticalList';
import { FilteredList } from '@/components/glossary/FilteredList';
import { Screen } from '@/components/layout/Screen';
import { Header } from '@/components/ui/Header';
import { QueryInput } from '@/components/ui/QueryInput';
import { Toolbar } from '@/components/ui/Toolbar';
import { useBook } from '@/contexts/BookContext';
import { t } from '@/locales/i18n';

export function GlossaryScreen(): ReactNode {
  const entryCount = useBook().glossEntries.length;
  const [inputText, setInputText] = useState('');
  const query = useDeferredValue(inputText.trim());
  return (
    <Screen
      header={
        <Header title={t('glossary.title')} subtitle={t('glossary.total', { total: entryCount })} />
      }
    >
      <Toolbar>
        <QueryInput label={t('glossary.filter')} value={inputText} onChangeText={setInputText} />
      </Toolbar>
      {query === '' ? (
        <AlphabeticalList />
      ) : (
        <FilteredList query={query} onClear={() => setInputText('')} />
      )}
    </Screen>
  );
}
