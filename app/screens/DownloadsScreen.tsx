import { type ReactNode, useState } from 'react';
import type { ScreenProps } from '@/app/routes';
import { DownloadList } from '@/components/downloads/DownloadList';
import type { DeleteRequest } from '@/components/downloads/delete-request';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { useBook } from '@/contexts/BookContext';
import { useRemoveDownloads } from '@/hooks/use-download';
import { t } from '@/locales/i18n';

export function DownloadsScreen({ navigation, route }: ScreenProps<'Downloads'>): ReactNode {
  const hasTracks = useBook().audioTracks.length > 0;
  const removeDownloads = useRemoveDownloads();
  const [deleteRequest, setDeleteRequest] = useState<DeleteRequest | null>(null);
  return (
    <Screen
      header={<Header title={t('downloads.title')} />}
      sheet={
        deleteRequest && (
          <ConfirmSheet
            title={deleteRequest.title}
            message={t('downloads.confirmMessage')}
            confirmLabel={t('downloads.confirmDelete')}
            onConfirm={() => removeDownloads(deleteRequest.tracks)}
            onClose={() => setDeleteRequest(null)}
          />
        )
      }
    >
      {hasTracks ? (
        <DownloadList initialPoemId={route.params?.poemId ?? null} onDelete={setDeleteRequest} />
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
