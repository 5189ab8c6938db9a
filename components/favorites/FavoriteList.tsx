import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { List } from '@/components/ui/List';
import type { Favorite } from '@/lib/favorites/favorite';
import { t } from '@/locales/i18n';
import { SPACING } from '@/theme/tokens';
import { FavoriteCard } from './FavoriteCard';

export function FavoriteList({ favorites }: { favorites: Favorite[] }): ReactNode {
  return (
    <List
      hasMargins
      data={favorites}
      keyExtractor={(favorite) => favorite.id}
      renderItem={({ item: favorite }) => (
        <View style={styles.row}>
          <FavoriteCard favorite={favorite} />
        </View>
      )}
      ListFooterComponent={
        <AppText variant="caption" color="textSubtle" isCentered style={styles.hint}>
          {t('favorites.swipeHint')}
        </AppText>
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: SPACING.md },
  hint: { paddingVertical: SPACING.sm },
});
