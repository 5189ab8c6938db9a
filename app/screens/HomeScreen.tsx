import type { ReactNode } from 'react';
import type { ScreenProps } from '@/app/routes';
import { ContinueCard } from '@/components/home/ContinueCard';
import { SectionRow } from '@/components/home/SectionRow';
import { Screen } from '@/components/layout/Screen';
import { Card } from '@/components/ui/Card';
import { Cover } from '@/components/ui/Cover';
import { Header } from '@/components/ui/Header';
import { Heading } from '@/components/ui/Heading';
import { IconButton } from '@/components/ui/IconButton';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { useBook } from '@/contexts/BookContext';
import { useProgress } from '@/contexts/ProgressContext';
import { countFinishedPoems } from '@/lib/progress/poem-progress';
import { t } from '@/locales/i18n';

const HEADER_LINKS = [
  { route: 'Search', icon: 'search-outline', label: t('search.title') },
  { route: 'Favorites', icon: 'star-outline', label: t('favorites.title') },
  { route: 'Glossary', icon: 'book-outline', label: t('glossary.title') },
  { route: 'Downloads', icon: 'download-outline', label: t('downloads.title') },
  { route: 'Settings', icon: 'settings-outline', label: t('settings.title') },
] as const;

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactNode {
  const { title, sections, poems, couplets } = useBook();
  const poemIds = poems.map((poem) => poem.id);
  const finishedCount = useProgress((records) => countFinishedPoems(records, poemIds));
  const summary =
    finishedCount > 0
      ? t('home.progress', { finished: finishedCount, total: poems.length })
      : t('home.summary', { chapters: sections.length - 1, couplets: couplets.length });
  return (
    <Screen
      header={
        <Header title={t('common.appName')} isRoot>
          {HEADER_LINKS.map(({ route, icon, label }) => (
            <IconButton
              key={route}
              icon={icon}
              label={label}
              onPress={() => navigation.navigate(route)}
            />
          ))}
        </Header>
      }
    >
      <ScrollPage>
        <Cover title={title} subtitle={summary} />
        <ContinueCard />
        <Heading title={t('home.contents')} />
        {sections.map((section, index) => (
          <Card key={section.id} isFirst={index === 0} isLast={index === sections.length - 1}>
            <SectionRow section={section} />
          </Card>
        ))}
      </ScrollPage>
    </Screen>
  );
}
