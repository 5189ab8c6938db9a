import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Control } from '@/components/ui/Control';
import { useDownloadQueue } from '@/contexts/DownloadsContext';
import { useFontScale } from '@/contexts/FontScaleContext';
import { useUsedBytes } from '@/hooks/use-download';
import type { SectionDownloads } from '@/lib/downloads/section-downloads';
import { t } from '@/locales/i18n';
import { joinLabels } from '@/locales/labels';
import { type ColorName, SIZE, SPACING } from '@/theme/tokens';
import type { DeleteRequest } from './delete-request';
import { formatSize } from './download-labels';

/** Fits the longest size at font scale 1. With less room, the buttons wrap to the next line. */
const MIN_TEXT_WIDTH = 80;

interface SectionUsageRowProps {
  summary: SectionDownloads;
  onDelete(request: DeleteRequest): void;
}

export function SectionUsageRow({ summary, onDelete }: SectionUsageRowProps): ReactNode {
  const { section, tracks, recordCount, doneCount, activeCount } = summary;
  const queue = useDownloadQueue();
  const usedBytes = useUsedBytes(tracks);
  const minWidth = MIN_TEXT_WIDTH * useFontScale();
  const title = t('downloads.confirmSectionTitle', { section: section.label });
  // The section's own row offers Stop while any of its downloads is active.
  const canDownloadRest = activeCount > 0 && doneCount + activeCount < tracks.length;

  function renderButton(label: string, color: ColorName, onPress: () => void): ReactNode {
    return (
      <Control label={joinLabels(label, section.title)} onPress={onPress} style={styles.button}>
        <AppText variant="captionStrong" color={color} isCompact>
          {label}
        </AppText>
      </Control>
    );
  }

  return (
    <View style={styles.row}>
      <AppText variant="caption" color="textSubtle" style={[styles.text, { minWidth }]}>
        {usedBytes > 0
          ? t('downloads.sectionUsage', { size: formatSize(usedBytes) })
          : t('downloads.sectionEmpty')}
      </AppText>
      {canDownloadRest &&
        renderButton(t('downloads.downloadRest'), 'accentText', () =>
          queue.enqueueDownloads(tracks),
        )}
      {recordCount > 0 &&
        renderButton(t('downloads.deleteSection'), 'danger', () => onDelete({ title, tracks }))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignContent: 'center',
    alignItems: 'center',
    minHeight: SIZE.touchTarget,
    paddingStart: SPACING.lg,
    paddingEnd: SPACING.sm,
  },
  text: { flex: 1 },
  button: { justifyContent: 'center', paddingHorizontal: SPACING.sm },
});
