import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { useAnnouncement } from '@/hooks/use-announcement';
import {
  type BackupOutcome,
  type ImportSummary,
  MAX_FILE_MEGABYTES,
} from '@/lib/backup/backup-controller';
import { MAX_JOINED_NOTE_LENGTH } from '@/lib/favorites/note';
import { MAX_STORED_MEGABYTES } from '@/lib/store/storage-limit';
import { t } from '@/locales/i18n';
import { joinLabels } from '@/locales/labels';
import { formatNumber } from '@/locales/numbers';
import { COMPACT_FONT_SCALE, SPACING } from '@/theme/tokens';

const LIMITS = {
  fileMegabytes: MAX_FILE_MEGABYTES,
  storedMegabytes: MAX_STORED_MEGABYTES,
  noteLength: MAX_JOINED_NOTE_LENGTH,
};
const COUNT_NAMES = ['addedCount', 'existingCount', 'invalidCount'] as const;

interface BackupReportProps {
  outcome: BackupOutcome;
  onDismiss(): void;
}

/** Stays above the list until it is dismissed, because a snackbar would expire before it is read. */
export function BackupReport({ outcome, onDismiss }: BackupReportProps): ReactNode {
  const hasFailed = 'failure' in outcome;
  const title = hasFailed
    ? t(`favorites.backup.failureTitle.${outcome.operation}`)
    : t('favorites.backup.imported');
  const message = hasFailed
    ? t(`favorites.backup.failure.${outcome.failure}`, LIMITS)
    : formatDetails(outcome.summary);
  useAnnouncement(joinLabels(title, !hasFailed && formatCounts(outcome.summary), message));

  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        <Icon
          name={hasFailed ? 'alert-circle' : 'checkmark-circle'}
          size={20}
          color={hasFailed ? 'danger' : 'success'}
        />
        <AppText variant="label" isCompact style={styles.title}>
          {title}
        </AppText>
        <IconButton
          icon="close"
          size={20}
          color="textMuted"
          label={t('favorites.backup.dismiss')}
          onPress={onDismiss}
        />
      </View>
      <View style={styles.body}>
        {!hasFailed && <ImportCounts summary={outcome.summary} />}
        {message !== '' && (
          <AppText variant="detail" color="textMuted" maxFontScale={COMPACT_FONT_SCALE}>
            {message}
          </AppText>
        )}
      </View>
    </Card>
  );
}

function ImportCounts({ summary }: { summary: ImportSummary }): ReactNode {
  return (
    <View accessible aria-label={formatCounts(summary)} style={styles.counts}>
      {COUNT_NAMES.map((name) => (
        <View key={name} style={styles.count}>
          <AppText variant="title" color={summary[name] > 0 ? 'text' : 'textSubtle'} isCompact>
            {formatNumber(summary[name])}
          </AppText>
          <AppText variant="caption" color="textSubtle" isCompact>
            {t(`favorites.backup.counts.${name}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

function formatCounts(summary: ImportSummary): string {
  return joinLabels(
    ...COUNT_NAMES.map(
      (name) => `${t(`favorites.backup.counts.${name}`)} ${formatNumber(summary[name])}`,
    ),
  );
}

function formatDetails({ unlistedCount, progressCount }: ImportSummary): string {
  const sentences = [
    unlistedCount > 0 && t('favorites.backup.unlisted', { total: unlistedCount }),
    progressCount > 0 && t('favorites.backup.progress', { total: progressCount }),
  ];
  return sentences.filter(Boolean).join(' ');
}

const styles = StyleSheet.create({
  card: { marginHorizontal: SPACING.lg, marginTop: SPACING.md },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingStart: SPACING.lg,
  },
  title: { flex: 1 },
  body: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  counts: { flexDirection: 'row' },
  count: { flex: 1, alignItems: 'center' },
});
