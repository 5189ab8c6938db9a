import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Circle } from '@/components/ui/Circle';
import { Icon } from '@/components/ui/Icon';
import { useBook } from '@/contexts/BookContext';
import { useDownloadQueue } from '@/contexts/DownloadsContext';
import { useUsedBytes } from '@/hooks/use-download';
import { t } from '@/locales/i18n';
import { SPACING } from '@/theme/tokens';
import type { DeleteRequest } from './delete-request';
import { formatSize } from './download-labels';

/** Both states have this height, so that the first download does not move the list. */
const CARD_HEIGHT = 112;

interface DownloadsSummaryProps {
  onDelete(request: DeleteRequest): void;
}

export function DownloadsSummary({ onDelete }: DownloadsSummaryProps): ReactNode {
  const tracks = useBook().audioTracks;
  const downloads = useStore(useDownloadQueue());
  const usedBytes = useUsedBytes(tracks);
  if (downloads.length === 0) return <EmptySummary />;

  const doneCount = downloads.filter(({ state }) => state === 'done').length;
  return (
    <Card style={[styles.card, styles.usage]}>
      <View accessible>
        <AppText variant="caption" color="textSubtle">
          {t('downloads.usedSpace')}
        </AppText>
        <AppText variant="display">{formatSize(usedBytes)}</AppText>
        <AppText variant="caption" color="textSubtle">
          {t('downloads.onDevice', { total: doneCount })}
        </AppText>
      </View>
      <Button
        variant="danger"
        label={t('downloads.deleteAll')}
        onPress={() => onDelete({ title: t('downloads.confirmTitle'), tracks })}
      />
    </Card>
  );
}

function EmptySummary(): ReactNode {
  return (
    <Card style={styles.card}>
      <Circle size={48} color="highlight">
        <Icon name="cloud-download-outline" color="accentText" />
      </Circle>
      <View accessible style={styles.emptyText}>
        <AppText variant="bodyStrong">{t('downloads.emptyTitle')}</AppText>
        <AppText variant="caption" color="textSubtle">
          {t('downloads.emptyMessage')}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: CARD_HEIGHT,
    marginTop: SPACING.lg,
    padding: SPACING.lg,
  },
  usage: {
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  emptyText: { flex: 1 },
});
