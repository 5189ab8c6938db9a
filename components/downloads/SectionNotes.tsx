import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { useWaitingStatus } from '@/hooks/use-download';
import type { WaitingStatus } from '@/lib/downloads/download-status';
import type { SectionDownloads } from '@/lib/downloads/section-downloads';
import { t } from '@/locales/i18n';
import { type ColorName, SPACING } from '@/theme/tokens';

type NoteType = WaitingStatus | 'active' | 'failed';

const NOTE_ICONS: Record<NoteType, { name: IconName; color: ColorName }> = {
  active: { name: 'arrow-down-circle-outline', color: 'accentText' },
  waitingForWifi: { name: 'wifi', color: 'accentText' },
  waitingForConnection: { name: 'cloud-offline-outline', color: 'accentText' },
  failed: { name: 'alert-circle-outline', color: 'danger' },
};

/** Counts the active, waiting and failed downloads of a collapsed section. */
export function SectionNotes({ summary }: { summary: SectionDownloads }): ReactNode {
  const waitingStatus = useWaitingStatus();
  const { activeCount, failedCount } = summary;
  if (activeCount === 0 && failedCount === 0) return null;
  return (
    <View accessible style={styles.notes}>
      {activeCount > 0 && <Note type={waitingStatus ?? 'active'} trackCount={activeCount} />}
      {failedCount > 0 && <Note type="failed" trackCount={failedCount} />}
    </View>
  );
}

function Note({ type, trackCount }: { type: NoteType; trackCount: number }): ReactNode {
  const icon = NOTE_ICONS[type];
  return (
    <View style={styles.note}>
      <Icon size={16} {...icon} />
      <AppText variant="caption" color={icon.color} style={styles.text}>
        {t(`downloads.sectionNote.${type}`, { total: trackCount })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notes: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.lg,
    rowGap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  note: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: SPACING.xs },
  text: { flexShrink: 1 },
});
