import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Heading } from '@/components/ui/Heading';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useRecentQueries } from '@/hooks/use-recent-queries';
import { t } from '@/locales/i18n';

export function RecentQueries({ onSelect }: { onSelect(query: string): void }): ReactNode {
  const { queries, clearQueries } = useRecentQueries();
  if (queries.length === 0) {
    return (
      <EmptyState
        icon="search-outline"
        title={t('search.introTitle')}
        message={t('search.introMessage')}
      />
    );
  }
  return (
    <>
      <View style={styles.titleRow}>
        <Heading title={t('search.recent')} />
        <Button variant="plain" label={t('search.clearRecent')} onPress={clearQueries} />
      </View>
      {queries.map(({ text }, index) => (
        <Card key={text} isFirst={index === 0} isLast={index === queries.length - 1}>
          <ListRow
            title={text}
            leading={<Icon name="time-outline" size={20} color="textSubtle" />}
            onPress={() => onSelect(text)}
          />
        </Card>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
});
