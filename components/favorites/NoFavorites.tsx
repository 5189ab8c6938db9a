import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { useBook } from '@/contexts/BookContext';
import { useResumePosition } from '@/hooks/use-access';
import type { FavoriteFilter } from '@/lib/favorites/favorite-list';
import { t } from '@/locales/i18n';

export function NoFavorites({ filter }: { filter: FavoriteFilter }): ReactNode {
  const navigation = useNavigation();
  const position = useResumePosition();
  const [firstPoem] = useBook().poems;
  const poemId = position?.poemId ?? firstPoem?.id;
  return (
    <ScrollPage>
      <EmptyState
        icon="star-outline"
        title={t(`favorites.emptyTitle.${filter}`)}
        message={t(`favorites.emptyMessage.${filter}`)}
      >
        {poemId !== undefined && (
          <Button
            label={position ? t('home.continueReading') : t('favorites.startReading')}
            onPress={() => navigation.navigate('Reader', { poemId })}
          />
        )}
      </EmptyState>
    </ScrollPage>
  );
}
