import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { PillButton } from '@/components/ui/PillButton';
import { useFavoritesController } from '@/contexts/FavoritesContext';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useBackHandler } from '@/hooks/use-back-handler';
import { formatRange } from '@/lib/book/book-labels';
import type { Poem } from '@/lib/book/book-package';
import type { CoupletRange } from '@/lib/book/couplet-range';
import { findEnclosingRange, listFavoriteRanges } from '@/lib/favorites/favorite-list';
import { t } from '@/locales/i18n';
import { joinLabels } from '@/locales/labels';
import { SPACING } from '@/theme/tokens';

interface SelectionHeaderProps {
  poem: Poem;
  range: CoupletRange;
  /** Called with the saved range that the selection lies inside. */
  onSelectRange(range: CoupletRange): void;
  onCancel(): void;
}

export function SelectionHeader({
  poem,
  range,
  onSelectRange,
  onCancel,
}: SelectionHeaderProps): ReactNode {
  const title = formatRange(range);
  const favorites = useStore(useFavoritesController().favorites);
  const enclosingRange = findEnclosingRange(listFavoriteRanges(favorites, poem), range);
  const enclosureMessage =
    enclosingRange &&
    t('selection.insideFavorite', {
      from: enclosingRange.fromIndex + 1,
      to: enclosingRange.toIndex + 1,
    });
  useBackHandler(onCancel);
  useAnnouncement(joinLabels(title, enclosureMessage));

  return (
    <Header
      title={title}
      subtitle={enclosureMessage ?? t('selection.hint')}
      leading={<IconButton icon="close" label={t('selection.cancel')} onPress={onCancel} />}
    >
      {enclosingRange && (
        <View style={styles.action}>
          <PillButton
            label={t('selection.selectFavorite')}
            onPress={() => onSelectRange(enclosingRange)}
          />
        </View>
      )}
    </Header>
  );
}

const styles = StyleSheet.create({
  action: { paddingEnd: SPACING.md },
});
