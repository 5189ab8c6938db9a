import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { useBook } from '@/contexts/BookContext';
import { useDownloadQueue } from '@/contexts/DownloadsContext';
import { getUsedBytes } from '@/lib/downloads/download-status';
import { t } from '@/locales/i18n';
import { SPACING } from '@/theme/tokens';
import { formatSize } from './download-labels';

export function DownloadsSummary({ onDeleteAll }: { onDeleteAll(): void }): ReactNode {
  const book = useBook();
  const downloads = useStore(useDownloadQueue());
  if (downloads.size === 0) {
    return (
      <EmptyState
        icon="cloud-download-outline"
        title={t('downloads.emptyTitle')}
        message={t('downloads.emptyMessage')}
      />
    );
  }
  const doneCount = [...downloads.values()].filter(({ state }) => state === 'done').length;
  return (
    <Card style={styles.card}>
      <View accessible>
        <AppText variant="caption" color="textSubtle">
          {t('downloads.usedSpace')}
        </AppText>
        <AppText variant="display">{formatSize(getUsedBytes(book, downloads))}</AppText>
        <AppText variant="caption" color="textSubtle">
          {t('downloads.onDevice', { total: doneCount })}
        </AppText>
      </View>
      <Button variant="danger" label={t('downloads.deleteAll')} onPress={onDeleteAll} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    marginTop: SPACING.lg,
    padding: SPACING.lg,
  },
});
