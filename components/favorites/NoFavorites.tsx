import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { useBook } from '@/contexts/BookContext';
import { useResumePosition } from '@/hooks/use-access';
import type { KindFilter } from '@/lib/favorites/favorite-filter';
import { t } from '@/locales/i18n';

export function NoFavorites({ kind }: { kind: KindFilter }): ReactNode {
  const navigation = useNavigation();
  const position = useResumePosition();
  const [firstPoem] = useBook().poems;
  const poemId = position?.poemId ?? firstPoem?.id;
  return (
    <ScrollPage>
      <EmptyState
        icon="star-outline"
        title={t(`favorites.emptyTitle.${kind}`)}
        message={t(`favorites.emptyMessage.${kind}`)}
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
