import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Control } from '@/components/ui/Control';
import { Icon, type IconName } from '@/components/ui/Icon';
import { useBook } from '@/contexts/BookContext';
import { useDownload, useRunDownloadAction } from '@/hooks/use-download';
import { formatPoemName } from '@/lib/book/book-labels';
import type { AudioTrack } from '@/lib/book/book-package';
import { getPrimaryAction } from '@/lib/downloads/download-actions';
import type { DownloadStatus } from '@/lib/downloads/download-status';
import { t } from '@/locales/i18n';
import { joinLabels } from '@/locales/labels';
import type { ColorName } from '@/theme/tokens';
import { formatDownloadStatus, formatPercent } from './download-labels';

type IconStatus = Exclude<DownloadStatus, 'downloading'>;

const STATUS_ICONS: Record<IconStatus, { name: IconName; color: ColorName }> = {
  none: { name: 'cloud-download-outline', color: 'textSubtle' },
  queued: { name: 'time-outline', color: 'accentText' },
  waitingForWifi: { name: 'wifi', color: 'accentText' },
  waitingForConnection: { name: 'cloud-offline-outline', color: 'accentText' },
  paused: { name: 'pause-circle-outline', color: 'accentText' },
  failed: { name: 'refresh', color: 'danger' },
  done: { name: 'checkmark-circle', color: 'success' },
};

/** Shows a track's download status. A finished one opens Downloads, so one tap never deletes it. */
export function DownloadButton({ track }: { track: AudioTrack }): ReactNode {
  const navigation = useNavigation();
  const runAction = useRunDownloadAction(track);
  const poem = useBook().getPoem(track.poemId);
  const download = useDownload(track.id);
  const { status, percent } = download;
  const action = getPrimaryAction(status, percent) ?? 'manage';

  function handlePress(): void {
    if (action === 'manage') navigation.navigate('Downloads', { poemId: poem.id });
    else runAction(action);
  }

  return (
    <Control
      label={joinLabels(
        t(`downloads.action.${action}`),
        formatPoemName(poem),
        formatDownloadStatus(download),
      )}
      onPress={handlePress}
      style={styles.button}
    >
      {status === 'downloading' ? (
        <AppText variant="captionStrong" color="accentText" isCompact>
          {formatPercent(percent)}
        </AppText>
      ) : (
        <Icon size={22} {...STATUS_ICONS[status]} />
      )}
    </Control>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
