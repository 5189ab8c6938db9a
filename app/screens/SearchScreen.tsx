import type { ReactNode } from 'react';
import { Screen } from '@/components/layout/Screen';
import { SearchPanel } from '@/components/search/SearchPanel';
import { Header } from '@/components/ui/Header';
import { t } from '@/locales/i18n';

export function SearchScreen(): ReactNode {
  return (
    <Screen header={<Header title={t('search.title')} />}>
      <SearchPanel />
    </Screen>
  );
}
