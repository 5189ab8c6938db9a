import { type ReactNode, useState } from 'react';
import type { ScreenProps } from '@/app/routes';
import { DeleteAllSheet } from '@/components/downloads/DeleteAllSheet';
import { DownloadList } from '@/components/downloads/DownloadList';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { useBook } from '@/contexts/BookContext';
import { t } from '@/locales/i18n';

export function DownloadsScreen({ navigation, route }: ScreenProps<'Downloads'>): ReactNode {
  const hasTracks = useBook().audioTracks.length > 0;
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Screen
      header={<Header title={t('downloads.title')} />}
      sheet={isConfirming && <DeleteAllSheet onClose={() => setIsConfirming(false)} />}
    >
      {hasTracks ? (
        <DownloadList
          initialSectionId={route.params?.sectionId}
          onDeleteAll={() => setIsConfirming(true)}
        />
      ) : (
        <ScrollPage>
          <EmptyState
            icon="headset-outline"
            title={t('downloads.noTracksTitle')}
            message={t('downloads.noTracksMessage')}
          >
            <Button label={t('downloads.backToBook')} onPress={() => navigation.goBack()} />
          </EmptyState>
        </ScrollPage>
      )}
    </Screen>
  );
}
