import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { useAnnouncement } from '@/hooks/use-announcement';
import { type BackupOutcome, MAX_FILE_MEGABYTES } from '@/lib/backup/backup-controller';
import { MAX_STORED_MEGABYTES } from '@/lib/store/storage-limit';
import { t } from '@/locales/i18n';
import { joinLabels } from '@/locales/labels';
import { COMPACT_FONT_SCALE, SPACING } from '@/theme/tokens';

const LIMITS = { fileMegabytes: MAX_FILE_MEGABYTES, storedMegabytes: MAX_STORED_MEGABYTES };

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
  const message = formatMessage(outcome);
  useAnnouncement(joinLabels(title, message));

  return (
    <Card style={styles.card}>
      <View style={styles.icon}>
        <Icon
          name={hasFailed ? 'alert-circle' : 'checkmark-circle'}
          size={22}
          color={hasFailed ? 'danger' : 'success'}
        />
      </View>
      <View style={styles.text}>
        <AppText variant="label" maxFontScale={COMPACT_FONT_SCALE}>
          {title}
        </AppText>
        <AppText variant="detail" color="textMuted" maxFontScale={COMPACT_FONT_SCALE}>
          {message}
        </AppText>
      </View>
      <IconButton
        icon="close"
        size={20}
        color="textMuted"
        label={t('favorites.backup.dismiss')}
        onPress={onDismiss}
      />
    </Card>
  );
}

function formatMessage(outcome: BackupOutcome): string {
  if ('failure' in outcome) return t(`favorites.backup.failure.${outcome.failure}`, LIMITS);
  const { unlistedCount, progressCount, ...counts } = outcome.summary;
  const sentences = [
    t('favorites.backup.counts', counts),
    unlistedCount > 0 && t('favorites.backup.unlisted', { total: unlistedCount }),
    progressCount > 0 && t('favorites.backup.progress', { total: progressCount }),
  ];
  return sentences.filter(Boolean).join(' ');
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    marginHorizontal: SPACING.lg,
    marginTop: SPACING.md,
  },
  icon: { paddingTop: SPACING.md, paddingStart: SPACING.md, paddingEnd: SPACING.sm },
  text: { flex: 1, paddingVertical: SPACING.md },
});
